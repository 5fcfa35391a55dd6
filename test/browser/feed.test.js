import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addRecipe, befriend, listLines, planDinner, titlesOf, uploadPicture } from '../support/actions.js'
import { button, expectAccessible, expectText, link, openTab, text, toast } from '../support/browser.js'
import { eventually } from '../support/eventually.js'
import { addFavourite, feedCard, scrollTo, startAppWith } from '../support/friendScreens.js'
import { MONDAY } from '../support/server.js'

async function startAsFriends(t) {
  const app = await startAppWith(t, ['Ada', 'Ben'])
  return { ...app, connection: await befriend(app.ada, app.ben) }
}

test('a brand-new account is led to its first recipe and to Friends', async t => {
  const { open, ada } = await startAppWith(t, ['Ada'])
  const page = await open({ user: ada })

  await expectText(page, 'Add your first recipe')
  await expectText(page, 'Cooking is better with friends')
  await expectAccessible(page)
  await button(page, 'Find friends').click()

  await expectText(page, 'No friends yet')
})

test('the three kinds of event show newest first, and a run on one recipe is one card', async t => {
  const { open, ada, ben } = await startAsFriends(t)
  const soups = await ben.post('/collections', { name: 'Soups' })
  await ben.put(`/collections/${soups.id}/recipes/${(await addRecipe(ben, 'Pho')).id}`)
  await planDinner(ben, await addFavourite(ben, 'Dal'), '2027-03-11')
  await planDinner(ben, await addRecipe(ben, 'Next week stew'), '2027-03-15')
  const page = await open({ user: ada })

  await expectText(feedCard(page, 'Dal'), 'Favourited this and planned it for Thursday dinner')
  await expectText(feedCard(page, 'Dal'), 'Recommended by Ben')
  await expectText(feedCard(page, 'Pho'), 'Added this to Soups')
  assert.equal(await feedCard(page).count(), 2)
  assert.ok((await feedCard(page, 'Dal').boundingBox()).y < (await feedCard(page, 'Pho').boundingBox()).y)
  await expectAccessible(page)
})

test("on a small phone, the first card's Add to plan starts out above the tab bar", async t => {
  const { open, ada, ben } = await startAsFriends(t)
  await planDinner(ada, await addRecipe(ada, 'Pesto spaghetti with sweet tomatoes'))
  await planDinner(ben, await addFavourite(ben, 'Dal', undefined, { imageUrl: await uploadPicture(ben) }), '2027-03-11')
  const page = await open({ user: ada, viewport: { width: 360, height: 640 } })

  const { y, height } = await button(feedCard(page, 'Dal'), /^Add to plan/).boundingBox()
  assert.ok(y + height <= (await button(page, 'Add a recipe').boundingBox()).y)
})

test("a card saves, lists, favourites and plans a friend's recipe, all on one copy", async t => {
  const { open, ada, ben } = await startAsFriends(t)
  await addFavourite(ben, 'Dal', ['300 g red lentils'])
  const page = await open({ user: ada })
  const card = feedCard(page, 'Dal')

  await button(card, 'Save').click()
  await button(card, 'Saved').waitFor()
  await button(card, 'Add to list').click()
  await button(card, 'Add to favourites').click()
  await expectText(card, 'Recommended by you and Ben')
  await button(card, 'Add to plan · Mon').click()
  await button(card, 'Planned · Mon').waitFor()

  await link(page, 'Tonight: Dal').waitFor()
  await eventually(async () => assert.equal((await ada.list(`/plan?weekStart=${MONDAY}`)).length, 1))
  assert.deepEqual(titlesOf(await ada.list('/recipes?favourites=true')), ['Dal'])
  assert.equal((await ada.list('/recipes')).length, 1)
  assert.deepEqual(await listLines(ada), ['300 g red lentils'])
})

test("tonight's dinner opens at its planned servings", async t => {
  const { open, ada } = await startAppWith(t, ['Ada'])
  await planDinner(ada, await addRecipe(ada, 'Pancakes'), MONDAY, { servings: 6 })
  await planDinner(ada, await addRecipe(ada, 'Stew'), '2027-03-09')
  const page = await open({ user: ada })

  await link(page, 'Tonight: Pancakes').waitFor()
  assert.equal(await link(page, /^Tonight/).count(), 1)
  await link(page, 'Tonight: Pancakes').click()

  await expectText(page, '6 servings')
})

test("a friend's Plan my week is one card, and each recipe in it has its actions", async t => {
  const { open, ada, ben } = await startAsFriends(t)
  for (const title of ['Dal', 'Pho', 'Stew', 'Pie', 'Tacos']) await addFavourite(ben, title)
  const { items: entries } = await ben.post('/plan/auto', { weekStart: MONDAY })
  const page = await open({ user: ada })
  const card = feedCard(page, 'Planned 5 dinners this week')

  await button(card, 'Show 2 more').click()
  const friday = card.getByTestId('batch-recipe').nth(4)
  await expectText(friday, 'Friday dinner')
  await expectAccessible(page)
  for (const name of ['Save', 'Add to list', 'Add to favourites']) assert.equal(await button(card, name).count(), 5)
  await button(friday, 'Add to plan · Mon').click()

  const planned = async () => (await ada.list(`/plan?weekStart=${MONDAY}`)).map(entry => entry.recipe.title)
  await eventually(async () => assert.deepEqual(await planned(), [entries[4].recipe.title]))
})

test('the feed pages to its oldest event, and coming back keeps the place', async t => {
  const { open, ada, ben } = await startAsFriends(t)
  for (let number = 1; number <= 65; number++) await addFavourite(ben, `Dish ${number}`)
  const page = await open({ user: ada })
  await link(page, 'Dish 65').waitFor()

  await scrollTo(page, link(page, 'Dish 1'))
  await openTab(page, 'Plan')
  const refreshed = page.waitForResponse(/\/feed\?/)
  await openTab(page, 'Home')

  assert.equal((await (await refreshed).json()).items.length, 65)
  await link(page, 'Dish 1').waitFor()
})

test('a refresh drops what a friend showed before removing me, and my copy stays', async t => {
  const { open, ada, ben, connection } = await startAsFriends(t)
  await addFavourite(ben, 'Dal')
  const page = await open({ user: ada })
  await button(page, 'Add to plan · Mon').click()
  await eventually(async () => assert.equal((await ada.list('/recipes')).length, 1))

  await ben.delete(`/friends/${connection.id}`)
  await button(page, 'Refresh').click()

  await expectText(page, 'Cooking is better with friends')
  assert.equal(await feedCard(page).count(), 0)
  await link(page, 'Tonight: Dal').waitFor()
})

test('offline, the feed keeps what it has and says so, and it catches up on reconnecting', async t => {
  const { open, ada, ben } = await startAsFriends(t)
  await addFavourite(ben, 'Dal')
  const page = await open({ user: ada })
  await feedCard(page, 'Dal').waitFor()

  await page.context().setOffline(true)
  await button(page, 'Save').click()
  await expectText(toast(page), "You're offline")
  await addFavourite(ben, 'Pho')
  await page.context().setOffline(false)

  await feedCard(page, 'Pho').waitFor()
  assert.equal(await text(page, 'Saved').count(), 0)
})

test('a feed that fails to load says why, and Retry brings it', async t => {
  const { open, ada, ben } = await startAsFriends(t)
  await addFavourite(ben, 'Dal')
  const page = await open({ user: ada, path: 'plan' })
  await page.route(/\/feed\?/, route => route.fulfill({ status: 502, body: 'Bad gateway' }))

  await openTab(page, 'Home')
  await expectText(page, 'The server had a problem')
  await page.unrouteAll()
  await button(page, 'Retry').click()

  await feedCard(page, 'Dal').waitFor()
})

test("a double tap on a card's heart favourites once", async t => {
  const { open, ada, ben } = await startAsFriends(t)
  await addFavourite(ben, 'Dal')
  // With no recipe yet, the first tap would take away the card above and move the heart.
  await addRecipe(ada, 'Toast')
  const page = await open({ user: ada })

  await button(page, 'Add to favourites').dblclick()

  await button(page, 'Remove from favourites').waitFor()
  await eventually(async () => assert.deepEqual(titlesOf(await ada.list('/recipes?favourites=true')), ['Dal']))
})
