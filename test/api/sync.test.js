import assert from 'node:assert/strict'
import { test } from 'node:test'
import { gunzipSync } from 'node:zlib'

import { writeAs } from '../../server/db/writeAs.js'
import { addToCollection } from '../../server/collections/collections.js'
import { createRecipe } from '../../server/recipes/writeRecipes.js'
import { addRecipe, befriend, planDinner, titlesOf } from '../support/actions.js'
import { furnish } from '../support/belongings.js'
import { MONDAY, startWith } from '../support/server.js'

const NOTHING = {
  recipes: [],
  deletedRecipeIds: [],
  recommendCounts: {},
  collections: null,
  weeks: [],
  aisleChoices: null,
}

/** A device that has synced. Each call syncs again, and resolves to the parts that are not empty. */
async function deviceOf(user) {
  let { cursor } = await user.get('/sync')

  return async () => {
    const page = await user.get(`/sync?cursor=${cursor}`)
    cursor = page.cursor
    assert.equal(page.reset, false)
    const parts = Object.keys(NOTHING).filter(part => JSON.stringify(page[part]) !== JSON.stringify(NOTHING[part]))
    return Object.fromEntries(parts.map(part => [part, page[part]]))
  }
}

test('the first sync is everything of mine', async t => {
  const { ada, ben } = await startWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  await furnish(ben)
  const { recipe, collection, entry, row } = await furnish(ada)

  const page = await ada.get('/sync')
  assert.deepEqual([page.reset, page.hasMore, page.user.email], [true, false, ada.email])
  assert.deepEqual(
    page.recipes.map(each => [each.id, each.favourite, each.collectionIds]),
    [[recipe.id, true, [collection.id]]],
  )
  assert.deepEqual(page.collections, [{ id: collection.id, name: 'Secret shelf', createdAt: collection.createdAt }])
  assert.deepEqual(page.aisleChoices, { 'secret sauce': 'dairy' })

  const [{ weekStart, entries, list }] = page.weeks
  assert.deepEqual([weekStart, entries[0].id, list.manualItems[0].id], [MONDAY, entry.id, row.manualItemIds[0]])
  assert.deepEqual(list.additions, [{ recipeId: recipe.id, servings: 4 }])
})

test('later syncs carry only what changed', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const { recipe, collection, entry, row } = await furnish(ada)
  await addRecipe(ada, 'Untouched')
  const sync = await deviceOf(ada)
  const partsAfter = async change => {
    await change
    return Object.keys(await sync())
  }

  assert.deepEqual(await sync(), {})
  assert.deepEqual(await partsAfter(ada.patch(`/list/items/${row.id}`, { weekStart: MONDAY, checked: true })), [
    'weeks',
  ])
  assert.deepEqual(await partsAfter(ada.put('/list/aisles', { name: 'foil', category: 'other' })), ['aisleChoices'])
  assert.deepEqual(await partsAfter(ada.patch(`/collections/${collection.id}`, { name: 'Shelf' })), ['collections'])
  assert.deepEqual(await partsAfter(ada.delete(`/collections/${collection.id}`)), ['recipes', 'collections'])

  await ada.patch(`/recipes/${recipe.id}`, { title: 'Edited' })
  assert.deepEqual(titlesOf((await sync()).recipes), ['Edited'])

  await ada.patch(`/plan/${entry.id}`, { date: '2027-03-17' })
  assert.deepEqual(
    (await sync()).weeks.map(week => [week.weekStart, week.entries.length]),
    [
      [MONDAY, 0],
      ['2027-03-15', 1],
    ],
  )

  await ada.delete(`/recipes/${recipe.id}`)
  const { deletedRecipeIds, weeks } = await sync()
  assert.deepEqual(deletedRecipeIds, [recipe.id])
  assert.deepEqual(
    weeks.map(week => [week.entries, week.list.additions]),
    [
      [[], []],
      [[], []],
    ],
  )
})

test("someone else's favourite arrives as a count", async t => {
  const { ada, ben } = await startWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  const recipe = await addRecipe(ada)
  const sync = await deviceOf(ada)

  await ben.put(`/recipes/${recipe.id}/favourite`)
  assert.deepEqual(await sync(), { recommendCounts: { [recipe.id]: 1 } })
  await planDinner(ben, recipe)
  assert.deepEqual(await sync(), {})
  await ben.delete('/account', { password: ben.password })
  assert.deepEqual(await sync(), { recommendCounts: { [recipe.id]: 0 } })
})

test('a cursor that is unreadable, not mine, or from before a restore starts afresh', async t => {
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'])
  await addRecipe(ada)
  const [mine, bens] = [(await ada.get('/sync')).cursor, (await ben.get('/sync')).cursor]
  const startsAfresh = async cursor => {
    const { reset, recipes } = await ada.get(`/sync?cursor=${cursor}`)
    assert.deepEqual([reset, titlesOf(recipes)], [true, ['Pancakes']])
  }

  await startsAfresh('nonsense')
  await startsAfresh(bens)
  await server.db.updateTable('instance').set({ epoch: 'restored' }).execute()
  await startsAfresh(mine)
})

test('one write with many changes comes in pages, compressed for those who accept it', async t => {
  const { server, ada } = await startWith(t, ['Ada'])
  const collection = await ada.post('/collections', { name: 'Everything' })
  await writeAs(server.app.context, ada.id, async write => {
    for (let number = 0; number < 520; number++) {
      const { id } = await createRecipe(write, { title: `Recipe ${number}`, baseServings: 4 })
      await addToCollection(write, collection.id, id, { quietly: true })
    }
  })

  const reply = await ada.try.get('/sync', undefined, { 'accept-encoding': 'gzip, br' })
  const first = JSON.parse(gunzipSync(reply.body))
  const second = await ada.get(`/sync?cursor=${first.cursor}`)
  assert.deepEqual([first.hasMore, second.hasMore, second.reset], [true, false, false])
  assert.deepEqual([first.recipes.length, second.recipes.length], [499, 21])
  assert.equal(new Set(titlesOf([...first.recipes, ...second.recipes])).size, 520)
})
