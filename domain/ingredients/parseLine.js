import { aisleOf } from '../aisles/aisleOf.js'
import { splitLine } from './splitLine.js'
import { stretchesOf } from './tokens.js'

const MOST_NAME_WORDS = 8
const OPTIONAL_PLURAL_OR_STOP = /\(\w{1,2}\)|\/e?n\b|\.$/g
const MARKS_AROUND_NOTE = /^[^\p{L}\p{N}~.+$€£]+|[ ,;:(/|–—-]+$/gu
const BARE_JOINING_WORD = /^(?:of|of an?|de|d['’]|di|x|and|or|the)?$/i
// "2% milk", "00 flour" and "5-spice" are names; any other figure in a name is likely an amount that was missed.
const STRAY_FIGURE = /(?:^|(?<![Tt]ype) |\()[1-9¼-¾⅐-⅞][\d.,/]{0,8}(?![\d.,/]| ?%|-)/
const SECOND_FOOD = /^(?:and|plus|\+|&) [\d¼-¾⅐-⅞]\S* (?!.*\b(?:for|to|more|extra)\b)/i

/** Reads "2 large onions, finely chopped" into its fields. A line that cannot be split becomes the name, whole. */
export function parseIngredientLine(rawText) {
  const { tokens, amount, name: nameIndexes } = splitLine(rawText)
  if (nameIndexes.length === 0) return keptWhole(rawText)

  const inName = new Set(nameIndexes)
  const name = stretchesOf(rawText, tokens, index => inName.has(index))
    .join(' ')
    .replace(OPTIONAL_PLURAL_OR_STOP, '')
  const [least, most] = amount.numbers
  const inAmount = index =>
    isWithin(index, least?.at, (most ?? least)?.next) || isWithin(index, amount.written?.at, amount.written?.next)
  const unit = amount.written?.unit.name ?? null
  const note = noteFrom(stretchesOf(rawText, tokens, index => !inName.has(index) && !inAmount(index)))
  const quantities = { quantity: least?.value ?? null, quantityMax: most?.value ?? null }
  return { rawText, ...quantities, unit, name, note, category: aisleOf(name, { ...quantities, unit, note }) }
}

/** Whether a person should check how a line was read before it reaches the shopping list. */
export function isDoubtful({ rawText, name, note }) {
  return (
    !/\p{L}/u.test(name) ||
    STRAY_FIGURE.test(name) ||
    name.split(' ').length > MOST_NAME_WORDS ||
    rawText.trimEnd().endsWith(':') ||
    SECOND_FOOD.test(note ?? '')
  )
}

const isWithin = (index, at, next) => index >= at && index < next

function keptWhole(rawText) {
  const name = rawText.trim() || rawText
  return { rawText, quantity: null, quantityMax: null, unit: null, name, note: null, category: aisleOf(name) }
}

function noteFrom(stretches) {
  const remarks = stretches
    .flatMap(stretch => stretch.split(/[()[\]]/))
    .map(remark => remark.replace(MARKS_AROUND_NOTE, ''))
    .filter(remark => remark !== '.' && !BARE_JOINING_WORD.test(remark))
  return remarks.join(', ') || null
}
