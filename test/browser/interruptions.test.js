import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addRecipe, befriend } from '../support/actions.js'
import { button, expectNoText, expectText, field, openTab, sheet, startApp, toast } from '../support/browser.js'
import { centreOf, expectPlan, expectRows, startWithAda } from '../support/planning.js'
import { expectRecipe, importPath, openPlusMenu, startWithSite } from '../support/recipeScreens.js'

async function signIn(page, { email, password }) {
  await field(page, 'E-mail').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
  await button(page, 'Sign in').click()
}

const comeBackTo = page => page.evaluate(() => globalThis.document.dispatchEvent(new Event('visibilitychange')))

test('the second half of a double tap on Save does not plan the recipe that opens under it', async t => {
  const { open, ada, soupUrl } = await startWithSite(t)
  const page = await open({ user: ada, path: importPath({ url: soupUrl }) })
  const { x, y } = await centreOf(button(page, 'Save'))

  await page.mouse.click(x, y)
  await button(page, 'Add to plan · Mon').waitFor()
  await page.mouse.down({ clickCount: 2 })
  await page.mouse.up({ clickCount: 2 })

  await button(page, 'Add to plan · Mon').click()
  await expectPlan(ada, [`Mon dinner: ${(await ada.list('/recipes'))[0].title} for 4`])
})

test('a recipe being written when the session ends opens again after signing in', async t => {
  const { ada, openAs } = await startWithAda(t)
  const page = await openAs('write')
  await field(page, 'Title').fill("Gran's stew")
  await ada.post('/auth/logout')
  await button(page, 'Save').click()

  await signIn(page, ada)
  await button(page, 'Save').click()

  await expectRecipe(page, "Gran's stew")
  await button(page, 'Back').click()
  await openPlusMenu(page, 'Write a recipe')
  assert.equal(await field(page, 'Title').inputValue(), '')
})

test('a recipe written offline can be put aside, guards signing out, and opens again once online', async t => {
  const { openAs } = await startWithAda(t)
  const page = await openAs('')
  await expectText(page, 'Add your first recipe')
  await page.context().setOffline(true)
  await openPlusMenu(page, 'Write a recipe')
  await field(page, 'Title').fill("Gran's stew")

  await button(page, 'Close').click()
  await button(sheet(page), "Keep them until I'm online").click()
  await button(page, 'Settings').click()
  await button(page, 'Sign out').click()
  await button(sheet(page), 'Cancel').click()
  await page.context().setOffline(false)
  await expectText(page, 'Your unsaved changes are back')
  await button(page, 'Save').click()

  await expectRecipe(page, "Gran's stew")
})

test('edits outlive a reload until they are discarded', async t => {
  const { ada, openAs } = await startWithAda(t)
  const dal = await addRecipe(ada, 'Dal')
  const page = await openAs(`write?id=${dal.id}`)
  page.on('dialog', dialog => dialog.accept())
  await field(page, 'Title').fill('Red dal')
  await button(page, 'Close').click()
  await sheet(page).waitFor()

  await page.reload()
  await expectText(page, 'Your unsaved changes are back')
  assert.equal(await field(page, 'Title').inputValue(), 'Red dal')
  await button(page, 'Close').click()
  await button(sheet(page), 'Discard').click()
  await openTab(page, 'Recipes')

  await page.goto(`write?id=${dal.id}`)
  assert.equal(await field(page, 'Title').inputValue(), 'Dal')
})

test('saving an edit keeps what another device changed in other fields meanwhile', async t => {
  const { ada, openAs } = await startWithAda(t)
  const dal = await addRecipe(ada, 'Dal')
  const page = await openAs(`write?id=${dal.id}`)
  await field(page, 'Title').fill('Red dal')
  await ada.patch(`/recipes/${dal.id}`, { steps: ['Soak overnight.'], baseServings: 6 })

  await button(page, 'Save').click()

  await expectText(toast(page), 'Changes saved')
  const { title, steps, baseServings } = await ada.get(`/recipes/${dal.id}`)
  assert.deepEqual([title, steps, baseServings], ['Red dal', ['Soak overnight.'], 6])
})

for (const who of ['Ada', 'Ben']) {
  test(`a tab left on an ended session follows ${who}, who signed in on another, and loses them nothing`, async t => {
    const { server, ada, openAs } = await startWithAda(t)
    const next = who === 'Ada' ? ada : await server.signUp(who)
    await addRecipe(next, 'Dal')
    const page = await openAs('settings')
    const oldTab = await page.context().newPage()
    await oldTab.goto('list')
    await expectText(oldTab, 'Shopping list')

    await button(page, 'Sign out').click()
    await signIn(page, next)
    await openTab(page, 'Recipes')
    await expectText(page, 'Dal')
    await comeBackTo(oldTab)

    await oldTab.getByRole('tab', { name: 'Home', selected: true }).waitFor()
    await openTab(oldTab, 'Recipes')
    await expectText(oldTab, 'Dal')
    await page.reload()
    await expectText(page, 'Dal')
  })
}

test('what a closed tab added offline is sent by the tab that is left', async t => {
  const { openAs } = await startWithAda(t)
  const page = await openAs('list')
  const otherTab = await page.context().newPage()
  await otherTab.goto('list')
  await Promise.all([page, otherTab].map(tab => expectText(tab, 'Nothing to buy yet')))
  await otherTab.route('**/list/items', route => route.abort())
  await field(otherTab, 'Add an item').fill('foil')
  await Promise.all([otherTab.waitForEvent('requestfailed'), button(otherTab, 'Add item').click()])
  await otherTab.close()

  await comeBackTo(page)

  await expectRows(page, ['foil'])
  await expectRows(await openAs('list'), ['foil'])
})

test("the browser's Back closes what was open over the screen that it leaves", async t => {
  const { openAs } = await startWithAda(t)
  const page = await openAs('')
  await openTab(page, 'List')
  await button(page, 'Add a recipe').click()
  await sheet(page).waitFor()

  await page.goBack()

  await sheet(page).waitFor({ state: 'detached' })
})

test("the failure of a sheet's own button shows over the sheet, and can be retried there", async t => {
  const { server, open } = await startApp(t)
  const [ada, ben] = [await server.signUp('Ada'), await server.signUp('Ben')]
  await befriend(ada, ben)
  const page = await open({ user: ada, path: `people/${ben.id}` })
  await button(page, 'More about Ben').click()
  await button(page, 'Remove friend').click()
  await page.route('**/friends/*', route => route.fulfill({ status: 500 }), { times: 1 })

  await button(sheet(page), 'Remove').click()
  await expectText(sheet(page), 'The server had a problem')
  await button(toast(page), 'Retry').click()

  await sheet(page).waitFor({ state: 'detached' })
  assert.deepEqual(await ada.list('/friends'), [])
})

test('a sync that fails offers Retry above what the device has', async t => {
  const { openAs } = await startWithAda(t)
  const page = await openAs('list')
  await field(page, 'Add an item').waitFor()
  await page.route('**/sync*', route => route.fulfill({ status: 500 }))
  await comeBackTo(page)

  await button(page, 'Retry syncing').click()
  await expectText(page, "Can't sync just now")
  await page.unroute('**/sync*')
  await comeBackTo(page)

  await expectNoText(page, "Can't sync just now")
})
