import { LIMITS } from '../limits.js'
import { valueInUnit } from './numerals.js'
import { unitAt } from './units.js'
import {
  ADDED_FRACTIONS,
  AFTER_FIGURES_IN_NAMES,
  NUMBER_WORDS,
  OF,
  RANGE_WORDS,
  SIZES,
  UNIT_ADJECTIVES,
} from './words/amounts.js'

const MOST_UNIT_ADJECTIVES = 4
// No range of weights ends at this many times its start.
const TOO_WIDE = { oz: 3, lb: 3, g: 10 }

/**
 * A measure is a number or a range with its unit, if it has one: "2", "1½ cups", "200-250 g", "14-ounce".
 * Gives `{numbers, unit, written, isHyphenated, at, next}` or null. Each number has a `value`, and `written` is the unit
 * as the line spells it. Every part has the indexes `at` and `next` of its tokens.
 */
export function measureAt(tokens, at) {
  const low = numberAt(tokens, at)
  if (!low) return null
  const single = withUnit(tokens, [low])
  return rangeFrom(tokens, single) ?? single
}

/** The unit at a token, or just past words such as "large" and "heaped". */
export function describedUnitAt(tokens, at) {
  for (let passed = 0; passed <= MOST_UNIT_ADJECTIVES; passed += 1) {
    if (tokens[at]?.key === ',' && passed > 0) at += 1
    const written = unitAt(tokens, at)
    const adjective = SIZES.find(tokens, at) ?? UNIT_ADJECTIVES.find(tokens, at)
    if (written || !adjective) return written
    at = adjective.next
  }
  return null
}

function numberAt(tokens, at) {
  const whole = plainNumberAt(tokens, at)
  const fraction = whole && whole.value < LIMITS.quantity && ADDED_FRACTIONS.find(tokens, whole.next)
  return fraction ? { ...whole, value: whole.value + fraction.meaning, next: fraction.next } : whole
}

function plainNumberAt(tokens, at) {
  const token = tokens[at]
  if (!token) return null
  const next = at + 1
  if (token.isWord) {
    const word = NUMBER_WORDS.find(tokens, at)
    return word?.meaning ? { text: token.text, value: word.meaning, at, next: word.next } : null
  }
  const isAmount = token.value > 0 && token.value <= LIMITS.quantity && !AFTER_FIGURES_IN_NAMES.has(tokens, next)
  return isAmount ? { text: token.text, value: token.value, at, next } : null
}

function withUnit(tokens, numbers) {
  const { next } = numbers.at(-1)
  const isHyphenated = tokens[next]?.key === '-'
  const written = describedUnitAt(tokens, isHyphenated ? next + 1 : OF.skip(tokens, next))
  return {
    numbers: numbers.map(number => ({ ...number, value: valueInUnit(number, written?.unit) })),
    unit: written?.unit ?? null,
    written,
    isHyphenated,
    at: numbers[0].at,
    next: written?.next ?? next,
  }
}

// "200/250 g", but not the "80/20" of beef.
function slashBetweenFigures(tokens, { unit, next }) {
  return !unit && tokens[next]?.key === '/' && unitAt(tokens, next + 2)?.unit.isMetric ? { next: next + 1 } : null
}

function rangeFrom(tokens, single) {
  const link = RANGE_WORDS.find(tokens, single.next) ?? slashBetweenFigures(tokens, single)
  const high = link && numberAt(tokens, link.next)
  if (!high) return null
  const range = withUnit(tokens, [single.numbers[0], high])
  const [least, most] = range.numbers.map(number => number.value)
  if (most <= least || (single.unit && single.unit !== range.unit)) return null
  return !single.unit && isCountAndSize(tokens, range) ? null : range
}

/** Too wide for a range: "2-14 oz cans", "2 - 8 oz cream cheese". */
function isCountAndSize(tokens, { numbers: [least, most], unit, next }) {
  const width = most.value / least.value
  if (unitAt(tokens, next)?.unit.kind === 'pack') return width > 2
  const opensWithCount = least.at === 0 && Number.isInteger(least.value) && tokens[least.next].key === '-'
  return opensWithCount && width >= TOO_WIDE[unit?.name]
}
