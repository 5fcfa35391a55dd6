import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { addRecipe, befriend, listLines, planDinner, titlesOf } from '../support/actions.js'
import { assertRefused } from '../support/client.js'
import { MONDAY, startWith } from '../support/server.js'

test('an ingredient is a line to parse or its fields, and a recipe reads back as it was saved', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const { alreadySaved, ...recipe } = await ada.post('/recipes', {
    title: ' Pancakes ',
    baseServings: 4,
    ingredients: [{ rawText: '200 g flour' }, { rawText: ' ' }, { quantity: 2, unit: 'Cups', name: 'milk' }],
    steps: ['Whisk.', '', 'Fry.'],
  })

  assert.deepEqual(
    [recipe.title, recipe.sourceKind, recipe.steps, alreadySaved],
    ['Pancakes', 'manual', ['Whisk.', 'Fry.'], false],
  )
  assert.deepEqual(
    recipe.ingredients.map(line => [line.recipeId, line.position, line.quantity, line.unit, line.name, line.category]),
    [
      [recipe.id, 0, 200, 'g', 'flour', 'pantry'],
      [recipe.id, 1, 2, 'cup', 'milk', 'dairy'],
    ],
  )
  const owner = { id: ada.id, displayName: 'Ada', avatarUrl: null }
  assert.deepEqual(await ada.get(`/recipes/${recipe.id}`), {
    ...recipe,
    owner,
    recommenders: [],
    copiedFrom: null,
    myRecipeId: recipe.id,
  })
})

test('bad fields are named, and nothing is saved', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const body = { title: ' ', baseServings: 0, sourceUrl: 'javascript:alert(1)', ingredients: [{ quantity: 2 }] }

  const { fields } = await assertRefused(ada.try.post('/recipes', body), 422, /Enter a title/)
  assert.deepEqual(Object.keys(fields).sort(), ['baseServings', 'ingredients.0.name', 'sourceUrl', 'title'])
  assert.deepEqual(await ada.list('/recipes'), [])
})

test('an edit changes only the fields that it gives', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const recipe = await addRecipe(ada, 'Pancakes', ['200 g flour'], { totalMinutes: 20, author: 'Gran' })

  const renamed = await ada.patch(`/recipes/${recipe.id}`, { title: 'Crêpes', author: null })
  assert.deepEqual([renamed.title, renamed.author, renamed.totalMinutes], ['Crêpes', null, 20])
  assert.deepEqual([renamed.ingredients, renamed.contentKey], [recipe.ingredients, recipe.contentKey])

  const changed = await ada.patch(`/recipes/${recipe.id}`, { ingredients: [{ rawText: '3 eggs' }] })
  assert.notEqual(changed.contentKey, recipe.contentKey)
  assert.deepEqual(titlesOf(await ada.list('/recipes?q=egg')), ['Crêpes'])
  assert.deepEqual(await ada.list('/recipes?q=flour'), [])
})

test('of an ingredient that is sent back whole, the edited part counts, be it the line or a field', async t => {
  const { ada } = await startWith(t, ['Ada'])

  for (const [edit, expected] of [
    [{ quantity: 300 }, ['300 g flour, sifted', 300, 'g', 'flour', 'pantry']],
    [{ unit: 'Ounces' }, ['200 oz flour, sifted', 200, 'oz', 'flour', 'pantry']],
    [{ name: 'butter', note: null }, ['200 g butter', 200, 'g', 'butter', 'dairy']],
    [{ quantity: null, unit: null }, ['flour, sifted', null, null, 'flour', 'pantry']],
    [{ rawText: '3 eggs' }, ['3 eggs', 3, null, 'eggs', 'dairy']],
    [{ rawText: '300g flour' }, ['300g flour', 300, 'g', 'flour', 'pantry']],
    [{ category: 'bakery' }, ['200g flour, sifted', 200, 'g', 'flour', 'bakery']],
  ]) {
    const { id, ingredients } = await addRecipe(ada, 'Pancakes', ['200g flour, sifted'])
    const edited = await ada.patch(`/recipes/${id}`, { ingredients: [{ ...ingredients[0], ...edit }] })
    const [{ rawText, quantity, unit, name, category }] = edited.ingredients
    assert.deepEqual([rawText, quantity, unit, name, category], expected)
  }
})

test('a name that the user set stays when the editor writes its line anew', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const fields = { quantity: 2, unit: null, name: 'chopped leeks' }

  for (const edit of [{ rawText: '2 chopped leeks, washed', note: 'washed' }, { rawText: '2 chopped leeks' }]) {
    const { id } = await addRecipe(ada, 'Soup', [], { ingredients: [{ ...fields, rawText: 'two chopped leeks' }] })
    const [{ rawText, name }] = (await ada.patch(`/recipes/${id}`, { ingredients: [{ ...fields, ...edit }] }))
      .ingredients
    assert.deepEqual([rawText, name], [edit.rawText, 'chopped leeks'])
  }
})

test("a client's own reading of a line is kept beside it, when it is saved and when it is sent again", async t => {
  const { ada } = await startWith(t, ['Ada'])
  const ingredients = [
    { rawText: '200 g plain flour', quantity: 200, unit: 'g', name: 'all-purpose flour' },
    { rawText: '1/3 cup oil', quantity: 0.3, unit: 'cup', name: 'oil' },
    { rawText: '1 cup milk', quantity: 240, unit: 'ml', name: 'milk' },
    { rawText: '1-2 leeks', quantity: 1.5, unit: null, name: 'leeks' },
    { rawText: 'a knob of the good stuff', quantity: 20, unit: 'g', name: 'butter' },
  ]
  const linesOf = recipe =>
    recipe.ingredients.map(({ rawText, quantity, unit, name }) => ({ rawText, quantity, unit, name }))

  const saved = await ada.post('/recipes', { title: 'Pancakes', baseServings: 4, ingredients })
  const other = await addRecipe(ada, 'Waffles', ['1 egg'])

  assert.deepEqual(linesOf(saved), ingredients)
  for (const { id } of [saved, other]) {
    assert.deepEqual(linesOf(await ada.patch(`/recipes/${id}`, { ingredients })), ingredients)
  }
})

test("a client's id makes one recipe, is refused to others, and brings nothing back", async t => {
  const { ada, ben } = await startWith(t, ['Ada', 'Ben'])
  const body = { id: randomUUID(), title: 'Soup', baseServings: 2, sourceUrl: 'https://example.com/soup' }

  const [first, second] = await Promise.all([ada.post('/recipes', body), ada.post('/recipes', body)])
  assert.deepEqual([first.id, second], [body.id, first])
  await assertRefused(ben.try.post('/recipes', body), 403)
  await ada.delete(`/recipes/${body.id}`)
  await assertRefused(ada.try.post('/recipes', body), 404)
  assert.deepEqual(await ada.list('/recipes'), [])
})

test('saving a page again opens the saved recipe with its edits', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const save = sourceUrl => addRecipe(ada, 'Soup', [], { sourceUrl })
  const recipe = await save('https://www.example.com/soup/?id=7')
  await ada.patch(`/recipes/${recipe.id}`, { title: 'My soup' })

  const again = await save('http://example.com/soup?utm_source=x&id=7#top')
  assert.deepEqual([again.id, again.title, again.sourceKind, again.alreadySaved], [recipe.id, 'My soup', 'web', true])
  assert.equal((await save('https://example.com/soup?id=8')).alreadySaved, false)

  const written = await addRecipe(ada, 'Written')
  await ada.patch(`/recipes/${written.id}`, { sourceUrl: 'example.com/bread' })
  assert.equal((await save('https://example.com/bread')).id, written.id)
})

test('blank steps are dropped, and each heading stays over its step', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const fields = { steps: ['Chop.', ' ', 'Fry.', 'Serve.'], stepSections: [{ title: 'Sauce', start: 2 }] }
  const { steps, stepSections } = await addRecipe(ada, 'Stew', [], fields)
  assert.deepEqual([steps, stepSections], [['Chop.', 'Fry.', 'Serve.'], [{ title: 'Sauce', start: 1 }]])
})

test("a recipe whose source is corrected joins that page's family and leaves the other", async t => {
  const { ada, ben } = await startWith(t, ['Ada', 'Ben'])
  await befriend(ada, ben)
  const [wrong, right] = ['https://example.com/wrong', 'https://example.com/right']
  const mine = await addRecipe(ada, 'Stew', [], { sourceUrl: wrong })
  const theirs = await addRecipe(ben, 'Stew', [], { sourceUrl: right })
  await ada.put(`/recipes/${mine.id}/favourite`)
  await ben.put(`/recipes/${theirs.id}/favourite`)

  assert.equal((await ada.patch(`/recipes/${mine.id}`, { sourceUrl: right })).recommendCount, 2)
  assert.equal((await ada.post(`/recipes/${theirs.id}/save`)).id, mine.id)
  assert.equal((await addRecipe(ada, 'Other', [], { sourceUrl: wrong })).alreadySaved, false)
})

test('a source is stored without what identifies its reader', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const sourceUrl = 'https://ada:secret@example.com/stew?id=7&reader=ada%40example.com&utm_source=mail'
  assert.equal((await addRecipe(ada, 'Stew', [], { sourceUrl })).sourceUrl, 'https://example.com/stew?id=7')
})

test('a recipe with a source and nothing to cook from is link-only', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const link = await ada.post('/recipes', { title: 'Soup', baseServings: 4, sourceUrl: 'https://example.com/soup' })

  assert.equal(link.linkOnly, true)
  assert.equal((await ada.patch(`/recipes/${link.id}`, { steps: ['Boil.'] })).linkOnly, false)
})

test('search reads titles and ingredients without case or accents, titles first', async t => {
  const { ada } = await startWith(t, ['Ada'])
  await addRecipe(ada, 'Crème brûlée', ['4 eggs'])
  await addRecipe(ada, 'Tart', ['200 ml crème fraîche', '2 leeks'])
  await addRecipe(ada, '100% rye', ['500 g rye flour'])
  const search = async q => titlesOf(await ada.list(`/recipes?q=${encodeURIComponent(q)}`))

  assert.deepEqual(await search(' CREME '), ['Crème brûlée', 'Tart'])
  assert.deepEqual(await search('leek tart'), ['Tart'])
  assert.deepEqual(await search('%'), ['100% rye'])
  assert.deepEqual(await search('_'), [])
  assert.deepEqual(await search('\\'), [])
})

test('pages follow on, newest first, whatever is added in between', async t => {
  const { ada } = await startWith(t, ['Ada'])
  for (const title of ['Pie 1', 'Pie 2', 'Pie 3']) await addRecipe(ada, title)
  const firstPages = [await ada.get('/recipes?limit=2'), await ada.get('/recipes?limit=2&q=pie')]
  await addRecipe(ada, 'Pie 4')

  for (const [index, query] of ['', '&q=pie'].entries()) {
    const last = await ada.get(`/recipes?limit=2${query}&cursor=${firstPages[index].nextCursor}`)
    assert.deepEqual(titlesOf([...firstPages[index].items, ...last.items]), ['Pie 3', 'Pie 2', 'Pie 1'])
    assert.equal(last.nextCursor, undefined)
  }
  await assertRefused(ada.try.get('/recipes?cursor=nonsense'), 422, /cursor/)
})

test('deleting a recipe takes its plan entries, collection links and list shares', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const [recipe, other] = [await addRecipe(ada), await addRecipe(ada, 'Scones', ['100 g flour'])]
  const collection = await ada.post('/collections', { name: 'Brunch' })
  await ada.put(`/collections/${collection.id}/recipes/${recipe.id}`)
  await planDinner(ada, recipe)
  await planDinner(ada, other)
  await ada.post('/list/recipes', { weekStart: '2027-03-15', recipeId: recipe.id })

  assert.equal((await ada.delete(`/recipes/${recipe.id}`)).title, 'Pancakes')
  await assertRefused(ada.try.get(`/recipes/${recipe.id}`), 404)
  assert.equal((await ada.list('/collections'))[0].recipeCount, 0)
  assert.deepEqual(await listLines(ada), ['100 g flour'])
  assert.deepEqual(
    (await ada.get('/sync')).weeks.flatMap(week => week.list.additions),
    [],
  )
})

test('ifUnused deletes only a recipe that nothing points at', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const collection = await ada.post('/collections', { name: 'Brunch' })
  const uses = {
    collected: ({ id }) => ada.put(`/collections/${collection.id}/recipes/${id}`),
    favourite: ({ id }) => ada.put(`/recipes/${id}/favourite`),
    listed: ({ id }) => ada.post('/list/recipes', { weekStart: MONDAY, recipeId: id }),
    planned: recipe => planDinner(ada, recipe),
    unused: () => {},
  }

  for (const [title, use] of Object.entries(uses)) {
    const recipe = await addRecipe(ada, title)
    await use(recipe)
    await ada.delete(`/recipes/${recipe.id}?ifUnused=true`)
  }
  assert.deepEqual(titlesOf(await ada.list('/recipes')).sort(), ['collected', 'favourite', 'listed', 'planned'])
})
