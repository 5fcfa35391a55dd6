import assert from 'node:assert/strict'
import { test } from 'node:test'

import { LIMITS } from '../../domain/limits.js'
import { HOUR, MINUTE } from '../../server/time.js'
import { assertRefused } from '../support/client.js'
import { FAULTS } from '../support/pinterest.js'
import { connect, startConnected, titlesIn } from '../support/pinterestUser.js'

const stateOf = link => [link.status, link.problem?.code]
const refreshesOf = pinterest => pinterest.calls.filter(call => call.grant_type === 'refresh_token')

test('a token that expires in mid-sync is refreshed, and the sync goes on', async t => {
  const { ada, site, board, pinterest, importBoard } = await startConnected(t)
  for (const title of ['Pie', 'Soup', 'Stew']) board.pin(site.pageOf(title))
  pinterest.pageSize = 1
  pinterest.intercept = call => void (call.bookmark && refreshesOf(pinterest).length === 0 && pinterest.expireAccess())

  assert.deepEqual(await titlesIn(ada, await importBoard()), ['Pie', 'Soup', 'Stew'])
  assert.equal(refreshesOf(pinterest).length, 1)
})

test('boards that meet an expired token together refresh it once', async t => {
  const { pinterest, importBoard, refresh } = await startConnected(t)
  for (const name of ['Soups', 'Cakes', 'Breads']) await importBoard(pinterest.addBoard(name), name)

  for (const round of [1, 2]) {
    pinterest.expireAccess()
    assert.deepEqual((await refresh()).map(stateOf), Array(3).fill(['active', undefined]))
    assert.equal(refreshesOf(pinterest).length, round)
  }
})

for (const fault of ['deadGrant', 'badRequest', 'unauthorised']) {
  test(`a revoked token (${fault}) is an error until the user reconnects, which catches up`, async t => {
    const { server, ada, site, board, pinterest, importBoard, refresh } = await startConnected(t)
    const link = await importBoard()
    pinterest.revoke()
    pinterest.intercept = call => (call.grant_type === 'refresh_token' ? FAULTS[fault] : null)
    board.pin(site.pageOf('Soup'))

    assert.deepEqual((await refresh()).map(stateOf), [['error', 'revoked']])
    assert.equal((await ada.get('/boards/links')).isConnected, false)

    await connect(ada)
    await server.settled()
    assert.deepEqual((await ada.list('/boards/links')).map(stateOf), [['active', undefined]])
    assert.deepEqual(await titlesIn(ada, link), ['Soup'])
  })
}

test('a token that is turned down straight after its refresh counts as revoked', async t => {
  const { pinterest, importBoard, refresh } = await startConnected(t)
  await importBoard()
  pinterest.intercept = call => (call.boardId ? FAULTS.unauthorised : null)

  assert.deepEqual((await refresh()).map(stateOf), [['error', 'revoked']])
  assert.equal(refreshesOf(pinterest).length, 1)
})

const OTHER_TROUBLES = [
  ['a deleted board', () => FAULTS.noBoard, ['paused', 'board_gone'], /deleted/],
  ['a personal account', () => FAULTS.personalAccount, ['paused', 'account_refused'], /business account/],
  ['a wrong client secret', () => FAULTS.unauthorised, ['active', 'wrong_secret'], /server's credentials/],
  ['an outage', () => FAULTS.broken, ['active', 'unavailable'], /could not be reached/],
  [
    'an outage during a refresh',
    call => (call.grant_type ? FAULTS.broken : FAULTS.unauthorised),
    ['active', 'unavailable'],
    /could not be reached/,
  ],
]

for (const [name, intercept, state, message] of OTHER_TROUBLES) {
  test(`${name} has its own message, and mends without reconnecting`, async t => {
    const { server, ada, site, board, pinterest, importBoard, refresh, runDueWork } = await startConnected(t)
    const link = await importBoard()
    board.pin(site.pageOf('Soup'))
    pinterest.intercept = intercept

    const [troubled] = await refresh()
    assert.deepEqual(stateOf(troubled), state)
    assert.match(troubled.problem.message, message)
    assert.doesNotMatch(troubled.problem.message, /reconnect/i)

    pinterest.intercept = null
    server.passTime(6 * HOUR)
    await runDueWork()
    assert.deepEqual(await titlesIn(ada, link), ['Soup'])
  })
}

test('a 429 is waited out, whoever pulls to refresh, and the reading goes on from its page', async t => {
  const { server, ada, site, board, pinterest, importBoard, refresh, runDueWork } = await startConnected(t)
  for (const title of ['Soup', 'Stew']) board.pin(site.pageOf(title))
  pinterest.pageSize = 1
  pinterest.intercept = call => (call.bookmark ? { ...FAULTS.tooFast, headers: { 'x-ratelimit-reset': '600' } } : null)
  const link = await importBoard()
  pinterest.intercept = null
  pinterest.calls.length = 0

  server.passTime(5 * MINUTE)
  assert.deepEqual((await refresh()).map(stateOf), [['active', 'rate_limited']])
  assert.equal(pinterest.calls.length, 0)

  server.passTime(5 * MINUTE)
  await runDueWork()
  assert.deepEqual(await titlesIn(ada, link), ['Soup', 'Stew'])
  assert.equal(pinterest.calls.length, 1)
})

test('a 429 that names no wait is backed off from, for longer each time', async t => {
  const { server, ada, pinterest, importBoard, runDueWork } = await startConnected(t)
  pinterest.intercept = call => (call.boardId ? FAULTS.tooFast : null)
  await importBoard()

  for (let minute = 0; minute < 60; minute++) {
    server.passTime(MINUTE)
    await runDueWork()
  }

  // At once, then after 5 s, 20 s, 80 s, 5 min and 21 min.
  assert.equal(pinterest.calls.filter(call => call.boardId).length, 6)
  pinterest.intercept = () => FAULTS.tooFast
  await assertRefused(ada.try.get('/boards'), 429, /slow down/)
})

test('a full account pauses the link, and loses no pin', async t => {
  const { ada, site, board, importBoard, refresh } = await startConnected(t)
  const { recipesPerUser } = LIMITS
  t.after(() => Object.assign(LIMITS, { recipesPerUser }))
  LIMITS.recipesPerUser = 1
  for (const title of ['Soup', 'Stew']) board.pin(site.pageOf(title))
  const link = await importBoard()
  assert.deepEqual((await ada.list('/boards/links')).map(stateOf), [['paused', 'account_full']])

  LIMITS.recipesPerUser = 2
  assert.deepEqual((await refresh()).map(stateOf), [['active', undefined]])
  assert.deepEqual(await titlesIn(ada, link), ['Soup', 'Stew'])
})
