import assert from 'node:assert/strict'
import { test } from 'node:test'

import { assertRefused, createClient, signUp } from '../support/client.js'
import { startCluster } from '../support/postgres.js'
import { assertFails, makeFolder, spawnServer } from '../support/processes.js'
import { assertNothingLost, writeUntilInterrupted } from '../support/writers.js'

test('when PostgreSQL crashes under two servers, calls fail cleanly, then recover with nothing lost', async t => {
  const cluster = await startCluster()
  t.after(cluster.close)
  const env = { DATABASE_URL: cluster.url, DATA_DIR: await makeFolder(t), SECRET_KEY: 'a key for tests' }
  const servers = await Promise.all([spawnServer(t, env), spawnServer(t, env)])
  const { token } = await signUp(servers[0].url, 'Ada')
  const devices = servers.map(server => createClient(server.url, token))

  const acknowledged = []
  for (const writer of [...devices, ...devices]) {
    acknowledged.push(...(await writeUntilInterrupted(writer, 10, cluster.crash)))
    for (const device of devices) {
      await assertRefused(device.try.get('/health'), 503, /cannot reach its database/)
      await assertRefused(device.try.post('/collections', { name: 'Soups' }), 503, /cannot reach its database/)
    }

    await cluster.start()
    for (const device of devices) await assertNothingLost(device, acknowledged)
  }
  for (const server of servers) assert.doesNotMatch(server.log(), /server_error/)

  await cluster.crash()
  await assertFails(['serve'], env, /Cannot open the PostgreSQL database in DATABASE_URL/)
})
