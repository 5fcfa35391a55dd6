import assert from 'node:assert/strict'
import { EventEmitter, once } from 'node:events'
import { test } from 'node:test'

import { HOUR } from '../../server/time.js'
import { assertRefused } from '../support/client.js'
import { dumpTables } from '../support/database.js'
import { FAULTS } from '../support/pinterest.js'
import { approve, connect, linkBoard, startConnected, startOutsideWorld, titlesIn } from '../support/pinterestUser.js'
import { startWith } from '../support/server.js'

const BOARD_TABLES = ['boardSignIns', 'boardTokens', 'boardLinks', 'waitingPins', 'knownPins']

async function rowCounts(db) {
  const tables = await dumpTables(db)
  return BOARD_TABLES.map(name => tables[name].length)
}

test('a server without credentials says that pin boards are not set up', async t => {
  const { ada } = await startWith(t, ['Ada'])

  assert.deepEqual(await ada.get('/boards/links'), { isSetUp: false, isConnected: false, items: [] })
  await assertRefused(ada.try.get('/boards/authorize'), 422, /not set up/)
  await assertRefused(ada.try.post('/boards/sync'), 422, /not set up/)
})

test('connecting lists every page of boards, without the secret ones', async t => {
  const { pinterest, env } = await startOutsideWorld(t)
  const { ada } = await startWith(t, ['Ada'], { env })
  pinterest.pageSize = 1
  const soups = pinterest.addBoard('Soups')
  pinterest.addBoard('Presents', { privacy: 'SECRET' })
  const cakes = pinterest.addBoard('Cakes')
  cakes.pin(null)

  const { boards } = await connect(ada)

  assert.deepEqual(boards, [
    { id: soups.id, name: 'Soups', pinCount: 0 },
    { id: cakes.id, name: 'Cakes', pinCount: 1 },
  ])
  assert.deepEqual(await ada.list('/boards'), boards)
  assert.equal((await ada.get('/boards/links')).isConnected, true)
})

test('a state works once, for an hour, and only for the user who began', async t => {
  const { env } = await startOutsideWorld(t)
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'], { env })
  const [answer, late] = [await approve(ada), await approve(ada)]

  await assertRefused(ben.try.post('/boards/connect', answer), 403, /another Tablemates account/)
  await assertRefused(ada.try.post('/boards/connect', { ...answer, state: 'web.made-up' }), 422, /expired/)
  await ada.post('/boards/connect', answer)
  await assertRefused(ada.try.post('/boards/connect', answer), 422, /already used/)
  await assertRefused(ada.try.post('/boards/connect', { ...(await approve(ada)), code: 'stale' }), 422, /expired/)
  server.passTime(HOUR)
  await assertRefused(ada.try.post('/boards/connect', late), 422, /expired/)
  assert.equal((await ben.get('/boards/links')).isConnected, false)
})

test("Pinterest's answer is passed to the app that began, and to no other address", async t => {
  const { env } = await startOutsideWorld(t)
  const { server, ada } = await startWith(t, ['Ada'], { env: { ...env, PUBLIC_URL: 'https://cook.example' } })
  const returnOf = async query => (await server.guest.try.get(`/boards/callback?${query}`)).headers.location
  const [web, phone] = [await approve(ada), await approve(ada, '?app=phone')].map(answer => new URLSearchParams(answer))

  const { searchParams } = new URL((await ada.get('/boards/authorize')).url)
  assert.equal(searchParams.get('redirect_uri'), 'https://cook.example/boards/callback')
  assert.equal(await returnOf(web), `/app/boards/return?${web}`)
  assert.equal(await returnOf(phone), `tablemates://boards/return?${phone}`)
  assert.equal(await returnOf('error=access_denied&next=elsewhere'), '/app/boards/return?error=access_denied')
  await assertRefused(ada.try.get('/boards/authorize?app=https://elsewhere.example'), 422)
})

test('tokens are in no table, reply, export or log line', async t => {
  const { server, ada, pinterest, importBoard, refresh } = await startConnected(t)
  await importBoard()
  pinterest.expireAccess()
  const replies = [await refresh(), await connect(ada), await ada.get('/account/export')]
  pinterest.intercept = () => FAULTS.broken
  replies.push((await ada.try.get('/boards')).body)

  assert.doesNotMatch(JSON.stringify([replies, await dumpTables(server.db), server.logLines]), /pin[ar]_/)
  assert.equal(replies[2].boardLinks[0].boardName, 'Weeknights')
})

test('a wrong client secret is named as such when connecting', async t => {
  const { env } = await startOutsideWorld(t)
  const { server, ada } = await startWith(t, ['Ada'], { env: { ...env, PINTEREST_CLIENT_SECRET: 'mistyped' } })

  await assertRefused(ada.try.post('/boards/connect', await approve(ada)), 422, /server's credentials/)
  assert.match(server.logLines.join(), /PINTEREST_CLIENT_SECRET/)
})

test('boards and links are for their owner alone, whoever else asks', async t => {
  const { server, ada, board, pinterest, importBoard } = await startConnected(t)
  const link = await importBoard()
  const ben = await server.signUp('Ben')
  await ben.post(`/friends/${(await ada.post('/friends', { userId: ben.id })).id}/accept`)
  const secret = pinterest.addBoard('Presents', { privacy: 'SECRET' })
  const mapping = { externalBoardId: board.id, collectionId: link.collectionId }

  assert.deepEqual(await ben.list('/boards/links'), [])
  await assertRefused(ben.try.get('/boards'), 422)
  await connect(ben)
  await assertRefused(ben.try.post('/boards/links', mapping), 403)
  await assertRefused(ben.try.delete(`/boards/links/${link.id}`), 403)
  await assertRefused(ada.try.post('/boards/links', { ...mapping, externalBoardId: secret.id }), 422, /public boards/)
  await ben.delete('/boards/connection')

  assert.equal((await ada.post('/boards/links', mapping)).id, link.id)
  assert.equal((await ada.list('/boards/links')).length, 1)
})

test('disconnecting deletes the tokens and links, and keeps the recipes', async t => {
  const { server, ada, site, board, importBoard } = await startConnected(t)
  board.pin(site.pageOf('Soup'))
  const link = await importBoard()

  await ada.delete('/boards/connection')

  assert.deepEqual(await ada.get('/boards/links'), { isSetUp: true, isConnected: false, items: [] })
  assert.deepEqual(await rowCounts(server.db), [0, 0, 0, 0, 1])
  assert.deepEqual(await titlesIn(ada, link), ['Soup'])
})

test('deleting the account in mid-import leaves no row of its boards, and no error', async t => {
  const slowPage = new EventEmitter()
  const { server, ada, site, board, importBoard } = await startConnected(t, {
    '/slow': (request, response) => slowPage.emit('asked', response),
  })
  board.pin(site.pageOf('Soup'))
  await importBoard()
  await approve(ada)
  board.pin(`${site.url}/slow`)
  const [[response]] = await Promise.all([once(slowPage, 'asked'), linkBoard(ada, board, 'Suppers')])

  await ada.delete('/account', { password: ada.password })
  response.end()
  await server.settled()

  assert.deepEqual(await rowCounts(server.db), [0, 0, 0, 0, 0])
  assert.deepEqual(server.logLines, [])
})
