import assert from 'node:assert/strict'
import { test } from 'node:test'

import { button, expectAccessible, expectText, field, openTab, startApp } from '../support/browser.js'

const password = page => page.getByLabel('Password', { exact: true }).filter({ visible: true })

test('a new user signs up, and is still signed in after a reload', async t => {
  const page = await (await startApp(t)).open()
  await button(page, 'Create an account').waitFor()
  await expectAccessible(page)

  await button(page, 'Create an account').click()
  await field(page, 'Display name').fill('Ada')
  await field(page, 'E-mail').fill(' Ada@Example.com ')
  await password(page).fill('a good long password')
  await expectAccessible(page)
  await button(page, 'Sign up').click()
  await openTab(page, 'Plan')
  await page.reload()

  await page.getByRole('tab', { name: 'Plan', selected: true }).waitFor()
  assert.equal(new URL(page.url()).pathname, '/app/plan')
})

test('sign-up names each fault beside its field and keeps what was typed', async t => {
  const { server, open } = await startApp(t)
  await server.signUp('Ada')
  const page = await open({ path: 'sign-up' })

  await field(page, 'Display name').fill('A')
  await field(page, 'E-mail').fill('ada@example.com')
  await password(page).fill('short')
  await button(page, 'Sign up').click()
  await expectText(page, 'Use 2 to 40 characters for your name')
  await expectText(page, 'Use at least 8 characters for the password')

  await field(page, 'Display name').fill('Another Ada')
  await password(page).fill('a good long password')
  await button(page, 'Sign up').click()
  await page
    .getByRole('alert')
    .getByText(/already/)
    .waitFor()
  assert.equal(await field(page, 'E-mail').getAttribute('aria-invalid'), 'true')
  assert.equal(await field(page, 'Display name').inputValue(), 'Another Ada')
  assert.equal(await password(page).inputValue(), 'a good long password')
})

test('signing in offline says so, and Retry works once the connection is back', async t => {
  const { server, open } = await startApp(t)
  const ada = await server.signUp('Ada')
  const page = await open()
  await field(page, 'E-mail').fill(ada.email)
  await password(page).fill(ada.password)

  await page.context().setOffline(true)
  await button(page, 'Sign in').click()
  await expectText(page, "You're offline")
  await page.context().setOffline(false)
  await button(page, 'Retry').click()

  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor()
})

test('a revoked token returns the user to sign-in', async t => {
  const { server, open } = await startApp(t)
  const ada = await server.signUp('Ada')
  await ada.post('/auth/logout')

  const page = await open({ user: ada })

  await expectText(page, /You were signed out/)
  await button(page, 'Sign in').waitFor()
})

test('the typed address is carried to the other forms, and Enter moves through the fields', async t => {
  const { open } = await startApp(t)
  const page = await open()
  await field(page, 'E-mail').fill('ada@example.com')

  await button(page, 'Forgot your password?').click()
  await button(page, 'Send me a link').click()
  await expectText(page, /If ada@example.com has an account/)
  await button(page, 'Back').click()
  await button(page, 'Create an account').click()
  await field(page, 'E-mail').fill('lovelace@example.com')
  await button(page, 'I already have an account').click()
  await button(page, 'Create an account').click()
  assert.equal(await field(page, 'E-mail').inputValue(), 'lovelace@example.com')
  await field(page, 'Display name').fill('Ada')
  await page.keyboard.press('Enter')
  await page.keyboard.press('Enter')
  await page.keyboard.type('a good long password\n')

  await expectText(page, 'Add your first recipe')
})
