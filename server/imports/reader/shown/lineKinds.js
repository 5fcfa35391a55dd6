import { foldUnit } from '../../../../domain/ingredients/units.js'
import { foldText } from '../../../../domain/text.js'
import { headingRank, NO_HEADING } from '../page/elements.js'
import { HEADING_NAMES } from '../words/classNames.js'
import { NUTRIENT, OTHER_UNIT, STEP_NUMBER } from '../words/pageWords.js'

export const LONGEST_HEADING = 80
const LONGEST_INGREDIENT = 200
const SHORTEST_SENTENCE = 50
const OPENING = 24

const NUMBER = /[\d¼-¾⅐-⅞]/
// A number, perhaps after a bullet, but not "1. ", "50%" or "12:30".
const LEADING_AMOUNT = /^[^\p{L}\d¼-¾⅐-⅞]{0,3}(?:[¼-¾⅐-⅞]|\d+(?!\d|[.):] |[%:]))/u
const WORD_AFTER_NUMBER = /[\d¼-¾⅐-⅞][ -]?(\p{L}{1,20})/gu

export const hasNumber = text => NUMBER.test(text)

export const isUnit = word => OTHER_UNIT.test(foldText(word)) || foldUnit(word) !== null

export const hasLetter = text => /\p{L}/u.test(text)

export const startsWithAmount = text => LEADING_AMOUNT.test(text)

/** A number with a unit, anywhere in the text. */
export const hasMeasure = text => [...text.matchAll(WORD_AFTER_NUMBER)].some(([, word]) => isUnit(word))

export const startsWithMeasure = text => startsWithAmount(text) && hasMeasure(text.slice(0, OPENING))

export const hasAmount = text => startsWithAmount(text) || hasMeasure(text)

export const endsSentence = text => /[.!?。]["”)]?$/.test(text.slice(-2))

export function isSentence(text) {
  if (text.length > LONGEST_INGREDIENT) return true
  return text.length > SHORTEST_SENTENCE && endsSentence(text) && !startsWithMeasure(text)
}

export const isNutrient = text => text.length < LONGEST_INGREDIENT && NUTRIENT.test(foldText(text))

export const opensWith = (pattern, text) => pattern.test(foldText(text.slice(0, OPENING)))

export function withoutStepNumber(text) {
  const number = foldText(text.slice(0, OPENING)).match(STEP_NUMBER)?.[0] ?? ''
  return text.slice(number.length).trim()
}

/** Set apart as a heading by its tag, its class, bold type or a closing colon. */
export function looksLikeHeading(line) {
  if (line.text.length > LONGEST_HEADING) return false
  if (headingRank(line) < NO_HEADING || line.isBold || /[:：]$/.test(line.text)) return true
  return HEADING_NAMES.test(line.element.names) || HEADING_NAMES.test(line.block.names)
}
