import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addRecipe, befriend, planDinner } from '../support/actions.js'
import { button, expectAccessible, expectText, link, openTab } from '../support/browser.js'
import { addFavourite, recipeRow, scrollTo, searchBox, startAppWith } from '../support/friendScreens.js'

test("a friend's favourites and collections can be browsed and saved from", async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  await addFavourite(ben, 'Dal')
  const soups = await ben.post('/collections', { name: 'Soups' })
  await ben.put(`/collections/${soups.id}/recipes/${(await addRecipe(ben, 'Pho')).id}`)
  const page = await open({ user: ada, path: `people/${ben.id}` })

  await expectText(page, 'Nothing planned this week')
  await openTab(page, 'Favourites')
  await link(page, 'Dal').waitFor()
  assert.equal(await link(page, 'Pho').count(), 0)
  await expectAccessible(page)

  await openTab(page, 'Collections')
  await link(page, 'Soups, 1 recipe').click()
  await page.getByRole('heading', { name: 'Soups' }).waitFor()
  await button(recipeRow(page, 'Pho'), 'Save').click()
  await button(recipeRow(page, 'Pho'), 'Saved').waitFor()
  assert.equal(await link(page, 'Dal').count(), 0)
  await expectAccessible(page)
})

test("all of a friend's recipes can be paged through, and searched by ingredient", async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  await addRecipe(ben, 'Oldest soup', ['2 leeks'])
  for (let number = 1; number <= 64; number++) await addRecipe(ben, `Dish ${number}`)
  const page = await open({ user: ada, path: `people/${ben.id}` })

  await openTab(page, 'Recipes')
  await link(page, 'Dish 64').waitFor()
  await scrollTo(page, link(page, 'Oldest soup'))
  await searchBox(page, 'Search these recipes').fill('LEEK')
  await link(page, 'Dish 1').waitFor({ state: 'hidden' })
  await link(page, 'Oldest soup').waitFor()

  await searchBox(page, 'Search these recipes').fill('squid')
  await expectText(page, 'Nothing found')
})

test("a stranger's profile shows nothing until their request is accepted there", async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  await planDinner(ben, await addRecipe(ben, 'Stew'))
  await ben.post('/friends', { userId: ada.id })
  const page = await open({ user: ada, path: `people/${ben.id}` })

  await expectText(page, 'Shared with friends only')
  await expectAccessible(page)
  await button(page, 'Accept').click()

  await expectText(page, 'Today, Monday')
  await link(page, 'Stew').waitFor()
})

test('See what friends see shows my plan, and shows it as private once it is', async t => {
  const { open, ada } = await startAppWith(t, ['Ada'])
  await planDinner(ada, await addRecipe(ada, 'Stew'))
  const page = await open({ user: ada, path: 'friends' })

  await button(page, 'See what friends see').click()
  await recipeRow(page, 'Stew').waitFor()
  await ada.patch('/account', { planVisibility: 'private' })
  await page.reload()

  await expectText(page, 'This plan is private')
  assert.equal(await recipeRow(page).count(), 0)
})

test('the profile of someone who blocked me is not available', async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  await ben.put(`/blocks/${ada.id}`)

  await expectText(await open({ user: ada, path: `people/${ben.id}` }), 'Not available')
})
