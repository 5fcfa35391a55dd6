import { isFood } from '../aisles/aisleOf.js'
import { listedFoods } from './listedFoods.js'
import { foldName, nameForCount } from './names.js'
import { parseIngredientLine } from './parseLine.js'
import { remembered } from './remembered.js'
import { shopName } from './shopName.js'
import { sizeOf } from './sizeOf.js'

const FURTHER_AMOUNT = /^(?:and|plus|\+|&) ?([\d¼-¾⅐-⅞].*?)(?: (?:for|to|more|extra|if|as|of)\b.*)?$/i
const FOOTNOTE = /^\s*\*+\p{L}/u
const FEWEST_PROSE_WORDS = 15
const MOST_FOOD_WORDS = 8
const BARE_PART = /^(?:juice|zest|whites?)$/i
// "1 lb 8 oz" and "1 kg 200 g", with how many of the small unit make the large one.
const SMALLER_PARTS = new Map([
  ['lb', [/^[\d ]+(?:lbs?|pounds?)\.?,? ?(\d{1,2}) ?(?:oz|ounces?)\b/i, 16]],
  ['kg', [/^[\d ]+kg,? ?(\d{1,3}) ?g\b/i, 1000]],
])

// Other ways of counting one thing, by unit and folded name.
const USUAL_COUNTS = new Map([
  ['stick celery', { unit: 'stalk' }],
  ['rib celery', { unit: 'stalk' }],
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
  const further = (ingredient.note ?? '').split(', ').map(remark => FURTHER_AMOUNT.exec(remark)?.[1])
  const additions = further.filter(Boolean).map(words => furtherIngredient(words, ingredient))
  return (listedFoods(ingredient) ?? [ingredient, ...additions]).map(purchaseOf)
}

// A heading, a footnote, or sentences of advice among the ingredients.
function namesNoFood({ rawText, quantity, name }) {
  if (quantity !== null) return false
  const line = rawText.replace(/\(.*?\)/g, '').trim()
  const isProse = line.endsWith('.') && line.split(' ').length >= FEWEST_PROSE_WORDS
  const opensWithFood = isFood(name) && name.split(' ').length <= MOST_FOOD_WORDS
  return rawText.trimEnd().endsWith(':') || (FOOTNOTE.test(line) && !isFood(name)) || (isProse && !opensWithFood)
}

// An amount that names no food of its own ("2 tbsp") is more of the line's.
function furtherIngredient(words, { name, unit, category }) {
  const alone = parseIngredientLine(words)
  // The "½ cup juice" after "lemon zest", and the "1 white" after "2 eggs".
  const whole = nameForCount(name.replace(/ (?:juice|zest|yolks?)$/i, ''), 1)
  if (BARE_PART.test(alone.name)) return { ...alone, name: `${whole} ${alone.name}`, category }
  if (alone.quantity !== null) return alone
  const more = parseIngredientLine(`${words} ${name}`)
  return { ...more, name, unit: more.unit ?? unit, category }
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
