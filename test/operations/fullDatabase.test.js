import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sql } from 'kysely'

import { addRecipe, PICTURE, titlesOf } from '../support/actions.js'
import { assertRefused } from '../support/client.js'
import { dumpTables } from '../support/database.js'
import { startWith } from '../support/server.js'

const LONG_RECIPE = { title: 'Feast', baseServings: 4, ingredients: [], steps: Array(50).fill('Stir. '.repeat(1000)) }

test('a full database says so, keeps answering reads, and takes writes again once there is room', async t => {
  const { server, ada } = await startWith(t, ['Ada'], { env: { DATABASE_URL: '', RATE_LIMITS: 'off' } })
  const pragma = async text => Object.values((await sql.raw(`pragma ${text}`).execute(server.db)).rows[0])[0]
  await addRecipe(ada, 'Pancakes')
  const before = await dumpTables(server.db)
  await pragma(`max_page_count = ${await pragma('page_count')}`)

  await assertRefused(ada.try.post('/recipes', LONG_RECIPE), 507, /run out of space, so this was not saved/)
  await assertRefused(ada.try.post('/images', PICTURE), 507, /run out of space/)

  assert.deepEqual(titlesOf(await ada.list('/recipes')), ['Pancakes'])
  assert.deepEqual(await dumpTables(server.db), before)
  assert.match(server.logLines.join(), /storage_full/)

  await pragma('max_page_count = 1000000')
  await ada.post('/recipes', LONG_RECIPE)
  assert.deepEqual(titlesOf(await ada.list('/recipes')), ['Feast', 'Pancakes'])
  assert.equal(await pragma('integrity_check'), 'ok')
})
