import { aisleOf } from '../aisles/aisleOf.js'
import { formatAmount } from './amounts.js'
import { parseIngredientLine } from './parseLine.js'
import { foldUnit } from './units.js'

/** A whole ingredient from a line (`{rawText}`), or from its fields, of which only `name` is needed. Fields come first. */
export function toIngredient(input) {
  const ingredient = input.name?.trim() ? fromFields(input) : parseIngredientLine(input.rawText)
  return { ...ingredient, section: input.section ?? null }
}

/** What follows the amount in a line written from fields. */
export const nameAndNote = ({ name, note }) => (note ? `${name}, ${note}` : name)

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
