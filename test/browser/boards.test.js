import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  button,
  expectAccessible,
  expectNoText,
  expectText,
  field,
  sheet,
  startApp,
  text,
  toast,
} from '../support/browser.js'
import { FAULTS } from '../support/pinterest.js'
import { connect, linkBoard, sendRecipe, startOutsideWorld, titlesIn } from '../support/pinterestUser.js'

async function start(t, routes) {
  const { pinterest, site, env } = await startOutsideWorld(t, routes)
  const { server, open } = await startApp(t, { env })
  const ada = await server.signUp('Ada')
  const board = pinterest.addBoard('Weeknights')
  return { pinterest, site, server, ada, board, openAt: path => open({ user: ada, path }) }
}

async function syncNow(page) {
  await Promise.all([page.waitForResponse('**/boards/sync'), button(page, 'Sync now').click()])
  await page
    .getByRole('button', { name: 'Sync now', exact: true })
    .and(page.locator(':not([aria-busy=true])'))
    .waitFor()
}

test('acceptance check 10: Board sync', async t => {
  const { site, ada, board, openAt } = await start(t)
  board.pin(site.pageOf('Leek soup'))
  const page = await openAt('')

  await button(page, 'Add a recipe').click()
  await button(page, 'Connect a pin board').click()
  await button(page, 'Connect Pinterest').waitFor()
  await expectAccessible(page)
  await button(page, 'Connect Pinterest').click()
  await button(page, /Weeknights/).click()
  await field(sheet(page), 'New collection').fill('Dinners')
  await expectAccessible(page)
  await button(sheet(page), 'Create and import').click()
  await expectText(page, /Goes to Dinners\s+Synced/)
  await expectAccessible(page)
  assert.equal(new URL(page.url()).search, '')

  await button(page, 'Back').click()
  await page.getByRole('tab', { name: 'Recipes', exact: true }).click()
  await page.getByRole('tab', { name: 'Collections' }).click()
  await text(page, 'Dinners').click()
  await page.getByRole('heading', { name: 'Dinners' }).waitFor()

  board.pin(site.pageOf('Bean stew'))
  await syncNow(page)
  await syncNow(page)

  const [link] = await ada.list('/boards/links')
  assert.deepEqual(await titlesIn(ada, link), ['Bean stew', 'Leek soup'])
  await expectText(page, 'Bean stew')
  assert.equal(await text(page, 'Bean stew').count(), 1)
  await expectAccessible(page)
})

test('a board goes to an existing collection, and its first import shows its progress', async t => {
  let release
  const released = new Promise(resolve => (release = resolve))
  const { site, ada, board, openAt } = await start(t, {
    '/slow': (...call) => released.then(() => sendRecipe(...call)),
  })
  board.pin(site.pageOf('Leek soup'))
  board.pin(`${site.url}/slow?id=Stew`)
  await ada.post('/collections', { name: 'Suppers' })
  await connect(ada)
  const page = await openAt('boards')

  await button(page, /Weeknights/).click()
  await button(sheet(page), /Suppers/).click()
  await expectText(page, /Goes to Suppers\s+Importing: 1 of 2 pins/)
  release()
  await expectText(page, /Goes to Suppers\s+Synced/)

  await button(page, /Weeknights/).click()
  await button(sheet(page), 'Open Suppers').click()
  await expectText(page, 'Stew')
})

test('a board whose collection was deleted goes to another, and stopping it can be undone', async t => {
  const { site, server, ada, board, openAt } = await start(t)
  board.pin(site.pageOf('Leek soup'))
  await connect(ada)
  const { collectionId } = await linkBoard(ada, board)
  await server.settled()
  await ada.delete(`/collections/${collectionId}`)
  await ada.post('/collections', { name: 'weeknights' })
  const page = await openAt('boards')

  await button(page, /Its collection was deleted/).click()
  await button(sheet(page), 'Choose another collection').click()
  await expectText(sheet(page), /You already have one by this name/)
  await button(sheet(page), 'Import').click()
  await button(page, /Goes to weeknights\s+Synced/).click()
  await button(sheet(page), /^Stop syncing this board/).click()
  await expectText(page, 'Pick a board to import')
  await button(toast(page), 'Undo').click()

  await expectText(page, /Goes to weeknights\s+Synced/)
  assert.deepEqual(await titlesIn(ada, (await ada.list('/boards/links'))[0]), ['Leek soup'])
})

test('while Pinterest is down the linked boards stay in view, and Sync now recovers', async t => {
  const { pinterest, server, ada, board, openAt } = await start(t)
  await connect(ada)
  await linkBoard(ada, board)
  await server.settled()
  pinterest.intercept = () => FAULTS.broken
  await ada.post('/boards/sync')
  const page = await openAt('boards')

  await expectText(page, 'Pinterest could not be reached. It will be tried again.')
  await expectText(page, "Couldn't list your other boards")
  await expectAccessible(page)
  pinterest.intercept = null
  await syncNow(page)

  await expectText(page, /Goes to Dinners\s+Synced/)
})

test('offline, mapping a board says so and leaves no collection behind', async t => {
  const { ada, openAt } = await start(t)
  await connect(ada)
  const page = await openAt('boards')
  await button(page, /Weeknights/).click()

  await page.context().setOffline(true)
  await button(sheet(page), 'Create and import').click()
  await expectText(sheet(page), "You're offline")

  assert.equal(await text(page, /waiting to sync/).count(), 0)
})

test("a pin's guessed servings are marked until the recipe is edited", async t => {
  const { site, server, ada, board, openAt } = await start(t)
  board.pin(site.pageOf('Leek soup'))
  await connect(ada)
  await linkBoard(ada, board)
  await server.settled()
  const [{ id }] = await ada.list('/recipes')
  const page = await openAt(`recipes/${id}`)

  await expectText(page, /so 4 is a guess/)
  await button(page, 'Edit').click()
  await expectText(page, /^A guess/)
  await button(page, 'Save').click()

  await expectText(toast(page), 'Changes saved')
  await expectText(page, /200 g/)
  await expectNoText(page, /so 4 is a guess/)
})

test('a revoked authorisation shows the banner, and Reconnect catches up', async t => {
  const { pinterest, site, server, ada, board, openAt } = await start(t)
  await connect(ada)
  const link = await linkBoard(ada, board)
  pinterest.revoke()
  board.pin(site.pageOf('Leek soup'))
  await ada.post('/boards/sync')
  await server.settled()
  const page = await openAt('recipes')

  await expectText(page, 'Pinterest is no longer connected')
  await button(page, 'Reconnect').click()

  await expectText(page, /Goes to Dinners\s+Synced/)
  await expectNoText(page, 'Pinterest is no longer connected')
  assert.deepEqual(await titlesIn(ada, link), ['Leek soup'])
})

test('Settings shows a deleted board without the banner, and Disconnect keeps the recipes', async t => {
  const { pinterest, site, ada, board, openAt } = await start(t)
  board.pin(site.pageOf('Leek soup'))
  await connect(ada)
  const link = await linkBoard(ada, board)
  await ada.post('/boards/sync')
  pinterest.boards.length = 0
  await ada.post('/boards/sync')
  const page = await openAt('settings')

  await expectText(page, /This board was deleted/)
  await expectText(page, 'Connected')
  await button(page, /Disconnect/).click()
  await button(sheet(page), 'Disconnect').click()

  await expectText(page, 'Not connected')
  assert.deepEqual(await titlesIn(ada, link), ['Leek soup'])
})

test('saying no on Pinterest, and a refused kind of account, are each explained', async t => {
  const { pinterest, openAt } = await start(t)
  const page = await openAt('boards')

  pinterest.refusesSignIn = true
  await button(page, 'Connect Pinterest').click()
  await expectText(page, /Access was not given/)
  await expectAccessible(page)

  pinterest.refusesSignIn = false
  pinterest.intercept = call => (call.path === '/boards' ? FAULTS.personalAccount : null)
  await button(page, 'Try again').click()
  await expectText(page, /personal accounts/)
  assert.equal(await text(page, "Couldn't connect").count(), 0)
})

test('a server without Pinterest credentials says so, and leads to pasting a link', async t => {
  const { server, open } = await startApp(t)
  const page = await open({ user: await server.signUp('Ada'), path: 'boards' })

  await expectText(page, 'Pin boards are not set up here')
  await button(page, 'Paste a link').click()
  await page.waitForURL('**/import')
})
