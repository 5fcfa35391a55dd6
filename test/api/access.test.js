import assert from 'node:assert/strict'
import { test } from 'node:test'

import { ACCESS_RULES, VIEWERS } from '../support/accessRules.js'
import { addRecipe, befriend, invite } from '../support/actions.js'
import { furnish } from '../support/belongings.js'
import { approve, connect, linkBoard, startOutsideWorld } from '../support/pinterestUser.js'
import { routesOf } from '../support/routes.js'
import { startServer, startWith } from '../support/server.js'

const MAY_SEE_RECIPES = ['owner', 'friend', 'privateFriend']

const RELATE = {
  friend: befriend,
  async privateFriend(viewer, owner) {
    await befriend(viewer, owner)
    await owner.patch('/account', { planVisibility: 'private' })
  },
  pending: (viewer, owner) => viewer.post('/friends', { userId: owner.id }),
  declined: async (viewer, owner) => owner.post(`/friends/${(await RELATE.pending(viewer, owner)).id}/decline`),
  removed: async (viewer, owner) => owner.delete(`/friends/${(await befriend(viewer, owner)).id}`),
  async blocked(viewer, owner) {
    await befriend(viewer, owner)
    await owner.put(`/blocks/${viewer.id}`)
  },
}

async function setScene(t, role) {
  const { pinterest, env } = await startOutsideWorld(t)
  const { server, owner, other, cy, di } = await startWith(t, ['Owner', 'Other', 'Cy', 'Di'], { env })
  const viewer = role === 'owner' ? owner : other
  const [board, linkedBoard] = [pinterest.addBoard('Soups'), pinterest.addBoard('Pies')]
  await connect(other)
  await connect(owner)

  const things = {
    ...(await furnish(owner)),
    owner,
    board,
    link: await linkBoard(owner, linkedBoard, 'Secret pins'),
    approval: await approve(owner),
    spareInvite: await invite(owner),
    sourceUrl: (await addRecipe(owner, 'Secret soup', [], { sourceUrl: 'https://example.com/soup' })).sourceUrl,
    requests: [await cy.post('/friends', { userId: owner.id }), await di.post('/friends', { userId: owner.id })],
    mine: { recipe: await addRecipe(viewer), collection: await viewer.post('/collections', { name: 'Mine' }) },
  }
  await RELATE[role]?.(viewer, owner)
  await server.settled()
  return { things, viewer: role === 'signedOut' ? server.guest : viewer }
}

test('every route has a row of access rules', async t => {
  const { app } = await startServer(t)
  const ruled = new Set(Object.keys(ACCESS_RULES).map(name => name.replace(/ \(.*/, '')))

  assert.deepEqual(
    routesOf(app)
      .map(route => route.name)
      .sort(),
    [...ruled].sort(),
  )
})

test('only the public routes answer someone who is signed out', async t => {
  const { app, guest } = await startServer(t)
  const answered = []
  for (const { name, method, path } of routesOf(app)) {
    if ((await guest.try[method](path)).status !== 401) answered.push(name)
  }

  assert.deepEqual(answered.sort(), [
    'GET /boards/callback',
    'GET /health',
    'GET /images/:id',
    'GET /invites/by-token/:token',
    'POST /auth/login',
    'POST /auth/reset',
    'POST /auth/reset/confirm',
    'POST /auth/signup',
  ])
})

for (const role of VIEWERS) {
  test(`what the routes give to: ${role}`, async t => {
    const { things, viewer } = await setScene(t, role)
    const { owner } = things
    const belongings = async () => {
      const { recipes, collections, weeks, aisleChoices } = await owner.get('/sync')
      return [recipes, collections, weeks, aisleChoices, await owner.list('/boards/links')]
    }
    const before = await belongings()
    const [got, expected] = [{}, {}]

    for (const [name, [request, statuses]] of Object.entries(ACCESS_RULES).filter(([, rule]) => rule)) {
      const { status, body } = await viewer.try[name.split(' ')[0].toLowerCase()](...request(things))
      got[name] = status < 300 ? 'ok' : status
      expected[name] = { signedOut: 401, ...statuses }[role] ?? statuses.others
      if (role === 'owner') continue

      const forbidden = [owner.email, 'Secret sauce', ...(MAY_SEE_RECIPES.includes(role) ? [] : ['Secret'])]
      if (role !== 'friend') forbidden.push(things.entry.id, '"planned"')
      for (const text of forbidden) assert.equal(JSON.stringify(body).includes(text), false, `${name} shows ${text}`)
    }

    assert.deepEqual(got, expected)
    if (role !== 'owner') assert.deepEqual(await belongings(), before)
  })
}
