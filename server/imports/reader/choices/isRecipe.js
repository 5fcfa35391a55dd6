import { itemsOf, wordsOfList } from '../lists.js'
import { shareOf } from '../page/text.js'
import { cookingShare, usedShare } from '../shown/evidence.js'
import { hasAmount, hasMeasure, hasNumber, isSentence, startsWithAmount } from '../shown/lineKinds.js'

const LONGEST_PLAIN_LINE = 60
const PRICE = /^\W*[$€£¥] ?\d|\d ?[$€£]$|[$€£]\d[\d.,]*$/
// "Butter: I always use unsalted", as in the notes that a blog post gives on its ingredients.
const REMARK = /^[^:–]{2,40}(?::| –|-) .{20}/

/** Whether the lists amount to a recipe. The less the page's data vouches for them, the more they must prove. */
export function isRecipe({ stated, shown, ingredients, steps }) {
  const lines = itemsOf(ingredients)
  if (stated.ingredients.length > 0) return lines.length > 1 || (lines.length === 1 && steps.length > 0)
  if (!readsAsIngredients(lines, shown.ingredients)) return false
  if (stated.title && shown.ingredients.foundBy !== 'amounts') return true
  return steps.length > 0 && readsAsMethod(steps, lines, shown)
}

function readsAsIngredients(lines, list) {
  if (lines.length < 2 || lines.some(line => PRICE.test(line))) return false
  if (shareOf(lines, isProse) >= 0.4) return false
  if (list.foundBy !== 'amounts')
    return shareOf(lines, hasNumber) >= 0.2 && (list.linkShare < 0.8 || lines.some(hasMeasure))
  return shareOf(lines, hasAmount) >= 0.5 && lines.filter(hasMeasure).length >= 2 && lines.length >= 3
}

function isProse(line) {
  return !startsWithAmount(line) && (line.length > LONGEST_PLAIN_LINE || isSentence(line) || REMARK.test(line))
}

function readsAsMethod(steps, lines, shown) {
  const used = usedShare(lines, wordsOfList(steps))
  const cooks = cookingShare(itemsOf(steps)) >= 0.5
  const labels = [shown.ingredients, shown.steps].filter(list => ['heading', 'name'].includes(list?.foundBy)).length
  // "Mix all the ingredients" names none of them.
  if (labels === 2) return used >= 0.3 || (cooks && lines.length > 3 && shareOf(lines, hasMeasure) >= 0.4)
  return labels === 1 ? used >= 0.6 || (used >= 0.3 && cooks) : used >= 0.5 && cooks
}
