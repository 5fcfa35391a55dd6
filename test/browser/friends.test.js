import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addRecipe, befriend, planDinner } from '../support/actions.js'
import { button, expectAccessible, expectText, link, openTab, sheet, text, toast } from '../support/browser.js'
import { addFavourite, choose, feedCard, personRow, recipeRow, search, startAppWith } from '../support/friendScreens.js'

test('acceptance check 9: Friend flow', async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  const dal = await addRecipe(ben, 'Dal')
  await planDinner(ben, await addRecipe(ben, 'Stew'), '2027-03-10')
  const [adas, bens] = await Promise.all([open({ user: ada }), open({ user: ben, path: 'plan' })])

  await button(adas, 'Friends').click()
  await search(adas, 'be')
  await button(personRow(adas, 'Ben'), 'Add friend').click()
  await expectText(toast(adas), 'Request sent to Ben')

  await openTab(bens, 'Home')
  await button(bens, 'Friends, 1 request waiting').click()
  await button(personRow(bens, 'Ada'), 'Accept').waitFor()
  await expectAccessible(bens)
  await button(personRow(bens, 'Ada'), 'Accept').click()
  await expectText(toast(bens), /^You and Ada now see each other's recipes/)
  await bens.goto(`recipes/${dal.id}`)
  const favourited = bens.waitForResponse(/\/favourite$/)
  await button(bens, 'Add to favourites').click()
  await favourited

  await button(adas, 'Back').click()
  await expectText(feedCard(adas, 'Dal'), 'Favourited this')
  await expectText(feedCard(adas, 'Stew'), 'Planned this for Wednesday dinner')
  await link(feedCard(adas, 'Dal'), /^Ben/).click()
  await expectText(adas, 'Wednesday 10 March')
  await recipeRow(adas, 'Stew').waitFor()

  await ben.patch('/account', { planVisibility: 'private' })
  await button(adas, 'Back').click()
  await feedCard(adas, 'Stew').waitFor({ state: 'detached' })
  await link(feedCard(adas, 'Dal'), /^Ben/).click()
  await adas.getByRole('tab', { name: 'Favourites', selected: true }).waitFor()
  await openTab(adas, 'This week')
  await expectText(adas, 'This plan is private')
  assert.equal(await recipeRow(adas, 'Stew').count(), 0)
})

test('search ignores case and accents, and shows mutual friends and how we stand', async t => {
  const { server, open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  const [zoe, zora] = await Promise.all([server.signUp('Zoë', 'zoe@example.com'), server.signUp('Zora')])
  await befriend(ada, ben)
  await befriend(ben, zoe)
  await ada.post('/friends', { userId: zora.id })
  const page = await open({ user: ada, path: 'friends' })

  await search(page, 'z')
  await expectText(page, 'Type at least two letters to search.')
  await search(page, ' ZO ')
  await expectText(personRow(page, 'Zoë'), '1 mutual friend')
  await expectText(personRow(page, 'Zora'), 'Request sent')
  await expectAccessible(page)

  await search(page, 'nobody')
  await expectText(page, 'Nobody by that name')
  await button(page, 'Clear search').click()
  await expectText(page, 'Your friends · 1')
})

test('the reply to an earlier search is ignored when it comes late', async t => {
  const { open, ada } = await startAppWith(t, ['Ada', 'Ben', 'Cleo'])
  const page = await open({ user: ada, path: 'friends' })
  let hold
  const held = new Promise(resolve => (hold = resolve))
  await page.route(/\/users\?q=ben/, hold)

  await search(page, 'ben')
  const late = await held
  await search(page, 'cleo')
  await personRow(page, 'Cleo').waitFor()
  await Promise.all([page.waitForEvent('requestfinished', request => request === late.request()), late.continue()])
  await button(personRow(page, 'Cleo'), 'Add friend').click()
  await button(personRow(page, 'Cleo'), 'Cancel request').waitFor()

  assert.equal(await personRow(page, 'Ben').count(), 0)
})

test('a request can be cancelled, and a declined one leaves both lists and cannot be sent again', async t => {
  const { open, ada, ben, cleo } = await startAppWith(t, ['Ada', 'Ben', 'Cleo'])
  await ada.post('/friends', { userId: ben.id })
  await cleo.post('/friends', { userId: ada.id })
  const page = await open({ user: ada, path: 'friends' })

  await button(personRow(page, 'Ben'), 'Cancel request').click()
  await button(personRow(page, 'Cleo'), 'Decline').click()
  await expectText(page, 'No friends yet')
  assert.deepEqual([await ben.list('/friends'), await cleo.list('/friends')], [[], []])

  const cleos = await open({ user: cleo, path: `people/${ada.id}` })
  await button(cleos, 'Add friend').click()
  await expectText(toast(cleos), "You can't connect with this person right now")
})

test('waiting requests come first and show mutual friends, and a decline can be undone', async t => {
  const { open, ada, ben, cleo, dan } = await startAppWith(t, ['Ada', 'Ben', 'Cleo', 'Dan'])
  await befriend(ada, ben)
  await befriend(ben, cleo)
  for (const asker of [cleo, dan]) await asker.post('/friends', { userId: ada.id })
  const page = await open({ user: ada, path: 'friends' })

  await expectText(personRow(page, 'Cleo'), '1 mutual friend')
  await expectText(personRow(page, 'Dan'), 'No mutual friends')
  assert.ok((await personRow(page, 'Dan').boundingBox()).y < (await button(page, 'Invite a friend').boundingBox()).y)
  await button(personRow(page, 'Cleo'), 'Decline').click()
  await expectText(page, 'Waiting for you · 1')
  await button(toast(page), 'Undo').click()

  await expectText(personRow(page, 'Cleo'), '1 mutual friend')
  await button(personRow(page, 'Cleo'), 'Accept').click()
  await expectText(page, 'Your friends · 2')
})

test('a double tap sends one request, and Undo takes it back', async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  const page = await open({ user: ada, path: `people/${ben.id}` })

  await button(page, 'Add friend').evaluate(element => [element.click(), element.click()])
  await button(page, 'Cancel request').waitFor()
  assert.equal((await ben.list('/friends')).length, 1)
  await button(toast(page), 'Undo').click()

  await button(page, 'Add friend').waitFor()
  assert.deepEqual(await ben.list('/friends'), [])
})

test('accepting a request that was cancelled meanwhile says so and clears it', async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  const request = await ben.post('/friends', { userId: ada.id })
  const page = await open({ user: ada, path: 'friends' })
  await button(page, 'Accept').waitFor()

  await ben.delete(`/friends/${request.id}`)
  await button(page, 'Accept').click()

  await expectText(toast(page), /no longer there/)
  await expectText(page, 'No friends yet')
})

test('removing a friend asks first, and takes their cards off Home', async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  await addFavourite(ben, 'Dal')
  const page = await open({ user: ada })
  await feedCard(page, 'Dal').waitFor()
  await button(page, 'Friends').click()

  await choose(page, 'Ben', 'Remove friend')
  await button(sheet(page), 'Cancel').click()
  assert.equal((await ben.list('/friends')).length, 1)
  await choose(page, 'Ben', 'Remove friend')
  await expectText(page, 'Remove Ben?')
  await expectAccessible(page)
  await button(sheet(page), 'Remove').click()
  await expectText(page, 'No friends yet')
  await button(page, 'Back').click()

  await expectText(page, 'Cooking is better with friends')
  assert.deepEqual(await ben.list('/friends'), [])
})

test("offline, friend actions and search say You're offline and change nothing", async t => {
  const { open, ada, ben } = await startAppWith(t, ['Ada', 'Ben'])
  await ben.post('/friends', { userId: ada.id })
  const page = await open({ user: ada, path: 'friends' })
  await button(page, 'Accept').waitFor()

  await page.context().setOffline(true)
  await button(page, 'Accept').click()
  await expectText(toast(page), "You're offline")
  await search(page, 'ben')
  await page.getByRole('heading', { name: "You're offline" }).waitFor()
  await page.context().setOffline(false)

  await expectText(personRow(page, 'Ben'), 'Asked to be your friend · No mutual friends')
  assert.equal(await text(page, 'Your friend').count(), 0)
})
