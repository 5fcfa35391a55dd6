import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addRecipe } from '../support/actions.js'
import { button, expectAccessible, expectText, link, openTab } from '../support/browser.js'
import { eventually } from '../support/eventually.js'
import { scrollTo } from '../support/friendScreens.js'
import { startWithFriend, startWithSite } from '../support/recipeScreens.js'
import { MONDAY } from '../support/server.js'

const searchBox = page => page.getByRole('searchbox', { name: 'Search by title or ingredient' })

test('acceptance check 1: empty start', async t => {
  const { ada, open } = await startWithSite(t)
  const page = await open({ user: ada })
  await expectText(page, 'Add your first recipe')

  await openTab(page, 'Recipes')
  await expectText(page, 'No recipes yet')
  await expectAccessible(page)
  await openTab(page, 'Collections')
  await expectText(page, 'No collections yet')
  await openTab(page, 'Plan')
  await page.getByTestId(`day-${MONDAY}`).waitFor()
  assert.equal(await page.getByTestId('meal').count(), 0)
  await openTab(page, 'List')
  await expectText(page, 'Nothing to buy yet')
})

test("search finds titles, then ingredients, then friends' recipes, without case or accents", async t => {
  const { ada, ben, open } = await startWithFriend(t)
  await addRecipe(ada, 'Crème brûlée', ['4 eggs'])
  await addRecipe(ada, 'Leek soup', ['2 tbsp crème fraîche'])
  await addRecipe(ada, 'Toast', ['1 slice bread'])
  await addRecipe(ben, 'Creme caramel')
  const page = await open({ user: ada, path: 'recipes' })
  const shownTitles = () =>
    page
      .getByTestId('recipe-row')
      .getByRole('link')
      .evaluateAll(links =>
        links.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top).map(row => row.ariaLabel),
      )

  await searchBox(page).fill(' CREME')
  await expectText(page, 'From your friends')
  await eventually(async () => assert.deepEqual(await shownTitles(), ['Crème brûlée', 'Leek soup', 'Creme caramel']))
  await expectAccessible(page)

  await page.context().setOffline(true)
  await searchBox(page).fill('bread')
  await link(page, 'Toast').click()
  await expectText(page, '1 slice bread')
  await button(page, 'Back').click()
  await searchBox(page).fill('caviar')
  await expectText(page, 'Nothing found')
})

test('the top tab outlives a reload', async t => {
  const { ada, open } = await startWithSite(t)
  const page = await open({ user: ada, path: 'recipes' })
  await openTab(page, 'Favourites')
  await page.waitForURL(/tab=favourites/)

  await page.reload()

  await page.getByRole('tab', { name: 'Favourites', selected: true }).waitFor()
  await expectText(page, 'No favourites yet')
})

test('the search box keeps the focus when a search takes a scrolled list back to its top', async t => {
  const { ada, open } = await startWithSite(t)
  for (let number = 1; number <= 20; number++) await addRecipe(ada, `Dish ${number}`)
  const page = await open({ user: ada, path: 'recipes' })
  await link(page, 'Dish 20').waitFor()
  await scrollTo(page, link(page, 'Dish 1'))

  await searchBox(page).press('d')
  await link(page, 'Dish 20').waitFor()
  await page.keyboard.type('ish 7')

  assert.equal(await searchBox(page).inputValue(), 'dish 7')
})
