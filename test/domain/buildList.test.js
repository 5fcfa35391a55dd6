import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addRecipe } from '../../domain/list/changes.js'
import { shoppingWeek } from '../support/shoppingWeek.js'

const MERGES = [
  ['the same name and unit are summed', ['200 g flour'], ['100 grams Flour'], ['300 g flour']],
  ['counted items merge', ['1 leek'], ['2 leeks'], ['3 leeks']],
  ['preparation does not split a row', ['1 egg, beaten'], ['3 eggs'], ['4 eggs']],
  [
    'different units stay neighbours',
    ['1 cup flour', '1 tsp salt'],
    ['50 g flour'],
    ['1 cup flour', '50 g flour', '1 tsp salt'],
  ],
  ['a range counts its upper end', ['2-3 carrots'], ['1 carrot'], ['4 carrots']],
  ['tap water is left out', ['500 ml water'], ['500 ml coconut water'], ['500 ml coconut water']],
  [
    'a further amount counts',
    ['1 cup plus 2 tbsp flour'],
    ['1 tbsp flour, plus more'],
    ['1 cup flour', '3 tbsp flour'],
  ],
  ['an amount set aside counts', ['2 tbsp oil, plus 1 tbsp for the pan'], ['1 tbsp oil'], ['4 tbsp oil']],
  ['a second food gets its own row', ['2 eggs and 1 egg white'], ['1 egg'], ['3 eggs', '1 egg white']],
  ['ounces add to their pounds', ['1 lb 8 oz plums'], ['1 lb (16 oz) plums'], ['2½ lb plums']],
  ['the seasoning is not the vegetable', ['Pepper, to taste'], ['2 peppers'], ['2 peppers', 'black pepper']],
  ['regional names share a row', ['2 scallions'], ['3 spring onions', '1 green onion'], ['6 spring onions']],
  ['a longer name for one food shares its row', ['50 g feta cheese'], ['100 g feta'], ['150 g feta cheese']],
  [
    'another kind of it does not',
    ['50 g white sugar'],
    ['100 g brown sugar'],
    ['100 g brown sugar', '50 g white sugar'],
  ],
  [
    'the herb is not the spice',
    ['1 tbsp coriander'],
    ['1 tbsp ground coriander'],
    ['1 tbsp coriander', '1 tbsp ground coriander'],
  ],
  ['thirds do not drift', ['1/3 cup oil', '1/3 cup oil'], ['1/3 cup oil'], ['1 cup oil']],
]

for (const [name, first, second, expected] of MERGES) {
  test(name, () => {
    const week = shoppingWeek()
    week.plan(first)
    week.plan(second)
    assert.deepEqual(week.lines(), expected)
  })
}

test("a typed amount joins a recipe's under either name of the food", () => {
  const week = shoppingWeek()
  week.plan(['1 tsp ground cumin', '1 cup all-purpose flour'])
  assert.deepEqual(week.lines(), ['1 tsp ground cumin', '1 cup all-purpose flour'])

  week.type('2 tsp ground cumin')
  week.type('1 cup flour')
  assert.deepEqual(week.lines(), ['3 tsp ground cumin', '2 cups flour'])
})

test('an item named like a property of every object is just an item', () => {
  const week = shoppingWeek()
  week.type('constructor')
  assert.deepEqual(
    week.rows().map(row => [row.name, row.category, row.checked]),
    [['constructor', 'other', false]],
  )
})

test('a meal counts at its own servings, and removing it takes only its share', () => {
  const week = shoppingWeek()
  const large = week.plan(['200 g flour', '2 eggs'], 6)
  week.plan(['100 g flour'])
  assert.deepEqual(week.lines(), ['3 eggs', '400 g flour'])
  assert.deepEqual(week.rows()[1].sourceRecipeIds, ['recipe 1', 'recipe 2'])

  week.unplan(large)
  assert.deepEqual(week.lines(), ['100 g flour'])
})

test("a manual amount adds to a recipe's and outlives it, on the same row", () => {
  const week = shoppingWeek()
  const entry = week.plan(['200 g flour'])
  const [{ id }] = week.rows()
  week.type('500 g Flour')
  assert.deepEqual(week.lines(), ['700 g flour'])

  week.unplan(entry)
  assert.deepEqual(
    week.rows().map(row => [row.id, row.quantity, row.manual]),
    [[id, 500, true]],
  )
})

test('a recipe that is both added and planned counts once, and stays when it leaves the plan', () => {
  const week = shoppingWeek()
  const entry = week.plan(['200 g flour'], 8)
  const addition = { recipeId: entry.recipeId, servings: 4 }
  week.list = addRecipe(addRecipe(week.list, addition, week.entries), addition, week.entries)
  assert.deepEqual(week.lines(), ['400 g flour'])

  week.unplan(entry)
  assert.deepEqual(week.lines(), ['200 g flour'])
})

test("the user's aisle for a name comes before the vocabulary's", () => {
  const week = shoppingWeek()
  week.plan(['2 Tomatoes', '200 g flour'])
  week.aisleChoices = { tomato: 'frozen' }
  assert.deepEqual(
    week.rows().map(row => row.category),
    ['pantry', 'frozen'],
  )
})
