import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addRecipe, befriend, planDinner } from '../support/actions.js'
import { button, expectAccessible, expectText, link, openTab, sheet, startApp, text } from '../support/browser.js'
import { eventually } from '../support/eventually.js'

const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false }
const SMALL_PHONE = { viewport: { width: 360, height: 640 } }
const GROCERIES = 'flour milk leeks rice oats butter sugar lentils carrots onions feta basil peas pasta'.split(' ')

async function startWithStew(t, device, path) {
  const { server, open } = await startApp(t)
  const ada = await server.signUp('Ada')
  const stew = await addRecipe(
    ada,
    'Stew',
    GROCERIES.map(name => `200 g ${name}`),
  )
  await ada.put(`/recipes/${stew.id}/favourite`)
  await planDinner(ada, stew)
  return { server, ada, page: await open({ user: ada, path, ...device }) }
}

const expectFocus = locator => locator.and(locator.page().locator(':focus')).waitFor()

/** Presses Tab through the whole page. Resolves to what it reached that is hidden or has something over it. */
async function unseenStops(page) {
  const unseen = []
  for (let presses = 0; presses < 60; presses++) {
    await page.keyboard.press('Tab')
    const fault = await page.locator('body').evaluate(({ ownerDocument: document }) => {
      const stop = document.activeElement
      const { x, y, width, height } = stop.getBoundingClientRect()
      const isSeen = stop.contains(document.elementFromPoint(x + width / 2, y + height / 2))
      return !isSeen && (stop.ariaLabel ?? stop.textContent)
    })
    if (fault) unseen.push(fault)
  }
  return unseen
}

test('the Tab key stops only where the user can see', async t => {
  const { page } = await startWithStew(t, LAPTOP)

  await openTab(page, 'Recipes')
  await link(page, 'Stew').waitFor()
  await openTab(page, 'Favourites')
  await page.getByRole('tab', { name: 'Favourites', selected: true }).waitFor()
  await link(page, 'Stew').click({ trial: true })
  assert.deepEqual(await unseenStops(page), [])

  await openTab(page, 'List')
  await button(page, 'More for leeks').waitFor()
  assert.deepEqual(await unseenStops(page), [])
})

test('Space ticks and chooses, Enter follows a link, and Escape gives the focus back', async t => {
  const { page } = await startWithStew(t, LAPTOP)

  await page.getByRole('tab', { name: 'List' }).press('Space')
  await page.getByRole('checkbox', { name: 'leeks' }).press('Space')
  await page.getByRole('checkbox', { name: 'leeks', checked: true }).waitFor()

  await button(page, 'More for carrots').press('Enter')
  await expectFocus(button(sheet(page), 'Close'))
  await eventually(async () => {
    const { y, height } = await sheet(page).getByRole('radio', { name: 'Other' }).boundingBox()
    assert.ok(Math.abs(LAPTOP.viewport.height - y - height - 24) < 2, 'focus leaves the sheet on the bottom edge')
  })
  await page.keyboard.press('Escape')
  await expectFocus(button(page, 'More for carrots'))

  await link(page, 'Open Stew').first().press('Enter')
  await button(page, 'Cook').waitFor()
})

test('arrow keys move among tabs and choices without choosing', async t => {
  const { page } = await startWithStew(t, LAPTOP, 'list')

  await page.getByRole('tab', { name: 'List' }).press('ArrowRight')
  await expectFocus(page.getByRole('tab', { name: 'Home', selected: false }))

  await button(page, 'More for carrots').press('Enter')
  await expectFocus(button(sheet(page), 'Close'))
  await sheet(page).getByRole('radio', { name: 'Produce' }).press('ArrowLeft')
  await expectFocus(sheet(page).getByRole('radio', { name: 'Other', checked: false }))
})

test('the focus enters a screen at its top, and Back returns it to the control that opened it', async t => {
  const { page } = await startWithStew(t, LAPTOP, 'recipes')

  await link(page, 'Stew').press('Enter')
  await page
    .locator(':focus')
    .filter({ has: button(page, 'Cook') })
    .waitFor()
  await page.keyboard.press('Tab')
  await expectFocus(button(page, 'Back'))
  await page.keyboard.press('Enter')

  await expectFocus(link(page, 'Stew'))
})

test("the wheel scrolls a laptop's page from its margin", async t => {
  const { page } = await startWithStew(t, LAPTOP, 'list')
  const topOfLeeks = async () => (await button(page, 'More for leeks').boundingBox()).y
  await button(page, 'More for leeks').click({ trial: true })
  const before = await topOfLeeks()

  await page.mouse.move(50, 400)
  await page.mouse.wheel(0, 100)

  await eventually(async () => assert.equal(await topOfLeeks(), before - 100))
})

// The main screens and sheets are checked in their features' tests.
test('menus and states of trouble pass axe on a small phone', async t => {
  const { server, ada, page } = await startWithStew(t, SMALL_PHONE)
  const ben = await server.signUp('Ben')
  await befriend(ada, ben)
  await planDinner(ben, await addRecipe(ben, 'Pho'))

  async function checkSheetOf(name) {
    await button(page, name).click()
    await button(sheet(page), 'Close').click({ trial: true })
    await expectAccessible(page)
    await page.keyboard.press('Escape')
  }

  await checkSheetOf('Add a recipe')
  await page.goto(`people/${ben.id}`)
  assert.equal((await text(page, /^Add to plan/).boundingBox()).height, 18, 'one line')
  await expectAccessible(page)
  await checkSheetOf('More about Ben')

  await page.route('**/blocks*', route => route.fulfill({ status: 500 }))
  await page.goto('blocked')
  await button(page, 'Retry').waitFor()
  await expectAccessible(page)

  await page.goto('list')
  await button(page, 'More for leeks').waitFor()
  await page.context().setOffline(true)
  await expectText(page, "You're offline")
  await expectAccessible(page)
})
