import { valueInUnit } from './numerals.js'
import { tokenize } from './tokens.js'
import { spellingOf } from './units.js'

const FRACTIONS = Object.entries({
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '⅜': 3 / 8,
  '½': 1 / 2,
  '⅝': 5 / 8,
  '⅔': 2 / 3,
  '¾': 3 / 4,
  '⅞': 7 / 8,
})
const HALF_A_HUNDREDTH = 0.005

const formatsByLocale = new Map()

/** The number in "1,5", "1 1/2" or "½", or null if the text is anything else. */
export function parseQuantity(text) {
  const tokens = tokenize(text)
  return tokens.length === 1 && tokens[0].value > 0 && tokens[0].value < Infinity ? valueInUnit(tokens[0], null) : null
}

/** "1½ cups", "300 g", "3", or "" where there is neither quantity nor unit. */
export function formatAmount({ quantity = null, quantityMax = null, unit = null }, locale) {
  const spelling = spellingOf(unit)
  const numbers = [quantity, quantityMax].filter(number => number !== null)
  const figures = numbers.map(number => formatQuantity(number, spelling?.unit, locale)).join('–')
  const unitText = (isSeveral(numbers.at(-1)) ? spelling?.many : spelling?.one) ?? unit
  return [figures, unitText].filter(Boolean).join(' ')
}

/** Two decimals, or a kitchen fraction where the unit is not metric. A tiny amount keeps its digits, to never read 0. */
export function formatQuantity(quantity, unit, locale) {
  const { rounded, tiny } = formatsFor(locale)
  if (quantity < HALF_A_HUNDREDTH) return tiny.format(quantity)
  const whole = Math.floor(quantity)
  const [sign] = FRACTIONS.find(([, value]) => Math.abs(quantity - whole - value) < HALF_A_HUNDREDTH) ?? []
  if (!sign || unit?.isMetric) return rounded.format(quantity)
  return whole === 0 ? sign : rounded.format(whole) + sign
}

/** Whether a quantity, as it is shown, takes a plural. */
export const isSeveral = quantity => quantity >= 1 + HALF_A_HUNDREDTH

// Making a number format costs far more than using one.
function formatsFor(locale) {
  if (!formatsByLocale.has(locale)) {
    formatsByLocale.set(locale, {
      rounded: new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }),
      tiny: new Intl.NumberFormat(locale, { maximumSignificantDigits: 2 }),
    })
  }
  return formatsByLocale.get(locale)
}
