import { foldText } from '../../../../domain/text.js'
import { shareOf, wordsOf } from '../page/text.js'
import { COOKING_WORD } from '../words/pageWords.js'

const STEM_LENGTH = 4
const SHORT_ALPHABETIC_WORD = /^(?:\d+|[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}]{1,3})$/u

/** The share of the ingredient lines that the method's words mention. Stems make up for inflection. */
export function usedShare(ingredientLines, methodWords) {
  const stems = new Set(methodWords.map(stemOf))
  const isUsed = word => stems.has(stemOf(word)) && !SHORT_ALPHABETIC_WORD.test(word)
  return shareOf(ingredientLines, line => wordsOf(line).some(isUsed))
}

export function cookingShare(steps) {
  return shareOf(steps, step => COOKING_WORD.test(foldText(step)))
}

function stemOf(word) {
  return word.slice(0, STEM_LENGTH)
}
