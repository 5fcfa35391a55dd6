import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { LIMITS } from '../../domain/limits.js'
import { addRecipe, PICTURE } from '../support/actions.js'
import { button, expectAccessible, expectText, field, openTab, sheet, startApp } from '../support/browser.js'
import { eventually } from '../support/eventually.js'
import { choosePhoto } from '../support/recipeScreens.js'

async function openSettings(t) {
  const { server, open } = await startApp(t)
  const ada = await server.signUp('Ada')
  await addRecipe(ada, 'Pancakes')
  const page = await open({ user: ada })
  await button(page, 'Settings').click()
  return { server, ada, page }
}

test('the display name and who sees the plan are saved, and a bad name is kept with its fault', async t => {
  const { ada, page } = await openSettings(t)
  await expectText(page, 'Not set up on this server')
  await expectAccessible(page)

  await field(page, 'Display name').fill('A')
  await button(page, 'Save name').click()
  await expectText(page, 'Use 2 to 40 characters for your name')
  await field(page, 'Display name').fill('  Ada   Lovelace ')
  await button(page, 'Save name').click()
  await expectText(page, 'Your name is saved')
  await page.getByRole('radio', { name: /Only me/ }).click()
  await page.getByRole('radio', { name: /Only me/, checked: true }).waitFor()

  const { displayName, planVisibility } = await ada.get('/account')
  assert.deepEqual([displayName, planVisibility], ['Ada Lovelace', 'private'])
  assert.equal(await field(page, 'Display name').inputValue(), 'Ada Lovelace')
})

test('closing Settings with a name that is not saved asks first', async t => {
  const { ada, page } = await openSettings(t)
  await field(page, 'Display name').fill('Ada Lovelace')

  await button(page, 'Close').click()
  await button(sheet(page), 'Cancel').click()
  assert.equal(await field(page, 'Display name').inputValue(), 'Ada Lovelace')
  await button(page, 'Close').click()
  await button(sheet(page), 'Discard').click()

  await page.getByRole('heading', { name: 'Home' }).waitFor()
  assert.equal((await ada.get('/account')).displayName, 'Ada')
})

test('offline, the plan does not pretend to be private', async t => {
  const { page } = await openSettings(t)
  await page.context().setOffline(true)
  await page.getByRole('radio', { name: /Only me/ }).click()

  await button(page.getByTestId('toast'), 'Retry').waitFor()
  await page.getByRole('radio', { name: /Only me/, checked: false }).waitFor()
})

test('an avatar is uploaded and removed, and a bad file leaves it as it was', async t => {
  const { ada, page } = await openSettings(t)
  const avatarUrl = async () => (await ada.get('/account')).avatarUrl

  await choosePhoto(page, PICTURE)
  await button(page, 'Remove photo').waitFor()
  const uploaded = await avatarUrl()
  assert.match(uploaded, /^\/images\//)

  await choosePhoto(page, Buffer.from('only words'))
  await expectText(page, /not a picture.*Use a JPEG/)
  await choosePhoto(page, Buffer.alloc(LIMITS.pictureBytes + 1))
  await expectText(page, 'A picture can be 20 MB at most')
  await choosePhoto(page, Buffer.from('only words'), 'text/plain')
  await expectText(page, /not a picture/)
  assert.equal(await avatarUrl(), uploaded)

  await button(page, 'Remove photo').click()
  await eventually(async () => assert.equal(await avatarUrl(), null))
})

test('Settings leads to my profile as friends see it, and to blocked people', async t => {
  const { ada, page } = await openSettings(t)

  await button(page, 'See what friends see').click()
  await page.waitForURL(new RegExp(ada.id))
  await button(page, 'Back').click()
  await button(page, 'Blocked people').click()
  await page.getByRole('heading', { name: 'Blocked people' }).waitFor()
})

test('the export is one JSON file, with recipes in schema.org form', async t => {
  const { page } = await openSettings(t)

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /Export my data/).click()])

  const { user, recipes } = JSON.parse(await readFile(await download.path()))
  assert.equal(download.suggestedFilename(), 'tablemates-export.json')
  assert.deepEqual([user.displayName, recipes[0]['@type'], recipes[0].name], ['Ada', 'Recipe', 'Pancakes'])
})

test('signing out is one tap, and ends the session on the server', async t => {
  const { ada, page } = await openSettings(t)

  await button(page, 'Sign out').click()

  await button(page, 'Sign in').waitFor()
  await eventually(async () => assert.equal((await ada.try.get('/account')).status, 401))
})

test('signing out with unsent changes asks first', async t => {
  const { page } = await openSettings(t)
  await button(page, 'Close').click()
  await openTab(page, 'Recipes')
  await expectText(page, 'Pancakes')
  await page.context().setOffline(true)
  await button(page, /Add to plan/).click()
  await openTab(page, 'Home')
  await button(page, 'Settings').click()

  await button(page, 'Sign out').click()
  await expectText(sheet(page), /1 change from this device/)
  await expectAccessible(page)
  await button(sheet(page), 'Sign out anyway').click()

  await button(page, 'Sign in').waitFor()
})

test('deleting the account takes the right password', async t => {
  const { server, ada, page } = await openSettings(t)
  await button(page, 'Delete account').click()
  const password = sheet(page).getByLabel('Password', { exact: true })

  await password.fill('not my password')
  await button(page, 'Delete for good').click()
  await expectText(page, 'That is not your password')
  await expectAccessible(page)
  await password.fill(ada.password)
  await button(page, 'Delete for good').click()

  await expectText(page, 'Your account is deleted')
  await button(page, 'Sign in').waitFor()
  assert.equal((await server.guest.try.post('/auth/login', { email: ada.email, password: ada.password })).status, 401)
})
