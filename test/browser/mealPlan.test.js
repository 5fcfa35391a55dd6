import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addDays, datesOfWeek, formatDate } from '../../domain/weeks.js'
import { addRecipe, planDinner } from '../support/actions.js'
import { button, expectAccessible, expectNoText, expectText, link, openTab, sheet, toast } from '../support/browser.js'
import { eventually } from '../support/eventually.js'
import { centreOf, day, expectPlan, expectRows, radio, startWithAda, touchDown } from '../support/planning.js'
import { MONDAY } from '../support/server.js'

const [, TUESDAY, WEDNESDAY, , , , SUNDAY] = datesOfWeek(MONDAY)
const NEXT_MONDAY = addDays(MONDAY, 7)
const SMALL_PHONE = { viewport: { width: 360, height: 640 } }
// Too short for even an empty week.
const TINY_PHONE = { viewport: { width: 360, height: 480 } }
const LAPTOP = { hasTouch: false, viewport: { width: 1280, height: 800 } }
const DAY_MS = 24 * 60 * 60 * 1000

async function startWithPancakes(t, device) {
  const { ada, openAs } = await startWithAda(t)
  await planDinner(ada, await addRecipe(ada), MONDAY, { servings: 6 })
  const page = await openAs('plan', device)
  await expectText(day(page, MONDAY), 'Pancakes')
  return { ada, page, handle: await centreOf(page.getByTestId('drag-handle')) }
}

async function addFavourites(user, titles) {
  for (const title of titles) await user.put(`/recipes/${(await addRecipe(user, title)).id}/favourite`)
}

test('acceptance check 12: auto-plan', async t => {
  const { server, ada, openAs } = await startWithAda(t)
  await addFavourites(ada, ['Stew', 'Pie', 'Curry'])

  for (const [index, today] of datesOfWeek(MONDAY).entries()) {
    await t.test(`on a ${formatDate(today, 'dddd')}`, async () => {
      const [weekStart, first] = index < 5 ? [MONDAY, today] : [NEXT_MONDAY, NEXT_MONDAY]
      const page = await openAs('plan')

      await button(page, 'Plan my week').click()

      await expectText(page, 'Add more recipes to fill your week')
      await expectText(page, 'Plan my week picks from your favourites and collections.')
      for (const days of [0, 1, 2]) await expectText(day(page, addDays(first, days)), 'Dinner · 4 servings')
      assert.equal(await page.getByTestId('meal').count(), 3)

      await button(toast(page), 'Undo').click()
      await expectPlan(ada, [], weekStart)
      await page.context().close()
    })
    server.passTime(DAY_MS)
  }
})

test('Plan my week says when it is offline, and Retry fills the week without asking for more', async t => {
  const { ada, openAs } = await startWithAda(t)
  await addFavourites(ada, [...'ABCDEFG'])
  const page = await openAs('plan')
  await day(page, MONDAY).waitFor()

  await page.context().setOffline(true)
  await button(page, 'Plan my week').click()
  await expectText(toast(page), "You're offline")
  await page.context().setOffline(false)
  await button(toast(page), 'Retry').click()

  await expectText(toast(page), 'Planned 7 dinners')
  await expectNoText(page, 'Add more recipes to fill your week')
})

test('Plan my week whose reply is lost plans the week once on Retry, and one Undo takes it back', async t => {
  const { ada, openAs } = await startWithAda(t)
  await addFavourites(ada, ['Stew', 'Pie'])
  const page = await openAs('plan')
  await page.route('**/plan/auto', route => route.fetch().then(() => route.abort()), { times: 1 })

  await button(page, 'Plan my week').click()
  await button(toast(page), 'Retry').click()
  await expectText(toast(page), 'Planned 2 dinners')
  await button(toast(page), 'Undo').press('Enter')

  await expectPlan(ada, [])
})

test('on a laptop the whole week is in view, a row for each day and a column for each meal', async t => {
  const { page } = await startWithPancakes(t, LAPTOP)
  const [breakfast, lunch, dinner, sunday] = await Promise.all(
    ['breakfast on Tuesday', 'lunch on Tuesday', 'dinner on Tuesday', 'dinner on Sunday'].map(slot =>
      centreOf(button(page, `Add ${slot}`)),
    ),
  )
  const pancakes = await centreOf(page.getByTestId('meal'))

  assert.deepEqual([lunch.y, dinner.y, sunday.x], [breakfast.y, breakfast.y, dinner.x])
  assert.ok(breakfast.x < lunch.x && lunch.x < pancakes.x && Math.abs(pancakes.x - dinner.x) < 44)
  assert.ok(sunday.y < 700)
  await expectAccessible(page)
})

test('a meal dragged to the side of the screen still names its slot in full', async t => {
  const { page, handle } = await startWithPancakes(t, SMALL_PHONE)

  const finger = await touchDown(page, handle)
  await finger.slideTo(await centreOf(button(page, 'Add dinner on Wednesday')))
  const { x, width } = await page.getByText('To Wednesday dinner').boundingBox()

  assert.ok(x + width <= SMALL_PHONE.viewport.width)
})

test('a drag by touch moves a meal to another day, and Undo brings it back', async t => {
  const { ada, page, handle } = await startWithPancakes(t)

  const finger = await touchDown(page, handle)
  await finger.slideTo(await centreOf(button(page, 'Add dinner on Wednesday')))
  await expectText(page, 'To Wednesday dinner')
  await finger.lift()

  await expectPlan(ada, ['Wed dinner: Pancakes for 6'])
  await button(toast(page), 'Undo').click()
  await expectPlan(ada, ['Mon dinner: Pancakes for 6'])
})

test('a drag by mouse moves a meal to another meal', async t => {
  const { ada, page, handle } = await startWithPancakes(t, LAPTOP)
  const lunch = await centreOf(button(page, 'Add lunch on Tuesday'))

  await page.mouse.move(handle.x, handle.y)
  await page.mouse.down()
  await page.mouse.move(lunch.x, lunch.y, { steps: 10 })
  await expectText(page, 'To Tuesday lunch')
  await page.mouse.up()

  await expectPlan(ada, ['Tue lunch: Pancakes for 6'])
})

test('a meal held at the bottom edge scrolls the week on to Sunday', async t => {
  const { ada, page, handle } = await startWithPancakes(t, TINY_PHONE)

  const finger = await touchDown(page, handle)
  await finger.slideTo({ x: handle.x, y: 345 })
  await expectText(page, 'To Sunday dinner')
  await finger.lift()

  await expectPlan(ada, ['Sun dinner: Pancakes for 6'])
})

test('a swipe that starts on a meal, away from its handle, scrolls the week', async t => {
  const { ada, page } = await startWithPancakes(t, TINY_PHONE)
  const start = await centreOf(page.getByTestId('meal'))

  const finger = await touchDown(page, start)
  await finger.slideTo({ x: start.x, y: start.y - 150 })
  await finger.lift()

  await eventually(async () => assert.ok((await centreOf(page.getByTestId('meal'))).y < start.y - 100))
  await expectPlan(ada, ['Mon dinner: Pancakes for 6'])
})

test('servings and removing need no gesture, and each can be undone', async t => {
  const { ada, page } = await startWithPancakes(t)
  await expectAccessible(page)

  await button(page, 'Move or change Pancakes').click()
  await button(sheet(page), 'More servings').click()
  await button(page, 'Save').click()
  await expectPlan(ada, ['Mon dinner: Pancakes for 7'])
  await button(toast(page), 'Undo').click()
  await expectPlan(ada, ['Mon dinner: Pancakes for 6'])

  await button(page, 'Move or change Pancakes').click()
  await button(page, 'Remove').click()
  await expectPlan(ada, [])
  await button(toast(page), 'Undo').click()
  await expectPlan(ada, ['Mon dinner: Pancakes for 6'])
})

test('a slot holds several recipes, and a meal opens at its own servings', async t => {
  const { ada, page } = await startWithPancakes(t)

  await button(page, 'Add dinner on Monday').click()
  await button(page, 'Plan Pancakes').click()
  await expectPlan(ada, ['Mon dinner: Pancakes for 6', 'Mon dinner: Pancakes for 4'])
  await link(page, 'Pancakes, Dinner · 6 servings').click()

  await expectText(page.getByTestId('ingredients'), '300 g flour')
})

test('Build list opens the list of the week that is shown', async t => {
  const { ada, openAs } = await startWithAda(t)
  await planDinner(ada, await addRecipe(ada), NEXT_MONDAY)
  const page = await openAs('plan')

  await button(page, 'Next week').click()
  await expectText(day(page, NEXT_MONDAY), 'Pancakes')
  await button(page, 'Build list').click()

  await expectRows(page, ['flour 200 g'])
  await button(page, /15 – 21 Mar/).click()
  await expectRows(page, [])
})

test('the plan opens with today in view, whatever its address says of the week', async t => {
  const { openAs } = await startWithAda(t, { now: `${SUNDAY}T09:00:00Z` })
  const page = await openAs('plan?week=soon', TINY_PHONE)
  await page.getByRole('heading', { name: 'Today, Sunday 14 March' }).waitFor()

  await eventually(async () => assert.ok((await centreOf(button(page, 'Add dinner on Sunday'))).y < 360))
})

test('a day picked in Denver is that day', async t => {
  const { ada, openAs } = await startWithAda(t, { now: `${TUESDAY}T02:00:00Z` })
  await planDinner(ada, await addRecipe(ada))
  const page = await openAs('plan', { timezoneId: 'America/Denver' })
  await page.getByRole('heading', { name: 'Today, Monday 8 March' }).waitFor()

  await button(page, 'Move or change Pancakes').click()
  await radio(page, 'Wednesday 10 March: free').click()
  await button(page, 'Move to Wed').click()

  await expectText(day(page, WEDNESDAY), 'Pancakes')
  await expectPlan(ada, ['Wed dinner: Pancakes for 4'])
})

test("London's first week of summer time has seven days, Monday first", async t => {
  const { openAs } = await startWithAda(t, { now: '2027-03-28T09:00:00Z' })
  const page = await openAs('plan', { timezoneId: 'Europe/London' })

  await button(page, 'Next week').click()

  await expectText(page, '29 Mar – 4 Apr')
  const days = await page.getByRole('heading', { level: 2 }).allTextContents()
  assert.deepEqual(days, ['Mon 29', 'Tue 30', 'Wed 31', 'Thu 1', 'Fri 2', 'Sat 3', 'Sun 4'])
})

test('Tuesday morning in Sydney is Tuesday, and after 20:00 dinner is for tomorrow', async t => {
  const { server, ada, openAs } = await startWithAda(t, { now: `${TUESDAY}T07:00:00+11:00` })
  await addRecipe(ada)
  const inSydney = { timezoneId: 'Australia/Sydney' }

  const morning = await openAs('plan', inSydney)
  await morning.getByRole('heading', { name: 'Today, Tuesday 9 March' }).waitFor()
  await openTab(morning, 'Recipes')
  await button(morning, 'Add to plan · Tue').waitFor()

  server.passTime((13 / 24) * DAY_MS)
  await button(await openAs('recipes', inSydney), 'Add to plan · Wed').waitFor()
})
