import { furtherFoods } from './furtherFoods.js'
import { listedFoods } from './listedFoods.js'
import { foldName } from './names.js'
import { namesNoFood } from './namesNoFood.js'
import { remembered } from './remembered.js'
import { shopName } from './shopName.js'
import { sizeOf } from './sizeOf.js'

// "1 lb 8 oz" and "1 kg 200 g", with how many of the small unit make the large one.
const SMALLER_PARTS = new Map([
  ['lb', [/^[\d ]+(?:lbs?|pounds?)\.?,? ?(\d{1,2}) ?(?:oz|ounces?)\b/i, 16]],
  ['kg', [/^[\d ]+kg,? ?(\d{1,3}) ?g\b/i, 1000]],
])

// Other ways of counting one thing, by unit and folded name.
const USUAL_COUNTS = new Map([
  ['stick celery', { unit: 'stalk' }],
  ['rib celery', { unit: 'stalk' }],
  ['strip bacon', { unit: 'slice' }],
  ['stalk spring onion', { unit: null }],
  ['stick cinnamon', { unit: null, name: 'cinnamon stick' }],
  ['null knoblauchzehe', { unit: 'clove', name: 'Knoblauch' }],
])

// A list reads every line again on each tick.
const recall = remembered(purchasesIn)

/**
 * What a line has one buy, as `{name, quantity, unit, size, category}`. That is nearly always one thing, at the upper
 * end of its range, but "2 eggs and 1 egg white" and "salt and pepper" are two, and a heading is none.
 */
export function purchasesOf(ingredient) {
  const { rawText, name, quantity, quantityMax, unit, note, category } = ingredient
  return recall([rawText, name, quantity, quantityMax, unit, note, category].join('\n'), ingredient)
}

function purchasesIn(_key, ingredient) {
  if (namesNoFood(ingredient)) return []
  const foods = listedFoods(ingredient) ?? [ingredient, ...furtherFoods(ingredient)]
  return foods.filter(food => !namesNoFood(food)).map(purchaseOf)
}

function purchaseOf(ingredient) {
  const { rawText, quantity, quantityMax, unit, category } = ingredient
  const name = shopName(ingredient)
  const most = quantityMax ?? quantity
  if (unit === 'dozen') return { name, quantity: (most ?? 1) * 12, unit: null, size: null, category }
  const [smallerPart, inOne] = SMALLER_PARTS.get(unit) ?? []
  const smaller = most === parseInt(rawText) && smallerPart?.exec(rawText)?.[1]

  return {
    name,
    quantity: smaller ? most + smaller / inOne : most,
    unit,
    size: sizeOf(ingredient),
    category,
    ...USUAL_COUNTS.get(`${unit} ${foldName(name)}`),
  }
}
