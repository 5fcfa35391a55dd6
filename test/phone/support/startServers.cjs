const { fork } = require('node:child_process')
const { once } = require('node:events')

const MONDAY_MORNING = '2027-03-08T09:00:00Z'

module.exports = async () => {
  globalThis.servers = fork(require.resolve('./servers.js'), [MONDAY_MORNING])
  const [addresses] = await once(globalThis.servers, 'message')
  Object.assign(process.env, addresses, { TZ: 'UTC', CLOCK_OFFSET_MS: Date.parse(MONDAY_MORNING) - Date.now() })
}
