import assert from 'node:assert/strict'
import { readdir, readFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'

import { outboxOf } from '../../server/dataDir.js'
import { addRecipe } from '../support/actions.js'
import { button, expectAccessible, expectNoText, expectText, field, openTab, startApp } from '../support/browser.js'

const NEW_PASSWORD = 'a newer long password'

async function mailedLink(server) {
  await server.settled()
  const outbox = outboxOf(server.settings)
  const mail = await readFile(path.join(outbox, (await readdir(outbox)).at(-1)), 'utf8')
  return mail.match(/^http\S+/m)[0]
}

async function choosePassword(page, password = NEW_PASSWORD) {
  await page.getByLabel('New password', { exact: true }).fill(password)
  await button(page, 'Save password').click()
}

test('a forgotten password is reset by a mailed link, which works once', async t => {
  const { server, open } = await startApp(t)
  const ada = await server.signUp('Ada')
  const page = await open()

  await button(page, 'Forgot your password?').click()
  await field(page, 'E-mail').fill(' ADA@example.com ')
  await expectAccessible(page)
  await button(page, 'Send me a link').click()
  await expectText(page, /If ada@example.com has an account/)
  const link = await mailedLink(server)
  await page.goto(link)
  await choosePassword(page, 'short')
  await expectText(page, 'Use at least 8 characters for the password')
  await expectAccessible(page)
  await choosePassword(page)

  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor()
  assert.equal(new URL(page.url()).search, '')
  assert.equal((await ada.try.get('/account')).status, 401)
  await server.guest.post('/auth/login', { email: ada.email, password: NEW_PASSWORD })

  await page.goto(link)
  await choosePassword(page)
  await expectText(page, /expired or was already used/)
  await button(page, 'Ask for a new link').click()
  await button(page, 'Send me a link').waitFor()
})

for (const signedIn of ['Ada', 'Ben']) {
  test(`Ada's link works on a device where ${signedIn} is signed in`, async t => {
    const { server, open } = await startApp(t)
    const users = { Ada: await server.signUp('Ada'), Ben: await server.signUp('Ben') }
    for (const [name, user] of Object.entries(users)) await addRecipe(user, `${name}'s pie`)
    await server.guest.post('/auth/reset', { email: users.Ada.email })
    const page = await open({ user: users[signedIn], path: await mailedLink(server) })

    await choosePassword(page)
    await expectText(page, 'Your new password is saved')
    await openTab(page, 'Recipes')
    await expectText(page, "Ada's pie")
    await page.reload()

    await expectText(page, "Ada's pie")
    await expectNoText(page, "Ben's pie")
  })
}
