import { isFood, isListedFood } from '../aisles/aisleOf.js'
import { foldName } from './names.js'
import { parseIngredientLine } from './parseLine.js'
import { splitLine } from './splitLine.js'
import { tokenize } from './tokens.js'
import { PREPARATIONS, REMARK_STARTS } from './words/preparation.js'

const BETWEEN_FOODS = /,? (?:and|&|und|og|och) |, /i
const AMOUNT_OF_EACH = /^(.+?) each:? (?:of )?(.+)/i
const BETWEEN_SEASONINGS = /,? (?:and|&|\+|und|en|et|y|e|og|och) |(?<=[a-z]) ?\/ ?(?=[a-z])/i
const SALT = /^(?:salz|zout|sel|sale?)\b|\b(?:salt|salz|zout)(?: flakes)?$/i
const PEPPER = /^(?:poivre|pimi?enta|pepe)\b|\b(?:pepper|pfeffer|peper|peber|peppar)$/i
// "tomato and basil sauce"
const SHARES_LAST_WORD = /^\S+ (?:and|&) (\S+ \S.*)/i
const FEWEST_KNOWN_FOODS = 3
const MOST_UNKNOWN_WORDS = 2

/** The ingredients of a line that lists several foods, or null. */
export function listedFoods(ingredient) {
  if (!ingredient.rawText.includes(ingredient.name)) return null
  const line = ingredient.rawText.replace(/\(.*?\)/g, '')
  return knownFoods(line, ingredient) ?? saltAndPepper(line, ingredient)
}

function knownFoods(line, { name, quantity }) {
  const [, amount, shared] = AMOUNT_OF_EACH.exec(line) ?? []
  const parts = beforeRemarks((shared ?? line).split(BETWEEN_FOODS)).filter(hasName)
  const isOneFood = (quantity === null && sharesLastWord(name)) || (BETWEEN_FOODS.test(name) && isListedFood(name))
  if (parts.length < 2 || isOneFood || / or /i.test(parts.join(' '))) return null

  const foods = parts.map(part => parseIngredientLine(shared ? `${amount} ${part}` : part))
  const areAlike = foods.every(food => (food.quantity === null) === (quantity === null))
  // With amounts, a repeated food is a remark: "3 lemons, 1 lemon sliced".
  const isRepeated = new Set(foods.map(food => foldName(food.name))).size < foods.length
  return areAlike && areMostlyKnown(foods) && !isRepeated ? foods : null
}

// A preparation opens a food of its own: "rice and steamed broccoli".
function sharesLastWord(name) {
  const [, second] = SHARES_LAST_WORD.exec(name) ?? []
  return second !== undefined && !PREPARATIONS.has(tokenize(second), 0)
}

/** Among several known foods, a short unknown name with no amount is one too. */
function areMostlyKnown(foods) {
  const unknown = foods.filter(food => !isFood(food.name))
  const isAmongFoods = foods.length - unknown.length >= FEWEST_KNOWN_FOODS
  return unknown.every(
    ({ name, quantity }) => isAmongFoods && !quantity && name.split(' ').length <= MOST_UNKNOWN_WORDS,
  )
}

function beforeRemarks(parts) {
  const remarkAt = parts.findIndex((part, at) => at > 0 && REMARK_STARTS.has(tokenize(part), 0))
  return remarkAt === -1 ? parts : parts.slice(0, remarkAt)
}

// "chopped" and "optional" name nothing.
const hasName = (part, at) => at === 0 || splitLine(part).name.length > 0

// The pair shares its measure, while a bare "1" before it is no amount of either.
function saltAndPepper(line, { name, quantity, quantityMax, unit }) {
  if (!SALT.test(name) && !PEPPER.test(name)) return null
  const foods = line.split(BETWEEN_SEASONINGS, 2).map(parseIngredientLine)
  if (foods.length < 2 || ![SALT, PEPPER].every(word => foods.some(food => word.test(food.name)))) return null
  if (foods[1].unit) return foods
  const amount = unit ? { quantity, quantityMax, unit } : { quantity: null }
  return foods.map(food => ({ ...food, ...amount }))
}
