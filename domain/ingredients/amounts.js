import { numericQuantity } from 'numeric-quantity'

export function parseQuantity(text) {
  const quantity = numericQuantity(text.replace(',', '.'))
  return quantity > 0 ? quantity : null
}

export const formatAmount = ({ quantity, unit }, locale) =>
  [quantity?.toLocaleString(locale, { maximumFractionDigits: 2 }), unit].filter(Boolean).join(' ')
