import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addDays, datesOfWeek } from '../../domain/weeks.js'
import { addRecipe, befriend, listLines, planDinner } from '../support/actions.js'
import { button, expectAccessible, expectText, link, openTab, sheet, toast } from '../support/browser.js'
import { eventually } from '../support/eventually.js'
import {
  buildList,
  centreOf,
  day,
  expectChecked,
  expectPlan,
  expectRows,
  item,
  radio,
  startWithAda,
  touchDown,
} from '../support/planning.js'
import { MONDAY } from '../support/server.js'

const TUESDAY = addDays(MONDAY, 1)
const NEXT_MONDAY = addDays(MONDAY, 7)
const ON_TUESDAY = { now: `${TUESDAY}T09:00:00Z` }

const rowOf = (page, title) => page.getByTestId('recipe-row').filter({ has: link(page, title) })

async function startWithBensDal(t) {
  const started = await startWithAda(t)
  const ben = await started.server.signUp('Ben')
  await befriend(started.ada, ben)
  const dal = await addRecipe(ben, 'Dal', ['300 g red lentils', '2 onions'])
  await ben.put(`/recipes/${dal.id}/favourite`)
  return { ...started, ben }
}

test('acceptance check 4: plan and list', async t => {
  const { ada, openAs } = await startWithAda(t, ON_TUESDAY)
  const page = await openAs(`recipes/${(await addRecipe(ada)).id}`)

  await button(page, 'Add to plan · Tue').click()
  await expectText(toast(page), 'Planned for Tuesday dinner')
  await button(page, 'Back').click()
  await openTab(page, 'List')

  await page.getByRole('heading', { name: 'Pantry' }).waitFor()
  await expectText(page.getByTestId('pantry-row'), 'flour 200 g')
  await expectPlan(ada, ['Tue dinner: Pancakes for 4'])
})

test('acceptance check 5: merging', async t => {
  const { ada, openAs } = await startWithAda(t, ON_TUESDAY)
  await planDinner(ada, await addRecipe(ada), TUESDAY)
  const page = await openAs(`recipes/${(await addRecipe(ada, 'Flatbread', ['100 g flour'])).id}`)

  await button(page, 'Add to plan · Wed').click()
  await button(page, 'Back').click()
  await openTab(page, 'List')

  await expectRows(page, ['flour 300 g'])
  await expectText(item(page, 'flour 300 g'), 'Flatbread, Pancakes')
})

test('acceptance check 6: checked state kept', async t => {
  const { ada, openAs } = await startWithAda(t)
  await planDinner(ada, await addRecipe(ada))
  const page = await openAs('list')

  await item(page, 'flour 200 g').click()
  await buildList(page)

  await expectChecked(page, 'flour 200 g')
  await eventually(async () =>
    assert.equal((await ada.post('/list/build', { weekStart: MONDAY })).items[0].checked, true),
  )
})

test("one tap on a friend's card plans the recipe and lists its ingredients", async t => {
  const { ada, openAs } = await startWithBensDal(t)
  const page = await openAs('')

  await button(page.getByTestId('feed-card'), 'Add to plan · Mon').click()

  await button(page, 'Planned · Mon').waitFor()
  await openTab(page, 'Plan')
  await expectText(day(page, MONDAY), 'Dal')
  await openTab(page, 'List')
  await expectRows(page, ['2 onions', 'red lentils 300 g'])
  await expectPlan(ada, ['Mon dinner: Dal for 4'])
})

test('Undo takes back the entry, its list items, its feed event and the copy', async t => {
  const { ada, ben, openAs } = await startWithBensDal(t)
  const page = await openAs('')
  const traces = async () => [
    (await ada.list(`/plan?weekStart=${MONDAY}`)).length,
    (await listLines(ada)).length,
    (await ben.list(`/feed?weekStart=${MONDAY}`)).length,
    (await ada.list('/recipes')).length,
  ]

  await button(page, 'Add to plan · Mon').click()
  await eventually(async () => assert.deepEqual(await traces(), [1, 2, 1, 1]))
  await button(toast(page), 'Undo').click()

  await button(page, 'Add to plan · Mon').waitFor()
  await eventually(async () => assert.deepEqual(await traces(), [0, 0, 0, 0]))
})

test('a double tap adds once', async t => {
  const { ada, openAs } = await startWithAda(t)
  await addRecipe(ada)
  const page = await openAs('recipes')

  await button(page, 'Add to plan · Mon').dblclick()

  await button(page, 'Planned · Mon').waitFor()
  await expectPlan(ada, ['Mon dinner: Pancakes for 4'])
})

test('five recipes tapped in a row fill five evenings', async t => {
  const { ada, openAs } = await startWithAda(t)
  const dinners = Object.entries({ Mon: 'Stew', Tue: 'Pie', Wed: 'Curry', Thu: 'Soup', Fri: 'Tacos' })
  for (const [, title] of dinners) await addRecipe(ada, title)
  const page = await openAs('recipes', { viewport: { width: 390, height: 1200 } })

  for (const [weekday, title] of dinners) await button(rowOf(page, title), `Add to plan · ${weekday}`).click()

  await expectPlan(
    ada,
    dinners.map(([weekday, title]) => `${weekday} dinner: ${title} for 4`),
  )
})

test('a full week rolls over into the next, and the list says so', async t => {
  const { ada, openAs } = await startWithAda(t)
  const toastRecipe = await addRecipe(ada, 'Toast', [])
  for (const date of datesOfWeek(MONDAY)) await planDinner(ada, toastRecipe, date)
  await addRecipe(ada)
  const page = await openAs('recipes')

  await button(page, 'Add to plan · Mon 15 Mar').click()
  await expectText(toast(page), 'Planned for dinner on Mon 15 Mar')
  await expectPlan(ada, ['Mon dinner: Pancakes for 4'], NEXT_MONDAY)
  await openTab(page, 'List')
  await expectText(page, 'Next week has 1 item')
  await button(page, 'Show').click()

  await expectRows(page, ['flour 200 g'])
})

test('Change opens the sheet on the entry, which can be moved, planned again and removed', async t => {
  const { ada, openAs } = await startWithAda(t)
  await planDinner(ada, await addRecipe(ada, 'Stew'), TUESDAY)
  const page = await openAs(`recipes/${(await addRecipe(ada)).id}`)
  const stew = 'Tue dinner: Stew for 4'

  await button(page, 'Add to plan · Mon').click()
  await button(toast(page), 'Change').click()
  assert.equal(await radio(page, 'Monday 8 March: free').isChecked(), true)
  await radio(page, 'Tuesday 9 March: Stew').click()
  await expectText(sheet(page), 'Alongside Stew')
  await expectAccessible(page)
  await radio(page, 'Lunch').click()
  await button(sheet(page), 'More servings').click()
  await button(page, 'Move to Tue').click()
  await expectPlan(ada, [stew, 'Tue lunch: Pancakes for 5'])

  await button(page, 'Planned · Tue').click()
  // The sheet's buttons lie over the recipe's, so taps this quick would count as double taps.
  await button(page, 'Plan it again').click()
  await button(sheet(page), 'Next week').click()
  await button(page, 'Add to Mon 15 Mar').click()
  await expectPlan(ada, ['Mon dinner: Pancakes for 4'], NEXT_MONDAY)

  await button(page, 'Planned · Tue').click()
  await button(page, 'Remove').click()
  await expectPlan(ada, [stew])
})

test("a long press opens the sheet on the next empty dinner, at the stepper's servings", async t => {
  const { ada, openAs } = await startWithAda(t)
  await planDinner(ada, await addRecipe(ada, 'Stew'))
  const page = await openAs(`recipes/${(await addRecipe(ada)).id}`)

  await button(page, 'Fewer servings').click()
  await button(page, 'Add to plan · Tue').hover()
  await page.mouse.down()
  await sheet(page).waitFor()
  await page.mouse.up()
  await button(page, 'Add to Tue').click()

  await expectPlan(ada, ['Mon dinner: Stew for 4', 'Tue dinner: Pancakes for 3'])
})

test('lifting the finger after a long press presses nothing in the sheet', async t => {
  const { ada, openAs } = await startWithAda(t)
  const page = await openAs(`recipes/${(await addRecipe(ada)).id}`)

  const finger = await touchDown(page, await centreOf(button(page, 'Add to plan · Mon')))
  await button(page, 'Add to Mon').hover({ trial: true })
  await finger.lift()
  await radio(sheet(page), 'Lunch').click()
  await button(page, 'Add to Mon').click()

  await expectPlan(ada, ['Mon lunch: Pancakes for 4'])
})

test("a planned recipe's sheet starts at the stepper's servings", async t => {
  const { ada, openAs } = await startWithAda(t)
  const { recipeId } = await planDinner(ada, await addRecipe(ada), MONDAY, { servings: 2 })
  const page = await openAs(`recipes/${recipeId}`)

  await button(page, 'More servings').click()
  await button(page, 'Planned · Mon').click()
  await button(sheet(page), 'Save').click()

  await expectPlan(ada, ['Mon dinner: Pancakes for 5'])
})

test("searching an empty slot offers my recipes, then a friend's, and one tap plans it", async t => {
  const { ada, openAs } = await startWithBensDal(t)
  await addRecipe(ada, 'Dal makhani')
  await addRecipe(ada)
  const page = await openAs('plan')

  await button(page, 'Add lunch on Tuesday').click()
  await page.getByRole('searchbox').fill('DAL ')
  await button(page, 'Plan Pancakes').waitFor({ state: 'detached' })
  await button(page, 'Plan Dal makhani').waitFor()
  await expectText(button(page, 'Plan Dal'), /from Ben/)
  await expectAccessible(page)
  await button(page, 'Plan Dal').click()

  await expectText(day(page, TUESDAY), 'Dal')
  await expectPlan(ada, ['Tue lunch: Dal for 4'])
})

test("offline, the picker plans my own recipes and says why it has none of my friends'", async t => {
  const { ada, openAs } = await startWithBensDal(t)
  await addRecipe(ada)
  const page = await openAs('plan')
  await day(page, MONDAY).waitFor()

  await page.context().setOffline(true)
  await button(page, 'Add dinner on Tuesday').click()
  await expectText(page.getByRole('alert'), "You're offline")
  await button(page, 'Plan Pancakes').click()
  await expectText(day(page, TUESDAY), 'Pancakes')
  await page.context().setOffline(false)

  await expectPlan(ada, ['Tue dinner: Pancakes for 4'])
})

test('a list that another screen covers mounts no more rows, and keeps its place', async t => {
  const { ada, openAs } = await startWithAda(t)
  for (let number = 0; number < 100; number++) await addRecipe(ada, `Soup ${number}`)
  const page = await openAs('recipes')
  await link(page, 'Soup 99').hover()
  await page.mouse.wheel(0, 1200)
  await link(page, 'Soup 87').hover()
  const place = await link(page, 'Soup 87').boundingBox()

  await link(page, 'Soup 87').click()
  await button(page, 'Add to plan · Mon').click()
  await button(page, 'Planned · Mon').waitFor()
  assert.ok((await page.getByTestId('recipe-row').count()) < 50)
  await button(page, 'Back').click()
  await openTab(page, 'Plan')
  await openTab(page, 'Recipes')

  await button(rowOf(page, 'Soup 87'), 'Planned · Mon').waitFor()
  assert.deepEqual(await link(page, 'Soup 87').boundingBox(), place)
})
