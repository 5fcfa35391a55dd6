import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY } from '../../server/time.js'
import { invite } from '../support/actions.js'
import { assertRefused } from '../support/client.js'
import { startWith } from '../support/server.js'

const accept = (user, { token }) => user.try.post(`/invites/by-token/${token}/accept`)

test('an invite shows its sender before sign-up, and connects one person with one call', async t => {
  const { server, ada, cy } = await startWith(t, ['Ada', 'Cy'], { env: { PUBLIC_URL: 'https://cook.example/' } })
  const sent = await invite(ada)
  assert.equal(sent.url, `https://cook.example/app/invite/${sent.token}`)
  assert.equal((await ada.post('/invites', { id: sent.id })).url, sent.url)
  assert.deepEqual(await server.guest.get(`/invites/by-token/${sent.token}`), {
    inviter: { id: ada.id, displayName: 'Ada', avatarUrl: null },
  })
  await assertRefused(accept(ada, sent), 422, /your own invite/)

  const ben = await server.signUp('Ben')
  const { body: connection } = await accept(ben, sent)
  assert.deepEqual([connection.status, connection.user.id], ['accepted', ada.id])
  assert.deepEqual((await accept(ben, sent)).body, connection)
  await assertRefused(accept(cy, sent), 404, /already used/)
  assert.deepEqual(await ada.list('/invites'), [])
  await assertRefused(ada.try.delete(`/invites/${sent.id}`), 422, /^Ben has already used/)

  await ada.delete(`/friends/${connection.id}`)
  await assertRefused(accept(ben, sent), 404)
})

test('an invite lasts seven days unless it is revoked', async t => {
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'])
  const [kept, revoked] = [await invite(ada), await invite(ada)]
  await ada.delete(`/invites/${revoked.id}`)
  await assertRefused(accept(ben, revoked), 404)

  server.passTime(6.9 * DAY)
  assert.deepEqual(await ada.list('/invites'), [{ id: kept.id, createdAt: kept.createdAt, expiresAt: kept.expiresAt }])
  server.passTime(0.2 * DAY)
  await assertRefused(server.guest.try.get(`/invites/by-token/${kept.token}`), 404, /expired/)
  await assertRefused(accept(ben, kept), 404)
  assert.deepEqual(await ada.list('/invites'), [])
})

test('an invite settles a waiting or declined request, and a friend does not use it up', async t => {
  const { ada, ben, cy } = await startWith(t, ['Ada', 'Ben', 'Cy'])
  await ben.post('/friends', { userId: ada.id })
  await ada.post(`/friends/${(await cy.post('/friends', { userId: ada.id })).id}/decline`)
  await accept(ben, await invite(ada))

  const forCy = await invite(ada)
  await accept(ben, forCy)
  await accept(cy, forCy)
  assert.deepEqual(
    (await ada.list('/friends')).map(({ status }) => status),
    ['accepted', 'accepted'],
  )
})
