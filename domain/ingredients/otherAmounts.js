import { measureAt } from './measures.js'
import { unitAt } from './units.js'
import {
  AFTER_NON_AMOUNTS,
  AFTER_SIZES,
  BEFORE_COUNTS,
  BEFORE_SIZES,
  OF,
  OTHER_FOOD_LINKS,
  PARTS_OF_FOOD,
  ROUGHLY,
} from './words/amounts.js'

// What joins "14 oz/398 ml" or "6 oz (170 g)" into one statement.
const WITHIN_STATEMENT = ['/', '|', '(', ')']

/**
 * The measures, besides a line's own amount, that grow with the recipe: a restatement ("1 cup (200 g)"), an addition
 * ("plus 2 tbsp") or an alternative ("or 1 tsp dried"). Sizes, lengths, times and temperatures do not.
 */
export function otherAmounts({ tokens, amount }) {
  const found = []
  let at = amount.sizeEnd ?? amount.numbers.at(-1).next
  while (at < tokens.length) {
    const statement = statementAt(tokens, at)
    if (statement.length > 0) found.push(...growingPart(tokens, statement, amount))
    at = statement.at(-1)?.next ?? at + 1
  }
  return found
}

function statementAt(tokens, at) {
  const measures = []
  for (let measure = figuresAt(tokens, at); measure;) {
    measures.push(measure)
    const next = figuresAt(tokens, measure.next + Number(WITHIN_STATEMENT.includes(tokens[measure.next]?.key)))
    measure = measure.unit && next?.unit ? next : null
  }
  return measures
}

const figuresAt = (tokens, at) => (tokens[at]?.isWord ? null : measureAt(tokens, at))

function growingPart(tokens, statement, amount) {
  const [first] = statement
  const before = indexBefore(tokens, first.at)
  const { next } = statement.at(-1)
  if (!first.unit) {
    // ", about 3" and "1 onion, 2 parsnips"
    const isListed = tokens[before]?.key === ',' && (before < first.at - 1 || tokens[next]?.isWord)
    // "and the zest of 2"
    const givesPart = OF.has(tokens, before) && PARTS_OF_FOOD.has(tokens, before - 1)
    const isAnnounced = BEFORE_COUNTS.has(tokens, before) || isListed || givesPart
    return isAnnounced && isCount(tokens, first, amount) ? statement : []
  }

  const after = tokens[next]?.key === ')' ? next + 1 : next
  const isSize =
    first.isHyphenated ||
    first.unit.kind === 'length' ||
    BEFORE_SIZES.has(tokens, before) ||
    AFTER_SIZES.has(tokens, after) ||
    unitAt(tokens, after)?.unit.kind === 'pack' ||
    isSizeOfOwnPack(tokens, before, first, amount)
  return isSize ? [] : statement
}

/** The token before a measure, not counting "about". */
function indexBefore(tokens, at) {
  const roughlyAt = [at - 2, at - 1].find(index => ROUGHLY.find(tokens, index)?.next === at)
  return (roughlyAt ?? at) - 1
}

function isCount(tokens, { next }, amount) {
  const isTimesSize = tokens[next]?.key === 'x' && measureAt(tokens, next + 1)?.unit?.kind === 'measure'
  const isPackContent = amount.written?.unit.kind === 'pack' && tokens[next]?.inBrackets
  return isTimesSize || !(isPackContent || AFTER_NON_AMOUNTS.has(tokens, next) || AFTER_SIZES.has(tokens, next))
}

/** "1 can tomatoes (400 g)", but not "1 can tomatoes or 400 g fresh ones". */
function isSizeOfOwnPack(tokens, before, measure, amount) {
  const isWeightOfPack = amount.written?.unit.kind === 'pack' && measure.unit.kind === 'measure'
  return isWeightOfPack && !OTHER_FOOD_LINKS.has(tokens, before) && tokens[measure.next]?.key !== 'total'
}
