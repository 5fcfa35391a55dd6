import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addRecipe, planDinner, titlesOf } from '../support/actions.js'
import {
  button,
  expectAccessible,
  expectNoText,
  expectText,
  field,
  link,
  sheet,
  text,
  toast,
} from '../support/browser.js'
import { eventually } from '../support/eventually.js'
import { expectRecipe, startWithFriend, startWithSite } from '../support/recipeScreens.js'
import { MONDAY } from '../support/server.js'

test('acceptance check 3: scaling', async t => {
  const { ada, open } = await startWithSite(t)
  await addRecipe(ada, 'Pancakes', ['200 g flour', '1 cup milk', 'salt, to taste'])
  const page = await open({ user: ada, path: 'recipes' })
  await link(page, 'Pancakes').click()

  await button(page, 'More servings').click({ clickCount: 2 })

  for (const line of ['6 servings', '300 g flour', '1½ cups milk', 'salt, to taste']) await expectText(page, line)
  await expectAccessible(page)
  await button(page, 'Back').click()
  await link(page, 'Pancakes').click()
  await expectText(page, '200 g flour')
})

test("a friend's recipe can be favourited, which makes a copy that credits them, but not edited or deleted", async t => {
  const { ada, ben, open } = await startWithFriend(t)
  const fields = { author: 'Gran', totalMinutes: 95, yieldText: '1 loaf', dietTags: ['vegan'] }
  const bread = await addRecipe(ben, 'Soda bread', ['500 g flour'], fields)
  await ben.put(`/recipes/${bread.id}/favourite`)
  const page = await open({ user: ada, path: `recipes/${bread.id}` })

  for (const fact of ['from Ben', 'by Gran', '1 h 35 min', '1 loaf', 'Vegan', 'Recommended by Ben']) {
    await expectText(page, fact)
  }
  await button(page, 'Report this recipe').waitFor()
  assert.equal(await button(page, /^(Edit|Delete)$/).count(), 0)
  await expectAccessible(page)

  await button(page, 'Add to favourites').click()
  await expectText(page, 'Recommended by you and Ben')
  await eventually(async () => assert.deepEqual(titlesOf(await ada.list('/recipes?favourites=true')), ['Soda bread']))
  await button(page, 'Saved').click()
  await button(page, 'Edit').waitFor()
  await link(page, 'from Ben').waitFor()
})

test("a stranger's recipe is not shown", async t => {
  const { server, ada, open } = await startWithSite(t)
  const secret = await addRecipe(await server.signUp('Cy'), 'Secret sauce')

  const page = await open({ user: ada, path: `recipes/${secret.id}` })

  await expectText(page, 'Shared with friends only')
})

test('deleting a recipe asks first, and names the planned meals that go with it', async t => {
  const { ada, open } = await startWithSite(t)
  const recipe = await addRecipe(ada, 'Pancakes')
  await planDinner(ada, recipe, '2027-03-09')
  await planDinner(ada, recipe, '2027-03-20', { meal: 'breakfast' })
  const page = await open({ user: ada, path: 'recipes' })
  await link(page, 'Pancakes').click()

  await button(page, 'Delete').click()
  await expectText(sheet(page), 'Tuesday dinner, breakfast on Sat 20 Mar')
  await expectAccessible(page)
  await button(sheet(page), 'Delete').click()

  await expectText(page, 'No recipes yet')
  await eventually(async () => assert.deepEqual(await ada.list(`/plan?weekStart=${MONDAY}`), []))
})

test("Share link hands over the recipe's source", async t => {
  const { ada, open, soupUrl } = await startWithSite(t)
  const recipe = await addRecipe(ada, 'Soup', ['1 leek'], { sourceUrl: soupUrl })
  const page = await open({ user: ada, path: `recipes/${recipe.id}` })

  await button(page, 'Share link').click()

  await expectText(page, 'Link copied')
  assert.equal(await page.evaluate(() => navigator.clipboard.readText()), soupUrl)
})

test('Cooking View keeps the chosen servings and the screen awake, in two panes where there is room', async t => {
  const { ada, open } = await startWithSite(t)
  const recipe = await addRecipe(ada, 'Pancakes', ['200 g flour'], { stepSections: [{ title: 'Frying', start: 0 }] })
  const page = await open({ user: ada, path: `recipes/${recipe.id}?servings=7` })
  await expectRecipe(page, 'Pancakes')
  await page.evaluate(() => {
    const request = navigator.wakeLock.request.bind(navigator.wakeLock)
    navigator.wakeLock.request = async kind => (globalThis.wakeLock = await request(kind))
  })
  const placeOf = heading => page.getByRole('heading', { name: heading }).boundingBox()

  await button(page, 'More servings').click()
  await button(page, 'Cook').click()

  await expectNoText(page, 'Add to collection')
  await expectText(page, '400 g flour')
  await expectText(page, 'Frying')
  await page.waitForFunction(() => globalThis.wakeLock?.released === false)
  assert.equal((await placeOf('Steps')).x, (await placeOf('Ingredients')).x)
  await page.setViewportSize({ width: 844, height: 390 })
  await eventually(async () => assert.ok((await placeOf('Steps')).x > 300))
  await expectAccessible(page)

  await button(page, 'Close').click()
  await text(page, 'Add to collection').waitFor()
  await page.waitForFunction(() => globalThis.wakeLock.released)
})

test('Cooking View keeps what was crossed off when the phone turns, and says that steps are not scaled', async t => {
  const { ada, open } = await startWithSite(t)
  const steps = ['Sift 100 g of the flour.', 'Fry.']
  const recipe = await addRecipe(ada, 'Pancakes', ['200 g flour', '2 eggs'], { steps })
  const page = await open({ user: ada, path: `recipes/${recipe.id}/cook` })
  const crossed = page.getByRole('checkbox', { checked: true })

  for (const name of ['2 eggs', '200 g flour', 'Sift', '2 eggs']) await page.getByRole('checkbox', { name }).click()
  assert.equal(await text(page, /not scaled/).count(), 0)
  await button(page, 'More servings').click()
  await page.setViewportSize({ width: 844, height: 390 })

  await expectText(page, 'The steps are not scaled. Any amounts in them are for 4 servings.')
  await eventually(async () => assert.deepEqual(await crossed.allTextContents(), ['250 g flour', `1${steps[0]}`]))
})

test('a link to a deleted recipe says so, and leads on to Recipes', async t => {
  const { ada, open } = await startWithSite(t)
  const { id } = await addRecipe(ada)
  await ada.delete(`/recipes/${id}`)
  const page = await open({ user: ada, path: `recipes/${id}` })

  await expectText(page, 'This recipe is gone')
  await expectAccessible(page)
  await button(page, 'Go to Recipes').click()

  await expectText(page, 'No recipes yet')
})

test('a copy saved from a card is not shown, or offered for editing, without its ingredients', async t => {
  const { ada, ben, open } = await startWithFriend(t)
  await addRecipe(ben, 'Dal', ['200 g lentils'])
  const page = await open({ user: ada, path: 'recipes' })
  const saving = page.waitForRequest(/\/save$/)
  let letThrough
  await page.route(/\/save$/, route => (letThrough = () => route.continue()))

  await page.getByRole('searchbox').fill('dal')
  await button(page, 'Save').click()
  await button(toast(page), 'Open').click()
  await button(page, 'Back').waitFor()
  assert.equal(await button(page, 'Edit').count(), 0)
  await saving
  await eventually(() => letThrough())

  await expectText(page, '200 g lentils')
  await link(page, 'from Ben').waitFor()
})

test("a friend's recipe is reported with a reason", async t => {
  const { server, ada, ben, open } = await startWithFriend(t)
  const recipe = await addRecipe(ben, 'Dal')
  const page = await open({ user: ada, path: `recipes/${recipe.id}` })

  await button(page, 'Report this recipe').click()
  await field(page, 'What is wrong?').fill('Copied from my book')
  await expectAccessible(page)
  await button(page, 'Send report').click()

  await expectText(toast(page), 'Report sent. Thank you.')
  const [{ reporterId, userId, recipeId, reason }] = await server.db.selectFrom('reports').selectAll().execute()
  assert.deepEqual([reporterId, userId, recipeId, reason], [ada.id, ben.id, recipe.id, 'Copied from my book'])
})
