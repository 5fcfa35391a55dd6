import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { readRecipeText } from '../../domain/recipeText/readRecipeText.js'

const ITEMS = ['200 g red lentils', '1 onion, chopped', 'Salt and pepper']
const STEPS = ['Soften the onion in a little oil.', 'Add the lentils and simmer for 20 minutes.']
const SOUP = { title: 'Lentil soup', items: ITEMS, steps: STEPS }

const plain = ['Lentil soup', '', 'Ingredients', ...ITEMS, '', 'Method', ...STEPS].join('\n')
const bullets = (mark, lines) => lines.map(line => `${mark}${line}`)
const numbered = (write, lines) => lines.map((line, at) => `${write(at + 1)}${line}`)

function outline(lines) {
  const { title, ingredients, steps } = readRecipeText([lines].flat().join('\n'))
  return { title, items: ingredients.map(ingredient => ingredient.rawText), steps }
}

const WAYS_TO_WRITE_IT = {
  'with headings': plain,
  'with Windows line ends and a byte order mark': `\ufeff${plain.replaceAll('\n', '\r\n')}\r\n`,
  'with old Mac line ends': plain.replaceAll('\n', '\r'),
  'double spaced': plain.replaceAll('\n', '\n\n'),
  'indented, with stray spaces': plain.replaceAll('\n', ' \n\t').replace('200 g', '200\u00a0 g'),
  'without headings': ['Lentil soup', '', ...ITEMS, '', ...STEPS],
  'without headings or gaps': ['Lentil soup', ...ITEMS, ...STEPS],
  'with only a steps heading': ['Lentil soup', ...ITEMS, 'DIRECTIONS:', ...STEPS],
  'with only an ingredients heading': ['Lentil soup', 'You will need:', ...ITEMS, ...STEPS],
  'with the method first': ['Lentil soup', 'Method', ...STEPS, 'Ingredients', ...ITEMS],
  'with an introduction': ['Lentil soup', 'We make this every Monday in winter.', '', ...ITEMS, '', ...STEPS],
  'with bullets and numbers': ['Lentil soup', ...bullets('• ', ITEMS), ...numbered(n => `${n}. `, STEPS)],
  'with tick boxes on their own lines': ['Lentil soup', ...bullets('▢\n', ITEMS), ...numbered(n => `${n}) `, STEPS)],
  'with bulleted steps': ['Lentil soup', ...bullets('- ', ITEMS), '', ...bullets('- ', STEPS)],
  'with numbered ingredients': ['Lentil soup', 'Ingredients', ...numbered(n => `${n}. `, ITEMS), 'Method', ...STEPS],
  'with step labels': ['Lentil soup', ...ITEMS, ...numbered(n => `STEP ${n}\n`, STEPS)],
  'with numbers but no stops': ['Lentil soup', ...ITEMS, ...numbered(n => `${n} `, STEPS)],
  'with numbers on their own lines': ['Lentil soup', ...ITEMS, 'Method', ...numbered(n => `${n}\n`, STEPS)],
  'with keycap numbers and hashtags': [
    'Lentil soup',
    ...ITEMS,
    ...numbered(n => `${n}\ufe0f\u20e3 `, STEPS),
    '#soup #easy',
  ],
  'with its address': ['Lentil soup', 'https://kitchen.example/soup', '', ...ITEMS, ...STEPS],
  'with control characters': plain.replace('oil.', 'oil.\0'),
  'with the controls of its page': [
    ...['Skip to content', 'Home » Soups', 'Lentil soup', 'Jump to Recipe', 'Ingredients', '1x 2x 3x', ...ITEMS],
    ...['Cook Mode', 'Prevent your screen from going dark', 'Method', ...STEPS],
  ],
  'with amounts on their own lines': [
    'Lentil soup',
    'Ingredients',
    '200',
    'g',
    'red lentils',
    '1',
    'onion, chopped',
    ITEMS[2],
    'Method',
    ...STEPS,
  ],
  'in Markdown': ['# Lentil soup', '## Ingredients', ...bullets('* ', ITEMS), '---', '**Method**', ...STEPS],
}

for (const [way, text] of Object.entries(WAYS_TO_WRITE_IT)) {
  test(`reads a recipe written ${way}`, () => assert.deepEqual(outline(text), SOUP))
}

const LISTS = [
  ITEMS,
  ['Olive oil', '2 leeks'],
  ['parsley', '2 leeks'],
  ['Milk', 'Eggs', 'Bread'],
  ['Farina 200 g', 'Uova 3'],
  ['2 leeks'],
  ['4 cloves', 'salt'],
  ['2 leeks', 'Cream of any kind that you happen to have left over in the fridge', '1 egg'],
  ['2 leeks', '1 cup cream (Any kind will do, so use what you have in the fridge.)'],
  ['1.5 cups flour', '1 tsp. salt', 'Pepper, to taste.'],
]

for (const items of LISTS) {
  test(`a bare list stays a list: ${items.join(' / ')}`, () => {
    assert.deepEqual(outline(items), { title: null, items, steps: [] })
  })
}

test('a title may start with a number', () => {
  assert.equal(outline(['3 Bean Chili', '', ...ITEMS]).title, '3 Bean Chili')
  assert.equal(outline(['15-minute soup', ...ITEMS]).title, '15-minute soup')
  assert.equal(outline(['One pot pasta', ...ITEMS]).title, 'One pot pasta')
})

test('a title may exclaim or say how', () => {
  for (const title of ['The best lentil soup!', 'How to make lentil soup']) {
    assert.deepEqual(outline([title, '', ...ITEMS, '', ...STEPS]), { ...SOUP, title })
  }
})

test('a number after # is no hashtag, and a title outlives its hashtags', () => {
  const { title, items } = outline(['Lentil soup #2 #easy #vegan', ...ITEMS, 'spaghetti #5', ...STEPS])
  assert.deepEqual([title, items.at(-1)], ['Lentil soup #2', 'spaghetti #5'])
})

test('servings in the title are taken out', () => {
  const { title, baseServings, yieldText } = readRecipeText(plain.replace('soup', 'soup (serves 6)'))
  assert.deepEqual([title, baseServings, yieldText], ['Lentil soup', 6, null])
})

test('amounts on the lines below their foods', () => {
  assert.deepEqual(outline(['Ingredients', 'flour', '200 g', 'salt', 'eggs', '2']).items, [
    'flour 200 g',
    'salt',
    'eggs 2',
  ])
})

test('steps without full stops begin with their paragraph', () => {
  const steps = ['Mehl und Milch verrühren', '10 Minuten quellen lassen']
  assert.deepEqual(outline(['250 g Mehl', '1 l Milch', '', ...steps]).steps, steps)
})

test('equipment and notes go after the steps, wherever they stood', () => {
  const { ingredients, steps, stepSections } = readRecipeText(plain.replace('Method', 'Equipment\n1 pan\nMethod'))
  assert.deepEqual(
    [ingredients.length, steps, stepSections],
    [3, [...STEPS, '1 pan'], [{ title: 'Equipment', start: 2 }]],
  )
})

test('steps alone are steps', () => assert.deepEqual(outline(STEPS), { title: null, items: [], steps: STEPS }))

test('a list on the line of its heading is split', () => {
  assert.deepEqual(outline(['Ingredients: 2 eggs, 1,5 l milk (cold, whole), salt', 'Method: Whisk it all.']), {
    title: null,
    items: ['2 eggs', '1,5 l milk (cold, whole)', 'salt'],
    steps: ['Whisk it all.'],
  })
})

const FACTS = [
  ['Serves 4', { baseServings: 4, yieldText: null, totalMinutes: null }],
  ['Makes 12 muffins\nReady in 1 hr 10 min', { baseServings: 12, yieldText: '12 muffins', totalMinutes: 70 }],
  ['Serves 2 | Prep: 10 min | Cook: 25 min', { baseServings: 2, yieldText: null, totalMinutes: 35 }],
  ['Prep Time:\n5 mins\nTotal Time:\n50 mins\nServings:\n6', { baseServings: 6, yieldText: null, totalMinutes: 50 }],
  ['Prep 10 mins Cook 20 mins', { baseServings: null, yieldText: null, totalMinutes: 30 }],
  ['Total Time\n1 hour hr 5 minutes mins', { baseServings: null, yieldText: null, totalMinutes: 65 }],
  ['4 Portionen', { baseServings: 4, yieldText: null, totalMinutes: null }],
]

for (const [stated, facts] of FACTS) {
  test(`takes out ${JSON.stringify(stated)}`, () => {
    const lines = ['Lentil soup', stated, ...ITEMS, ...STEPS]
    const { baseServings, yieldText, totalMinutes } = readRecipeText(lines.join('\n'))
    assert.deepEqual({ baseServings, yieldText, totalMinutes }, facts)
    assert.deepEqual(outline(lines), SOUP)
  })
}

test('a step that speaks of portions or minutes stays a step', () => {
  const steps = ['Cook 10 minutes.', 'Divide into 4 portions.']
  const recipe = readRecipeText([...ITEMS, ...steps].join('\n'))
  assert.deepEqual([recipe.steps, recipe.baseServings, recipe.totalMinutes], [steps, null, null])
})

test('keeps group headings as headings', () => {
  const recipe = readRecipeText(`Plum tart
For the pastry
200 g flour
FILLING
6 plums

Glaze
2 tbsp jam
To serve:
cream

Pastry:
1. Rub the butter in.
2. Chill.
For the filling
1. Halve the plums.
Notes
Keeps for two days.`)
  assert.deepEqual(
    recipe.ingredients.map(({ section, name }) => `${section}: ${name}`),
    ['For the pastry: flour', 'FILLING: plums', 'Glaze: jam', 'To serve: cream'],
  )
  assert.deepEqual(recipe.steps, ['Rub the butter in.', 'Chill.', 'Halve the plums.', 'Keeps for two days.'])
  assert.deepEqual(recipe.stepSections, [
    { title: 'Pastry', start: 0 },
    { title: 'For the filling', start: 2 },
    { title: 'Notes', start: 3 },
  ])
})

test('joins hard-wrapped lines', () => {
  const first = ['Heat the oil in a wide pan and soften the onion for', '10 minutes, stirring now and then.', 'Season.']
  const steps = [first.join(' '), 'Serve hot.']
  assert.deepEqual(outline([...ITEMS, '', ...first, '', 'Serve hot.']).steps, steps)
  assert.deepEqual(outline([...ITEMS, `1. ${first.join('\n   ')}`, '2. Serve hot.']).steps, steps)
  assert.deepEqual(outline(['- 2 leeks, washed and', '  thinly sliced', '- salt']).items, [
    '2 leeks, washed and thinly sliced',
    'salt',
  ])
})

test('reads other languages', () => {
  const german = readRecipeText(
    'Pfannkuchen\nZutaten für 4 Personen\n250 g Mehl\n2 EL Öl\nZubereitung\nAlles verrühren.',
  )
  assert.deepEqual([german.title, german.baseServings, german.steps], ['Pfannkuchen', 4, ['Alles verrühren.']])
  assert.deepEqual(outline(['Crêpes', 'Pour 6 personnes', '3 œufs', 'Sel', 'Battre les œufs en omelette.']), {
    title: 'Crêpes',
    items: ['3 œufs', 'Sel'],
    steps: ['Battre les œufs en omelette.'],
  })
})

test('an empty text gives an empty recipe', () => {
  assert.deepEqual(readRecipeText(' \n\n'), {
    title: null,
    baseServings: null,
    yieldText: null,
    totalMinutes: null,
    ingredients: [],
    steps: [],
    stepSections: [],
  })
})

test('any text gives named ingredients, and sections that start at a step', () => {
  const known = fc.constantFrom(
    ...plain.split('\n'),
    'Notes',
    'Serves',
    '4',
    '1',
    '1.',
    '-',
    'Sauce:',
    'Ingredients: ,',
  )
  const property = fc.property(fc.array(fc.oneof(known, fc.string({ unit: 'grapheme' })), { maxLength: 20 }), lines => {
    const { ingredients, steps, stepSections } = readRecipeText(lines.join('\n'))
    assert.ok(ingredients.every(({ name }) => name.trim()) && steps.every(Boolean))
    assert.ok(stepSections.every(({ title, start }) => title && start < steps.length))
  })
  fc.assert(property, { seed: 4, numRuns: 1000 })
})

const amountsIn = ({ ingredients }) => ingredients.map(({ quantity, unit, name }) => [quantity, unit, name])

test('messages copied from a chat lose their stamps', () => {
  const recipe = readRecipeText(
    '[08/03/2027, 18:02] Mum: Fish pie\n[6:02 PM, 3/8/2027] Mum: 400 g cod\n1 kg potatoes\n' +
      '[08.03.27, 18:03:10] Mum: Poach the cod, top it with mash and bake.',
  )
  assert.equal(recipe.title, 'Fish pie')
  assert.deepEqual(amountsIn(recipe), [
    [400, 'g', 'cod'],
    [1, 'kg', 'potatoes'],
  ])
  assert.deepEqual(recipe.steps, ['Poach the cod, top it with mash and bake.'])
})

test('a Markdown table gives a line a row, whichever column holds the amount', () => {
  const tables = [
    '| Ingredient | Amount |\n|---|---|\n| Flour | 200 g |\n| Eggs | 2 |',
    '| Item | Amount | Notes |\n|---|---|---|\n| Flour | 200 g | any kind |\n| Eggs | 2 | |',
    '| Item | Amount | Unit |\n|---|---|---|\n| Flour | 200 | g |\n| Eggs | 2 | |',
    '| Qty | Unit | Item |\n| :-- | --- | --- |\n| 200 | g | Flour |\n| 2 | | Eggs |',
  ]
  for (const table of tables) {
    assert.deepEqual(amountsIn(readRecipeText(`## Ingredients\n\n${table}`)), [
      [200, 'g', 'Flour'],
      [2, null, 'Eggs'],
    ])
  }
})
