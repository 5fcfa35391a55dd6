import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { addRecipe, befriend, namesOf, planDinner, titlesOf, uploadPicture } from '../support/actions.js'
import { assertRefused } from '../support/client.js'
import { MONDAY, startWith } from '../support/server.js'

async function startWithAdasDal(t, others = []) {
  const people = await startWith(t, ['Ada', 'Ben', ...others])
  const connection = await befriend(people.ada, people.ben)
  const imageUrl = await uploadPicture(people.ada)
  const dal = await addRecipe(people.ada, 'Dal', ['250 g lentils'], { imageUrl, sourceUrl: 'https://example.com/dal' })
  return { ...people, connection, dal }
}

const ACTIONS = {
  Save: (user, recipe, id) => user.post(`/recipes/${recipe.id}/save`, { id }),
  Favourite: (user, recipe, copyId) => user.put(`/recipes/${recipe.id}/favourite`, { copyId }),
  'Add to plan': (user, recipe, copyId) => planDinner(user, recipe, MONDAY, { copyId }),
  'Add to list': (user, { id }, copyId) => user.post('/list/recipes', { weekStart: MONDAY, recipeId: id, copyId }),
  async 'Add to collection'(user, recipe, copyId) {
    const collection = await user.post('/collections', { name: 'Weeknights' })
    return user.put(`/collections/${collection.id}/recipes/${recipe.id}`, { copyId })
  },
}

for (const [name, act] of Object.entries(ACTIONS)) {
  test(`${name} on a friend's recipe makes my copy once, with its source, picture and credit`, async t => {
    const { ben, dal } = await startWithAdasDal(t)
    const copyId = randomUUID()
    await act(ben, dal, copyId)
    await act(ben, dal, randomUUID())

    assert.deepEqual(
      (await ben.list('/recipes')).map(recipe => recipe.id),
      [copyId],
    )
    const copy = await ben.get(`/recipes/${copyId}`)
    for (const field of ['title', 'sourceUrl', 'imageUrl', 'familyId', 'contentKey'])
      assert.equal(copy[field], dal[field])
    assert.notEqual(copy.ingredients[0].id, dal.ingredients[0].id)
    assert.deepEqual([copy.ownerId, copy.copiedFrom.displayName], [ben.id, 'Ada'])
    assert.equal((await ben.get(`/recipes/${dal.id}`)).myRecipeId, copyId)
  })
}

const UPSETS = {
  edit: ({ ada, dal }) => ada.patch(`/recipes/${dal.id}`, { title: 'Rice', ingredients: [], imageUrl: null }),
  deletion: ({ ada, dal }) => ada.delete(`/recipes/${dal.id}`),
  unfriending: ({ ada, connection }) => ada.delete(`/friends/${connection.id}`),
  block: ({ ada, ben }) => ada.put(`/blocks/${ben.id}`),
  'closed account': ({ ada }) => ada.delete('/account', { password: ada.password }),
}

for (const [name, upset] of Object.entries(UPSETS)) {
  test(`a friend's ${name} changes nothing in my recipes, plan or list`, async t => {
    const world = await startWithAdasDal(t)
    const { ben, dal } = world
    for (const act of Object.values(ACTIONS)) await act(ben, dal)
    const paths = ['/recipes', '/collections', `/plan?weekStart=${MONDAY}`, `/list?weekStart=${MONDAY}`, dal.imageUrl]
    const everything = async () => [
      (await ben.get('/sync')).recipes,
      ...(await Promise.all(paths.map(path => ben.get(path)))),
    ]
    const before = await everything()

    await upset(world)
    assert.deepEqual(await everything(), before)
  })
}

test('my edits stay in my copy, which later actions on the original reuse', async t => {
  const { ada, ben, dal } = await startWithAdasDal(t)
  const copy = await ben.post(`/recipes/${dal.id}/save`)
  await ben.patch(`/recipes/${copy.id}`, { baseServings: 2, ingredients: [{ rawText: '300 g split peas' }] })

  const entry = await planDinner(ben, dal)
  assert.deepEqual([entry.recipeId, entry.servings], [copy.id, 2])
  assert.notEqual(entry.recipe.contentKey, dal.contentKey)
  assert.deepEqual((await ada.get(`/recipes/${dal.id}`)).ingredients, dal.ingredients)
})

test('a refused action leaves no copy, and a late retry does not bring back one that was undone', async t => {
  const { ben, dal } = await startWithAdasDal(t)
  await assertRefused(ben.try.put(`/collections/${randomUUID()}/recipes/${dal.id}`), 404)
  const copy = await ben.post(`/recipes/${dal.id}/save`, { id: randomUUID() })
  await ben.delete(`/recipes/${copy.id}?ifUnused=true`)

  await assertRefused(ben.try.post(`/recipes/${dal.id}/save`, { id: copy.id }), 404)
  assert.deepEqual(await ben.list('/recipes'), [])
})

test('the count is of people across a family, and falls when one stops', async t => {
  const { ada, ben, cy, dal } = await startWithAdasDal(t, ['Cy'])
  const strangers = await addRecipe(cy, 'Tarka dal', [], { sourceUrl: 'https://www.example.com/dal/' })
  const count = async () => (await ada.get(`/recipes/${dal.id}`)).recommendCount

  await cy.put(`/recipes/${strangers.id}/favourite`)
  const copy = await ben.put(`/recipes/${dal.id}/favourite`)
  await ben.put(`/recipes/${copy.id}/favourite`)
  assert.equal(await count(), 2)

  await ben.delete(`/recipes/${dal.id}/favourite`)
  await ben.delete(`/recipes/${dal.id}/favourite`)
  assert.equal(await count(), 1)
  await cy.delete(`/recipes/${strangers.id}`)
  assert.equal(await count(), 0)
})

test('recommenders and credits name only the viewer and their friends', async t => {
  const { server, ada, ben, cy, dal, connection } = await startWithAdasDal(t, ['Cy'])
  await befriend(ben, cy)
  await ada.put(`/recipes/${dal.id}/favourite`)
  server.passTime(1000)
  const copy = await ben.put(`/recipes/${dal.id}/favourite`)
  const seenBy = async viewer => {
    const { recommendCount, recommenders, copiedFrom, favourite } = await viewer.get(`/recipes/${copy.id}`)
    return [recommendCount, namesOf(recommenders), copiedFrom?.displayName, favourite]
  }

  assert.deepEqual(await seenBy(ben), [2, ['Ben', 'Ada'], 'Ada', true])
  assert.deepEqual(await seenBy(cy), [2, ['Ben'], undefined, false])
  await ada.delete(`/friends/${connection.id}`)
  assert.deepEqual(await seenBy(ben), [2, ['Ben'], undefined, true])
})

test("searching friends' recipes offers one of each family that I lack, best first", async t => {
  const { ada, ben, cy, di, dal } = await startWithAdasDal(t, ['Cy', 'Di'])
  await befriend(cy, ada)
  await befriend(cy, ben)
  await ben.put(`/recipes/${dal.id}/favourite`)
  await addRecipe(ada, 'Dal makhani')
  await addRecipe(ben, 'Khichdi', ['100 g moong dal'])
  await addRecipe(di, "A stranger's dal")

  const first = await cy.get('/friends/recipes?q=DAL&limit=2')
  const rest = await cy.list(`/friends/recipes?q=DAL&cursor=${first.nextCursor}`)
  assert.deepEqual(titlesOf([...first.items, ...rest]), ['Dal', 'Dal makhani', 'Khichdi'])
  assert.equal(rest[0].owner.displayName, 'Ben')

  await cy.post(`/recipes/${dal.id}/save`)
  assert.deepEqual(titlesOf(await cy.list('/friends/recipes?q=dal')), ['Dal makhani', 'Khichdi'])
  assert.equal((await cy.list('/friends/recipes')).length, 2)
})
