import assert from 'node:assert/strict'
import { test } from 'node:test'

import { befriend, invite } from '../support/actions.js'
import { button, expectAccessible, expectText, field, link, sheet, toast } from '../support/browser.js'
import { choose, personRow, search, startAppWith } from '../support/friendScreens.js'

test('blocking ends the friendship and hides them, until they are unblocked', async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  const page = await open({ user: ada, path: `people/${ben.id}` })

  await choose(page, 'Ben', /^Block/)
  await button(sheet(page), 'Block').click()
  await expectText(page, 'No friends yet')
  await search(page, 'ben')
  await expectText(page, 'Nobody by that name')

  await page.goto('blocked')
  await personRow(page, 'Ben').waitFor()
  await expectAccessible(page)
  await button(page, 'Unblock').click()
  await expectText(page, 'Nobody is blocked')
  await page.goto(`people/${ben.id}`)
  await button(page, 'Add friend').waitFor()
})

test('someone blocked from a search leaves its matches', async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  const page = await open({ user: ada, path: 'friends' })
  await search(page, 'ben')
  await expectText(personRow(page, 'Ben'), 'Your friend')

  await choose(page, 'Ben', /^Block/)
  await button(sheet(page), 'Block').click()

  await expectText(page, 'Nobody by that name')
})

test('blocking a stranger happens at once, and Undo brings them back to the matches', async t => {
  const { open, ada } = await startAppWith(t, ['Ada', 'Ben'])
  const page = await open({ user: ada, path: 'friends' })
  await search(page, 'ben')
  await link(page, /Ben/).click()

  await choose(page, 'Ben', /^Block/)
  await expectText(page, 'Nobody by that name')
  await button(toast(page), 'Undo').click()

  await button(personRow(page, 'Ben'), 'Add friend').waitFor()
  assert.deepEqual(await ada.list('/blocks'), [])
})

test('someone who is blocked cannot find the user or accept their invite, and is not told why', async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  await ada.put(`/blocks/${ben.id}`)
  const page = await open({ user: ben, path: (await invite(ada)).url })

  await button(page, 'Accept').click()
  await expectText(toast(page), "You can't connect with this person right now")
  await page.goto('friends')
  await search(page, 'ada')
  await expectText(page, 'Nobody by that name')
})

test('a report needs a reason, keeps it when closed or offline, and is stored once', async t => {
  const { server, open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  const page = await open({ user: ada, path: `people/${ben.id}` })

  await choose(page, 'Ben', 'Report')
  await button(page, 'Send report').click()
  await expectText(sheet(page), /a reason/)
  await expectAccessible(page)
  await field(page, 'What is wrong?').fill('Sends adverts')
  await button(sheet(page), 'Close').click()
  await choose(page, 'Ben', 'Report')
  await page.context().setOffline(true)
  await button(page, 'Send report').click()
  await expectText(sheet(page), "You're offline")
  await page.context().setOffline(false)
  await button(sheet(page), 'Retry').click()

  await expectText(toast(page), 'Report sent. Thank you.')
  const reports = await server.db.selectFrom('reports').select(['userId', 'reason']).execute()
  assert.deepEqual(reports, [{ userId: ben.id, reason: 'Sends adverts' }])
})
