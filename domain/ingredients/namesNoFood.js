import { isFood } from '../aisles/aisleOf.js'
import { tokenize } from './tokens.js'
import { ARTICLES, PURPOSES } from './words/preparation.js'

const FOOTNOTE = /^\s*\*+\p{L}/u
const FEWEST_PROSE_WORDS = 15
const MOST_FOOD_WORDS = 8
const MOST_HEADING_WORDS = 4

/** Whether a line among the ingredients is a heading, a footnote or sentences of advice. */
export function namesNoFood({ rawText, quantity, name }) {
  if (quantity !== null) return false
  const line = rawText.replace(/\(.*?\)/g, '').trim()
  const isProse = line.endsWith('.') && line.split(' ').length >= FEWEST_PROSE_WORDS
  const opensWithFood = isFood(name) && name.split(' ').length <= MOST_FOOD_WORDS
  const isHeading = rawText.trimEnd().endsWith(':') || statesPurpose(name)
  return isHeading || (FOOTNOTE.test(line) && !isFood(name)) || (isProse && !opensWithFood)
}

/** "To serve" and "For the sauce", but not "for drizzling olive oil". */
function statesPurpose(name) {
  const words = tokenize(name)
  return PURPOSES.has(words, 0) && words.length <= MOST_HEADING_WORDS && (ARTICLES.has(words, 1) || !isFood(name))
}
