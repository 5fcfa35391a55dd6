import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { addRecipe, befriend, planDinner } from '../support/actions.js'
import { assertRefused } from '../support/client.js'
import { MONDAY, startWith } from '../support/server.js'

const mealsOf = entries => entries.map(({ date, meal, recipe }) => `${date.slice(5)} ${meal} ${recipe.title}`)
const weekOf = async (user, weekStart = MONDAY) => mealsOf(await user.list(`/plan?weekStart=${weekStart}`))

async function addFavourite(user, title, fields) {
  const recipe = await addRecipe(user, title, [], fields)
  return user.put(`/recipes/${recipe.id}/favourite`)
}

test('a week runs from Monday to Sunday, in the order of eating', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const recipe = await addRecipe(ada, 'Dal')
  for (const date of ['2027-03-14', '2027-03-07', '2027-03-15', MONDAY]) await planDinner(ada, recipe, date)
  const breakfast = await planDinner(ada, recipe, MONDAY, { meal: 'breakfast', servings: 1 })
  const lunch = await planDinner(ada, recipe, MONDAY, { meal: 'lunch' })

  assert.deepEqual(await weekOf(ada), [
    '03-08 breakfast Dal',
    '03-08 lunch Dal',
    '03-08 dinner Dal',
    '03-14 dinner Dal',
  ])
  assert.deepEqual([breakfast.servings, lunch.servings], [1, 4])
})

test('dates are plain days, and a week starts on a Monday', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const { id: recipeId } = await addRecipe(ada)

  await assertRefused(ada.try.get('/plan?weekStart=2027-03-09'), 422, /Monday/)
  for (const date of ['2027-02-30', '2027-03-10T00:00:00Z', '10/03/2027']) {
    await assertRefused(ada.try.post('/plan', { recipeId, date, meal: 'dinner' }), 422, /YYYY-MM-DD/)
  }
})

test('an entry is moved, resized and removed, and a late retry does not bring it back', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const body = { id: randomUUID(), recipeId: (await addRecipe(ada, 'Dal')).id, date: MONDAY, meal: 'dinner' }
  assert.deepEqual(await ada.post('/plan', body), await ada.post('/plan', body))

  await ada.patch(`/plan/${body.id}`, { servings: 6 })
  assert.equal((await ada.patch(`/plan/${body.id}`, { date: '2027-03-16', meal: 'lunch' })).servings, 6)
  assert.deepEqual([await weekOf(ada), await weekOf(ada, '2027-03-15')], [[], ['03-16 lunch Dal']])

  await ada.delete(`/plan/${body.id}`)
  await assertRefused(ada.try.post('/plan', body), 404)
  assert.deepEqual([await weekOf(ada), await weekOf(ada, '2027-03-15')], [[], []])
})

test('Plan my week takes the most recommended, then the longest unplanned, and says when it runs short', async t => {
  const { ada, ben } = await startWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  await planDinner(ada, await addFavourite(ada, 'Recent'), '2027-03-01')
  await planDinner(ada, await addFavourite(ada, 'Long ago'), '2027-01-04')
  await planDinner(ada, await addFavourite(ada, 'Already in'), '2027-03-10')
  await ben.put(`/recipes/${(await addFavourite(ada, 'Loved')).id}/favourite`)
  await addFavourite(ada, 'Only a link', { steps: [], sourceUrl: 'https://example.com/link' })
  await addRecipe(ada, 'Loose')
  const collection = await ada.post('/collections', { name: 'Dinners' })
  await ada.put(`/collections/${collection.id}/recipes/${(await addRecipe(ada, 'Collected')).id}`)

  const body = { id: randomUUID(), weekStart: MONDAY, from: '2027-03-09' }
  const filled = await ada.post('/plan/auto', body)
  assert.deepEqual(mealsOf(filled.items), [
    '03-09 dinner Loved',
    '03-11 dinner Long ago',
    '03-12 dinner Recent',
    '03-13 dinner Collected',
  ])
  assert.equal(filled.needsMoreRecipes, true)
  assert.deepEqual(await ada.post('/plan/auto', body), filled)
  assert.equal((await weekOf(ada)).length, 5)
})

test('seven candidates fill a week, once, however many devices ask', async t => {
  const { ada } = await startWith(t, ['Ada'])
  for (const title of 'ABCDEFG') await addFavourite(ada, title)
  const fill = () => ada.post('/plan/auto', { weekStart: MONDAY, from: MONDAY })

  const replies = await Promise.all([fill(), fill()])
  assert.deepEqual(replies.map(reply => [reply.items.length, reply.needsMoreRecipes]).sort(), [
    [0, false],
    [7, false],
  ])
})
