import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY } from '../../server/time.js'
import { addRecipe, befriend, planDinner, uploadPicture } from '../support/actions.js'
import { furnish } from '../support/belongings.js'
import { assertRefused } from '../support/client.js'
import { dumpTables } from '../support/database.js'
import { connect, linkBoard, startOutsideWorld } from '../support/pinterestUser.js'
import { MONDAY, startServer, startWith } from '../support/server.js'

const ADA = { email: 'ada@example.com', password: 'crème brûlée', displayName: 'Ada' }

test('a new account is signed in, shares its plan with friends, and is empty', async t => {
  const server = await startServer(t)
  const { token, user } = await server.guest.post('/auth/signup', { ...ADA, displayName: '  Ada   King ', extra: 1 })
  const ada = server.clientWith(token)

  const { id, createdAt } = user
  const expected = { id, createdAt, displayName: 'Ada King', email: ADA.email, avatarUrl: null }
  assert.deepEqual(user, { ...expected, planVisibility: 'friends' })
  assert.deepEqual(await ada.get('/account'), user)
  for (const path of ['feed', 'friends', 'recipes', 'collections', 'plan', 'list']) {
    assert.deepEqual(await ada.get(`/${path}?weekStart=${MONDAY}`), { items: [] })
  }
})

test('sign-in ignores the case and spaces of the address, and how accents were composed', async t => {
  const { guest } = await startServer(t)
  const { user } = await guest.post('/auth/signup', ADA)

  const signedIn = await guest.post('/auth/login', {
    email: ' ADA@Example.com ',
    password: ADA.password.normalize('NFD'),
  })
  assert.deepEqual(signedIn.user, user)
})

test('a wrong password and an unknown address get the same 401', async t => {
  const { server, ada } = await startWith(t, ['Ada'])
  const tryLogin = email => assertRefused(server.guest.try.post('/auth/login', { email, password: 'not it' }), 401)

  assert.deepEqual(await tryLogin(ada.email), await tryLogin('nobody@example.com'))
})

test('sign-up names every field that is wrong', async t => {
  const { guest } = await startServer(t)
  const refusal = await assertRefused(
    guest.try.post('/auth/signup', { email: 'ada', password: 'short', displayName: 'A' }),
    422,
  )

  assert.deepEqual(refusal.fields, {
    displayName: 'Use 2 to 40 characters for your name',
    email: 'Enter an e-mail address such as name@example.com',
    password: 'Use at least 8 characters for the password',
  })
})

test('of two sign-ups with one address, the second is told so beside that field', async t => {
  const { guest } = await startServer(t)
  const replies = await Promise.all(
    [ADA.email, 'Ada@Example.com'].map(email => guest.try.post('/auth/signup', { ...ADA, email })),
  )

  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 422])
  assert.match(replies.find(reply => reply.status === 422).body.fields.email, /already an account/)
})

test('signing out ends that session alone', async t => {
  const { server, ada } = await startWith(t, ['Ada'])
  const { token } = await server.guest.post('/auth/login', { email: ada.email, password: ada.password })

  await ada.post('/auth/logout')
  await assertRefused(ada.try.get('/account'), 401)
  assert.equal((await server.clientWith(token).get('/account')).id, ada.id)
})

test('a session lasts while it is used, and ends after half a year unused', async t => {
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'])
  server.passTime(100 * DAY)
  await ada.get('/account')
  server.passTime(100 * DAY)

  assert.equal((await ada.get('/account')).id, ada.id)
  await assertRefused(ben.try.get('/account'), 401)
})

test('neither passwords nor tokens are stored', async t => {
  const { server, ada } = await startWith(t, ['Ada'])
  const { invite } = await furnish(ada)
  const stored = JSON.stringify(await dumpTables(server.db))

  for (const secret of [ada.password, ada.token, invite.token]) assert.equal(stored.includes(secret), false)
})

test('each setting of an account changes on its own', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const avatarUrl = await uploadPicture(ada)
  const change = async body => {
    const user = await ada.patch('/account', body)
    return [user.displayName, user.planVisibility, user.avatarUrl]
  }

  assert.deepEqual(await change({ displayName: 'Ada K' }), ['Ada K', 'friends', null])
  assert.deepEqual(await change({ planVisibility: 'private' }), ['Ada K', 'private', null])
  assert.deepEqual(await change({ avatarUrl }), ['Ada K', 'private', avatarUrl])
  await assertRefused(ada.try.patch('/account', { avatarUrl: 'https://example.com/me.jpg' }), 422)
  assert.deepEqual(await change({}), ['Ada K', 'private', avatarUrl])
  assert.deepEqual(await change({ avatarUrl: null }), ['Ada K', 'private', null])
})

test('the export holds everything, with recipes in schema.org form', async t => {
  const { ada, ben } = await startWith(t, ['Ada', 'Ben'], { env: { PUBLIC_URL: 'https://cook.example' } })
  await befriend(ada, ben)
  const { recipe, collection, entry, imageUrl } = await furnish(ada)
  await ada.patch(`/recipes/${recipe.id}`, {
    totalMinutes: 35,
    ingredients: [{ rawText: '200 g flour' }, { rawText: '1 leek', section: 'Topping' }],
    steps: ['Stir.', 'Fry.'],
    stepSections: [{ title: 'Topping', start: 1 }],
  })

  const exported = await ada.get('/account/export')
  const { dateCreated, dateModified } = exported.recipes[0]
  assert.deepEqual(exported.recipes, [
    {
      '@context': 'https://schema.org',
      '@type': 'Recipe',
      identifier: recipe.id,
      name: 'Secret stew',
      image: `https://cook.example${imageUrl}`,
      recipeYield: ['4'],
      totalTime: 'PT35M',
      recipeIngredient: ['200 g flour', 'Topping:', '1 leek'],
      recipeInstructions: [
        { '@type': 'HowToStep', text: 'Stir.' },
        { '@type': 'HowToSection', name: 'Topping', itemListElement: [{ '@type': 'HowToStep', text: 'Fry.' }] },
      ],
      dateCreated,
      dateModified,
    },
  ])
  assert.deepEqual(exported.favouriteRecipeIds, [recipe.id])
  assert.deepEqual(
    exported.collections.map(({ id, recipeIds }) => [id, recipeIds]),
    [[collection.id, [recipe.id]]],
  )
  assert.deepEqual(
    exported.plan.map(({ id }) => id),
    [entry.id],
  )
  assert.deepEqual(
    exported.lists[0].items.map(item => item.name),
    ['leek', 'Secret sauce', 'flour'],
  )
  assert.deepEqual(exported.friends[0].user, { id: ben.id, displayName: 'Ben', avatarUrl: null })
})

test('deleting an account needs its password', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const refusal = await assertRefused(ada.try.delete('/account', { password: 'not it' }), 422)

  assert.deepEqual(refusal.fields, { password: 'That is not your password' })
  assert.equal((await ada.get('/account')).id, ada.id)
})

test("a deleted account leaves no row or unshared picture, and friends' copies stay whole", async t => {
  const { pinterest, site, env } = await startOutsideWorld(t)
  const { server, ada, ben, cy, di } = await startWith(t, ['Ada', 'Ben', 'Cy', 'Di'], { env })
  await befriend(ada, ben)
  const { recipe, imageUrl, invite } = await furnish(ada)
  const copy = await ben.put(`/recipes/${recipe.id}/favourite`)
  await planDinner(ben, recipe)

  const [avatarUrl, ownPicture, abandoned] = await Promise.all([ada, ada, ada].map(uploadPicture))
  await ada.patch('/account', { avatarUrl })
  await addRecipe(ada, 'Unshared', [], { imageUrl: ownPicture })
  const inherited = await addRecipe(ben, 'Inherited', [], { imageUrl: await uploadPicture(ben) })
  await ada.post(`/recipes/${inherited.id}/save`)
  await ben.delete(`/recipes/${inherited.id}`)

  await di.post(`/invites/by-token/${invite.token}/accept`)
  for (const [from, to] of [
    [ada, cy],
    [cy, ada],
  ]) {
    await from.put(`/blocks/${to.id}`)
    await from.post('/reports', { userId: to.id, reason: 'Rude' })
  }
  await server.guest.post('/auth/reset', { email: ada.email })
  const board = pinterest.addBoard('Secret shelf')
  board.pin(site.pageOf('Unshared'))
  await connect(ada)
  await linkBoard(ada, board)
  await server.settled()

  await ada.delete('/account', { password: ada.password })

  const tables = await dumpTables(server.db)
  for (const [table, rows] of Object.entries(tables)) {
    for (const trace of [ada.id, ada.email, recipe.id, 'Secret shelf', 'Secret sauce', 'Unshared']) {
      assert.equal(JSON.stringify(rows).includes(trace), false, `${table} still holds ${trace}`)
    }
  }
  assert.deepEqual(tables.rateCounters.map(counter => counter.rate).sort(), ['pictures', 'reports'])
  for (const url of [avatarUrl, ownPicture, abandoned, inherited.imageUrl]) await assertRefused(ben.try.get(url), 404)

  const kept = await ben.get(`/recipes/${copy.id}`)
  assert.deepEqual(
    [kept.title, kept.imageUrl, kept.recommendCount, kept.copiedFrom],
    ['Secret stew', imageUrl, 1, null],
  )
  assert.equal((await ben.try.get(imageUrl)).status, 200)
  assert.equal((await ben.list(`/plan?weekStart=${MONDAY}`)).length, 1)
  assert.deepEqual(await ben.list('/friends'), [])
  await assertRefused(ada.try.get('/account'), 401)
  await server.signUp('Ada')
})
