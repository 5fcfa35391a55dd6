import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addRecipe, befriend, invite, listLines, planDinner } from '../support/actions.js'
import { MONDAY, startWith } from '../support/server.js'

const ROUNDS = 8

const statusesOf = async attempts => (await Promise.all(attempts)).map(reply => reply.status).sort()

/** Runs `round` several times on one server, since a race is not lost every time. */
function race(name, round) {
  test(name, async t => {
    const people = await startWith(t, ['Ada', 'Ben', 'Cy'])
    for (let number = 0; number < ROUNDS; number++) {
      await round(people)
      await people.server.db.deleteFrom('connections').execute()
    }
    assert.deepEqual(people.server.logLines, [])
  })
}

race('crossing requests make one accepted connection', async ({ ada, ben }) => {
  await Promise.all([ada.post('/friends', { userId: ben.id }), ben.post('/friends', { userId: ada.id })])
  assert.deepEqual(
    (await ada.list('/friends')).map(each => each.status),
    ['accepted'],
  )
})

race('a double accept gives the same connection twice', async ({ ada, ben }) => {
  const { id } = await ada.post('/friends', { userId: ben.id })
  const [first, second] = await Promise.all([ben.post(`/friends/${id}/accept`), ben.post(`/friends/${id}/accept`)])
  assert.deepEqual(first, second)
})

race('a block beats an accept', async ({ ada, ben }) => {
  const { id } = await ada.post('/friends', { userId: ben.id })
  await Promise.all([ben.try.post(`/friends/${id}/accept`), ada.put(`/blocks/${ben.id}`)])
  assert.deepEqual(await ben.list('/friends'), [])
  await ada.delete(`/blocks/${ben.id}`)
})

race('an invite redeemed twice connects one person', async ({ ada, ben, cy }) => {
  const { token } = await invite(ada)
  assert.deepEqual(
    await statusesOf([ben, cy].map(user => user.try.post(`/invites/by-token/${token}/accept`))),
    [200, 404],
  )
  assert.equal((await ada.list('/friends')).length, 1)
})

race("two saves and a plan of a friend's recipe make one copy", async ({ ada, ben }) => {
  await befriend(ada, ben)
  const recipe = await addRecipe(ada)
  const save = () => ben.post(`/recipes/${recipe.id}/save`)
  const [first, second, entry] = await Promise.all([save(), save(), planDinner(ben, recipe)])
  assert.deepEqual([second.id, entry.recipeId], [first.id, first.id])
})

race('two saves of one page make one recipe', async ({ ada }) => {
  const save = () => addRecipe(ada, 'Soup', [], { sourceUrl: 'https://example.com/soup' })
  const saved = await Promise.all([save(), save()])
  assert.deepEqual(saved.map(recipe => recipe.alreadySaved).sort(), [false, true])
  await ada.delete(`/recipes/${saved[1].id}`)
})

race('favourites made at once are all counted', async ({ ada, ben, cy }) => {
  await Promise.all([befriend(ada, ben), befriend(ada, cy)])
  const { id } = await addRecipe(ada)
  await Promise.all([ada, ben, cy, ben].map(user => user.put(`/recipes/${id}/favourite`)))
  assert.equal((await ada.get(`/recipes/${id}`)).recommendCount, 3)
})

race("two devices' changes to one list are both kept", async ({ ada }) => {
  const add = name => ada.post('/list/items', { weekStart: MONDAY, name })
  const rows = await Promise.all([add('foil'), add('soap')])
  assert.deepEqual((await listLines(ada)).sort(), ['foil', 'soap'])
  await Promise.all(rows.map(row => ada.delete(`/list/manual-items/${row.manualItemIds[0]}?weekStart=${MONDAY}`)))
})

race('friends who copied from each other can close their accounts at once', async ({ server, ada }) => {
  const leavers = await Promise.all([server.signUp('Di'), server.signUp('Ed')])
  await befriend(...leavers)
  const recipes = await Promise.all(leavers.map(user => addRecipe(user)))
  for (const user of leavers) for (const { id } of recipes) await user.put(`/recipes/${id}/favourite`)
  await befriend(ada, leavers[0])
  const copy = await ada.put(`/recipes/${recipes[0].id}/favourite`)

  await Promise.all(leavers.map(user => user.delete('/account', { password: user.password })))
  assert.equal((await ada.get(`/recipes/${copy.id}`)).recommendCount, 1)
})
