import assert from 'node:assert/strict'
import { test } from 'node:test'

import { formatAmount, parseQuantity } from '../../domain/ingredients/amounts.js'
import { toIngredient } from '../../domain/ingredients/ingredient.js'
import { scaleLine, scaleQuantity } from '../../domain/ingredients/scaling.js'
import { foldUnit } from '../../domain/ingredients/units.js'

const textOf = runs => runs.map(run => run.text).join('')
const scaled = (rawText, factor, locale = 'en') => textOf(scaleLine(toIngredient({ rawText }), factor, locale))

const SCALED_LINES = [
  ['1/3 cup oil', 3, '1 cup oil'],
  ['1 cup milk', 1.5, '1½ cups milk'],
  ['2 Cups milk', 1 / 8, '¼ Cup milk'],
  ['1 cup milk', 1.2, '1.2 cups milk'],
  ['1 kg plums', 0.5, '0.5 kg plums'],
  ['100g sugar', 1 / 3, '33.33g sugar'],
  ['0.004 kg yeast', 0.5, '0.002 kg yeast'],
  ['2-3 tbsp honey', 2, '4-6 tbsp honey'],
  ['1 cup (200 g) rice', 2, '2 cups (400 g) rice'],
  ['100g/3½oz feta, cut into 2cm/¾in cubes', 2, '200g/7oz feta, cut into 2cm/¾in cubes'],
  ['1 onion, cut into 8 wedges (about 1 cup)', 2, '2 onions, cut into 8 wedges (about 2 cups)'],
  ['1 stick (113 g) butter', 2, '2 sticks (226 g) butter'],
  ['1 cup plus 2 tbsp flour', 2, '2 cups plus 4 tbsp flour'],
  ['1 tbsp fresh dill or 1 teaspoon dried', 2, '2 tbsp fresh dill or 2 teaspoons dried'],
  ['60 ml lime juice (from 2 limes)', 2, '120 ml lime juice (from 4 limes)'],
  ['1 (400 g) can tomatoes', 2, '2 (400 g) cans tomatoes'],
  ['1 can (14 oz/398 ml) tomatoes', 2, '2 cans (14 oz/398 ml) tomatoes'],
  ['1 can chickpeas (400 g)', 2, '2 cans chickpeas (400 g)'],
  ['1 14 oz can tomatoes', 2, '2 × 14 oz cans tomatoes'],
  ['2 - 8 oz steaks', 2, '4 × 8 oz steaks'],
  ['juice of 1 lime and zest of 2 oranges', 2, 'juice of 2 limes and zest of 4 oranges'],
  ['400g tin tomatoes', 2, '2 × 400g tins tomatoes'],
  ['2 steaks (200 g each)', 2, '4 steaks (200 g each)'],
  ['1 cup water (110°F), left for 10 minutes', 2, '2 cups water (110°F), left for 10 minutes'],
  ['100 g chocolate (70%)', 2, '200 g chocolate (70%)'],
  ['500 g mince (90/10)', 2, '1,000 g mince (90/10)'],
  ['2 eggs x 60g', 2, '4 eggs x 60g'],
  ['1 onion, 2 parsnips, 1 leek', 2, '2 onions, 4 parsnips, 2 leeks'],
  ['1 loaf, 2 days old', 2, '2 loaves, 2 days old'],
  ['1 egg and 1 egg white', 2, '2 eggs and 2 egg whites'],
  ['2 tbsp juice (from 1 lime)', 2, '4 tbsp juice (from 2 limes)'],
  ['2 and a half cups oats', 2, '5 cups oats'],
  ['0.33333334326744 cup oil', 1, '⅓ cup oil'],
  ['1 1/2 cups (0.5 lb) rice', 1, '1½ cups (½ lb) rice'],
  ['1,5 kg plums', 1, '1.5 kg plums'],
  ['2.0 eggs', 1, '2 eggs'],
  ['1/16 tsp salt', 1, '1/16 tsp salt'],
  ['two leeks', 1, 'two leeks'],
  ['14.5 oz can tomatoes', 1, '14.5 oz can tomatoes'],
  ['1 egg', 2, '2 eggs'],
  ['2 large tomatoes, sliced', 0.5, '1 large tomato, sliced'],
  ['1 garlic clove', 3, '3 garlic cloves'],
  ['a pinch of salt', 2, '2 pinches of salt'],
  ['Juice of half a lemon', 4, 'Juice of 2 lemons'],
  ['cream 0,25 l', 2, 'cream 0.5 l'],
  ['1 Zehe Knoblauch', 2, '2 Zehen Knoblauch'],
  ['Salt, to taste', 2, 'Salt, to taste'],
]

for (const [line, factor, expected] of SCALED_LINES) {
  test(`"${line}" scales to "${expected}"`, () => assert.equal(scaled(line, factor), expected))
}

test('the amount is a run of its own', () => {
  assert.deepEqual(scaleLine(toIngredient({ rawText: '200 g flour' }), 1.5, 'en'), [
    { text: '300 g', isAmount: true },
    { text: ' flour', isAmount: false },
  ])
})

test("numbers follow the device's locale", () => {
  assert.equal(scaled('1 kg Mehl', 1.5, 'de-DE'), '1,5 kg Mehl')
  assert.equal(scaled('600 g flour', 2, 'en-GB'), '1,200 g flour')
})

test('fields that differ from the line win', () => {
  const edited = { ...toIngredient({ rawText: '1 leek' }), quantity: 2, note: 'sliced' }
  assert.equal(textOf(scaleLine(edited, 2, 'en')), '4 leeks, sliced')
})

test('scaleQuantity goes by servings', () => {
  assert.deepEqual([scaleQuantity(200, 6, 4), scaleQuantity(null, 6, 4)], [300, null])
})

test('formatAmount', () => {
  const amounts = [
    [1.5, 'cup'],
    [300, 'g'],
    [3, null],
    [0.999, 'can'],
    [0.004, 'kg'],
    [2, 'mugs'],
    [null, 'pinch'],
    [null, null],
  ]
  assert.deepEqual(
    amounts.map(([quantity, unit]) => formatAmount({ quantity, unit }, 'en')),
    ['1½ cups', '300 g', '3', '1 can', '0.004 kg', '2 mugs', 'pinch', ''],
  )
})

test('parseQuantity takes a number and nothing else', () => {
  assert.deepEqual(['1,5', ' 1 1/2 ', '½', '1,000'].map(parseQuantity), [1.5, 1.5, 0.5, 1000])
  assert.deepEqual(['', 'some', '2 g', '0', '-1', '1/0', '1.2.3'].map(parseQuantity), Array(7).fill(null))
})

test('foldUnit', () => {
  const units = ['Grams', ' g. ', 'T', 't', 'EL', 'tins', 'leeks', 'g flour', '', null]
  assert.deepEqual(units.map(foldUnit), ['g', 'g', 'tbsp', 'tsp', 'tbsp', 'can', null, null, null, null])
})
