// What the browser tests of the plan and the list share.
import assert from 'node:assert/strict'

import { formatDate } from '../../domain/weeks.js'
import { button, openTab, startApp } from './browser.js'
import { eventually } from './eventually.js'
import { MONDAY } from './server.js'

const STEPS = 10
const REST_MS = 200

/** As startApp, with Ada signed up. `openAs(path, device)` opens one of her devices. */
export async function startWithAda(t, options) {
  const { server, open } = await startApp(t, options)
  const ada = await server.signUp('Ada')
  return { server, ada, openAs: (path, device) => open({ user: ada, path, ...device }) }
}

export const day = (page, date) => page.getByTestId(`day-${date}`)

export const item = (scope, name) => scope.getByRole('checkbox', { name, exact: true })

export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true })

export const expectChecked = (page, name, checked = true) =>
  page.getByRole('checkbox', { name, exact: true, checked }).waitFor()

/** Waits until the list shows exactly these rows, from top to bottom. */
export function expectRows(page, lines) {
  const readRows = boxes =>
    boxes
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(box => box.getAttribute('aria-label'))
  return eventually(async () => assert.deepEqual(await page.getByRole('checkbox').evaluateAll(readRows), lines))
}

/** Waits until the server holds exactly these meals in the week, each as "Tue dinner: Dal for 4". */
export function expectPlan(user, meals, weekStart = MONDAY) {
  const describe = ({ date, meal, recipe, servings }) =>
    `${formatDate(date, 'ddd')} ${meal}: ${recipe.title} for ${servings}`
  return eventually(async () => {
    const entries = await user.list(`/plan?weekStart=${weekStart}`)
    assert.deepEqual(entries.map(describe).sort(), [...meals].sort())
  })
}

export async function buildList(page) {
  await openTab(page, 'Plan')
  await button(page, 'Build list').click()
  await page.getByRole('tab', { name: 'List', selected: true }).waitFor()
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

/** Puts a finger down at `from`, and resolves to `{slideTo(point), lift()}`. Playwright itself can only tap. */
export async function touchDown(page, from) {
  const session = await page.context().newCDPSession(page)
  const send = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints })
  let at = from
  await send('touchStart', at)

  return {
    async slideTo(to) {
      for (let left = STEPS; left > 0; left--) {
        at = { x: at.x + (to.x - at.x) / left, y: at.y + (to.y - at.y) / left }
        await send('touchMove', at)
      }
    },
    async lift() {
      // Lifted at speed, the finger would fling, and Chromium would spend the next tap on stopping that.
      await page.waitForTimeout(REST_MS)
      await send('touchEnd')
    },
  }
}
