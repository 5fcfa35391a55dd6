import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addRecipe, titlesOf } from '../support/actions.js'
import { button, expectAccessible, expectText, field, link, openTab, sheet, toast } from '../support/browser.js'
import { eventually } from '../support/eventually.js'
import { startWithSite } from '../support/recipeScreens.js'

const expectCollections = (user, expected) =>
  eventually(async () => {
    const collections = await user.list('/collections')
    assert.deepEqual(
      collections.map(({ name, recipeCount }) => [name, recipeCount]),
      expected,
    )
  })

test("a new collection's name has 1 to 60 characters", async t => {
  const { ada, open } = await startWithSite(t)
  const page = await open({ user: ada, path: 'recipes' })
  await openTab(page, 'Collections')

  await button(page, 'New collection').click()
  await button(page, 'Create').click()
  await expectText(page, 'Enter a name')
  await field(page, 'Name').fill('x'.repeat(61))
  await button(page, 'Create').click()
  await expectText(page, 'Keep a name to 60 characters or fewer')
  await expectAccessible(page)
  await field(page, 'Name').fill(' Dinners ')
  await field(page, 'Name').press('Enter')

  await link(page, 'Dinners, 0 recipes').waitFor()
  await expectAccessible(page)
  await expectCollections(ada, [['Dinners', 0]])
})

test('a recipe is added to a new collection, removed, and brought back by Undo', async t => {
  const { ada, open } = await startWithSite(t)
  const recipe = await addRecipe(ada, 'Pancakes')
  const page = await open({ user: ada, path: `recipes/${recipe.id}` })

  await button(page, 'Add to collection').click()
  await button(sheet(page), 'New collection').click()
  await field(page, 'Name').fill('Brunch')
  await button(page, 'Create').click()
  await expectText(page, 'In Brunch')
  await expectCollections(ada, [['Brunch', 1]])

  await button(page, 'Add to collection').click()
  await expectAccessible(page)
  await page.getByRole('checkbox', { name: 'Brunch', checked: true }).click()
  await expectCollections(ada, [['Brunch', 0]])
  await button(toast(page), 'Undo').click()
  await expectCollections(ada, [['Brunch', 1]])
})

test('a collection is filled from inside, several recipes at a time', async t => {
  const { ada, open } = await startWithSite(t)
  const { id } = await ada.post('/collections', { name: 'Baking' })
  for (const title of ['Scones', 'Dal', 'Rye bread']) await addRecipe(ada, title)
  const page = await open({ user: ada, path: `collections/${id}` })
  const choice = (name, checked) => page.getByRole('checkbox', { name, checked })

  await button(page, 'Add recipes').click()
  await choice('Dal', false).click()
  await choice('Scones', false).click()
  await choice('Dal', true).click()
  await expectAccessible(page)
  await page.getByRole('searchbox').fill('rye')
  await choice('Scones', true).waitFor({ state: 'detached' })
  await choice('Rye bread', false).click()
  await button(page, 'Done').click()

  await link(page, 'Scones').waitFor()
  await link(page, 'Rye bread').waitFor()
  await expectCollections(ada, [['Baking', 2]])
})

test('a collection shows the most recommended first, is renamed, and leaves its recipes when deleted', async t => {
  const { ada, open } = await startWithSite(t)
  const { id } = await ada.post('/collections', { name: 'Dinners' })
  const loved = await addRecipe(ada, 'Loved')
  for (const recipe of [loved, await addRecipe(ada, 'Newer')]) await ada.put(`/collections/${id}/recipes/${recipe.id}`)
  await ada.put(`/recipes/${loved.id}/favourite`)
  const page = await open({ user: ada, path: 'recipes' })
  await openTab(page, 'Collections')
  await link(page, 'Dinners, 2 recipes').click()

  await expectText(page, '2 recipes, most recommended first')
  const topOf = async title => (await link(page, title).boundingBox()).y
  assert.ok((await topOf('Loved')) < (await topOf('Newer')))
  await expectAccessible(page)

  await button(page, 'Rename collection').click()
  await field(page, 'Name').fill('Suppers')
  await button(page, 'Rename').click()
  await expectCollections(ada, [['Suppers', 2]])
  await button(page, 'Delete collection').click()
  await button(sheet(page), 'Delete').click()

  await expectText(page, 'No collections yet')
  await expectCollections(ada, [])
  assert.deepEqual(titlesOf(await ada.list('/recipes')).sort(), ['Loved', 'Newer'])
})
