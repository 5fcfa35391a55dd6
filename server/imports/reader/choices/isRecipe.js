import { itemsOf, wordsOfList } from '../lists.js'
import { shareOf } from '../page/text.js'
import { cookingShare, usedShare } from '../shown/evidence.js'
import { hasAmount, hasMeasure, hasNumber, isSentence, isUnit, startsWithAmount } from '../shown/lineKinds.js'
import { isLabelled } from '../shown/stretches.js'

const LONGEST_PLAIN_LINE = 60
const FEWEST_UNLABELLED_LINES = 3
const PRICE = /^\W{0,3}[$€£¥] ?\d|\d ?[$€£]$|[$€£]\d[\d.,]{0,9}$/
const WORD_AFTER_WEIGHT = /^(?:\d+[.,]\d+|[3-9]\d|\d{3}) (\p{L}+)/u
// "Butter: I always use unsalted", as in the notes that a blog post gives on its ingredients.
const REMARK = /^[^:–]{2,40}(?::| –|-) .{20}/

/** Whether the lists amount to a recipe. The less the page's data vouches for them, the more they must prove. */
export function isRecipe({ stated, shown, ingredients, steps }) {
  const lines = itemsOf(ingredients)
  if (stated.ingredients.length > 0) return lines.length > 1 || (lines.length === 1 && steps.length > 0)
  if (lines.length < 2 || !readsAsIngredients(lines, shown.ingredients)) return false
  if (stated.title && isLabelled(shown.ingredients)) return steps.length > 0 || lines.some(hasMeasure)
  return steps.length > 0 && readsAsMethod(steps, lines, shown)
}

function readsAsIngredients(lines, list) {
  if (shareOf(lines, line => PRICE.test(line)) > 0.2 || shareOf(lines, isProse) >= 0.4) return false
  const measures = lines.filter(hasMeasure).length
  if (lostItsUnits(lines)) return false
  if (isLabelled(list)) return shareOf(lines, hasNumber) >= 0.2 && (list.linkShare < 0.8 || measures > 0)
  return lines.length >= FEWEST_UNLABELLED_LINES && measures >= 2 && shareOf(lines, hasAmount) >= 0.5
}

// "250 bacon", "0.75 leek": the page leaves its units to a script. A unit that we do not know would recur.
function lostItsUnits(lines) {
  const words = lines.flatMap(line => line.match(WORD_AFTER_WEIGHT)?.[1] ?? [])
  return new Set(words.filter(word => !isUnit(word))).size >= Math.max(4, words.length * 0.7)
}

function isProse(line) {
  return !startsWithAmount(line) && (line.length > LONGEST_PLAIN_LINE || isSentence(line) || REMARK.test(line))
}

// A method speaks of its ingredients and of cooking.
function readsAsMethod(steps, lines, shown) {
  const used = usedShare(lines, wordsOfList(steps))
  const cooking = cookingShare(itemsOf(steps))
  const cooks = cooking >= 0.5
  const labels = [shown.ingredients, shown.steps].filter(list => list && isLabelled(list)).length
  if (cooking === 0 && lines.filter(hasMeasure).length < 2) return false
  if (lines.length < FEWEST_UNLABELLED_LINES) return labels === 2 && used === 1
  // "Mix all the ingredients" names none of them.
  if (labels === 2) return used >= 0.4 || (cooks && lines.length > 3 && shareOf(lines, hasMeasure) >= 0.4)
  if (labels === 1) return cooks ? used >= 0.4 : used >= 0.6 && steps.length > 1
  return cooks && used >= 0.5
}
