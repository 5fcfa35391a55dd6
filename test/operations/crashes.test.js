import assert from 'node:assert/strict'
import { test } from 'node:test'

import { withSqliteFile } from '../../server/backup/workspace.js'
import { sqliteFileOf } from '../../server/dataDir.js'
import { createClient, signUp } from '../support/client.js'
import { makeFolder, spawnServer } from '../support/processes.js'
import { assertNothingLost, writeUntilInterrupted } from '../support/writers.js'

const KILLS = 20

test('twenty kills during writes lose no acknowledged recipe and leave no half of one', async t => {
  const dataDir = await makeFolder(t)
  const start = () => spawnServer(t, { DATA_DIR: dataDir })
  let server = await start()
  const { token } = await signUp(server.url, 'Ada')

  const acknowledged = []
  for (let kill = 1; kill <= KILLS; kill++) {
    const { url, stop } = server
    acknowledged.push(...(await writeUntilInterrupted(createClient(url, token), kill, () => stop('SIGKILL'))))
    server = await start()
  }

  await assertNothingLost(createClient(server.url, token), acknowledged)
  assert.equal(await server.stop(), 0)
  withSqliteFile(sqliteFileOf({ dataDir }), database => {
    assert.equal(database.pragma('integrity_check', { simple: true }), 'ok')
    assert.deepEqual(database.pragma('foreign_key_check'), [])
  })
})
