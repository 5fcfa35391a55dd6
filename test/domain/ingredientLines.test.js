import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import fc from 'fast-check'

import { toIngredient } from '../../domain/ingredients/ingredient.js'
import { isDoubtful, parseIngredientLine } from '../../domain/ingredients/parseLine.js'
import { scaleLine } from '../../domain/ingredients/scaling.js'
import { LIMITS } from '../../domain/limits.js'

// Each row is a line, its quantity (or both ends of its range), unit and name, and its note where that is the point.
const LINES = {
  numbers: [
    ['200 g flour', 200, 'g', 'flour', null],
    ['1/3 cup oil', 1 / 3, 'cup', 'oil'],
    ['0.33 cup oil', 1 / 3, 'cup', 'oil'],
    ['0.33 l beer', 0.33, 'l', 'beer'],
    ['1 1/2 cups milk', 1.5, 'cup', 'milk'],
    ['1-1/2 cups milk', 1.5, 'cup', 'milk'],
    ['1 - 1/2 cups milk', 1.5, 'cup', 'milk'],
    ['1 and ½ cups milk', 1.5, 'cup', 'milk'],
    ['11/2 cups milk', 1.5, 'cup', 'milk'],
    ['1,5 kg potatoes', 1.5, 'kg', 'potatoes'],
    ['1,250 kg potatoes', 1.25, 'kg', 'potatoes'],
    ['1,000 g potatoes', 1000, 'g', 'potatoes'],
    ['1.250 g Kartoffeln', 1250, 'g', 'Kartoffeln'],
    ['1 000 ml stock', 1000, 'ml', 'stock'],
    ['.5 tsp salt', 0.5, 'tsp', 'salt'],
    [',5 l Milch', 0.5, 'l', 'Milch'],
    ['3 and a half cups oats', 3.5, 'cup', 'oats'],
    ['two and a quarter cups oats', 2.25, 'cup', 'oats'],
    ['1 e meia xícara de leite', 1.5, 'cup', 'leite'],
    ['1. 200 g flour', 200, 'g', 'flour'],
    ['2) 3 eggs', 3, null, 'eggs'],
    ['Two leeks', 2, null, 'leeks'],
    ['half a lemon', 0.5, null, 'lemon'],
    ['about 3 carrots', 3, null, 'carrots', 'about'],
  ],
  ranges: [
    ['2-3 tbsp honey', [2, 3], 'tbsp', 'honey'],
    ['½ to ¾ cup rice', [0.5, 0.75], 'cup', 'rice'],
    ['200g–250g pasta', [200, 250], 'g', 'pasta'],
    ['1-11/2 lb lamb', [1, 1.5], 'lb', 'lamb'],
    ['1 or 2 chillies', [1, 2], null, 'chillies'],
  ],
  units: [
    ['20 grams oats', 20, 'g', 'oats'],
    ['2 leeks', 2, null, 'leeks'],
    ['  • 20\u00a0Grams  OATS ', 20, 'g', 'OATS', null],
    ['1 T sugar', 1, 'tbsp', 'sugar'],
    ['1 t sugar', 1, 'tsp', 'sugar'],
    ['4 fl. oz. cream', 4, 'fl oz', 'cream'],
    ['2 heaped tbsp of cocoa', 2, 'tbsp', 'cocoa', 'heaped'],
    ['Pinch of salt', null, 'pinch', 'salt'],
    ['a few sprigs of thyme', null, 'sprig', 'thyme'],
    ['3 garlic cloves, crushed', 3, 'clove', 'garlic', 'crushed'],
    ['8 spears asparagus', 8, 'spear', 'asparagus'],
    ['2 St Louis racks', 2, null, 'St Louis racks'],
    ['5 cc vanilla extract', 5, 'ml', 'vanilla extract'],
    ['2.5 cc salt', 2.5, 'ml', 'salt'],
    ['200cc milk', 200, 'ml', 'milk'],
    ['4 cloves', 4, null, 'cloves'],
    ['2 rib eye steaks', 2, null, 'rib eye steaks'],
    ['2 cinnamon sticks', 2, null, 'cinnamon sticks'],
  ],
  'packs and restated amounts': [
    ['1 (400 g) can tomatoes', 1, 'can', 'tomatoes', '400 g'],
    ['2 x 400g tins chopped tomatoes', 2, 'can', 'chopped tomatoes'],
    ['1, 12 oz jar of salsa', 1, 'jar', 'salsa'],
    ['2-14 oz cans chickpeas', 2, 'can', 'chickpeas'],
    ['400g tin of chickpeas', 1, 'can', 'chickpeas', '400g'],
    ['2-inch piece of ginger', 1, 'piece', 'ginger'],
    ['4 (6 oz) salmon fillets', 4, null, 'salmon fillets', '6 oz'],
    ['1 cup (200 g) rice', 1, 'cup', 'rice', '200 g'],
    ['1kg/2lb 4oz plums', 1, 'kg', 'plums'],
    ['1 cup plus 2 tbsp flour', 1, 'cup', 'flour', 'plus 2 tbsp'],
  ],
  'amounts elsewhere in the line': [
    ['cream 0,25 l', 0.25, 'l', 'cream', null],
    ['Butter: 2 tbsp', 2, 'tbsp', 'Butter'],
    ['flour (200 g)', 200, 'g', 'flour'],
    ['eggs x2', 2, null, 'eggs'],
    ['Juice of ½ lemon', 0.5, null, 'lemon', 'Juice of'],
    ['Dressing: 3 tbsp oil', 3, 'tbsp', 'oil'],
    ['To serve: 2 tbsp yogurt', 2, 'tbsp', 'yogurt', 'To serve'],
  ],
  'figures that are no amount': [
    ['2% milk', null, null, '2% milk'],
    ['5-spice powder', null, null, '5-spice powder'],
    ['500 g 00 flour', 500, 'g', '00 flour'],
    ['Weizenmehl Type 405', null, null, 'Weizenmehl Type 405'],
    ['A4 paper', null, null, 'A4 paper'],
    ['half and half', null, null, 'half and half'],
    ['rice, cooked in 2 cups of stock', null, null, 'rice'],
  ],
  'what one buys': [
    ['2 large onions, finely chopped', 2, null, 'onions', 'large, finely chopped'],
    ['1 cup peeled and diced carrots', 1, 'cup', 'carrots', 'peeled and diced'],
    ['50 g butter melted', 50, 'g', 'butter', 'melted'],
    ['2 boneless, skinless chicken thighs', 2, null, 'boneless skinless chicken thighs'],
    ['1 cup fresh or frozen peas', 1, 'cup', 'peas', 'fresh or frozen'],
    ['freshly ground black pepper, to taste', null, null, 'black pepper'],
    ['2 ripe red, yellow or green peppers', 2, null, 'ripe peppers'],
    ['1 tsp ground cumin', 1, 'tsp', 'ground cumin'],
    ['500 g minced beef', 500, 'g', 'minced beef'],
    ['1 small-diced onion', 1, null, 'onion'],
    ['Any mustard. We like it hot', null, null, 'Any mustard'],
    ['oil for frying', null, null, 'oil', 'for frying'],
  ],
  'two foods': [
    ['salt and pepper', null, null, 'salt and pepper'],
    ['1 l chicken or vegetable stock', 1, 'l', 'chicken or vegetable stock'],
    ['1 vanilla pod or 2 tsp extract', 1, null, 'vanilla pod', 'or 2 tsp extract'],
    ['2 eggs and 1 yolk', 2, null, 'eggs', 'and 1 yolk'],
  ],
  'other languages': [
    ['2 EL gehackte Petersilie', 2, 'tbsp', 'Petersilie'],
    ['1 Prise(n) Salz', 1, 'pinch', 'Salz'],
    ['2 Stück Zwiebeln', 2, null, 'Zwiebeln'],
    ['2 teentjes knoflook', 2, 'clove', 'knoflook'],
    ["3 c. à soupe d'huile d'olive", 3, 'tbsp', "huile d'olive"],
    ['2 gousses d’ail hachées', 2, 'clove', 'ail'],
    ['Oeuf(s) : 2', 2, null, 'Oeuf'],
    ['1 cucharadita de comino', 1, 'tsp', 'comino'],
    ['2 colheres (sopa) de azeite', 2, 'tbsp', 'azeite'],
    ['Zucchero 100 g', 100, 'g', 'Zucchero'],
    ['1 cc de sel', 1, 'tsp', 'sel'],
    ['3 pièce(s) Carotte', 3, null, 'Carotte'],
    ['2 tomates medianos', 2, null, 'tomates', 'medianos'],
    ['2 ss olje', 2, 'tbsp', 'olje'],
    ['cukier 2 łyżki', 2, 'tbsp', 'cukier'],
    ['Мука — 200 г', 200, 'g', 'Мука'],
    ['sale q.b.', null, null, 'sale'],
  ],
  'kept whole': [
    ['200 g', null, null, '200 g'],
    ['???', null, null, '???'],
    ['砂糖', null, null, '砂糖'],
  ],
}

for (const [kind, rows] of Object.entries(LINES)) {
  describe(kind, () => {
    for (const [rawText, numbers, unit, name, note] of rows) {
      test(rawText, () => {
        const [quantity, quantityMax = null] = [numbers].flat()
        const parsed = parseIngredientLine(rawText)
        const expected = { rawText, quantity, quantityMax, unit, name, ...(note !== undefined && { note }) }
        assert.deepEqual(parsed, { ...parsed, ...expected })
      })
    }
  })
}

test('points out the lines that a person should check', () => {
  const doubtful = ['200 g', 'For the sauce:', '2 eggs and 1 yolk', 'cebula 1 główka', '???']
  const clear = ['200 g flour', 'salt and pepper', '1 cup 2% milk', '50 g butter, plus 1 tbsp for the tin']
  assert.deepEqual(
    [...doubtful, ...clear].filter(line => isDoubtful(parseIngredientLine(line))),
    doubtful,
  )
})

describe('toIngredient', () => {
  test('parses a line and keeps its section', () => {
    const { name, category, section } = toIngredient({ rawText: '200 g flour', section: 'Dough' })
    assert.deepEqual([name, category, section], ['flour', 'pantry', 'Dough'])
  })

  test('keeps given fields, folds the unit and writes the line', () => {
    assert.deepEqual(toIngredient({ quantity: 1.5, unit: 'Cups', name: ' chopped leeks ', note: 'washed' }), {
      rawText: '1½ cups chopped leeks, washed',
      quantity: 1.5,
      quantityMax: null,
      unit: 'cup',
      name: 'chopped leeks',
      note: 'washed',
      category: 'produce',
      section: null,
    })
  })

  test("keeps a unit of the user's own, a given line and a chosen aisle", () => {
    const fields = { rawText: 'two mugs of tea', quantity: 2, unit: 'mugs', name: 'tea', category: 'other' }
    assert.deepEqual(toIngredient(fields), { ...fields, quantityMax: null, note: null, section: null })
  })
})

describe('any line', () => {
  const words = Object.values(LINES).flatMap(rows => rows.flatMap(([line]) => line.split(' ')))
  const piece = fc.oneof(
    fc.constantFrom(...words, '(', ')', '/', '0', '9999999'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  )
  const anyLine = fc
    .tuple(fc.array(piece, { minLength: 1, maxLength: 10 }), fc.constantFrom(' ', ' ', ''))
    .map(([pieces, gap]) => pieces.join(gap))
    .filter(line => line.trim())
  const holds = check => fc.assert(fc.property(anyLine, check), { seed: 4, numRuns: 5000 })
  const scaled = (line, factor) =>
    scaleLine(parseIngredientLine(line), factor, 'en')
      .map(run => run.text)
      .join('')

  test('has a name, and a quantity that a recipe can hold', () => {
    holds(line => {
      const { rawText, name, quantity, quantityMax } = parseIngredientLine(line)
      assert.equal(rawText, line)
      assert.ok(name.trim())
      assert.ok(quantity === null || (quantity > 0 && quantity <= LIMITS.quantity))
      assert.ok(quantityMax === null || (quantityMax > quantity && quantityMax <= LIMITS.quantity))
    })
  })

  const lettersOf = line => line.replace(/\P{L}/gu, '')

  test('keeps its words when it is not scaled', () => holds(line => lettersOf(scaled(line, 1)) === lettersOf(line)))

  test('keeps its ending when it is scaled', () =>
    holds(line => scaled(`${line}; see below`, 3).endsWith('; see below')))

  test('is read no further than the longest allowed line, which bounds the work', () => {
    for (const run of ['1', '1 ', '1/', '(', 'very ', 'a', ' ', '1 g/', '-']) {
      const start = `2 cups ${run.repeat(LIMITS.ingredientLineLength)}`
      const { note, quantity } = parseIngredientLine(start)
      const longer = parseIngredientLine(start + run.repeat(100_000))
      assert.deepEqual([longer.note, longer.quantity], [note, quantity])
    }
  })
})
