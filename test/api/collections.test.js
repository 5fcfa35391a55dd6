import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { addRecipe, befriend, titlesOf, uploadPicture } from '../support/actions.js'
import { startWith } from '../support/server.js'

test('a collection is made once, renamed, and deleted without its recipes', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const body = { id: randomUUID(), name: ' Dinners ' }
  const collection = await ada.post('/collections', body)
  assert.deepEqual(await ada.post('/collections', body), collection)
  assert.deepEqual([collection.name, collection.recipeCount, collection.coverUrl], ['Dinners', 0, null])

  const recipe = await addRecipe(ada)
  assert.deepEqual((await ada.put(`/collections/${body.id}/recipes/${recipe.id}`)).collectionIds, [body.id])
  assert.equal((await ada.patch(`/collections/${body.id}`, { name: 'Suppers' })).name, 'Suppers')

  await ada.delete(`/collections/${body.id}`)
  assert.deepEqual(await ada.list('/collections'), [])
  assert.deepEqual((await ada.get(`/recipes/${recipe.id}`)).collectionIds, [])
})

test('a collection shows its count and a cover, and lists the most recommended first', async t => {
  const { ada, ben } = await startWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  const { id } = await ada.post('/collections', { name: 'Dinners' })
  const imageUrl = await uploadPicture(ada)
  const recipes = [
    await addRecipe(ada, 'Once', [], { imageUrl }),
    await addRecipe(ada, 'Twice'),
    await addRecipe(ada, 'Never'),
  ]
  const [once, twice] = recipes
  await addRecipe(ada, 'Outside')
  for (const recipe of [...recipes, once]) await ada.put(`/collections/${id}/recipes/${recipe.id}`)
  for (const recipe of [once, twice]) await ada.put(`/recipes/${recipe.id}/favourite`)
  await ben.put(`/recipes/${twice.id}/favourite`)

  const first = await ada.get(`/recipes?collectionId=${id}&limit=1`)
  const rest = await ben.list(`/users/${ada.id}/recipes?collectionId=${id}&cursor=${first.nextCursor}`)
  assert.deepEqual(titlesOf([...first.items, ...rest]), ['Twice', 'Once', 'Never'])
  assert.deepEqual(titlesOf(await ben.list(`/users/${ada.id}/recipes?favourites=true&q=once`)), ['Once'])

  const shelf = async () =>
    (await ben.list(`/users/${ada.id}/collections`)).map(each => [each.recipeCount, each.coverUrl])
  assert.deepEqual(await shelf(), [[3, imageUrl]])
  await ada.delete(`/collections/${id}/recipes/${once.id}`)
  assert.deepEqual(await shelf(), [[2, null]])
})

test("a collection's cover is the picture of its most recommended recipe", async t => {
  const { ada } = await startWith(t, ['Ada'])
  const { id } = await ada.post('/collections', { name: 'Dinners' })
  const covers = [await uploadPicture(ada), await uploadPicture(ada)]
  const loved = await ada.post('/recipes', { title: 'Loved', baseServings: 2, imageUrl: covers[0] })
  const later = await ada.post('/recipes', { title: 'Later', baseServings: 2, imageUrl: covers[1] })
  for (const recipe of [loved, later]) await ada.put(`/collections/${id}/recipes/${recipe.id}`)
  await ada.put(`/recipes/${loved.id}/favourite`)

  assert.notEqual(loved.imageUrl, later.imageUrl)
  assert.equal((await ada.list('/collections'))[0].coverUrl, loved.imageUrl)
})
