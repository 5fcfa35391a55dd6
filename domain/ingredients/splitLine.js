import { LIMITS } from '../limits.js'
import { findAmount } from './findAmount.js'
import { findFood } from './findFood.js'
import { tokenize } from './tokens.js'
import { LABELS } from './words/preparation.js'

/**
 * The parts of a line, by token: its `amount` (see findAmount) and the indexes of the `name`.
 * The name is empty where the line cannot be split.
 */
export function splitLine(line) {
  const tokens = tokenize(line.slice(0, LIMITS.ingredientLineLength))
  const amount = findAmount(tokens, contentStart(tokens))
  const food = findFood(tokens, amount)
  if (food.indexes.length > 0) {
    return { tokens, amount: { ...amount, written: food.written ?? amount.written }, name: food.indexes }
  }
  // With nothing after it, what looked like a unit is the food: "4 cloves".
  const isFood = amount.written?.unit.kind === 'piece' && amount.written.unit.name !== null
  return { tokens, amount: { ...amount, written: null }, name: isFood ? [amount.written.at] : [] }
}

/** Past a bullet, and past a label such as "To serve:". */
function contentStart(tokens) {
  const first = tokens.findIndex(token => token.isWord || token.value !== null)
  if (first === -1) return tokens.length
  const colon = LABELS.has(tokens, first) ? tokens.findIndex(token => token.key === ':') : -1
  return colon > first && colon < tokens.length - 1 ? colon + 1 : first
}
