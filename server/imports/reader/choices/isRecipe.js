import { foldText } from '../../../../domain/text.js'
import { itemsOf } from '../lists.js'
import { shareOf } from '../page/text.js'
import { hasMeasure, hasNumber, isSentence, startsWithAmount } from '../shown/lineKinds.js'
import { COOKING_WORD } from '../words/pageWords.js'

/** Whether the lists amount to a recipe. The less the page's data vouches for them, the more they must prove. */
export function isRecipe({ stated, shown, ingredients, steps }) {
  const lines = itemsOf(ingredients)
  if (stated.ingredients.length > 0) return lines.length > 1 || steps.length > 0
  if (lines.length < 2 || shown.ingredients.linkShare > 0.8) return false
  const amounts = shareOf(lines, text => !isSentence(text) && (startsWithAmount(text) || hasMeasure(text)))
  const isLabelled = shown.ingredients.foundBy !== 'amounts'
  if (stated.title) return amounts >= (isLabelled ? 0.2 : 0.5)
  if (steps.length === 0) return false
  if (isLabelled && shown.steps.foundBy !== 'place') return amounts >= 0.3
  const cooks = shareOf(itemsOf(steps), text => COOKING_WORD.test(foldText(text)))
  return amounts >= (isLabelled ? 0.3 : 0.6) && lines.filter(hasMeasure).length >= (isLabelled ? 1 : 3) && cooks >= 0.5
}
