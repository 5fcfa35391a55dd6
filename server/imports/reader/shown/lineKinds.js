import { foldUnit } from '../../../../domain/ingredients/units.js'
import { headingKind } from '../../../../domain/recipeWords/headings.js'
import { foldText } from '../../../../domain/text.js'
import { closest, headingRank, lineCount, spans } from '../page/elements.js'
import { ASIDE_NAMES, HEADING_NAMES, INGREDIENT_NAMES } from '../words/classNames.js'
import { CARD_LABEL, CLOSING_HEADING, STEP_NUMBER } from '../words/pageWords.js'

const LONGEST_HEADING = 80
const ASIDE_TAGS = new Set(['aside', 'figcaption', 'footer', 'nav'])
const NUMBER = /[\d¼-¾⅐-⅞]/
const LEADING_AMOUNT = /^[^\p{L}\d¼-¾⅐-⅞]{0,3}(?:[¼-¾⅐-⅞]|\d+(?!\d|[.):] |[%:]))/u
const WORD_AFTER_NUMBER = /[\d¼-¾⅐-⅞][ -]?(\p{L}+)/gu

export const hasNumber = text => NUMBER.test(text)

export const startsWithAmount = text => LEADING_AMOUNT.test(text)

export function hasMeasure(text) {
  return [...text.matchAll(WORD_AFTER_NUMBER)].some(([, word]) => foldUnit(word))
}

export function isSentence(text) {
  return text.length > 200 || (text.length > 50 && /[.!?。]["”)]?$/.test(text) && !hasMeasure(text.slice(0, 16)))
}

export function withoutStepNumber(text) {
  const opening = text.slice(0, 24)
  const number = foldText(opening).match(STEP_NUMBER)?.[0] ?? ''
  return text.slice(number.length).trim()
}

/** Set apart as a heading by its tag, its class, bold type or a closing colon. */
export function looksLikeHeading(line) {
  if (line.text.length > LONGEST_HEADING) return false
  if (headingRank(line) < 7 || line.isBold || /[:：]$/.test(line.text)) return true
  return HEADING_NAMES.test(line.element.names) || HEADING_NAMES.test(line.block.names)
}

/** The part of a recipe page that a line opens: 'ingredients', 'steps', 'notes', 'other', or null. */
export function partOpenedBy(line) {
  if (line.opens === undefined) {
    const isClosing = () =>
      line.text.length < LONGEST_HEADING &&
      (looksLikeHeading(line) || !/[ \d]/.test(line.text)) &&
      CLOSING_HEADING.test(foldText(line.text))
    line.opens = headingKind(line.text) ?? (isClosing() ? 'other' : null)
  }
  return line.opens
}

/** A button, caption, advert or the like inside the stretch of page that begins at `firstLine`. */
export function isAside(line, anchor, part) {
  if (line.isControl || !/[\p{L}\p{N}]/u.test(line.text)) return true
  if (line.text.length < LONGEST_HEADING && CARD_LABEL.test(foldText(line.text))) return true
  const isAsideElement = element =>
    ASIDE_TAGS.has(element.tag) ||
    ASIDE_NAMES.test(element.names) ||
    (part === 'steps' &&
      INGREDIENT_NAMES.test(element.names) &&
      !closest(element.parent, e => false) &&
      line.text.length < 400 &&
      !/[.!]$/.test(line.text))
  const holdsAnchor = element => spans(element, anchor) && lineCount(element) > 1
  return !holdsAnchor(
    closest(line.element, element => !element.parent || holdsAnchor(element) || isAsideElement(element)),
  )
}
