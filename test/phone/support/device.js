import AppStores from '../../../app/store/AppStores'
import { SERVER_URL } from './people'

function memoryStorage() {
  const rows = new Map()
  const under = prefix => [...rows].filter(([key]) => key.startsWith(prefix))
  return {
    read: async prefix => under(prefix).map(([key, json]) => [key, JSON.parse(json)]),
    write: async pairs => pairs.forEach(([key, value]) => rows.set(key, JSON.stringify(value))),
    remove: async keys => keys.forEach(key => rows.delete(key)),
    clear: async prefix => under(prefix).forEach(([key]) => rows.delete(key)),
  }
}

function memorySecrets() {
  const secrets = new Map()
  return {
    read: async key => secrets.get(key) ?? null,
    write: async (key, value) => void secrets.set(key, value),
    remove: async key => void secrets.delete(key),
  }
}

const devices = new Map()
const nodeFetch = global.nodeNetworking.fetch

// Each device is given a server address of its own, which tells whose connection a call uses.
async function fetchThroughDevice(target, options) {
  const [, name, path] = (target.url ?? target).match(/^http:\/\/(.+?)\.invalid(.*)$/) ?? []
  if (!name) return nodeFetch(target, options)

  const { connection } = devices.get(name)
  if (connection === 'offline') throw new TypeError('Network request failed')

  const { method, headers } = target
  const reply = await nodeFetch(SERVER_URL + path, { method, headers, body: (await target.text()) || undefined })
  if (connection === 'losing replies') throw new TypeError('Network request failed')
  return reply
}

/**
 * The app's stores without its screens, with storage of their own. `connection` is 'online', 'offline' or
 */
export async function newDevice(user) {
  const name = `device-${devices.size}`
  const parts = { serverUrl: `http://${name}.invalid`, storage: memoryStorage(), secrets: memorySecrets() }
  const device = {
    connection: 'online',
    storage: parts.storage,
    stores: null,
    get account() {
      return device.stores.session.account
    },
    async restart() {
      device.stores?.stop()
      device.stores = new AppStores(parts)
      await device.stores.start()
    },
    async signIn({ email, password }) {
      await device.stores.session.signIn({ email, password })
      await device.sync()
    },
    /** Resolves to the failure, or null. */
    sync: () => device.account.refresh(),
  }

  global.fetch = fetchThroughDevice
  devices.set(name, device)
  await device.restart()
  await device.signIn(user)
  return device
}

afterEach(() => devices.forEach(device => device.stores.stop()))
