import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { LIMITS } from '../../domain/limits.js'
import { batchesOf } from '../../server/db/queries.js'
import { pairOf } from '../../server/friends/connections.js'
import { DAY, HOUR, MINUTE } from '../../server/time.js'
import { addRecipe, befriend, PICTURE, planDinner } from '../support/actions.js'
import { assertRefused } from '../support/client.js'
import { MONDAY, startWith } from '../support/server.js'

const text = length => 'x'.repeat(length)
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index))

async function insert(db, table, rows) {
  for (const batch of batchesOf(rows)) await db.insertInto(table).values(batch).execute()
}

/** Fills a table with copies of its first row, since reaching a large limit through the API would take minutes. */
async function multiply(db, table, count, differences) {
  const row = await db.selectFrom(table).selectAll().executeTakeFirst()
  const rows = times(count, index => ({ ...row, id: randomUUID(), ...differences?.(index) }))
  await insert(db, table, rows)
  return rows
}

test('each size is accepted at its limit, and refused by name just past it', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const recipe = fields => ada.try.post('/recipes', { title: 'Soup', baseServings: 4, ...fields })
  const sizes = [
    [120, size => recipe({ title: text(size) })],
    [100, size => recipe({ baseServings: size })],
    [200, size => recipe({ ingredients: times(size, () => ({ rawText: '1 leek' })) })],
    [1000, size => recipe({ ingredients: [{ rawText: text(size) }] })],
    [200, size => recipe({ steps: times(size, () => 'Stir.') })],
    [10_000, size => recipe({ steps: [text(size)] })],
    [60, size => ada.try.post('/collections', { name: text(size) })],
    [40, size => ada.try.patch('/account', { displayName: text(size) })],
    [200, size => ada.try.post('/list/items', { weekStart: MONDAY, name: text(size) })],
  ]

  for (const [limit, attempt] of sizes) {
    assert.equal((await attempt(limit)).status, 200)
    await assertRefused(attempt(limit + 1), 422, new RegExp(String(limit)))
  }
})

test('a body may have 1 MB', async t => {
  const { ada } = await startWith(t, ['Ada'], { listen: true })
  const post = size => ada.try.post('/collections', Buffer.from('{"name": "Soups"}'.padEnd(size)))

  assert.equal((await post(LIMITS.jsonBytes)).status, 200)
  await assertRefused(post(LIMITS.jsonBytes + 1), 413, /1 MB/)
})

test('an account holds 20,000 recipes, copies included', async t => {
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  await addRecipe(ada)
  await multiply(server.db, 'recipes', LIMITS.recipesPerUser - 2, () => ({ familyId: randomUUID() }))

  await addRecipe(ada)
  await assertRefused(ada.try.post('/recipes', { title: 'One more', baseServings: 1 }), 422, /20000 recipes/)
  await assertRefused(ada.try.post(`/recipes/${(await addRecipe(ben)).id}/save`), 422, /20000 recipes/)
})

test('an account has 2,000 friends, whoever asks', async t => {
  const { server, ada, ben, cy, di } = await startWith(t, ['Ada', 'Ben', 'Cy', 'Di'])
  const crowd = await multiply(server.db, 'users', LIMITS.friendsPerUser - 1, index => ({
    email: `${index}@example.com`,
  }))
  const accepted = { requesterId: ada.id, status: 'accepted', createdAt: server.now() }
  await insert(
    server.db,
    'connections',
    crowd.map(({ id }) => ({ ...accepted, id, addresseeId: id, pair: pairOf(ada.id, id) })),
  )
  const waiting = await ada.post('/friends', { userId: cy.id })

  await befriend(ada, ben)
  await assertRefused(cy.try.post(`/friends/${waiting.id}/accept`), 422, /They have 2000 friends/)
  await assertRefused(ada.try.post('/friends', { userId: di.id }), 422, /You have 2000 friends/)
  assert.equal((await ada.list('/friends')).length, 2001)
})

test('a week holds 500 meals, and a refused one leaves no copy behind', async t => {
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  const recipe = await addRecipe(ada)
  await planDinner(ada, recipe)
  await multiply(server.db, 'planEntries', LIMITS.entriesPerWeek - 2)
  await planDinner(ada, recipe)

  const { id: recipeId } = await addRecipe(ben)
  await assertRefused(ada.try.post('/plan', { recipeId, date: MONDAY, meal: 'lunch' }), 422, /500/)
  assert.equal((await ada.list('/recipes')).length, 1)
  const later = await planDinner(ada, recipe, '2027-03-15')
  await assertRefused(ada.try.patch(`/plan/${later.id}`, { date: MONDAY }), 422, /500/)
})

test('a week holds 1,000 added items', async t => {
  const { server, ada } = await startWith(t, ['Ada'])
  const add = () => ada.try.post('/list/items', { weekStart: MONDAY, name: 'foil' })
  await add()
  const [{ list }] = (await ada.get('/sync')).weeks
  const manualItems = times(LIMITS.manualItemsPerWeek - 1, () => ({ ...list.manualItems[0], id: randomUUID() }))
  await server.db
    .updateTable('listStates')
    .set({ state: JSON.stringify({ ...list, manualItems }) })
    .execute()

  assert.equal((await add()).status, 200)
  await assertRefused(add(), 422, /1000/)
})

const signIn = ({ server }, email, password = 'a wrong guess', headers = {}) =>
  server.guest.try.post('/auth/login', { email, password }, headers)

const RATES = {
  'failed sign-ins of an account': [10, MINUTE, world => signIn(world, world.ada.email)],
  'failed sign-ins from an address': [60, MINUTE, (world, index) => signIn(world, `${index}@example.com`)],
  'wrong passwords for deleting an account': [10, MINUTE, ({ ada }) => ada.try.delete('/account', { password: 'no' })],
  'reset links': [5, HOUR, ({ server, ada }) => server.guest.try.post('/auth/reset', { email: ada.email })],
  imports: [60, MINUTE, ({ ada }) => ada.try.post('/imports/url', { url: 'https://not-allowed.example/' })],
  pictures: [120, MINUTE, ({ ada }) => ada.try.post('/images', PICTURE.subarray(0, 10))],
  invites: [100, DAY, ({ ada }) => ada.try.post('/invites')],
  reports: [100, DAY, ({ ada, ben }) => ada.try.post('/reports', { userId: ben.id, reason: 'Rude' })],
  'friend requests': [
    100,
    DAY,
    async ({ ada, ben }) => {
      const reply = await ada.try.post('/friends', { userId: ben.id })
      if (reply.status === 200) await ada.delete(`/friends/${reply.body.id}`)
      return reply
    },
  ],
}

for (const [name, [most, period, attempt]] of Object.entries(RATES)) {
  test(`${name} stop at ${most}, until the period is over`, async t => {
    const world = await startWith(t, ['Ada', 'Ben'])
    for (let index = 0; index < most; index++) assert.notEqual((await attempt(world, index)).status, 429)

    const refusal = await attempt(world, most)
    await assertRefused(refusal, 429, new RegExp(String(most)))
    assert.ok(refusal.headers['retry-after'] > 0)
    world.server.passTime(period)
    assert.notEqual((await attempt(world, most)).status, 429)
  })
}

test('a guessed-at account refuses even its right password for that minute, and others are unaffected', async t => {
  const world = await startWith(t, ['Ada', 'Ben'])
  const { ada, ben } = world
  const replies = await Promise.all(times(15, () => signIn(world, ada.email)))

  assert.equal(replies.filter(reply => reply.status === 401).length, 10)
  await assertRefused(signIn(world, ada.email, ada.password), 429)
  assert.equal((await signIn(world, ben.email, ben.password)).status, 200)
})

test('a forwarded address counts only when the proxy is trusted', async t => {
  for (const [TRUST_PROXY, addresses] of [
    ['', 1],
    ['loopback', 2],
  ]) {
    const world = await startWith(t, [], { env: { TRUST_PROXY } })
    for (const address of ['192.0.2.1', '192.0.2.2'])
      await signIn(world, 'a@example.com', 'no', { 'x-forwarded-for': address })

    const counters = world.server.db.selectFrom('rateCounters').selectAll().where('rate', '=', 'addressSignInFailures')
    assert.equal((await counters.execute()).length, addresses)
  }
})

test('RATE_LIMITS=off counts nothing', async t => {
  const world = await startWith(t, ['Ada'], { env: { RATE_LIMITS: 'off' } })
  for (let index = 0; index < 11; index++) await assertRefused(signIn(world, world.ada.email), 401)
})
