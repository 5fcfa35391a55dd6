import { formatAmount } from './amounts.js'
import { measureAt } from './measures.js'
import { splitLine } from './splitLine.js'
import { OTHER_FOOD_LINKS } from './words/amounts.js'

const SIZE_UNITS = ['g', 'kg', 'ml', 'cl', 'dl', 'l', 'oz', 'fl oz', 'lb']

/** The size of each pack or piece, such as "400 g", or null. The weight of several pieces together is no size. */
export function sizeOf({ rawText, quantity, unit, note }) {
  if (SIZE_UNITS.includes(unit) || !/[\d¼-¾]/.test(note ?? '')) return null
  const { tokens, amount } = splitLine(rawText)
  const kind = amount.written?.unit.kind
  if (kind === 'measure') return null

  for (let at = amount.numbers.at(-1)?.next ?? 0; at < tokens.length && !OTHER_FOOD_LINKS.has(tokens, at); at += 1) {
    const measure = measureAt(tokens, at)
    if (!SIZE_UNITS.includes(measure?.unit?.name)) continue
    const isOfEach = at < amount.foodAt || kind === 'pack' || /\beach\b/i.test(note)
    if (quantity !== 1 && (!isOfEach || /\btotal\b/i.test(note))) return null
    const [least, most] = measure.numbers
    return formatAmount({ quantity: least.value, quantityMax: most?.value, unit: measure.unit.name }, 'en')
  }
  return null
}
