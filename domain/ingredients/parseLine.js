import { aisleOf } from '../aisles/aisleOf.js'
import { parseQuantity } from './amounts.js'
import { foldUnit } from './units.js'

export function parseIngredientLine(rawText) {
  const [, number, rest] = /^([\d.,/ ½⅓¼¾⅔]*)(.*)$/s.exec(rawText.trim())
  const words = rest.split(' ')
  const unit = words.length > 1 ? foldUnit(words[0]) : null
  const [food, ...notes] = words
    .slice(unit ? 1 : 0)
    .join(' ')
    .split(',')
  const name = food.trim() || rawText
  const note = notes.join(',').trim() || null
  return { rawText, quantity: parseQuantity(number), quantityMax: null, unit, name, note, category: aisleOf(name) }
}

export const isDoubtful = ingredient => /\d/.test(ingredient.name)
