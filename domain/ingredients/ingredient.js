import { aisleOf } from '../aisles/aisleOf.js'
import { formatAmount } from './amounts.js'
import { foldedWords } from './names.js'
import { parseIngredientLine } from './parseLine.js'
import { foldUnit } from './units.js'

/** A whole ingredient from either a line (`{rawText}`) or its fields, of which only `name` is needed. */
export function toIngredient(input) {
  const ingredient = input.name?.trim() && !isOutdated(input) ? fromFields(input) : parseIngredientLine(input.rawText)
  return { ...ingredient, section: input.section ?? null }
}

/** What follows the amount in a line written from fields. */
export const nameAndNote = ({ name, note }) => (note ? `${name}, ${note}` : name)

/** Whether the line was edited and its old fields came along: it names another food, or states another amount. */
function isOutdated({ rawText, name, quantity, unit }) {
  if (!rawText?.trim()) return false
  const line = parseIngredientLine(rawText)
  const lineWords = foldedWords(rawText).join(' ')
  if (line.name !== name && !foldedWords(name).every(word => lineWords.includes(word))) return true
  if (!line.quantity || !quantity || line.name !== name) return false
  const isOtherUnit = line.unit && foldUnit(unit) && line.unit !== foldUnit(unit)
  // A line written from fields shows its amount rounded.
  return isOtherUnit || Math.abs(line.quantity - quantity) > 0.01
}

function fromFields({ rawText, quantity, quantityMax, unit, name, note, category }) {
  const fields = {
    quantity: quantity || null,
    quantityMax: quantity && quantityMax > quantity ? quantityMax : null,
    unit: foldUnit(unit) ?? (unit?.trim() || null),
    name: name.trim(),
    note: note?.trim() || null,
  }
  const line = rawText?.trim() ? rawText : `${formatAmount(fields, 'en')} ${nameAndNote(fields)}`.trim()
  return { rawText: line, ...fields, category: category ?? aisleOf(name, fields) }
}
