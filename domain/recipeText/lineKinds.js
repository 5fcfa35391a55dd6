import { splitLine } from '../ingredients/splitLine.js'
import { opensGroup } from '../recipeWords/headings.js'
import { STAPLE, STEP_OPENING } from './words.js'

const MOST_HEADING_WORDS = 6
const FEWEST_SENTENCE_WORDS = 3
const FEWEST_PROSE_WORDS = 12
// German and Dutch put the verb last: "10 Minuten quellen lassen".
const OPENS_WITH_TIME = /^\d+(?: ?[-–] ?\d+)? (?:minuten|stunden?|uur) [a-z]/
const SENTENCE_END = /[.!?。]["”)]?$/

export const wordCount = line => line.text.split(' ').length

export const endsSentence = line => SENTENCE_END.test(line.text)

/** Whether the line opens with an amount, or closes with a measure as in "flour 200 g". */
export function hasAmount(line) {
  const { tokens, amount } = splitLine(line.text)
  if (amount.numbers.length === 0) return amount.written !== null
  const [{ at }] = amount.numbers
  // "A quick supper" and "One pot pasta" only look counted.
  if (tokens[at].isWord) return amount.written !== null && amount.written.unit.kind !== 'pack'
  return at < amount.foodEnd || (!STEP_OPENING.test(line.folded) && !endsSentence(line))
}

export function isStep(line) {
  // "1 Preheat the oven" is numbered without a stop.
  if (/^\d{1,2} /.test(line.text) && STEP_OPENING.test(line.folded.replace(/^\d+ /, ''))) return wordCount(line) > 3
  if (line.text.endsWith('。') || OPENS_WITH_TIME.test(line.folded)) return true
  // An ingredient may have whole sentences in its brackets.
  const bare = { text: line.text.replace(/(?!^) ?\(.*\)/, '') }
  const isLong = wordCount(bare) >= FEWEST_PROSE_WORDS
  if (hasAmount(line)) return endsSentence(bare) && line.marker !== 'bullet' && isLong
  if (STAPLE.test(line.folded.replace(/[.,]/g, '')) && !STEP_OPENING.test(line.folded)) return false
  const isSentence = endsSentence(line) && wordCount(line) >= FEWEST_SENTENCE_WORDS
  return isSentence || STEP_OPENING.test(line.folded) || isLong
}

/** Whether a line is a heading by its own looks: "For the sauce", "Topping:", "## Dough". */
export function isSubheading(line) {
  if (wordCount(line) > MOST_HEADING_WORDS || endsSentence(line) || /^\d/.test(line.text)) return false
  return line.marker === 'emphasis' || line.text.endsWith(':') || opensGroup(line.text)
}

/** Whether a line of an ingredient list is a heading by its place: a bare "Dressing" above its items. */
export function headsGroup(line, next) {
  if (!next || hasAmount(line)) return false
  if (isSubheading(line)) return true
  if (line.marker || wordCount(line) > MOST_HEADING_WORDS || !/^\p{Lu}/u.test(line.text)) return false
  if (STAPLE.test(line.folded)) return false
  const standsOut = line.text === line.text.toUpperCase() && next.text !== next.text.toUpperCase()
  return standsOut || next.marker === 'bullet' || (line.afterGap && !next.afterGap && hasAmount(next))
}

export const headingText = line => line.text.replace(/ ?:$/, '')
