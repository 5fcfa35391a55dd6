import { isFood } from '../aisles/aisleOf.js'
import { LIMITS } from '../limits.js'
import { findAmount } from './findAmount.js'
import { findFood } from './findFood.js'
import { tokenize } from './tokens.js'
import { LABELS, OPENING_REMARKS, PURPOSES } from './words/preparation.js'

const MOST_PURPOSE_WORDS = 3

/**
 * The parts of a line, by token: its `amount` (see findAmount) and the indexes of the `name`.
 * The name is empty where the line cannot be split.
 */
export function splitLine(line) {
  const text = line.slice(0, LIMITS.ingredientLineLength)
  const parts = partsOf(tokenize(text))
  if (parts.name.length > 0 && !parts.isUnitAsFood) return parts
  // Brackets that are never closed, or that hold the food, are read as spaces.
  const unbracketed = text.includes('(') && partsOf(tokenize(text.replace(/[()]/g, ' ')))
  return unbracketed && isFood(unbracketed.name.map(at => unbracketed.tokens[at].key).join(' ')) ? unbracketed : parts
}

function partsOf(tokens) {
  const amount = findAmount(tokens, contentStart(tokens))
  const food = findFood(tokens, amount)
  if (food.indexes.length > 0) {
    return { tokens, amount: { ...amount, written: food.written ?? amount.written }, name: food.indexes }
  }
  // With nothing after it, what looked like a unit is the food: "4 cloves".
  const unit = amount.written?.unit
  const isUnitAsFood = Boolean(unit?.name) && (unit.kind === 'piece' || isFood(unit.name))
  return { tokens, amount: { ...amount, written: null }, name: isUnitAsFood ? [amount.written.at] : [], isUnitAsFood }
}

/** Past a bullet or "1.", and past a label such as "To serve:". */
function contentStart(tokens) {
  const first = tokens.findIndex(token => token.isWord || token.value !== null)
  if (first === -1) return tokens.length
  if (tokens[first].value > 0 && ['.', ')'].includes(tokens[first + 1]?.key) && tokens[first + 2]?.value > 0)
    return first + 2
  const next = labelEnd(tokens, first)
  return next < tokens.length ? next : first
}

function labelEnd(tokens, at) {
  const colon = LABELS.has(tokens, at) ? tokens.findIndex(token => token.key === ':') : -1
  if (colon > at) return colon + 1
  const pause = PURPOSES.has(tokens, at)
    ? tokens.findIndex((token, index) => index > at && ',-'.includes(token.key))
    : -1
  return pause > at && pause <= at + MOST_PURPOSE_WORDS ? pause + 1 : OPENING_REMARKS.skip(tokens, at)
}
