import { isFood, isListedFood } from '../aisles/aisleOf.js'
import { foldName } from './names.js'
import { parseIngredientLine } from './parseLine.js'
import { remembered } from './remembered.js'
import { shopName } from './shopName.js'
import { sizeOf } from './sizeOf.js'
import { tokenize } from './tokens.js'
import { REMARK_STARTS } from './words/preparation.js'

const FURTHER_AMOUNT = /^(?:and|plus|\+|&) ?([\d¼-¾⅐-⅞].*?)(?: (?:for|to|more|extra|if|as|of)\b.*)?$/i
const FOOTNOTE = /^\s*\*+\p{L}/u
const BETWEEN_FOODS = /,? (?:and|&) |, /i
const AMOUNT_OF_EACH = /^(.*?[\d¼-¾].*?) each:? (?:of )?(.+)/i
const SALT_AND_PEPPER = /^(.*\bsalt),? (?:and|&|\+) (.*\bpepper)\b/i
// "1 lb 8 oz" and "1 kg 200 g", with how many of the small unit make the large one.
const SMALLER_PARTS = new Map([
  ['lb', [/^[\d ]+(?:lbs?|pounds?)\.?,? ?(\d{1,2}) ?(?:oz|ounces?)\b/i, 16]],
  ['kg', [/^[\d ]+kg,? ?(\d{1,3}) ?g\b/i, 1000]],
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
  const { rawText, quantity, name, note } = ingredient
  if (quantity === null && (rawText.trimEnd().endsWith(':') || (FOOTNOTE.test(rawText) && !isFood(name)))) return []
  const further = (note ?? '').split(', ').map(remark => FURTHER_AMOUNT.exec(remark)?.[1])
  const additions = further.filter(Boolean).map(words => furtherIngredient(words, ingredient))
  return (listedFoods(ingredient) ?? [ingredient, ...additions]).map(purchaseOf)
}

/** The ingredients of a line that lists several foods, or null. */
function listedFoods({ rawText, name, quantity, unit }) {
  if (!rawText.includes(name)) return null
  const line = rawText.replace(/\(.*?\)/g, '')
  const [, amount, shared] = AMOUNT_OF_EACH.exec(line) ?? []
  const seasonings = !shared && !unit && SALT_AND_PEPPER.exec(line)
  if (seasonings && !seasonings[1].includes(',')) {
    return seasonings.slice(1).map(part => ({ ...parseIngredientLine(part), quantity: null }))
  }

  const parts = (shared ?? line).split(BETWEEN_FOODS)
  if (parts.length < 2 || / or /i.test(line)) return null
  if (parts.some(part => REMARK_STARTS.has(tokenize(part), 0))) return null
  const foods = parts.map(part => parseIngredientLine(shared ? `${amount} ${part}` : part))
  const isListed = food => isFood(food.name) && (food.quantity === null) === (quantity === null)
  const isOneFood = BETWEEN_FOODS.test(name) && isListedFood(name)
  // With amounts, a repeated food is a remark: "3 lemons, 1 lemon sliced".
  const isRepeated = new Set(foods.map(food => foldName(food.name))).size < foods.length
  return foods.every(isListed) && !isOneFood && !isRepeated ? foods : null
}

// An amount that names no food of its own ("2 tbsp") is more of the line's.
function furtherIngredient(words, { name, unit, category }) {
  const alone = parseIngredientLine(words)
  if (alone.quantity !== null) return alone
  const more = parseIngredientLine(`${words} ${name}`)
  return { ...more, name, unit: more.unit ?? unit, category }
}

function purchaseOf(ingredient) {
  const { rawText, quantity, quantityMax, unit, category } = ingredient
  const name = shopName(ingredient.name)
  const most = quantityMax ?? quantity
  if (unit === 'dozen') return { name, quantity: (most ?? 1) * 12, unit: null, size: null, category }
  const [smallerPart, inOne] = SMALLER_PARTS.get(unit) ?? []
  const smaller = most !== null && smallerPart?.exec(rawText)?.[1]
  // Left as it is, the seasoning would share a row with "2 peppers".
  const isSeasoning = name.toLowerCase() === 'pepper' && (most === null || category === 'pantry')

  return {
    name: isSeasoning ? 'black pepper' : name,
    quantity: smaller ? most + smaller / inOne : most,
    unit,
    size: sizeOf(ingredient),
    category,
  }
}
