import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { createApp } from '../../server/app.js'
import { readSettings } from '../../server/settings.js'
import { createClient, signUp } from './client.js'
import { createDatabase } from './database.js'
import { MONDAY } from './samples.js'

export { MONDAY }

/**
 * A fresh server, which is closed when test `t` ends (pass null to close it yourself). `env` adds settings, `now` is
 * where its running clock starts, and `listen` gives it a port on loopback and so a `url`. It fetches from no host but
 * those in `env.IMPORT_HOSTS`.
 */
export async function startServer(t, { env, now = `${MONDAY}T09:00:00Z`, listen = false, fetcher } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'tablemates-test-'))
  const database = await createDatabase()
  const settings = readSettings({
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    SECRET_KEY: 'a key for tests',
    IMPORT_HOSTS: 'nowhere.invalid:80',
    ...env,
  })

  let clockOffset = new Date(now) - Date.now()
  const clock = () => new Date(Date.now() + clockOffset)
  const logLines = []
  const app = await createApp(settings, { clock, fetcher, logStream: { write: line => logLines.push(line) } })
  const url = listen ? await app.listen({ host: '127.0.0.1', port: 0 }) : undefined

  async function close() {
    await app.close()
    await database.drop()
    await rm(dataDir, { recursive: true })
  }
  t?.after(close)

  return {
    app,
    url,
    settings,
    logLines,
    close,
    db: app.context.db,
    now: app.context.now,
    guest: createClient(url ?? app),
    signUp: (displayName, email) => signUp(url ?? app, displayName, email),
    clientWith: token => createClient(url ?? app, token),
    passTime: milliseconds => (clockOffset += milliseconds),
    /** Waits for work that outlasts its request, such as mail and slow pictures. */
    settled: () => app.context.background.settled(),
  }
}

/** As `startServer`, with a signed-up user for each name: `const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'])`. */
export async function startWith(t, names, options) {
  const server = await startServer(t, options)
  const users = await Promise.all(names.map(async name => [name.toLowerCase(), await server.signUp(name)]))
  return { server, ...Object.fromEntries(users) }
}
