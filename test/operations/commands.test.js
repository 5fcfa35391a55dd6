import assert from 'node:assert/strict'
import { readdir, stat } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'

import { withDatabase } from '../../server/db/openDatabase.js'
import { readSettings } from '../../server/settings.js'
import { DAY } from '../../server/time.js'
import { addRecipe, befriend, titlesOf } from '../support/actions.js'
import { assertRefused } from '../support/client.js'
import { assertFails, assertRuns, makeFolder, spawnServer } from '../support/processes.js'
import { startWith } from '../support/server.js'

test('each command explains itself, and refuses what it does not take', async t => {
  const env = { DATA_DIR: await makeFolder(t) }
  const overview = await assertRuns(['--help'], env)

  for (const name of ['serve', 'backup', 'restore', 'move-to-postgres', 'reports', 'delete-account']) {
    assert.match(overview, new RegExp(`^  ${name} `, 'm'))
    await assertRuns([name, '--help'], env, new RegExp(`^Usage: tablemates ${name}`))
  }
  await assertFails(['restore'], env, /Name the backup/)
  await assertFails(['backup', 'my', 'file'], env, /too many arguments/)
  await assertFails(['serve', '--port=80'], env, /Unknown option '--port'/)
  await assertFails(['reports', '--since', '8/3/2027'], env, /a date such as/)
  await assertFails(['move-to-postgres'], env, /address of a PostgreSQL database/)
})

test('a mistyped DATA_DIR is not taken for an empty database', async t => {
  const env = { DATA_DIR: await makeFolder(t) }
  await assertFails(['backup', env.DATA_DIR], env, /There is no database in/)
  await assertFails(['reports'], env, /There is no database in/)
  await assertFails(['delete-account', 'ada@example.com'], env, /There is no database in/)
  assert.deepEqual(await readdir(env.DATA_DIR), [])
})

test("a new server's files are its owner's alone", async t => {
  const DATA_DIR = await makeFolder(t)
  await spawnServer(t, { DATA_DIR })
  const names = await readdir(DATA_DIR)
  assert.ok(names.includes('tablemates.sqlite-wal'))
  for (const name of names) assert.equal((await stat(path.join(DATA_DIR, name))).mode & 0o077, 0, name)
})

test('PUBLIC_URL may be copied from the browser, and is refused under a path', () => {
  const read = PUBLIC_URL => readSettings({ PUBLIC_URL }).publicUrl
  assert.equal(read('https://cook.example.com/app/'), 'https://cook.example.com')
  assert.equal(read('http://app/'), 'http://app')
  assert.throws(() => read('https://example.com/recipes'), /PUBLIC_URL must have no path/)
})

test('a database from a newer version is refused', async t => {
  const dataDir = await makeFolder(t)
  await withDatabase({ dataDir }, db => db.insertInto('migrations').values({ name: '999-future.js' }).execute())
  await assertFails(['serve'], { DATA_DIR: dataDir }, /^This database was written by a newer version.*999-future.*\n$/)
})

test("reports are listed newest first, with users' text made harmless", async t => {
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'], { env: { DATABASE_URL: '' } })
  const env = { DATA_DIR: server.settings.dataDir }
  await assertRuns(['reports'], env, /^There are no reports/)

  const recipe = await addRecipe(ben, 'Cheap watches')
  await ada.post('/reports', { userId: ben.id, recipeId: recipe.id, reason: 'Spam' })
  server.passTime(DAY)
  await ben.post('/reports', { userId: ada.id, reason: 'Rude\u001b[2J\nand loud' })

  assert.deepEqual((await assertRuns(['reports'], env)).replace(/T[\d:.]+Z/g, '').split('\n'), [
    '2027-03-09',
    '  About:   Ada <ada@example.com>',
    '  From:    Ben <ben@example.com>',
    '  Reason:  Rude [2J and loud',
    '',
    '2027-03-08',
    '  About:   Ben <ben@example.com>',
    `  Recipe:  Cheap watches (${recipe.id})`,
    '  From:    Ada <ada@example.com>',
    '  Reason:  Spam',
    '',
  ])
  const [latest, ...older] = JSON.parse(await assertRuns(['reports', '--json', '--since', '2027-03-09'], env))
  assert.deepEqual([latest.reportedId, latest.reporterId, older], [ada.id, ben.id, []])
})

test("an account is deleted under a running server, only with --yes, and friends' copies stay", async t => {
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'], { env: { DATABASE_URL: '' } })
  const env = { DATA_DIR: server.settings.dataDir }
  await befriend(ada, ben)
  const recipe = await addRecipe(ben, 'Cheap watches')
  await ben.put(`/recipes/${recipe.id}/favourite`)
  await ada.post(`/recipes/${recipe.id}/save`)

  await assertFails(['delete-account', 'Ben'], env, /Give the account's e-mail address/)
  await assertFails(['delete-account', 'bem@example.com', '--yes'], env, /no account for bem@example\.com/)
  await assertFails(['delete-account', ben.email], env, /would delete Ben <ben@example\.com> with 1 recipe.*--yes/)
  assert.deepEqual(titlesOf(await ben.list('/recipes')), ['Cheap watches'])

  await assertRuns(['delete-account', ' Ben@Example.com', '--yes'], env, /^Deleted Ben /)
  await assertRefused(ben.try.get('/recipes'), 401)
  assert.deepEqual(await ada.list('/friends'), [])
  const [{ title, recommendCount }] = await ada.list('/recipes')
  assert.deepEqual([title, recommendCount], ['Cheap watches', 0])
})
