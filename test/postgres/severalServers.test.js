import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addRecipe, befriend, listLines, planDinner, uploadPicture } from '../support/actions.js'
import { assertRefused, createClient, signUp } from '../support/client.js'
import { postgresSettings } from '../support/postgresSettings.js'
import { spawnServer } from '../support/processes.js'
import { MONDAY, startServer } from '../support/server.js'

test('servers that start together on an empty database all come up', async t => {
  const env = await postgresSettings(t)
  const servers = await Promise.all(Array.from({ length: 6 }, () => startServer(t, { env })))

  const { token } = await servers[0].signUp('Ada')
  for (const server of servers) assert.equal((await server.clientWith(token).get('/account')).displayName, 'Ada')
  assert.equal((await servers[0].db.selectFrom('instance').selectAll().execute()).length, 1)
})

test('two servers count wrong passwords together', async t => {
  const env = await postgresSettings(t)
  const [first, second] = await Promise.all([startServer(t, { env }), startServer(t, { env })])
  const { email, password } = await first.signUp('Ada')

  for (let guess = 0; guess < 10; guess++) {
    const { guest } = guess % 2 ? first : second
    await assertRefused(guest.try.post('/auth/login', { email, password: 'a wrong guess' }), 401)
  }
  for (const { guest } of [first, second]) {
    await assertRefused(guest.try.post('/auth/login', { email, password }), 429, /Too many wrong passwords/)
  }
})

test('a journey holds with its requests alternating between two servers', async t => {
  const env = await postgresSettings(t)
  const servers = await Promise.all([spawnServer(t, env), spawnServer(t, env)])
  let turn = 0
  const nextUrl = () => servers[turn++ % 2].url

  async function join(name) {
    const { id, token } = await signUp(nextUrl(), name)
    const methods = ['get', 'list', 'post', 'put', 'patch']
    const alternating = methods.map(method => [method, (...args) => createClient(nextUrl(), token)[method](...args)])
    return { id, token, ...Object.fromEntries(alternating) }
  }

  const [ada, ben] = [await join('Ada'), await join('Ben')]
  await befriend(ada, ben)
  const bread = await addRecipe(ben, 'Bread', ['500 g flour'], { imageUrl: await uploadPicture(ben) })
  await ben.put(`/recipes/${bread.id}/favourite`)
  const { cursor } = await ada.get('/sync')

  const [card] = await ada.list(`/feed?weekStart=${MONDAY}`)
  assert.deepEqual([card.kind, card.actor.id, card.recipe.recommendCount], ['favourited', ben.id, 1])
  assert.deepEqual(await ada.get(card.recipe.imageUrl), await ada.get(card.recipe.imageUrl))

  const entry = await planDinner(ada, card.recipe)
  assert.equal((await planDinner(ada, card.recipe, MONDAY, { id: entry.id })).id, entry.id)
  await planDinner(ada, await addRecipe(ada))
  assert.deepEqual(await listLines(ada), ['700 g flour'])
  const [flour] = await ada.list(`/list?weekStart=${MONDAY}`)
  await ada.patch(`/list/items/${flour.id}`, { weekStart: MONDAY, checked: true })
  assert.equal((await ada.list(`/list?weekStart=${MONDAY}`))[0].checked, true)

  const synced = await ada.get(`/sync?cursor=${cursor}`)
  assert.deepEqual([synced.reset, synced.recipes.length, synced.weeks[0].entries.length], [false, 2, 2])

  await ada.post('/auth/logout')
  for (const { url } of servers) await assertRefused(createClient(url, ada.token).try.get('/account'), 401)
})
