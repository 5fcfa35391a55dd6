import { isFood } from '../aisles/aisleOf.js'
import { splitList } from './Phrases.js'
import { measureAt } from './measures.js'
import { unitAt } from './units.js'
import { OF, PARTS_OF_FOOD, SIZES } from './words/amounts.js'
import {
  AFTER_PREPARATIONS,
  ALTERNATIVE_WORDS,
  DESCRIPTIONS,
  JOINING_WORDS,
  MANNERS,
  PACKED_PREPARATIONS,
  PREPARATIONS,
  REMARK_STARTS,
  SHARED_NOUNS,
  SOLD_PREPARED,
} from './words/preparation.js'
import { UNITS_AFTER_FOOD } from './words/units.js'

/**
 * Picks the tokens that name what one buys, from the part of the line that the amount leaves.
 * Gives their `indexes`, and the unit as `written` where it follows the food ("2 garlic cloves").
 */
export function findFood(tokens, amount) {
  const indexes = []
  for (let index = amount.foodAt; index < amount.foodEnd; index += 1) {
    if (!tokens[index].inBrackets) indexes.push(index)
  }
  const words = indexes.map(index => tokens[index])
  const isPacked = amount.written?.unit.kind === 'pack'
  const name = withLostFood(words, pickName(words, isPacked), isPacked).map(position => indexes[position])
  const written = amount.written?.unit.name ? null : unitAfterFood(tokens, name)
  return { indexes: written ? name.slice(0, -1) : name, written }
}

/** A name cut short of its food takes it from the rest: "white or 2 cups brown rice", "olive, corn or peanut oil". */
function withLostFood(words, name, isPacked) {
  const cutAt = name.at(-1) + 1
  if (![',', 'or'].includes(words[cutAt]?.key)) return name
  const orAt = words.findIndex((word, at) => at >= cutAt && word.key === 'or')
  const restAt =
    orAt === -1 ? cutAt + 1 : (measureAt(words, orAt + 1)?.next ?? orAt + (words[orAt + 1]?.key === 'other' ? 2 : 1))
  const rest = pickName(words.slice(restAt), isPacked).map(at => at + restAt)
  const textOf = positions => positions.map(at => words[at].key).join(' ')
  if (!isFood(textOf(rest))) return name

  const noun = rest.at(-1)
  if (!isFood(textOf(name))) {
    const isDescription =
      (DESCRIPTIONS.has(words, name[0]) && orAt === cutAt) || name.every(at => DESCRIPTIONS.has(words, at))
    if (isDescription) return [...name, ...rest.filter(at => !DESCRIPTIONS.has(words, at))]
    return name.length === 1 && rest.length > 1 ? rest : name
  }
  const isShared = name.length === 1 && orAt > cutAt + 1 && rest.length > 1 && SHARED_NOUNS.has(words, noun)
  return isShared && !SHARED_NOUNS.has(words, name[0]) ? [...name, noun] : name
}

function pickName(words, isPacked) {
  const { descriptions, next } = readDescriptions(words, isPacked)
  const name = [...descriptions]
  for (let at = next; at < words.length && !(at > next && endsName(words, at));) {
    const phraseEnd = SOLD_PREPARED.find(words, at)?.next ?? at + 1
    while (at < phraseEnd) name.push(at++)
  }
  while (name.length > 0 && isLooseEnd(words, name.at(-1))) name.pop()
  return name
}

/** Reads up to the word that names the food, keeping "ripe" and "boneless" but not "large" or "finely chopped". */
function readDescriptions(words, isPacked) {
  let descriptions = []
  let at = OF.skip(words, 0)
  while (at < words.length && !SOLD_PREPARED.has(words, at)) {
    const isCanned = isPacked || words[at - 1]?.key === 'canned'
    const isKept = isCanned && PACKED_PREPARATIONS.has(words, at)
    const droppedEnd = isKept ? null : (preparationEnd(words, at) ?? sizeEnd(words, at))
    if (droppedEnd) at = droppedEnd
    else if (isKept || DESCRIPTIONS.has(words, at)) descriptions.push(at++)
    else if (ALTERNATIVE_WORDS.has(words, at) && descriptions.at(-1) === at - 1) {
      // Either kind will do, so "fresh or frozen peas" are peas.
      const other = DESCRIPTIONS.find(words, at + 1)?.next ?? preparationEnd(words, at + 1)
      if (!other) break
      descriptions = withoutLastChoice(words, descriptions)
      at = other
    } else if (isFiller(words, at, descriptions)) at += 1
    else break
  }
  // Some descriptions are foods too: "1 cup fat, for frying".
  const namesNothingMore = at === words.length || (descriptions.length > 0 && REMARK_STARTS.has(words, at))
  return { descriptions, next: namesNothingMore ? words.length : at }
}

/** Drops the choices listed before an "or": both colours of "ripe red, yellow or". */
function withoutLastChoice(words, descriptions) {
  let kept = descriptions.length - 1
  while (kept > 0 && words[descriptions[kept] - 1].key === ',') kept -= 1
  return descriptions.slice(0, kept)
}

function isFiller(words, at, descriptions) {
  const isMark = !words[at].isWord && words[at].value === null
  if (descriptions.at(-1) === at - 1) return words[at].key === ',' || words[at].key === 'but'
  return isMark || (at > 0 && JOINING_WORDS.has(words, at))
}

function preparationEnd(words, at) {
  // "freshly ground" is the cook's work, while "ground" alone is how the spice is sold.
  const whole = PREPARATIONS.find(words, at)
  if (whole) return whole.next
  const mannerEnd = MANNERS.skip(words, at)
  if (mannerEnd === at) return null
  return PREPARATIONS.find(words, mannerEnd)?.next ?? (words[mannerEnd]?.key === 'ground' ? mannerEnd + 1 : null)
}

function sizeEnd(words, at) {
  const measure = words[at].isWord ? null : measureAt(words, at)
  // The second count of "3 medium or 2 large leeks" is passed like a size.
  return measure?.unit || (measure && ALTERNATIVE_WORDS.has(words, at - 1)) ? measure.next : SIZES.find(words, at)?.next
}

function endsName(words, at) {
  const { key, isWord, start, end } = words[at]
  if (key === ',' || REMARK_STARTS.has(words, at) || startsPreparationNote(words, at)) return true
  if (startsSentence(words, at) || isClosingSize(words, at)) return true
  if (key === 'from') return !PARTS_OF_FOOD.has(words, at - 1)
  if (key === '-') return words[at].text === '—' || words[at - 1].end < start || words[at + 1]?.start > end
  if (isWord) return JOINING_WORDS.has(words, at) && startsAmount(words, PARTS_OF_FOOD.skip(words, at + 1))
  return Boolean(measureAt(words, at)?.unit)
}

// Not the "Germain" of "St. Germain".
const startsSentence = (words, at) => /\p{L}{5}\.$/u.test(words[at - 1].text) && /^\p{Lu}/u.test(words[at].text)

// "huevos medianos"
function isClosingSize(words, at) {
  const size = SIZES.find(words, at)
  return size !== null && (size.next === words.length || words[size.next].key === ',')
}

function startsAmount(words, at) {
  const measure = words[at]?.isWord ? null : measureAt(words, at)
  return measure !== null && (measure.unit !== null || !measure.isHyphenated)
}

function startsPreparationNote(words, at) {
  const next = preparationEnd(words, at)
  if (!next) return false
  if (!words[next]?.isWord) return true
  return [AFTER_PREPARATIONS, JOINING_WORDS, REMARK_STARTS, MANNERS].some(phrases => phrases.has(words, next))
}

function isLooseEnd(words, at) {
  const { key, isWord, value } = words[at]
  return isWord ? JOINING_WORDS.has(words, at) : value === null && !'%®™\'’"”'.includes(key)
}

function unitAfterFood(tokens, name) {
  const written = name.length > 1 ? unitAt(tokens, name.at(-1)) : null
  const foods = UNITS_AFTER_FOOD[written?.unit.name]
  if (foods === undefined) return null
  return foods === null || splitList(foods).includes(tokens[name.at(-2)].key) ? written : null
}
