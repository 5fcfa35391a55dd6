// test/stored/005 is a database as migrations 001 to 005 left it, with what its users held: tokens, links and a cursor.
// It stands for data that is out there, so it is never edited.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { toIngredient } from '../../domain/ingredients/ingredient.js'
import { findTokens } from '../../server/boards/access.js'
import { openDatabase } from '../../server/db/openDatabase.js'
import { readSettings } from '../../server/settings.js'
import { listLines, namesOf, planDinner, titlesOf } from '../support/actions.js'
import { createDatabase, dumpTables, isPostgres } from '../support/database.js'
import { startOutsideWorld } from '../support/pinterestUser.js'
import { makeFolder } from '../support/processes.js'
import { MONDAY, startServer } from '../support/server.js'

const readStored = name => readFile(new URL(`../stored/005/${name}`, import.meta.url), 'utf8')
const withBytes = (key, value) => (value?.base64 ? Buffer.from(value.base64, 'base64') : value)

const held = JSON.parse(await readStored('held.json'))
const storedRows = (await readStored('rows.jsonl'))
  .trim()
  .split('\n')
  .map(line => JSON.parse(line, withBytes))

/** Today's server, started on that database. `addMore(db)` writes to it first. */
async function startOnStoredData(t, addMore) {
  const database = await createDatabase()
  const env = {
    ...(await startOutsideWorld(t)).env,
    DATA_DIR: await makeFolder(t),
    DATABASE_URL: isPostgres ? database.url : '',
    SECRET_KEY: held.secretKey,
  }

  const db = await openDatabase(readSettings(env), { lastMigration: 5 })
  await db.deleteFrom('instance').execute()
  for (const [table, row] of storedRows) await db.insertInto(table).values(row).execute()
  const { migrations, ...tables } = await dumpTables(db)
  await addMore?.(db)
  await db.destroy()

  assert.equal(migrations.length, 5)
  for (const [table, rows] of Object.entries(tables)) {
    const stored = storedRows.filter(([name]) => name === table).map(([, row]) => row)
    assert.ok(stored.length > 0, `The first migrations were edited: ${table} is new`)
    assert.deepEqual(new Set(rows), new Set(stored), `The first migrations were edited: ${table} differs`)
  }

  const server = await startServer(t, { env, now: held.writtenAt })
  t.after(database.drop)
  return server
}

test('a database from the first five migrations opens whole', async t => {
  const server = await startOnStoredData(t)
  const ada = server.clientWith(held.sessionToken)
  const week = `?weekStart=${MONDAY}`
  const recipes = await ada.list('/recipes')
  const soup = await ada.get(`/recipes/${recipes.at(-1).id}`)

  await t.test('no table has lost a row', async () => {
    const tables = await dumpTables(server.db)
    for (const table of new Set(storedRows.map(([name]) => name))) {
      assert.equal(tables[table].length, storedRows.filter(([name]) => name === table).length, table)
    }
  })

  await t.test('recipes keep their content, picture, credit and count, and are found', async () => {
    assert.deepEqual(titlesOf(recipes), ['Pie', 'Pancakes', 'Crème de lentilles'])
    assert.deepEqual(
      soup.ingredients.map(({ quantity, unit, name, note, section }) => [quantity, unit, name, note, section]),
      [
        [0.5, 'cup', 'oil', null, null],
        [2, null, 'leeks', 'sliced', 'Soup'],
      ],
    )
    assert.deepEqual(
      [soup.steps, soup.stepSections, soup.dietTags, soup.copiedFrom.displayName, soup.recommendCount],
      [['Soften the leeks.', 'Simmer.'], [{ title: 'Then', start: 1 }], ['vegan'], 'Ben', 1],
    )
    assert.match((await ada.try.get(soup.imageUrl)).headers['content-type'], /^image\//)
    assert.deepEqual(titlesOf(await ada.list('/recipes?q=creme leeks')), [soup.title])
    assert.deepEqual(await ada.post('/imports/url', { url: 'http://example.com/soup' }), { existingRecipeId: soup.id })
    assert.deepEqual((await ada.list('/collections')).map(({ name, recipeCount }) => `${name} ${recipeCount}`).sort(), [
      'Dinners 1',
      'Soups 1',
    ])
  })

  await t.test('the week keeps its meal, its tick, its aisle and what was cleared', async () => {
    const [{ date, servings, recipeId }] = await ada.list(`/plan${week}`)
    const rows = await ada.list(`/list${week}`)
    assert.deepEqual([date, servings, recipeId], ['2027-03-09', 8, soup.id])
    assert.deepEqual(await listLines(ada), ['2 l milk', '200 g flour', '1 cup oil', '4 leeks'])
    assert.deepEqual(
      rows.map(({ category, checked }) => `${category}${checked ? ', checked' : ''}`),
      ['dairy', 'pantry, checked', 'pantry', 'frozen'],
    )
  })

  await t.test('friends, blocks, the feed and the pin board are as they were', async () => {
    assert.deepEqual(namesOf((await ada.list('/friends')).map(friend => friend.user)), ['Ben'])
    assert.deepEqual(namesOf(await ada.list('/blocks')), ['Cleo'])
    assert.deepEqual(
      (await ada.list(`/feed${week}`)).map(event => event.kind),
      ['planned', 'favourited'],
    )
    const [{ boardName, status, pinsWaiting, userId }] = await ada.list('/boards/links')
    assert.deepEqual([boardName, status, pinsWaiting], ['Weeknights', 'active', 1])
    assert.ok((await findTokens(server.app.context, userId)).refreshToken)
  })

  await t.test("a device's cursor, a password, an invite and a reset link still work", async () => {
    const { guest } = server
    await planDinner(ada, soup)
    const { reset, weeks } = await ada.get(`/sync?cursor=${held.cursor}`)
    assert.deepEqual([reset, weeks[0].entries.length], [false, 2])

    await guest.post('/auth/login', { email: 'cleo@example.com', password: held.password })
    assert.equal((await guest.get(`/invites/by-token/${held.inviteToken}`)).inviter.displayName, 'Ada')
    const { user } = await guest.post('/auth/reset/confirm', { token: held.resetToken, password: 'a newer password' })
    assert.equal(user.displayName, 'Ben')
  })
})

test('ticks and aisle choices follow an ingredient that the list now calls otherwise', async t => {
  const [, { id: recipeId, ownerId: userId }] = storedRows.find(([, row]) => row.title === 'Pancakes')
  const lines = [
    '1 tsp ground black pepper',
    '2 tsp black pepper',
    '2 ribs celery',
    '3 fresh eggs',
    '2 peppers',
    'pepper',
    '4 scallions',
  ]
  const ticked = { 'ground black pepper|tsp': 1, 'black pepper|tsp': 2, 'celery|rib': 2, 'pepper|': 2, 'scallion|': 4 }
  const tick = { checked: true, sourceIds: [recipeId], changedAt: held.writtenAt, clearedAt: null }
  const marks = Object.fromEntries(Object.entries(ticked).map(([key, quantity]) => [key, { ...tick, quantity }]))

  const server = await startOnStoredData(t, async db => {
    const ingredients = JSON.stringify(lines.map(rawText => ({ id: randomUUID(), ...toIngredient({ rawText }) })))
    const state = JSON.stringify({ additions: [{ recipeId, servings: 4 }], manualItems: [], marks })
    await db.updateTable('recipes').set({ ingredients }).where('id', '=', recipeId).execute()
    await db.updateTable('listStates').set({ state }).execute()
    const choices = ['fresh egg', 'scallion'].map(foldedName => ({ userId, foldedName, category: 'other' }))
    await db.insertInto('aisleChoices').values(choices).execute()
  })
  const ada = server.clientWith(held.sessionToken)
  const rows = (await ada.list(`/list?weekStart=${MONDAY}`)).filter(row => row.sourceRecipeIds.includes(recipeId))

  assert.deepEqual(
    rows.map(({ name, quantity, category, checked, moreToBuy }) => [name, quantity, category, checked && !moreToBuy]),
    [
      ['celery', 2, 'produce', true],
      ['peppers', 2, 'produce', true],
      ['black pepper', null, 'pantry', false],
      ['black pepper', 3, 'pantry', true],
      ['eggs', 3, 'other', false],
      ['scallions', 4, 'other', true],
    ],
  )
  const { weeks, aisleChoices } = await ada.get(`/sync?cursor=${held.cursor}`)
  assert.deepEqual([weeks[0].list.marks['celery|stalk'].checked, aisleChoices.egg], [true, 'other'])
})
