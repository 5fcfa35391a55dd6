import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY } from '../../server/time.js'
import { addRecipe, befriend, namesOf, planDinner } from '../support/actions.js'
import { furnish } from '../support/belongings.js'
import { MONDAY, startWith } from '../support/server.js'

const kindsIn = async (user, query = '') => (await user.list(`/feed${query}`)).map(card => card.kind)

async function startWithActiveFriend(t) {
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'])
  const things = await furnish(ben)
  return { server, ada, ben, ...things, connection: await befriend(ada, ben) }
}

test("a new friend's earlier activity shows at once, newest first, and my own does not", async t => {
  const { ada, ben, recipe } = await startWithActiveFriend(t)

  const cards = await ada.list('/feed')
  assert.deepEqual(
    cards.map(card => [card.kind, card.actor.displayName, card.recipe.id, card.date, card.meal, card.collectionName]),
    [
      ['planned', 'Ben', recipe.id, MONDAY, 'dinner', null],
      ['favourited', 'Ben', recipe.id, null, null, null],
      ['collected', 'Ben', recipe.id, null, null, 'Secret shelf'],
    ],
  )
  assert.deepEqual(await kindsIn(ben), [])
})

test('a card carries the count, the recommenders and my own state', async t => {
  const { server, ada, recipe } = await startWithActiveFriend(t)
  const stateOn = async today => {
    const [card] = await ada.list(`/feed?weekStart=${MONDAY}&today=${today}`)
    return [card.recipe.recommendCount, namesOf(card.recommenders), card.myRecipeId, card.myPlannedDate]
  }
  assert.deepEqual(await stateOn(MONDAY), [1, ['Ben'], null, null])

  server.passTime(1000)
  const copy = await ada.put(`/recipes/${recipe.id}/favourite`)
  for (const date of ['2027-03-09', '2027-03-18']) await planDinner(ada, recipe, date)
  assert.deepEqual(await stateOn(MONDAY), [2, ['Ada', 'Ben'], copy.id, '2027-03-09'])
  assert.equal((await stateOn('2027-03-10')).at(-1), '2027-03-18')
})

test("a planned meal shows only while its date is in the viewer's week", async t => {
  const { ada, ben, entry } = await startWithActiveFriend(t)
  const isShown = async weekStart => (await kindsIn(ada, `?weekStart=${weekStart}`)).includes('planned')

  await ben.patch(`/plan/${entry.id}`, { date: '2027-03-14' })
  assert.deepEqual([await isShown(MONDAY), await isShown('2027-03-15')], [true, false])
  await ben.patch(`/plan/${entry.id}`, { date: '2027-03-15' })
  assert.deepEqual([await isShown(MONDAY), await isShown('2027-03-15')], [false, true])
})

test('a private plan and an ended friendship hide the past too', async t => {
  const { ada, ben, connection } = await startWithActiveFriend(t)

  await ben.patch('/account', { planVisibility: 'private' })
  assert.deepEqual(await kindsIn(ada), ['favourited', 'collected'])
  await ben.patch('/account', { planVisibility: 'friends' })
  assert.deepEqual(await kindsIn(ada), ['planned', 'favourited', 'collected'])
  await ben.delete(`/friends/${connection.id}`)
  assert.deepEqual(await kindsIn(ada), [])
})

test('a repeated action shows once, and an undone one leaves', async t => {
  const { ada, ben, recipe, collection, entry } = await startWithActiveFriend(t)
  const [favourite, member] = [`/recipes/${recipe.id}/favourite`, `/collections/${collection.id}/recipes/${recipe.id}`]
  await ben.put(favourite)
  await ben.put(member)

  await ben.delete(`/plan/${entry.id}`)
  assert.deepEqual(await kindsIn(ada), ['favourited', 'collected'])
  await ben.delete(member)
  assert.deepEqual(await kindsIn(ada), ['favourited'])
  await ben.delete(favourite)
  assert.deepEqual(await kindsIn(ada), [])

  await ben.put(member)
  await ben.delete(`/collections/${collection.id}`)
  assert.deepEqual(await kindsIn(ada), [])
})

test('the meals of one Plan my week share a batch', async t => {
  const { ada, ben } = await startWithActiveFriend(t)
  for (const title of ['Dal', 'Pie']) await ben.put(`/recipes/${(await addRecipe(ben, title)).id}/favourite`)
  await ben.post('/plan/auto', { weekStart: MONDAY, from: MONDAY })

  const [first, second, third] = (await ada.list('/feed')).map(card => card.batchId)
  assert.notEqual(first, null)
  assert.deepEqual([second, third], [first, null])
})

test('pages follow on without a gap or a repeat while friends are busy', async t => {
  const { ada, ben, recipe } = await startWithActiveFriend(t)
  const first = await ada.get('/feed?limit=2')
  await planDinner(ben, recipe)

  const second = await ada.get(`/feed?limit=2&cursor=${first.nextCursor}`)
  assert.deepEqual(
    [...first.items, ...second.items].map(card => card.kind),
    ['planned', 'favourited', 'collected'],
  )
  assert.equal(second.nextCursor, undefined)
})

test('pages reach back through quiet months', async t => {
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  for (const [title, daysLater] of Object.entries({ Pie: 0, Stew: 60, Tart: 1, Soup: 1, Dal: 1 })) {
    server.passTime(daysLater * DAY)
    await ben.put(`/recipes/${(await addRecipe(ben, title)).id}/favourite`)
  }

  const pages = []
  for (let page = { nextCursor: '' }; page.nextCursor !== undefined;) {
    page = await ada.get(`/feed?limit=2&cursor=${page.nextCursor}`)
    pages.push(page.items.map(card => card.recipe.title))
  }
  assert.deepEqual(pages, [['Dal', 'Soup'], ['Tart', 'Stew'], ['Pie']])
})
