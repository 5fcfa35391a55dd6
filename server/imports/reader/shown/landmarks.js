import { isCardLabel } from '../../../../domain/recipeWords/cardLabels.js'
import { headingKind } from '../../../../domain/recipeWords/headings.js'
import { foldText } from '../../../../domain/text.js'
import { closest, headingRank, lineCount, NO_HEADING, spans } from '../page/elements.js'
import { ASIDE_NAMES, COMMENT_NAMES, INGREDIENT_NAMES } from '../words/classNames.js'
import { CLOSING_HEADING } from '../words/pageWords.js'
import { endsSentence, looksLikeHeading } from './lineKinds.js'

const ASIDE_TAGS = new Set(['aside', 'figcaption', 'footer', 'nav'])
const ABOUT_TIME = /time|tijd|zeit|\d ?min/i
const LONGEST_PLAIN_HEADING = 35
const SHORTEST_TELLING_WORD = 7

const openedParts = new WeakMap()

/** The part of a recipe page that a line opens: 'ingredients', 'steps', 'notes', 'other', or null. */
export function partOpenedBy(line) {
  if (!mayOpenPart(line)) return null
  if (!openedParts.has(line)) openedParts.set(line, headingKind(line.text) ?? partByFirstWord(line) ?? otherPart(line))
  return openedParts.get(line)
}

function mayOpenPart(line) {
  if (line.isLink) return headingRank(line) < NO_HEADING
  return line.text.length <= LONGEST_PLAIN_HEADING || looksLikeHeading(line)
}

// "Ingredients topping", "Method: the day before"
function partByFirstWord(line) {
  if (headingRank(line) === NO_HEADING || ABOUT_TIME.test(line.text)) return null
  const [word] = line.text.split(' ')
  return word.length >= SHORTEST_TELLING_WORD ? headingKind(word) : null
}

function otherPart(line) {
  const standsAlone = looksLikeHeading(line) || !line.text.includes(' ')
  return standsAlone && CLOSING_HEADING.test(foldText(line.text)) ? 'other' : null
}

/** A button, caption, advert or the like within the part of the page that begins at the line `anchor`. */
export function isAside(line, anchor, part) {
  if (isControl(line) || !/[\p{L}\p{N}]/u.test(line.text) || isCardLabel(line.text)) return true
  // Some cards repeat under each step the ingredients that it uses.
  const mayBeReminder = part === 'steps' && !endsSentence(line.text)
  const isAsideElement = ({ tag, names }) =>
    ASIDE_TAGS.has(tag) || ASIDE_NAMES.test(names) || (mayBeReminder && INGREDIENT_NAMES.test(names))
  const holdsAnchor = element => !element.parent || (spans(element, anchor) && lineCount(element) > 1)
  return !holdsAnchor(closest(line.element, element => holdsAnchor(element) || isAsideElement(element)))
}

// Some lists make each ingredient a button, to be ticked off.
function isControl(line) {
  return line.isControl && !(line.block.tag === 'li' && lineCount(line.block) === 1)
}

/** In a menu, or in the readers' comments, which may hold recipes of their own. */
export function isOutsideContent(line) {
  const isOutside = ({ tag, names }) => tag === 'nav' || (tag !== 'body' && COMMENT_NAMES.test(names))
  return Boolean(closest(line.block, isOutside))
}
