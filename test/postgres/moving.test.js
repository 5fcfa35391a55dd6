import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'

import { makeBackup } from '../../server/backup/makeBackup.js'
import { withSqliteFile } from '../../server/backup/workspace.js'
import { secretFileOf, sqliteFileOf } from '../../server/dataDir.js'
import { withDatabase } from '../../server/db/openDatabase.js'
import { addRecipe, titlesOf } from '../support/actions.js'
import { createClient } from '../support/client.js'
import { dumpTables } from '../support/database.js'
import { furnishHousehold } from '../support/household.js'
import { startOutsideWorld } from '../support/pinterestUser.js'
import { postgresSettings } from '../support/postgresSettings.js'
import { assertFails, assertRuns, makeFolder, spawnServer } from '../support/processes.js'
import { startWith } from '../support/server.js'

const sorted = rows => rows.map(row => JSON.stringify(row)).sort()

test('moving to PostgreSQL carries over every row, and gives identical replies', async t => {
  const dataDir = await makeFolder(t)
  const world = await startOutsideWorld(t)
  const onSqlite = { ...world.env, DATA_DIR: dataDir }
  const server = await spawnServer(t, onSqlite)
  const { ada, repliesFrom } = await furnishHousehold(server.url, world)
  // More than one batch.
  for (let count = 0; count < 501; count++) await addRecipe(ada, `Soup ${count}`)
  const replies = await repliesFrom(server.url)
  const { cursor } = await ada.get('/sync')

  const onPostgres = await postgresSettings(t, await readFile(secretFileOf({ dataDir }), 'utf8'))
  const move = ['move-to-postgres', onPostgres.DATABASE_URL]
  await assertFails(move, onSqlite, /A server is using/)
  await server.stop()
  await assertFails(move, { ...onSqlite, SECRET_KEY: 'a new key' }, /SECRET_KEY differs/)
  await assertRuns(move, onSqlite, /recipes: (\d+) of \1 rows[^]*Copied 3 accounts[^]*secret\.key/)
  await assertFails(move, onSqlite, /already has accounts/)
  await assertRuns(['move-to-postgres', '--replace'], { ...onPostgres, ...onSqlite })

  const moved = await withDatabase({ databaseUrl: onPostgres.DATABASE_URL }, dumpTables)
  withSqliteFile(sqliteFileOf({ dataDir }), database => {
    for (const [table, rows] of Object.entries(moved)) {
      assert.deepEqual(sorted(rows), sorted(database.prepare(`select * from "${table}"`).all()), table)
    }
  })

  const { url } = await spawnServer(t, { ...world.env, ...onPostgres })
  assert.deepEqual(await repliesFrom(url), replies)
  assert.equal((await createClient(url, ada.token).get(`/sync?cursor=${cursor}`)).reset, false)
})

test('a backup of PostgreSQL restores to identical replies on either database', async t => {
  const world = await startOutsideWorld(t)
  const env = { ...world.env, ...(await postgresSettings(t)) }
  const server = await spawnServer(t, env)
  const { repliesFrom } = await furnishHousehold(server.url, world)
  const file = path.join(env.DATA_DIR, 'monday.backup')
  await assertRuns(['backup', file], env, /Backed up 3 accounts/)
  await assertFails(['restore', file], env, /already has accounts/)

  for (const DATABASE_URL of [(await postgresSettings(t)).DATABASE_URL, '']) {
    await assertRuns(['restore', file], { ...env, DATABASE_URL }, /Restored 3 accounts/)
    const restored = await spawnServer(t, { ...env, DATABASE_URL })
    assert.deepEqual(await repliesFrom(restored.url), await repliesFrom(server.url))
  }
})

test('a backup shows one instant, and holds up no write', async t => {
  const { server, ada } = await startWith(t, ['Ada'])
  await addRecipe(ada, 'Pancakes')
  const file = path.join(server.settings.dataDir, 'monday.backup')

  // The accounts are copied before the recipes.
  await makeBackup(server.settings, file, { onProgress: ({ table }) => table === 'users' && addRecipe(ada, 'Waffles') })

  assert.deepEqual(titlesOf(await ada.list('/recipes')), ['Waffles', 'Pancakes'])
  assert.deepEqual(titlesOf(withSqliteFile(file, backup => backup.prepare('select * from recipes').all())), [
    'Pancakes',
  ])
})

test('a PostgreSQL database from a newer version is refused', async t => {
  const env = await postgresSettings(t)
  await withDatabase({ databaseUrl: env.DATABASE_URL }, db =>
    db.insertInto('migrations').values({ name: '999-future.js' }).execute(),
  )
  await assertFails(['serve'], env, /newer version of Tablemates/)
})
