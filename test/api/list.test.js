import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { instantAfter, MINUTE } from '../../server/time.js'
import { addRecipe, listLines, planDinner } from '../support/actions.js'
import { assertRefused } from '../support/client.js'
import { MONDAY, startWith } from '../support/server.js'

const weekStart = MONDAY
const NEXT_WEEK = '2027-03-15'

async function startShopping(t) {
  const { server, ada } = await startWith(t, ['Ada'])
  return {
    server,
    ada,
    rows: (week = weekStart) => ada.list(`/list?weekStart=${week}`),
    cook: async (lines, date, fields) => planDinner(ada, await addRecipe(ada, 'Dinner', lines), date, fields),
    addItem: fields => ada.post('/list/items', { weekStart, ...fields }),
    tick: (row, fields) =>
      ada.patch(`/list/items/${row.id}`, { weekStart, checked: true, changedAt: server.now(), ...fields }),
    minutesFromNow: minutes => instantAfter(server.now(), minutes * MINUTE),
  }
}

const MERGES = [
  ['amounts add up', ['200 g flour'], ['100 g Flour'], ['300 g flour']],
  ['counted items merge', ['1 leek'], ['2 leeks'], ['3 leeks']],
  ['preparation does not split a row', ['1 egg, beaten'], ['3 eggs'], ['4 eggs']],
  ['tap water is left out', ['500 ml water'], ['500 ml coconut water'], ['500 ml coconut water']],
  ['units stay apart', ['200 g flour'], ['1 cup flour'], ['1 cup flour', '200 g flour']],
  ['a range counts its upper end', ['2-3 carrots'], ['1 carrot'], ['4 carrots']],
]

for (const [name, first, second, expected] of MERGES) {
  test(`on the list, ${name}`, async t => {
    const { ada, cook } = await startShopping(t)
    await cook(first)
    await cook(second)
    assert.deepEqual(await listLines(ada), expected)
  })
}

test('a row names its sources, keeps its id and tick, and loses only the share that is taken away', async t => {
  const { ada, rows, cook, tick } = await startShopping(t)
  const [first, second] = [await cook(['200 g flour'], MONDAY, { servings: 6 }), await cook(['100 g flour'])]
  const [row] = await rows()
  assert.deepEqual(
    [row.quantity, row.category, row.sourceRecipeIds],
    [400, 'pantry', [first.recipeId, second.recipeId].sort()],
  )

  await tick(row)
  assert.deepEqual((await ada.post('/list/build', { weekStart })).items, [{ ...row, checked: true }])
  await ada.patch(`/plan/${first.id}`, { date: NEXT_WEEK })
  assert.deepEqual(await rows(), [{ ...row, checked: true, quantity: 100, sourceRecipeIds: [second.recipeId] }])
  assert.deepEqual(await listLines(ada, NEXT_WEEK), ['300 g flour'])
})

test('Add to list counts once, gives way to the plan, and can be taken off', async t => {
  const { ada } = await startShopping(t)
  const recipe = await addRecipe(ada)
  const add = servings => ada.post('/list/recipes', { weekStart, recipeId: recipe.id, servings })

  await Promise.all([add(), add()])
  assert.deepEqual(await listLines(ada), ['200 g flour'])
  await add(8)
  const entry = await planDinner(ada, recipe, MONDAY, { servings: 2 })
  assert.deepEqual(await listLines(ada), ['100 g flour'])
  await ada.delete(`/plan/${entry.id}`)
  assert.deepEqual(await listLines(ada), ['400 g flour'])
  await ada.delete(`/list/recipes/${recipe.id}?weekStart=${weekStart}`)
  assert.deepEqual(await listLines(ada), [])
})

test("a manual amount joins a recipe's row, outlives it, and is added once however often it is sent", async t => {
  const { ada, rows, cook, addItem } = await startShopping(t)
  const entry = await cook(['200 g flour'])
  const [row] = await rows()
  const item = { id: randomUUID(), name: 'Flour', quantity: 50, unit: 'grams' }

  await addItem(item)
  assert.deepEqual(await addItem(item), { ...row, quantity: 250, manual: true, manualItemIds: [item.id] })
  await ada.delete(`/plan/${entry.id}`)
  assert.deepEqual(await listLines(ada), ['50 g Flour'])

  await ada.delete(`/list/manual-items/${item.id}?weekStart=${weekStart}`)
  await assertRefused(ada.try.post('/list/items', { weekStart, ...item }), 404)
  await assertRefused(ada.try.patch(`/list/items/${row.id}`, { weekStart, checked: true }), 404)
})

test('the latest tap wins whatever the order of arrival, in any time zone, and never from the future', async t => {
  const { server, addItem, tick, minutesFromNow } = await startShopping(t)
  const row = await addItem({ name: 'foil', changedAt: '2027-03-08T07:00:00Z' })

  await tick(row, { changedAt: '2027-03-08T08:30:00Z' })
  assert.equal((await tick(row, { checked: false, changedAt: '2027-03-08T10:00:00+02:00' })).checked, true)

  await tick(row, { checked: false, changedAt: minutesFromNow(600) })
  server.passTime(MINUTE)
  assert.equal((await tick(row)).checked, true)
})

test('a ticked row that needs more says how much, and is not cleared', async t => {
  const { ada, rows, cook, tick } = await startShopping(t)
  await cook(['200 g flour'])
  await cook(['100 g flour'])

  const row = await tick((await rows())[0], { quantity: 200 })
  assert.deepEqual([row.checked, row.moreToBuy], [true, 100])
  await ada.post('/list/clear', { weekStart })
  assert.deepEqual(await rows(), [row])
})

test('a late clear takes only what was ticked by then, which stays gone until more is needed', async t => {
  const { server, ada, rows, cook, tick, minutesFromNow } = await startShopping(t)
  await cook(['1 leek', '1 l milk'])
  const [leek, milk] = await rows()
  await tick(milk)
  server.passTime(10 * MINUTE)
  await tick(leek)

  await ada.post('/list/clear', { weekStart, changedAt: minutesFromNow(-5) })
  await ada.post('/list/build', { weekStart })
  assert.deepEqual(await listLines(ada), ['1 leek'])
  await cook(['2 l milk'])
  assert.deepEqual(
    (await rows()).map(row => [row.name, row.checked, row.moreToBuy]),
    [
      ['leek', true, null],
      ['milk', false, 2],
    ],
  )
})

test('Undo brings back what a clear took, even from a clock that runs ahead', async t => {
  const { ada, rows, addItem, tick, minutesFromNow } = await startShopping(t)
  const row = await tick(await addItem({ name: 'foil', changedAt: minutesFromNow(-1) }))

  for (const minutes of [0, 60]) {
    const clearing = { weekStart, changedAt: minutesFromNow(minutes) }
    await ada.post('/list/clear', clearing)
    assert.deepEqual(await rows(), [])
    await ada.post('/list/unclear', clearing)
    assert.deepEqual(await rows(), [row])
  }
})

test('Undo of a clear leaves earlier clears alone', async t => {
  const { server, ada, rows, addItem, tick } = await startShopping(t)
  await planDinner(ada, await addRecipe(ada))
  await tick((await rows())[0])
  await ada.post('/list/clear', { weekStart })
  server.passTime(1000)
  const foil = await tick(await addItem({ name: 'foil' }))

  await ada.post('/list/unclear', { weekStart, ...(await ada.post('/list/clear', { weekStart })) })
  assert.deepEqual(await rows(), [foil])
})

test('an aisle correction is remembered for the name, next week too', async t => {
  const { ada, rows, cook } = await startShopping(t)
  await ada.put('/list/aisles', { name: 'Halloumi', category: 'meat' })
  await ada.put('/list/aisles', { name: ' halloumi ', category: 'frozen' })
  await cook(['200 g halloumi'], NEXT_WEEK)

  assert.equal((await rows(NEXT_WEEK))[0].category, 'frozen')
})
