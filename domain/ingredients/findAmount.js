import { describedUnitAt, measureAt } from './measures.js'
import { skipBrackets } from './tokens.js'
import { unitAt } from './units.js'
import {
  AFTER_NON_AMOUNTS,
  AMOUNT_LINKS,
  GRADE_WORDS,
  MORE_OR_LESS,
  OF,
  PARTS_OF_FOOD,
  ROUGHLY,
  SIZES,
  UNIT_ADJECTIVES,
  VAGUE_AMOUNTS,
} from './words/amounts.js'
import { MANNERS, PREPARATIONS } from './words/preparation.js'

const BEFORE_AMOUNT = [ROUGHLY, PARTS_OF_FOOD, PREPARATIONS, MANNERS, UNIT_ADJECTIVES]
const DIMENSION = /^(?:[a-z]+-)?(?:inch|cm|ounce|oz|pound|lb)(?:-[a-z]+)?$|^(?:by|x|in|-|\/)$/
const LARGEST_BARE_COUNT = 60

/**
 * Finds the amount of a line that starts at token `start`. Gives `{numbers, written, foodAt, foodEnd}`: none, one or two
 * numbers, the unit as written or null, and the tokens among which the food is named. `sizeEnd` closes a size that
 * follows the count, as in "2 (400 g) cans", and `impliesOne` marks a size that stands for one pack, as in "400 g can".
 */
export function findAmount(tokens, start) {
  const amount = amountBeforeFood(tokens, start) ?? unitWithoutNumber(tokens, start) ?? amountAfterFood(tokens, start)
  return { numbers: [], written: null, foodAt: start, foodEnd: tokens.length, ...amount }
}

function amountBeforeFood(tokens, at) {
  while (at < tokens.length) {
    const measure = measureAt(tokens, at)
    if (measure) return measure.unit ? measuredAmount(tokens, measure) : countedAmount(tokens, measure)
    const passed = BEFORE_AMOUNT.find(words => words.has(tokens, at))
    if (!passed) return null
    at = passed.find(tokens, at).next
  }
  return null
}

function measuredAmount(tokens, { numbers, unit, written, isHyphenated, at, next }) {
  const foodAt = skipRestatements(tokens, next, unit)
  const whole = describedUnitAt(tokens, foodAt)
  const isSizeOfPack = unit.kind === 'measure' && whole?.unit.kind === 'pack'
  if (unit.name === null && whole) return { numbers, written: whole, foodAt: whole.next }
  if (isSizeOfPack || (unit.kind === 'length' && whole)) {
    const one = { value: 1, at, next: at }
    return { numbers: [one], impliesOne: true, written: whole, sizeEnd: whole.at, foodAt: whole.next }
  }
  if (unit.kind === 'length' && isHyphenated) return { foodAt }
  // "20 g piece of ginger", and the "200 g g" of some sites.
  const isRedundant = whole && (whole.unit === unit || ['piece', 'knob'].includes(whole.unit.name))
  return { numbers, written, foodAt: isRedundant ? whole.next : foodAt }
}

function countedAmount(tokens, { numbers, next }) {
  // "2/3 + 1/4 cup" names its unit once.
  const added = tokens[next]?.key === '+' && measureAt(tokens, next + 1)
  if (added?.unit) return { numbers, written: added.written, foodAt: added.next }
  const sizeEnd = skipSizes(tokens, OF.skip(tokens, next))
  // "12 finely minced cloves of garlic"
  const prepared = unitAt(tokens, PREPARATIONS.skip(tokens, MANNERS.skip(tokens, sizeEnd)))
  const written = describedUnitAt(tokens, sizeEnd) ?? (prepared && OF.has(tokens, prepared.next) ? prepared : null)
  if (!written) return { numbers, sizeEnd, foodAt: sizeEnd }
  // Before a cup or a gram, brackets restate the amount: "1 (240 ml) cup".
  const size = written.unit.kind === 'measure' ? {} : { sizeEnd }
  return { numbers, written, ...size, foodAt: skipRestatements(tokens, written.next, written.unit) }
}

/** Passes "x 400g/14oz", "(15 ounce)", ", 14 oz" and "1-by-4-inch". */
function skipSizes(tokens, at) {
  while (at < tokens.length) {
    const measure = tokens[at].isWord ? null : measureAt(tokens, at)
    const sizeWord = SIZES.find(tokens, at)
    if (tokens[at].inBrackets) at = skipBrackets(tokens, at)
    else if (measure && (measure.unit || measure.isHyphenated || isDimension(tokens[measure.next]))) at = measure.next
    else if (isDimension(tokens[at]) || isCommaBeforeFigures(tokens, at)) at += 1
    else if (sizeWord && startsFigures(tokens[sizeWord.next])) at = sizeWord.next
    else break
  }
  return at
}

const isDimension = token => token !== undefined && DIMENSION.test(token.key)

const isCommaBeforeFigures = (tokens, at) => tokens[at].key === ',' && tokens[at + 1]?.value > 0

const startsFigures = token => token !== undefined && (token.value !== null || token.key === '(')

/** Passes "/7oz", "(200 g)", "plus 2 tablespoons" and "or more". */
function skipRestatements(tokens, at, unit) {
  for (;;) {
    at = MORE_OR_LESS.skip(tokens, skipBrackets(tokens, at))
    const linkEnd = AMOUNT_LINKS.find(tokens, tokens[at]?.key === ',' ? at + 1 : at)?.next
    const measure = measureAt(tokens, OF.skip(tokens, ROUGHLY.skip(tokens, linkEnd ?? at)))
    const otherUnit = linkEnd && unitAt(tokens, linkEnd)
    if (measure?.unit) at = measure.next
    else if (tokens[at]?.key === '/' && measure) at = measure.next
    else if (otherUnit?.unit.kind === unit.kind) at = otherUnit.next
    else return at
  }
}

/** "Pinch cayenne", "a few sprigs of thyme", "jar of olives". */
function unitWithoutNumber(tokens, start) {
  const at = VAGUE_AMOUNTS.skip(tokens, start)
  const written = describedUnitAt(tokens, at)
  const isAnnounced = written && (at > start || written.at > at || OF.has(tokens, written.next))
  if (isAnnounced || written?.unit.kind === 'rough') {
    return { written, foodAt: skipRestatements(tokens, written.next, written.unit) }
  }
  return at > start ? { foodAt: at } : null
}

/** "cream 0,25 l", "Butter: 2 tbsp", "eggs x 2". Only the line's first number, or one after a colon, can be it. */
function amountAfterFood(tokens, start) {
  const afterColon = tokens.findIndex((token, index) => token.value > 0 && tokens[index - 1]?.key === ':')
  const at = afterColon > start ? afterColon : tokens.findIndex((_, index) => isUngradedNumber(tokens, index))
  const measure = measureAt(tokens, at)
  if (!measure || at <= start || !followsFood(tokens, start, at)) return null
  if (measure.unit ? measure.unit.kind === 'length' || measure.isHyphenated : !isBareCount(tokens, measure)) return null
  return { numbers: measure.numbers, written: measure.written, foodEnd: tokens[at - 1].key === 'x' ? at - 1 : at }
}

function isUngradedNumber(tokens, at) {
  return tokens[at].value > 0 && !GRADE_WORDS.has(tokens, at - 1) && tokens[at + 1]?.key !== '%'
}

/** Not an amount deep in a remark, such as "rice, cooked in 2 cups of stock". */
function followsFood(tokens, start, at) {
  const isGlued = tokens[at - 1].isWord && tokens[at - 1].key !== 'x' && tokens[at - 1].end === tokens[at].start
  const remarkAt = tokens.findIndex((token, index) => index > start && [',', '(', ';'].includes(token.key))
  return !isGlued && (remarkAt === -1 || remarkAt > at || ROUGHLY.skip(tokens, remarkAt + 1) === at)
}

function isBareCount(tokens, { numbers, next, at }) {
  const endsClause = next === tokens.length || [',', '(', ')'].includes(tokens[next].key)
  const isSetApart = [':', 'x'].includes(tokens[at - 1].key) && !AFTER_NON_AMOUNTS.has(tokens, next)
  return isSetApart || (endsClause && numbers[0].value <= LARGEST_BARE_COUNT)
}
