const FRACTION_SIGNS = '½⅓⅔¼¾⅕⅖⅗⅘⅙⅚⅛⅜⅝⅞'
// Only a kitchen's denominators: "80/20 beef" and "21/25 shrimp" hold no fraction.
const FRACTION = `(?:[${FRACTION_SIGNS}]|(?:\\d{1,2} ?[/⁄] ?[2-9]|\\d ?[/⁄] ?1[026])(?!\\d))`
// What follows a whole number is less than one: "2-21/2" is a range, and "90/10" no number at all.
const MIXED = `\\d{1,3}(?:(?:\\s{0,2}(?:and|&|e|et|y)\\s{1,2}| ?[-–] ?|\\s{1,2})(?!\\d\\d)${FRACTION}|[${FRACTION_SIGNS}])`
// Nothing is cut over three inches thick, so "4 1/2-inch-thick slices" are four.
const COUNT_BEFORE_THICKNESS = `(?:[3-9]|\\d\\d)(?= ${FRACTION}[ -]inch[ -]thick)`
const SPACED_THOUSANDS = '\\d{1,3}(?:\\s000|\\u202f\\d{3})(?!\\d)'

/** A number in figures, as the source of a regular expression. */
export const NUMERAL = `${FRACTION}|${COUNT_BEFORE_THICKNESS}|${MIXED}|${SPACED_THOUSANDS}|\\d+(?:[.,]\\d+)*|(?:\\.|^,)\\d+`

const MIXED_NUMBER = /^(?:(\d+)\D+)?(\d+) ?[/⁄] ?(\d+)$/
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(?:(?:[,\s]\d{3})+|\.000)$/
const THREE_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/
const ROUNDED_THIRD = /\.(?:33+\d*|666+\d*|6+7)$/

/** The value of text that NUMERAL matched; NaN for something like a date. */
export function numeralValue(numeral) {
  if (GROUPED_THOUSANDS.test(numeral)) return Number(numeral.replace(/\D/g, ''))
  const plain = Number(numeral.replace(',', '.'))
  return Number.isNaN(plain) ? fractionValue(numeral) : plain
}

/** The unit settles what figures alone leave open: "1.250 g" and "1,250 kg", or "0.33 cup" and "0.33 l". */
export function valueInUnit({ text, value }, unit) {
  if (unit?.isMetric && THREE_DECIMALS.test(text)) {
    const figures = Number(text.replace(/\D/, ''))
    return unit.isSmall ? figures : figures / 1000
  }
  return !unit?.isMetric && ROUNDED_THIRD.test(text) ? Math.round(value * 3) / 3 : value
}

function fractionValue(numeral) {
  const spelledOut = numeral.replace(/[¼-¾⅐-⅞]/, sign => ` ${sign.normalize('NFKD')}`).trim()
  const [, whole = 0, above, below] = MIXED_NUMBER.exec(spelledOut) ?? []
  // "11/2 cups" has lost a space.
  if (above > 10 && above % 10 < below && below < 10) return Math.floor(above / 10) + (above % 10) / below
  return Number(whole) + above / below
}
