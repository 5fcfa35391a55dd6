import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { DAY, MINUTE } from '../../server/time.js'
import { addRecipe, befriend, invite, namesOf } from '../support/actions.js'
import { assertRefused } from '../support/client.js'
import { startWith } from '../support/server.js'

const ask = (from, to) => from.try.post('/friends', { userId: to.id })
const connectionsOf = async user => (await user.list('/friends')).map(each => `${each.user.displayName} ${each.status}`)
const search = (user, q) => user.list(`/users?q=${encodeURIComponent(q)}`)

test('a request waits in both lists until it is accepted, and either side can end it', async t => {
  const { ada, ben } = await startWith(t, ['Ada', 'Ben'])
  const body = { id: randomUUID(), userId: ben.id }
  const request = await ada.post('/friends', body)
  assert.deepEqual(await ada.post('/friends', body), request)
  assert.deepEqual([request.requesterId, request.addresseeId, request.respondedAt], [ada.id, ben.id, null])
  assert.deepEqual([await connectionsOf(ada), await connectionsOf(ben)], [['Ben pending'], ['Ada pending']])

  await assertRefused(ada.try.post(`/friends/${request.id}/accept`), 403)
  await assertRefused(ada.try.post(`/friends/${request.id}/decline`), 403)
  await assertRefused(ben.try.delete(`/friends/${request.id}`), 403)
  await ben.post(`/friends/${request.id}/accept`)
  await assertRefused(ben.try.post(`/friends/${request.id}/decline`), 422)
  assert.deepEqual([await connectionsOf(ada), await connectionsOf(ben)], [['Ben accepted'], ['Ada accepted']])

  await ben.delete(`/friends/${request.id}`)
  assert.deepEqual([await connectionsOf(ada), await connectionsOf(ben)], [[], []])
})

test('a request to oneself, a second one and one to a friend are refused, and a crossing one accepts', async t => {
  const { ada, ben } = await startWith(t, ['Ada', 'Ben'])
  await assertRefused(ask(ada, ada), 422, /yourself/)
  await assertRefused(ask(ada, { id: randomUUID() }), 404)
  const request = (await ask(ada, ben)).body
  await assertRefused(ask(ada, ben), 422, /still waiting/)

  const crossing = (await ask(ben, ada)).body
  assert.deepEqual([crossing.id, crossing.status], [request.id, 'accepted'])
  await assertRefused(ask(ada, ben), 422, /already friends/)
})

test('the sender can cancel, and ask again', async t => {
  const { ada, ben } = await startWith(t, ['Ada', 'Ben'])
  const request = (await ask(ada, ben)).body
  await ada.delete(`/friends/${request.id}`)

  await assertRefused(ben.try.post(`/friends/${request.id}/accept`), 404)
  assert.equal((await ask(ada, ben)).body.status, 'pending')
})

test('a decline leaves both lists, and the sender waits 30 days whatever they try', async t => {
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'])
  const request = (await ask(ada, ben)).body
  await ben.post(`/friends/${request.id}/decline`)
  assert.deepEqual([await connectionsOf(ada), await connectionsOf(ben)], [[], []])
  assert.equal((await search(ada, 'ben'))[0].connection, null)

  await assertRefused(ada.try.delete(`/friends/${request.id}`), 404)
  await ada.put(`/blocks/${ben.id}`)
  await ada.delete(`/blocks/${ben.id}`)
  server.passTime(29.9 * DAY)
  assert.doesNotMatch((await assertRefused(ask(ada, ben), 422)).message, /declin/)
  server.passTime(0.2 * DAY)
  assert.equal((await ask(ada, ben)).body.status, 'pending')
})

test('a decline can be taken back by the one who gave it, but not late and not past a block', async t => {
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'])
  const decline = `/friends/${(await ask(ada, ben)).body.id}/decline`
  await ben.post(decline)
  await assertRefused(ada.try.delete(decline), 404)
  await ben.delete(decline)
  assert.deepEqual([await connectionsOf(ada), await connectionsOf(ben)], [['Ben pending'], ['Ada pending']])

  await ben.post(decline)
  await ada.put(`/blocks/${ben.id}`)
  await assertRefused(ben.try.delete(decline), 404)
  await ada.delete(`/blocks/${ben.id}`)
  server.passTime(6 * MINUTE)
  await assertRefused(ben.try.delete(decline), 404)
})

test('a waiting request carries the number of mutual friends', async t => {
  const { ada, ben, cy, di } = await startWith(t, ['Ada', 'Ben', 'Cy', 'Di'])
  await befriend(ada, ben)
  await befriend(ben, cy)
  await ask(cy, ada)
  await ask(ada, di)

  const counts = (await ada.list('/friends')).map(({ mutualFriends }) => mutualFriends)
  assert.deepEqual(counts, [undefined, 1, 0])
})

test('the one who declined can ask at once', async t => {
  const { ada, ben } = await startWith(t, ['Ada', 'Ben'])
  await ben.post(`/friends/${(await ask(ada, ben)).body.id}/decline`)

  const { status, requesterId } = (await ask(ben, ada)).body
  assert.deepEqual([status, requesterId], ['pending', ben.id])
})

test('search finds any part of a name from two letters, without case or accents, and never an address', async t => {
  const { server, ada } = await startWith(t, ['Ada'])
  for (const [index, name] of ['Zoë Ångström', 'Ольга', '山田花子', '100% Cook'].entries()) {
    await server.signUp(name, `cook${index}@example.com`)
  }
  const names = async q => namesOf(await search(ada, q))

  assert.deepEqual(await names(' ANGST '), ['Zoë Ångström'])
  assert.deepEqual(await names('ОЛЬ'), ['Ольга'])
  assert.deepEqual(await names('花子'), ['山田花子'])
  assert.deepEqual(await names('0%'), ['100% Cook'])
  for (const q of ['z', '', '%%', '__', 'ada', 'cook0@example.com']) assert.deepEqual(await names(q), [])
})

test('results show mutual friends and the connection, with the exact name and friends of friends first', async t => {
  const { ada, ben, cy, ann, anna, joanna, annabel } = await startWith(t, [
    'Ada',
    'Ben',
    'Cy',
    'Ann',
    'Anna',
    'Joanna',
    'Annabel',
  ])
  for (const [one, other] of [
    [ada, ben],
    [cy, ada],
    [joanna, ben],
    [cy, joanna],
    [ben, annabel],
  ])
    await befriend(one, other)
  await ask(anna, ben)
  const { id } = (await ask(ada, ann)).body

  const first = await ada.get('/users?q=ann&limit=3')
  const found = [...first.items, ...(await ada.list(`/users?q=ann&cursor=${first.nextCursor}`))]
  assert.deepEqual(
    found.map(each => `${each.displayName} ${each.mutualFriends}`),
    ['Ann 0', 'Joanna 2', 'Annabel 1', 'Anna 0'],
  )

  const connection = { id, status: 'pending', requesterId: ada.id }
  const expected = { id: ann.id, displayName: 'Ann', avatarUrl: null, mutualFriends: 0, connection }
  assert.deepEqual(found[0], expected)
  assert.deepEqual(await ada.get(`/users/${ann.id}`), { ...expected, planVisible: false })
  assert.equal((await ada.get(`/users/${ben.id}`)).planVisible, true)
})

test('a block ends the connection, hides both, refuses requests and invites, and can be undone', async t => {
  const { ada, ben } = await startWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  await ada.put(`/blocks/${ben.id}`)
  await ada.put(`/blocks/${ben.id}`)
  await ben.delete(`/blocks/${ada.id}`)

  for (const [one, other] of [
    [ada, ben],
    [ben, ada],
  ]) {
    assert.deepEqual([await connectionsOf(one), await search(one, other.displayName)], [[], []])
    await assertRefused(ask(one, other), 422)
    await assertRefused(one.try.post(`/invites/by-token/${(await invite(other)).token}/accept`), 422)
  }
  assert.deepEqual([namesOf(await ada.list('/blocks')), await ben.list('/blocks')], [['Ben'], []])

  await ada.delete(`/blocks/${ben.id}`)
  assert.deepEqual(await connectionsOf(ada), [])
  assert.equal((await ask(ben, ada)).body.status, 'pending')
  await assertRefused(ada.try.put(`/blocks/${ada.id}`), 422)
})

test('a report is stored once for the operator, after a block too', async t => {
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'])
  const recipe = await addRecipe(ben, 'Rude pie')
  const report = { id: randomUUID(), userId: ben.id, recipeId: recipe.id, reason: 'Insults' }
  await ada.put(`/blocks/${ben.id}`)
  await ada.post('/reports', report)
  await ada.post('/reports', report)
  await ben.delete(`/recipes/${recipe.id}`)

  const stored = await server.db
    .selectFrom('reports')
    .select(['reporterId', 'userId', 'recipeTitle', 'reason'])
    .execute()
  assert.deepEqual(stored, [{ reporterId: ada.id, userId: ben.id, recipeTitle: 'Rude pie', reason: 'Insults' }])
})
