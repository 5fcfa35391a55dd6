import { isFood, isListedFood } from '../aisles/aisleOf.js'
import { foldName } from './names.js'
import { parseIngredientLine } from './parseLine.js'
import { tokenize } from './tokens.js'
import { REMARK_STARTS } from './words/preparation.js'

const BETWEEN_FOODS = /,? (?:and|&) |, /i
const AMOUNT_OF_EACH = /^(.+?) each:? (?:of )?(.+)/i
const BETWEEN_SEASONINGS = /,? (?:and|&|\+|und|en|et|y|e|og|och) /i
const SALT = /^(?:salz|zout|sel|sale?)\b|\b(?:salt|salz|zout)(?: flakes)?$/i
const PEPPER = /^(?:poivre|pimi?enta|pepe)\b|\b(?:pepper|pfeffer|peper|peber|peppar)$/i
// "tomato and basil sauce"
const SHARES_LAST_WORD = /^\S+ (?:and|&) \S+ \S/i

/** The ingredients of a line that lists several foods, or null. */
export function listedFoods(ingredient) {
  if (!ingredient.rawText.includes(ingredient.name)) return null
  const line = ingredient.rawText.replace(/\(.*?\)/g, '')
  return knownFoods(line, ingredient) ?? saltAndPepper(line, ingredient)
}

function knownFoods(line, { name, quantity }) {
  const [, amount, shared] = AMOUNT_OF_EACH.exec(line) ?? []
  const parts = beforeRemarks((shared ?? line).split(BETWEEN_FOODS))
  const isOneFood =
    (quantity === null && SHARES_LAST_WORD.test(name)) || (BETWEEN_FOODS.test(name) && isListedFood(name))
  if (parts.length < 2 || isOneFood || / or /i.test(parts.join(' '))) return null

  const foods = parts.map(part => parseIngredientLine(shared ? `${amount} ${part}` : part))
  const isListed = food => isFood(food.name) && (food.quantity === null) === (quantity === null)
  // With amounts, a repeated food is a remark: "3 lemons, 1 lemon sliced".
  const isRepeated = new Set(foods.map(food => foldName(food.name))).size < foods.length
  return foods.every(isListed) && !isRepeated ? foods : null
}

function beforeRemarks(parts) {
  const remarkAt = parts.findIndex((part, at) => at > 0 && REMARK_STARTS.has(tokenize(part), 0))
  return remarkAt === -1 ? parts : parts.slice(0, remarkAt)
}

// The pair shares its measure, while a bare "1" before it is no amount of either.
function saltAndPepper(line, { name, quantity, quantityMax, unit }) {
  if (!SALT.test(name) && !PEPPER.test(name)) return null
  const foods = line.split(BETWEEN_SEASONINGS, 2).map(parseIngredientLine)
  if (foods.length < 2 || ![SALT, PEPPER].every(word => foods.some(food => word.test(food.name)))) return null
  if (foods[1].unit) return foods
  const amount = unit ? { quantity, quantityMax, unit } : { quantity: null }
  return foods.map(food => ({ ...food, ...amount }))
}
