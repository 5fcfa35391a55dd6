import { aisleOf } from '../aisles/aisleOf.js'
import { formatAmount } from './amounts.js'
import { parseIngredientLine } from './parseLine.js'
import { foldUnit } from './units.js'

export function toIngredient(input) {
  const section = input.section ?? null
  if (!input.name) return { ...parseIngredientLine(input.rawText), section }
  const { name, quantity = null, quantityMax = null, note = null } = input
  const unit = foldUnit(input.unit) ?? input.unit ?? null
  const rawText = input.rawText ?? `${formatAmount({ quantity, unit }, 'en')} ${name}`.trim()
  return { rawText, quantity, quantityMax, unit, name, note, category: input.category ?? aisleOf(name), section }
}
