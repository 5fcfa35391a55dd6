import { formatAmount } from './amounts.js'

export const scaleQuantity = (quantity, servings, baseServings) =>
  quantity === null ? null : (quantity * servings) / baseServings

export function scaleLine({ rawText, quantity, unit, name }, factor, locale) {
  if (quantity === null) return [{ text: rawText, isAmount: false }]
  return [
    { text: formatAmount({ quantity: quantity * factor, unit }, locale), isAmount: true },
    { text: ` ${name}`, isAmount: false },
  ]
}
