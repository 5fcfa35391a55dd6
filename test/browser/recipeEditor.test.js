import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addRecipe, titlesOf } from '../support/actions.js'
import { button, expectAccessible, expectText, field, link, openTab, sheet, text, toast } from '../support/browser.js'
import { copy, expectRecipe, onlyRecipe, openPlusMenu, startWithSite } from '../support/recipeScreens.js'

async function expectInView(locator) {
  await locator.waitFor()
  const { y } = await locator.boundingBox()
  assert.ok(y > 56 && y < 760, `it is between the header and the footer, not at ${y}`)
}

test('acceptance check 2: manual recipe', async t => {
  const { ada, open } = await startWithSite(t)
  const page = await open({ user: ada })

  await openPlusMenu(page, 'Write a recipe')
  await field(page, 'Title').fill('Pancakes')
  await field(page, 'Servings').fill('4')
  await field(page, 'New ingredient').fill('200 g flour')
  await expectAccessible(page)
  await button(page, 'Save').click()
  await button(page, 'Back').click()
  await openTab(page, 'Recipes')
  await link(page, 'Pancakes').click()

  await expectText(page, '200 g flour')
  await expectText(page, '4 servings')
  assert.equal((await onlyRecipe(ada)).sourceKind, 'manual')
})

test('every field is saved, with lines typed, pasted, split into parts and moved', async t => {
  const { ada, open } = await startWithSite(t)
  const page = await open({ user: ada, path: 'write' })
  const details = { Title: 'Pie', 'Time (min)': ' 75 ', Makes: '1 pie', Author: 'Gran', 'Diet tags': 'vegan, ' }
  for (const [label, value] of Object.entries(details)) await field(page, label).fill(value)
  await field(page, 'Source address').fill('pies.invalid/apple')

  await field(page, 'New ingredient').pressSequentially('Pastry:\n250 g flour\n')
  await field(page, 'New ingredient').fill('For the filling\n- 2 tbsp sugar\n\n- 4 apples, sliced')
  await button(page, '2 tbsp sugar').click()
  await field(page, 'Quantity').fill('1,5')
  await field(page, 'Unit').fill('Cups')
  await field(page, 'Name').fill('brown sugar')
  await expectAccessible(page)
  await button(page, 'Move down').click()
  await button(page, 'Done').click()

  await field(page, 'New step').fill('1. Roll the pastry.\n2. Fill it.')
  await button(page.getByRole('group', { name: 'Steps' }), 'Add a heading').click()
  await field(page, 'Heading').fill('Baking')
  await field(page, 'New step').fill('Bake until golden.')
  await button(page, 'Save').click()

  await expectRecipe(page, 'Pie')
  const { ingredients, steps, stepSections, totalMinutes, yieldText, author, dietTags, sourceUrl } =
    await onlyRecipe(ada)
  assert.deepEqual(
    ingredients.map(({ section, rawText, quantity, unit, name }) => [section, rawText, quantity, unit, name]),
    [
      ['Pastry', '250 g flour', 250, 'g', 'flour'],
      ['For the filling', '4 apples, sliced', 4, null, 'apples'],
      ['For the filling', '1½ cups brown sugar', 1.5, 'cup', 'brown sugar'],
    ],
  )
  assert.deepEqual(steps, ['Roll the pastry.', 'Fill it.', 'Bake until golden.'])
  assert.deepEqual(stepSections, [{ title: 'Baking', start: 2 }])
  assert.deepEqual(
    [totalMinutes, yieldText, author, dietTags, sourceUrl],
    [75, '1 pie', 'Gran', ['vegan'], 'https://pies.invalid/apple'],
  )
})

test("pasting a whole recipe's text fills the fields", async t => {
  const { ada, open } = await startWithSite(t)
  const page = await open({ user: ada, path: 'write' })
  await copy(page, 'Leek soup\nServes 6\n\nIngredients\n3 leeks\n1 l stock\n\nMethod\n1. Sweat the leeks.\n2. Simmer.')

  await button(page, 'Paste').click()

  await button(page, '1 l stock').waitFor()
  await expectText(page, 'Sweat the leeks.')
  assert.equal(await field(page, 'Title').inputValue(), 'Leek soup')
  assert.equal(await field(page, 'Servings').inputValue(), '6')
})

test('an edit leaves the lines that were not touched exactly as they were, and Undo brings back a removed one', async t => {
  const { ada, open } = await startWithSite(t)
  const ingredients = [
    { rawText: ' 1/3  Cup (80 ml) OIL ,  divided', section: 'Dressing' },
    { rawText: 'a knob of good butter', quantity: 20, unit: 'g', name: 'butter', category: 'other' },
  ]
  const before = await addRecipe(ada, 'Salad', [], { ingredients })
  const page = await open({ user: ada, path: `recipes/${before.id}` })

  await button(page, 'Edit').click()
  await button(page, /OIL/).click()
  await button(page, 'Remove').click()
  await button(toast(page), 'Undo').click()
  await field(page, 'Title').fill('Green salad')
  await button(page, 'Save').click()

  await expectRecipe(page, 'Green salad')
  const withoutIds = recipe => recipe.ingredients.map(({ id, ...line }) => line)
  assert.deepEqual(withoutIds(await onlyRecipe(ada)), withoutIds(before))
})

test('each fault is named beside its field and scrolled into view, and nothing typed is lost', async t => {
  const { ada, open } = await startWithSite(t)
  const page = await open({ user: ada, path: 'write' })
  async function expectRefusal(label, value, message) {
    await field(page, label).fill(value)
    await field(page, label === 'Source address' ? 'Title' : 'Diet tags').scrollIntoViewIfNeeded()
    await button(page, 'Save').click()
    await expectInView(text(page, message))
    assert.equal(await field(page, label).getAttribute('aria-invalid'), 'true')
    assert.equal(await field(page, label).inputValue(), value)
  }
  await field(page, 'New ingredient').fill(Array.from({ length: 15 }, (_, line) => `${line + 1} g spice`).join('\n'))

  await expectRefusal('Title', '  ', 'Enter a title')
  await field(page, 'Title').fill('Spice mix')
  for (const servings of ['0', '101', '2.5', '']) {
    await expectRefusal('Servings', servings, 'Servings must be a whole number from 1 to 100')
  }
  await field(page, 'Servings').fill('100')
  await button(page, '1 g spice').click()
  await expectRefusal('Quantity', 'lots', 'Enter an amount such as 2, 1.5 or 1/2')
  await field(page, 'Quantity').fill('2-3')
  await expectRefusal('Name', '', 'Name the ingredient')
  await field(page, 'Name').fill('salt')
  for (const address of ['ftp://files.invalid/mix', 'javascript:void(0)']) {
    await expectRefusal('Source address', address, 'Enter a web address that starts with http:// or https://')
  }
  await field(page, 'Source address').fill('')
  await button(page, 'Save').click()

  await expectText(page.getByTestId('ingredients'), '2–3 g salt')
  assert.equal((await onlyRecipe(ada)).ingredients.length, 15)
})

test("unsaved work is asked about on Close, on the browser's Back and on leaving the page", async t => {
  const { ada, open } = await startWithSite(t)
  const page = await open({ user: ada, path: 'recipes' })
  await button(page, 'Write a recipe').click()
  await field(page, 'New step').fill('Half a thought')

  await button(page, 'Close').click()
  await expectText(page, 'Discard your changes?')
  await expectAccessible(page)
  await button(sheet(page), 'Cancel').click()
  const asked = page.waitForEvent('dialog')
  await page.evaluate(() => void setTimeout(() => globalThis.location.reload()))
  await (await asked).dismiss()
  assert.equal(await field(page, 'New step').inputValue(), 'Half a thought')

  await page.evaluate(() => globalThis.history.back())
  await button(sheet(page), 'Discard').click()
  await expectText(page, 'No recipes yet')
})

test('a save whose reply is lost keeps the form, and saving again makes one recipe with the later edits', async t => {
  const { ada, open } = await startWithSite(t)
  const page = await open({ user: ada, path: 'write' })
  await page.route(
    url => url.pathname === '/recipes',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  )

  await field(page, 'Title').fill('Stew')
  await button(page, 'Save').click()
  await expectText(page.getByRole('alert'), "You're offline")
  await field(page, 'Title').fill('Bean stew')
  await button(page, 'Retry').click()

  await expectRecipe(page, 'Bean stew')
  assert.deepEqual(titlesOf(await ada.list('/recipes')), ['Bean stew'])
})

test('edits to a recipe that was deleted elsewhere meanwhile are saved as a new one', async t => {
  const { ada, open } = await startWithSite(t)
  const { id } = await addRecipe(ada, 'Stew')
  const page = await open({ user: ada, path: `recipes/${id}` })
  await button(page, 'Edit').click()
  await field(page, 'Title').fill('Bean stew')
  await ada.delete(`/recipes/${id}`)

  await button(page, 'Save').click()

  await expectRecipe(page, 'Bean stew')
  assert.equal((await onlyRecipe(ada)).ingredients[0].rawText, '200 g flour')
})

for (const [choice, titles] of [
  [/^Keep both/, ['Better pie', 'Old pie']],
  [/^Replace it/, ['Better pie']],
]) {
  test(`a typed recipe whose source is already saved is not lost: ${choice.source.slice(1)}`, async t => {
    const { ada, open } = await startWithSite(t)
    await addRecipe(ada, 'Old pie', ['1 apple'], { sourceUrl: 'https://pies.invalid/apple' })
    const page = await open({ user: ada, path: 'write' })

    await field(page, 'Title').fill('Better pie')
    await field(page, 'Source address').fill('www.pies.invalid/apple/')
    await button(page, 'Save').click()
    await expectText(page, 'You already saved this page')
    await expectAccessible(page)
    await button(sheet(page), choice).click()

    await expectRecipe(page, 'Better pie')
    assert.deepEqual(titlesOf(await ada.list('/recipes')).sort(), titles)
  })
}
