import { isFood, isListedFood } from '../aisles/aisleOf.js'
import { foldName } from './names.js'
import { parseIngredientLine } from './parseLine.js'
import { tokenize } from './tokens.js'
import { REMARK_STARTS } from './words/preparation.js'

const BETWEEN_FOODS = /,? (?:and|&) |, /i
const AMOUNT_OF_EACH = /^(.+?) each:? (?:of )?(.+)/i
const BETWEEN_SEASONINGS = /,? (?:and|&|\+|und|en|et|y|e|og|och) /i
const SALT = /\b(?:salt|salz|zout|sel|sale?)\b/i
const PEPPER = /\b(?:pepper|pfeffer|peper|poivre|pimi?enta|pepe|peber|peppar)\b/i

/** The ingredients of a line that lists several foods, or null. */
export function listedFoods(ingredient) {
  if (!ingredient.rawText.includes(ingredient.name)) return null
  const line = ingredient.rawText.replace(/\(.*?\)/g, '')
  const [, amount, shared] = AMOUNT_OF_EACH.exec(line) ?? []
  const parts = beforeRemarks((shared ?? line).split(BETWEEN_FOODS))
  const foods = parts.map(part => parseIngredientLine(shared ? `${amount} ${part}` : part))
  return !/ or /i.test(parts.join(' ')) && areSeparateFoods(foods, ingredient) ? foods : saltAndPepper(line, ingredient)
}

function beforeRemarks(parts) {
  const remarkAt = parts.findIndex(part => REMARK_STARTS.has(tokenize(part), 0))
  return remarkAt === -1 ? parts : parts.slice(0, remarkAt)
}

function areSeparateFoods(foods, { name, quantity }) {
  const isListed = food => isFood(food.name) && (food.quantity === null) === (quantity === null)
  const isOneFood = BETWEEN_FOODS.test(name) && isListedFood(name)
  // With amounts, a repeated food is a remark: "3 lemons, 1 lemon sliced".
  const isRepeated = new Set(foods.map(food => foldName(food.name))).size < foods.length
  return foods.length > 1 && foods.every(isListed) && !isOneFood && !isRepeated
}

// The pair shares its measure, while a bare "1" before it is no amount of either.
function saltAndPepper(line, { name, quantity, quantityMax, unit }) {
  const foods = line.split(BETWEEN_SEASONINGS).slice(0, 2).map(parseIngredientLine)
  const seasoningOf = text => [SALT, PEPPER].findIndex(word => word.test(text))
  const isPair =
    foods
      .map(food => seasoningOf(food.name))
      .sort()
      .join() === '0,1' && seasoningOf(name) !== -1
  // "salt and pepper squid"
  if (!isPair || foods.some(food => food.category === 'meat')) return null
  if (foods[1].unit) return foods
  const amount = unit ? { quantity, quantityMax, unit } : { quantity: null }
  return foods.map(food => ({ ...food, ...amount }))
}
