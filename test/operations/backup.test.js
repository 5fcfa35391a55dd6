import assert from 'node:assert/strict'
import { readdir, readFile, stat, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'

import { withSqliteFile } from '../../server/backup/workspace.js'
import { addRecipe, titlesOf } from '../support/actions.js'
import { createClient, signUp } from '../support/client.js'
import { furnishHousehold } from '../support/household.js'
import { startOutsideWorld } from '../support/pinterestUser.js'
import { assertFails, assertRuns, makeFolder, spawnServer } from '../support/processes.js'

/** A running server with Ada's pancakes, and a backup of it. */
async function backUpPancakes(t, settings) {
  const env = { DATA_DIR: await makeFolder(t), ...settings }
  const server = await spawnServer(t, env)
  const ada = await signUp(server.url, 'Ada')
  await addRecipe(ada, 'Pancakes')
  const file = path.join(await makeFolder(t), 'monday.backup')
  await assertRuns(['backup', file], env)
  return { env, server, ada, file }
}

test('a backup made while serving restores to identical replies', async t => {
  const world = await startOutsideWorld(t)
  const env = { ...world.env, DATA_DIR: await makeFolder(t) }
  const server = await spawnServer(t, env)
  const { ada, repliesFrom } = await furnishHousehold(server.url, world)
  const { cursor } = await ada.get('/sync')

  const folder = await makeFolder(t)
  await assertRuns(['backup'], env, /Backed up 3 accounts/, { cwd: folder })
  const [name, ...leftOver] = await readdir(folder)
  assert.match(name, /^tablemates-\d{4}-\d\d-\d\dT\d{6}Z\.backup$/)
  assert.deepEqual(leftOver, [])
  assert.equal((await stat(path.join(folder, name))).mode & 0o077, 0)

  const elsewhere = { ...env, DATA_DIR: path.join(folder, 'new machine') }
  await assertRuns(['restore', path.join(folder, name)], elsewhere, /Restored 3 accounts/)
  const restored = await spawnServer(t, elsewhere)
  assert.deepEqual(await repliesFrom(restored.url), await repliesFrom(server.url))
  assert.equal((await createClient(restored.url, ada.token).get(`/sync?cursor=${cursor}`)).reset, true)
})

test('restore replaces data only when asked and the server is stopped, and keeps the old files', async t => {
  const { env, server, ada, file } = await backUpPancakes(t)
  await addRecipe(ada, 'Waffles')
  const titlesIn = async DATA_DIR => {
    const { url } = await spawnServer(t, { DATA_DIR })
    return titlesOf(await createClient(url, ada.token).list('/recipes'))
  }

  await assertFails(['backup', file], env, /already exists/)
  await assertFails(['backup', `${file}s${path.sep}`], env, /There is no folder .*monday\.backups/)
  await assertFails(['restore', file], env, /already a database.*--replace/)
  await assertFails(['restore', file, '--replace'], env, /A server is using/)

  await server.stop('SIGKILL')
  const output = await assertRuns(['restore', file, '--replace'], env)
  assert.deepEqual(await titlesIn(env.DATA_DIR), ['Pancakes'])
  assert.deepEqual(await titlesIn(output.match(/before is in (.+)\. Delete/)[1]), ['Waffles', 'Pancakes'])
})

test('restore refuses a bad file or the wrong key, and mends a damaged database', async t => {
  const { env, server, file } = await backUpPancakes(t, { SECRET_KEY: 'the first key' })
  await server.stop()
  const bytes = await readFile(file)
  assert.equal(bytes.includes('the first key'), false)

  const fresh = { ...env, DATA_DIR: await makeFolder(t) }
  const bad = `${file}.bad`
  for (const content of ['', 'Dear diary', bytes.subarray(0, bytes.length / 2)]) {
    await writeFile(bad, content)
    await assertFails(['restore', bad], fresh, /damaged, or is not a Tablemates backup/)
  }
  await writeFile(bad, bytes)
  withSqliteFile(bad, database => database.exec("insert into migrations values ('999-future.js')"))
  await assertFails(['restore', bad], fresh, /newer version of Tablemates/)
  await assertFails(['restore', `${file}.missing`], fresh, /Cannot copy .*ENOENT/)
  await assertFails(['restore', file], { ...fresh, SECRET_KEY: '' }, /Set SECRET_KEY as it was/)
  await assertFails(['restore', file], { ...fresh, SECRET_KEY: 'another key' }, /another secret key/)
  assert.deepEqual(await readdir(fresh.DATA_DIR), [])
  await assertRuns(['restore', file, '--new-key'], { ...fresh, SECRET_KEY: 'another key' })

  await writeFile(path.join(env.DATA_DIR, 'tablemates.sqlite'), 'what a failing disk left')
  await assertFails(['backup', `${file}.2`], env, /is damaged/)
  await assertRuns(['restore', file, '--replace'], env, /Restored 1 account /)
})
