import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY } from '../../server/time.js'
import { befriend, invite, namesOf } from '../support/actions.js'
import { button, expectAccessible, expectText, field, link, sheet, toast } from '../support/browser.js'
import { addFavourite, feedCard, startAppWith } from '../support/friendScreens.js'

const ANDROID = 'Mozilla/5.0 (Linux; Android 15) AppleWebKit/537.36 Chrome/140.0 Mobile Safari/537.36'

async function copyNewInvite(page) {
  await button(page, 'Invite a friend').click()
  await sheet(page).getByRole('img', { name: 'QR code of the invite link' }).waitFor()
  await expectAccessible(page)
  await button(sheet(page), 'Copy link').click()
  await expectText(toast(page), 'Invite link copied')
  return page.evaluate(() => navigator.clipboard.readText())
}

test("an invite survives a restart and sign-up, and Accept puts the inviter's favourites on Home", async t => {
  const { open, ada } = await startAppWith(t, ['Ada'])
  await addFavourite(ada, 'Dal')
  const url = await copyNewInvite(await open({ user: ada, path: 'friends' }))

  const page = await open({ path: url })
  await expectText(page, 'Ada invited you')
  await page.goto('')
  await expectText(page, 'Ada invited you')
  await button(page, 'Create an account').click()
  await field(page, 'Display name').fill('Ben')
  await field(page, 'E-mail').fill('ben@example.com')
  await page.getByLabel('Password', { exact: true }).filter({ visible: true }).fill('a good long password')
  await button(page, 'Sign up').click()
  await button(page, 'Accept').waitFor()
  assert.deepEqual(await ada.list('/friends'), [])
  await expectAccessible(page)
  await button(page, 'Accept').click()

  await expectText(feedCard(page, 'Dal'), 'Favourited this')
  assert.deepEqual(namesOf((await ada.list('/friends')).map(({ user }) => user)), ['Ben'])
})

test('an invite that could not be read offline opens once on reconnecting', async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  const page = await open({ user: ben })
  await page.route(/by-token|\/sync|\/friends$/, route => route.abort())
  await page.goto((await invite(ada)).url)
  await page.getByRole('heading', { name: "You're offline" }).waitFor()

  await page.unrouteAll()
  await button(page, 'Not now').click()

  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor()
  assert.equal(await button(page, 'Accept').count(), 0)
})

test('an open invite can be shown again, and stops working once revoked', async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  const page = await open({ user: ada, path: 'friends' })
  const url = await copyNewInvite(page)

  await button(page, '1 open invite').click()
  await button(page, 'Show').click()
  await expectText(sheet(page), url)
  await button(sheet(page), 'Close').click()
  await button(page, 'Revoke').click()
  await page.getByTestId('open-invite').waitFor({ state: 'detached' })

  await expectText(await open({ user: ben, path: url }), /revoked/)
})

test('the QR code gives way to the new friend once they accept', async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  const page = await open({ user: ada, path: 'friends' })
  await button(page, 'Invite a friend').click()
  const url = await sheet(page).getByText(/^http/).innerText()

  await ben.post(`/invites/by-token/${url.split('/').at(-1)}/accept`)

  await expectText(toast(page), 'Ben accepted your invite')
  await expectText(page, 'Your friends · 1')
  assert.equal(await sheet(page).count(), 0)
})

test('Friends, left open after sending a link, shows who accepts it', async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  const page = await open({ user: ada, path: 'friends' })
  const url = await copyNewInvite(page)

  await ben.post(`/invites/by-token/${url.split('/').at(-1)}/accept`)

  await expectText(page, 'Your friends · 1')
  await button(page, '1 open invite').waitFor({ state: 'detached' })
})

test('revoking an invite that has just been used says who used it', async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  const { token } = await invite(ada)
  const page = await open({ user: ada, path: 'friends' })
  await button(page, '1 open invite').click()

  await ben.post(`/invites/by-token/${token}/accept`)
  await button(page, 'Revoke').click()

  await expectText(toast(page), 'Ben has already used this invite')
  await expectText(page, 'Your friends · 1')
})

test('own, already-friends, used and expired invites each say what is the matter', async t => {
  const { server, open, ada, ben, cleo, dan } = await startAppWith(t, ['Ada', 'Ben', 'Cleo', 'Dan'])
  const [unused, used] = [await invite(ada), await invite(ada)]
  await befriend(ada, ben)
  await cleo.post(`/invites/by-token/${used.token}/accept`)

  await expectText(await open({ user: ada, path: unused.url }), 'This is your own invite')
  await expectText(await open({ user: ben, path: unused.url }), 'You are already friends')
  const dans = await open({ user: dan, path: used.url })
  await expectText(dans, /^This invite was already used/)
  await expectAccessible(dans)

  server.passTime(8 * DAY)
  await dans.goto(unused.url)
  await expectText(dans, /^This invite has expired\./)
  await expectText(await open({ path: unused.url }), /^This invite has expired\./)
})

test("a phone's browser offers to open the invite in the app, and a laptop's does not", async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  const { url, token } = await invite(ada)

  for (const user of [undefined, ben]) {
    const page = await open({ user, path: url, userAgent: ANDROID })
    assert.equal(await link(page, /^Have the app/).getAttribute('href'), `tablemates://invite/${token}`)
  }
  const laptop = await open({ user: ben, path: url })
  await button(laptop, 'Accept').waitFor()
  assert.equal(await link(laptop, /^Have the app/).count(), 0)
})
