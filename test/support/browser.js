import { AxeBuilder } from '@axe-core/playwright'
import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import { chromium } from 'playwright-core'

import { MONDAY, startServer } from './server.js'

export const PHONE = { width: 390, height: 844 }

// The headless shell runs the tests in about two thirds of the time.
const BROWSERS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
const PATIENCE_MS = 30_000

// Chromium logs every refused or unanswered request, and tests cause those on purpose.
const EXPECTED_NOISE = /Failed to load resource: (net::ERR_|the server responded with a status of [45])/

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap(folder => BROWSERS.map(name => join(folder, name)))
  const found = process.env.CHROMIUM ?? onPath.find(existsSync)
  if (!found) throw new Error('Chromium was not found. Install it, or set CHROMIUM to its path.')
  return found
}

function launchChromium() {
  // No name but loopback's resolves, so nothing that a page does can leave this machine.
  const args = ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--disable-quic']
  return chromium.launch({ executablePath: findChromium(), args })
}

/**
 * A fresh server and browser, both closed when test `t` ends (pass null to `close()` them yourself). The test fails if
 * a page logged an error or a warning. Both clocks start at `now` and run; the other options are startServer's.
 */
export async function startApp(t, { now = `${MONDAY}T09:00:00Z`, env, ...options } = {}) {
  const [server, browser] = await Promise.all([
    startServer(null, { now, listen: true, env: { WEB_APP_DIR: process.env.WEB_APP_DIR, ...env }, ...options }),
    launchChromium(),
  ])
  const complaints = []

  /** A new device with the app open at `path`, signed in as `user` if given. The rest are Playwright's context options. */
  async function open({ user, path = '', ...device } = {}) {
    const context = await browser.newContext({
      viewport: PHONE,
      hasTouch: true,
      locale: 'en-GB',
      timezoneId: 'UTC',
      reducedMotion: 'reduce',
      serviceWorkers: 'block',
      permissions: ['clipboard-read', 'clipboard-write', 'screen-wake-lock'],
      baseURL: `${server.url}/app/`,
      storageState: user && signedInAs(user, server.url),
      ...device,
    })
    context.setDefaultTimeout(PATIENCE_MS)
    await context.addInitScript(shiftClock, new Date(server.now()) - Date.now())
    context.on('weberror', error => complaints.push(error.error().stack))
    context.on('console', message => {
      const text = message.text()
      const isNoise = EXPECTED_NOISE.test(text) || text.includes('Service Worker registration blocked')
      if (['error', 'warning'].includes(message.type()) && !isNoise) complaints.push(text)
    })

    const page = await context.newPage()
    await page.goto(path)
    return page
  }

  async function close() {
    await browser.close()
    await server.close()
    assert.deepEqual(complaints, [], 'the browser console stays clean')
  }
  t?.after(close)

  return { server, open, close }
}

function signedInAs({ token, id, displayName, email, avatarUrl, planVisibility }, origin) {
  const value = JSON.stringify({ token, user: { id, displayName, email, avatarUrl, planVisibility } })
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'tablemates.credentials', value }] }] }
}

// Runs in the page. Playwright's own clock also replaces the timers and frames that animations and gestures rely on.
function shiftClock(offset) {
  const now = Date.now
  globalThis.Date = class extends Date {
    constructor(...parts) {
      super(...(parts.length > 0 ? parts : [now() + offset]))
    }

    static now() {
      return now() + offset
    }
  }
}

// Screens that are covered stay in the page, so every look-up keeps to what is showing.
const shown = locator => locator.filter({ visible: true })

/** A string must match the whole name or text. Use a pattern for part of it. */
export const button = (scope, name) => scope.getByRole('button', { name, exact: true })

export const link = (scope, name) => scope.getByRole('link', { name, exact: true })

export const field = (scope, label) => scope.getByRole('textbox', { name: label, exact: true })

export const text = (scope, words) => shown(scope.getByText(words, { exact: true }))

export const toast = page => page.getByTestId('toast')

export const sheet = page => page.getByRole('dialog')

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click()

export const expectText = (scope, words) => text(scope, words).first().waitFor()

export const expectNoText = (scope, words) => text(scope, words).first().waitFor({ state: 'detached' })

export async function expectAccessible(page) {
  // The app has no frames, so axe needs no second page to gather their results in.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
  assert.deepEqual(
    serious.map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html.slice(0, 300)).join('\n')}`),
    [],
  )
}
