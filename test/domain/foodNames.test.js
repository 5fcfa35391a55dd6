import assert from 'node:assert/strict'
import { test } from 'node:test'

import { aisleOf } from '../../domain/aisles/aisleOf.js'
import { foldName, isTapWater, nameForCount } from '../../domain/ingredients/names.js'
import { parseIngredientLine } from '../../domain/ingredients/parseLine.js'

const SAME_FOODS = [
  ['leek', ' Leeks '],
  ['tomato', 'tomatoes'],
  ['bay leaf', 'bay  leaves'],
  ['chilli', 'chillies'],
  ['cookie', 'cookies'],
  ['peach', 'peaches'],
  ['anchovy', 'anchovies'],
  ['jalapeno', 'Jalapeños'],
  ['extra virgin olive oil', 'extra-virgin olive oil'],
  ['zwiebel', 'Zwiebeln'],
  ['hummus', 'Hummus'],
  ['molasses', 'Molasses'],
]

for (const [folded, written] of SAME_FOODS) {
  test(`"${written}" folds to "${folded}"`, () => assert.deepEqual([written, folded].map(foldName), [folded, folded]))
}

test('preparation does not split a food in two', () => {
  const [beaten, plain] = ['1 egg, beaten', '3 eggs'].map(line => foldName(parseIngredientLine(line).name))
  assert.equal(beaten, plain)
})

test('counted foods follow their count, and others stay as written', () => {
  const names = ['leek', 'Bay leaf', 'leg of lamb', 'Ei', 'garlic', 'rode ui', 'salt and pepper']
  const plurals = ['leeks', 'Bay leaves', 'legs of lamb', 'Eier', 'garlic', 'rode ui', 'salt and pepper']
  assert.deepEqual(
    names.map(name => nameForCount(name, 3)),
    plurals,
  )
  assert.deepEqual(
    plurals.map(name => nameForCount(name, 1)),
    names,
  )
})

test('only water from the tap is tap water', () => {
  const tap = ['water', 'Boiling water', 'ice-cold water', 'kaltes Wasser', 'eau tiède', 'água']
  const bought = ['coconut water', 'sparkling water', 'rose water', 'water chestnuts', 'watermelon', 'ice']
  assert.deepEqual([...tap, ...bought].filter(isTapWater), tap)
})

const AISLES = {
  produce:
    'eggplant, fresh basil, green beans, lemon juice, peppers, butter lettuce, Frühlingszwiebeln, pommes de terre',
  dairy: 'eggs, halloumi, goat cheese, buttermilk, almond milk, Schlagsahne, lait',
  meat: 'ground beef, chicken thighs, swordfish, leg of lamb, Rindfleisch, pechuga de pollo',
  bakery: 'hamburger buns, corn tortillas, banana bread, Vollkornbrot',
  pantry: `flour, coconut milk, peanut butter, chicken stock, dried basil, ground ginger, pepper, butter beans, egg noodles,
    cream of mushroom soup, cream of tartar, tuna in olive oil, bread crumbs, Rapsöl, caldo de pollo, huile d’olive`,
  frozen: 'frozen peas, frozen chicken wings, vanilla ice cream, puff pastry, TK-Spinat',
  other: 'foil, baking paper, washing powder, xyzzy, constructor',
}

for (const [aisle, list] of Object.entries(AISLES)) {
  test(`aisle: ${aisle}`, () => {
    for (const name of list.split(/,\s+/)) assert.equal(aisleOf(name), aisle, name)
  })
}

test('the rest of the line can change the aisle', () => {
  const lines = [
    '2 tomatoes',
    '1 can tomatoes',
    '200 g spinach (frozen)',
    '1 tsp dill, dried',
    '1 tbsp dill or 1 tsp dried',
  ]
  assert.deepEqual(
    lines.map(line => parseIngredientLine(line).category),
    ['produce', 'pantry', 'frozen', 'pantry', 'produce'],
  )
})

test('a counted pepper is a vegetable, and a spooned one a spice', () => {
  const aisles = ['1 pepper', '1 tsp red pepper'].map(line => parseIngredientLine(line).category)
  assert.deepEqual(aisles, ['produce', 'pantry'])
})
