import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addWeeks } from '../../domain/weeks.js'
import { addRecipe, listLines, planDinner } from '../support/actions.js'
import {
  button,
  expectAccessible,
  expectNoText,
  expectText,
  field,
  link,
  openTab,
  sheet,
  toast,
} from '../support/browser.js'
import { eventually } from '../support/eventually.js'
import { buildList, expectChecked, expectRows, item, radio, startWithAda } from '../support/planning.js'
import { MONDAY } from '../support/server.js'

const PANCAKE_ROWS = ['2 eggs', 'milk 300 ml', 'flour 200 g']

const expectOnServer = (user, lines) => eventually(async () => assert.deepEqual(await listLines(user), lines))

async function startShopping(t, device) {
  const started = await startWithAda(t)
  const pancakes = await addRecipe(started.ada, 'Pancakes', ['200 g flour', '2 eggs', '300 ml milk', '100 ml water'])
  await planDinner(started.ada, pancakes)
  const page = await started.openAs('list', device)
  await expectRows(page, PANCAKE_ROWS)
  return { ...started, pancakes, page }
}

async function typeItem(page, line) {
  await field(page, 'Add an item').fill(line)
  await page.keyboard.press('Enter')
}

test('acceptance check 11: offline list', async t => {
  const { page, openAs } = await startShopping(t, { serviceWorkers: 'allow' })
  await page.waitForFunction(() => navigator.serviceWorker.controller)

  await page.context().setOffline(true)
  await item(page, '2 eggs').click()
  await item(page, 'flour 200 g').click()
  await expectText(page, "You're offline · 2 changes waiting to sync")
  await page.reload()
  await expectChecked(page, '2 eggs')
  await expectChecked(page, 'flour 200 g')

  await page.context().setOffline(false)
  await expectNoText(page, /waiting to sync/)
  const otherDevice = await openAs('list')
  await expectChecked(otherDevice, '2 eggs')
  await expectChecked(otherDevice, 'flour 200 g')
  await expectChecked(otherDevice, 'milk 300 ml', false)
})

test('foil added in airplane mode shows at once and is synced once, and cleared milk stays gone', async t => {
  const { ada, page } = await startShopping(t)

  await page.context().setOffline(true)
  await typeItem(page, '1 foil')
  await item(page, 'milk 300 ml').click()
  await button(page, 'Clear checked').click()
  await expectRows(page, ['2 eggs', 'flour 200 g', '1 foil'])
  await page.context().setOffline(false)

  await expectOnServer(ada, ['2 eggs', '200 g flour', '1 foil'])
  await buildList(page)
  await expectRows(page, ['2 eggs', 'flour 200 g', '1 foil'])
})

test('Hide checked and Clear checked spare a row with more to buy, and Undo brings the rest back', async t => {
  const { page } = await startShopping(t)
  const grown = 'flour 300 g, 100 g more to buy'
  await item(page, '2 eggs').click()
  await item(page, 'flour 200 g').click()
  await typeItem(page, '100g Flour')
  await expectChecked(page, grown)
  await expectAccessible(page)

  await page.getByRole('switch', { name: 'Hide checked' }).click()
  await expectRows(page, ['milk 300 ml', grown])
  await page.getByRole('switch', { name: 'Hide checked' }).click()
  await button(page, 'Clear checked').click()
  await expectRows(page, ['milk 300 ml', grown])
  await button(toast(page), 'Undo').click()
  await expectChecked(page, '2 eggs')

  await item(page, grown).click()
  await expectChecked(page, 'flour 300 g')
})

test('Hide checked outlasts a restart, and a row that it takes out of sight can be undone', async t => {
  const { page } = await startShopping(t)
  await page.getByRole('switch', { name: 'Hide checked' }).click()

  await item(page, '2 eggs').click()
  await expectText(toast(page), 'Checked eggs')
  await button(toast(page), 'Undo').click()
  await expectRows(page, PANCAKE_ROWS)
  await page.reload()

  await page.getByRole('switch', { name: 'Hide checked', checked: true }).waitFor()
})

test('a list that was bought and cleared says so, and does not ask for a plan', async t => {
  const { page } = await startShopping(t)

  for (const row of PANCAKE_ROWS) await item(page, row).click()
  await button(page, 'Clear checked').click()
  await buildList(page)

  await expectText(page, 'That’s everything')
})

test('a pasted list is added whole, and an item can be removed again', async t => {
  const { ada, openAs } = await startWithAda(t)
  const page = await openAs('list')
  await expectText(page, 'Nothing to buy yet')
  await expectAccessible(page)

  await field(page, 'Add an item').fill('Shopping list\n\n- 1 leek\n- 2 leeks\n- 1,5 l milk\n')
  await expectRows(page, ['3 leeks', 'milk 1.5 l'])
  await button(page, 'More for leeks').click()
  await button(page, 'Remove').click()

  await expectRows(page, ['milk 1.5 l'])
  await expectOnServer(ada, ['1.5 l milk'])
})

test('an item that cannot be added says why, and stays in the field', async t => {
  const page = await (await startWithAda(t)).openAs('list')

  await typeItem(page, 'x'.repeat(201))

  await expectText(page, 'Keep an item to 200 characters or fewer')
  assert.equal(await field(page, 'Add an item').inputValue(), 'x'.repeat(201))
})

test('halloumi moved to another aisle is there next week too', async t => {
  const page = await (await startWithAda(t)).openAs('list')
  await typeItem(page, 'halloumi')
  await item(page.getByTestId('dairy-row'), 'halloumi').waitFor()

  await button(page, 'More for halloumi').click()
  await radio(page, 'Frozen').waitFor()
  await expectAccessible(page)
  await radio(page, 'Frozen').click()
  await button(page, 'Next week').click()
  await typeItem(page, '250 g Halloumi')

  await item(page.getByTestId('frozen-row'), 'Halloumi 250 g').waitFor()
})

test("a row's recipes open on a tap, at the servings that were planned", async t => {
  const { ada, openAs } = await startWithAda(t)
  await planDinner(ada, await addRecipe(ada, 'Pancakes', ['200 g flour', '2 eggs']), MONDAY, { servings: 8 })
  await planDinner(ada, await addRecipe(ada, 'Flatbread', ['100 g flour']))
  const page = await openAs('list')

  await link(page, 'Open Pancakes').click()
  await expectText(page.getByTestId('ingredients'), '400 g flour')
  await button(page, 'Back').click()
  await link(page, 'Open Flatbread, Pancakes').click()
  await link(sheet(page), 'Flatbread').click()

  await expectText(page.getByTestId('ingredients'), '100 g flour')
})

test("Add to list offers the stepper's servings, never doubles the plan, and can be taken off", async t => {
  const { ada, openAs } = await startWithAda(t)
  const pancakes = await addRecipe(ada)
  const page = await openAs(`recipes/${pancakes.id}`)

  await button(page, 'More servings').click()
  await button(page, 'Add to list').click()
  await expectText(toast(page), 'On your list for 4 servings')
  await expectOnServer(ada, ['200 g flour'])
  await button(toast(page), 'Make it 5').click()
  await expectOnServer(ada, ['250 g flour'])

  const entry = await planDinner(ada, pancakes)
  await button(page, 'Back').click()
  await openTab(page, 'List')
  await expectRows(page, ['flour 200 g'])
  await expectText(page, 'Also planned, so counted once')

  await ada.delete(`/plan/${entry.id}`)
  await button(page, 'Take Pancakes off the list').click()
  await expectRows(page, [])
})

test('a recipe that is added and then planned still shows as added, and its plan outlives taking it off', async t => {
  const { ada, openAs } = await startWithAda(t)
  const pancakes = await addRecipe(ada)
  await ada.post('/list/recipes', { weekStart: MONDAY, recipeId: pancakes.id, servings: 8 })
  const page = await openAs(`recipes/${pancakes.id}`)

  await button(page, 'Add to plan · Mon').click()
  await button(page, 'On your list').click()

  await expectText(toast(page), 'Still on your list, from your plan')
  await expectOnServer(ada, ['200 g flour'])
})

test("last week's unticked items come over in one tap, without its planned meals", async t => {
  const { ada, openAs } = await startWithAda(t)
  const lastWeek = addWeeks(MONDAY, -1)
  await planDinner(ada, await addRecipe(ada), lastWeek)
  await ada.post('/list/recipes', { weekStart: lastWeek, recipeId: (await addRecipe(ada, 'Soup', ['2 leeks'])).id })
  await ada.post('/list/items', { weekStart: lastWeek, name: 'foil' })
  const page = await openAs('list')

  await expectText(page, '2 items left from last week')
  await button(page, 'Bring over').click()

  await expectRows(page, ['2 leeks', 'foil'])
  await expectNoText(page, /left from last week/)
  await expectOnServer(ada, ['2 leeks', 'foil'])
})

test('a row of cans names their size', async t => {
  const { ada, openAs } = await startWithAda(t)
  await planDinner(ada, await addRecipe(ada, 'Sauce', ['1 (400 g) can tomatoes']), MONDAY, { servings: 8 })

  await expectRows(await openAs('list'), ['tomatoes 2 cans (400 g)'])
})

test('a list left open takes in what another phone checks', async t => {
  const { page, openAs } = await startShopping(t)
  const other = await openAs('list')

  await item(other, '2 eggs').click()

  await expectChecked(page, '2 eggs')
})

test('a merged row says who needs how much, the user included', async t => {
  const { page, ada } = await startShopping(t)
  await planDinner(ada, await addRecipe(ada, 'Mayonnaise', ['1 egg']))
  await typeItem(page, '6 eggs')

  await expectText(item(page, '9 eggs'), 'Added by you · Mayonnaise, Pancakes')
  await button(page, 'More for eggs').click()

  await expectText(link(sheet(page), 'Mayonnaise'), '1 egg')
  await expectText(link(sheet(page), 'Pancakes'), '2 eggs')
  await expectText(button(sheet(page), /Remove what I added/), '6 eggs')
})

test('the list names a planned recipe that has no ingredients, until it is filled in', async t => {
  const { ada, openAs } = await startWithAda(t)
  await planDinner(ada, await addRecipe(ada, 'That pie', []))
  const page = await openAs('list')

  await expectText(page, '1 recipe without ingredients')
  await button(page, 'Fill in').click()
  await field(page, 'New ingredient').fill('3 apples')
  await button(page, 'Save').click()

  await expectRows(page, ['3 apples'])
  await expectNoText(page, '1 recipe without ingredients')
})
