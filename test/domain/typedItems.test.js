import assert from 'node:assert/strict'
import { test } from 'node:test'

import { readTypedItems } from '../../domain/list/typedItems.js'

const plain = name => [null, null, name]

const CASES = {
  foil: [plain('foil')],
  '  2 L  Milk ': [[2, 'l', 'Milk']],
  'milk 1,5 l': [[1.5, 'l', 'milk']],
  '100g flour': [[100, 'g', 'flour']],
  'eggs x6': [[6, null, 'eggs']],
  '2-3 lemons': [[3, null, 'lemons']],
  '2 large onions': [[2, null, 'onions (large)']],
  'grated cheese': [plain('grated cheese')],
  'bin bags (large, black)': [plain('bin bags (large, black)')],
  'tea, the strong one': [plain('tea, the strong one')],
  'WD-40': [plain('WD-40')],
  '60W bulb': [plain('60W bulb')],
  water: [plain('water')],
  'milk, 6 eggs': [plain('milk'), [6, null, 'eggs']],
  'milk, foil': [plain('milk'), plain('foil')],
  '2 l oat milk, bin bags': [[2, 'l', 'oat milk'], plain('bin bags')],
  'foil,soap, candles,': [plain('foil'), plain('soap'), plain('candles')],
  'Shopping list\r\n\r\n- [ ] foil\r\nDairy:\r\n• 2 l milk\r\n': [plain('foil'), [2, 'l', 'milk']],
  '1. foil\n2. soap': [plain('foil'), plain('soap')],
  ' \n ': [],
}

for (const [typed, expected] of Object.entries(CASES)) {
  test(`typed items: ${JSON.stringify(typed)}`, () => {
    assert.deepEqual(
      readTypedItems(typed).map(({ quantity, unit, name }) => [quantity, unit, name]),
      expected,
    )
  })
}
