import { statesYield } from '../../../../domain/recipeWords/yield.js'
import { headingRank, NO_HEADING, shapeOf } from '../page/elements.js'
import { shareOf } from '../page/text.js'
import { partOpenedBy } from './landmarks.js'
import {
  endsSentence,
  hasAmount,
  hasLetter,
  hasMeasure,
  hasNumber,
  isNutrient,
  isSentence,
  LONGEST_HEADING,
  looksLikeHeading,
  startsWithAmount,
} from './lineKinds.js'
import { joinCells } from './rows.js'

const LONGEST_LEAD_IN = 12
const LONGEST_GAP = 3
const LOOK_AHEAD = 4
const TIME_FACT = /^[\p{L} ]{0,20}:? ?\d+ ?(?:mins?|minutes?|minut\p{L}+|h|hrs?|hours?)\.?$/iu
const AMOUNT_AT_END = /^\D{1,40}[ :–—]\d{1,4}(?:[.,/]\d+)?$/
const ENERGY = /^\D{0,20}\d[\d.,]* ?(?:kcal|kj|calories)|^calories/i
const CONVERSION = /^[^=]{1,20} = \d/

/** The rows of a stretch that are ingredients or their headings, until the page moves on to something else. */
export function takeIngredientRows(lines, heading) {
  const allRows = joinCells(beforeNutrients(lines)).filter(row => !isCardFact(row.text) && !isColumnTitles(row))
  const leadIn = allRows.slice(0, LONGEST_LEAD_IN)
  const model = leadIn.find(isMeasured) ?? leadIn.find(row => row.holder.tag === 'li')
  if (!model) return []
  // Remarks on the ingredients often come first, under a heading of their own.
  const ownHeading = leadIn.findLastIndex(row => row.index < model.index && partOpenedBy(row) === 'ingredients')
  const rows = allRows.slice(Math.max(0, ownHeading))
  const isItem = itemTest(rows, model)

  const taken = []
  let gap = []
  for (const [place, row] of rows.entries()) {
    if (row.element.isHidden && !model.element.isHidden) continue
    if (!isItem(row)) {
      gap.push(row)
      continue
    }
    if (taken.length > 0 && !listGoesOn({ taken, gap, next: rows.slice(place, place + LOOK_AHEAD), heading })) break
    const label = gap.findLast(canLabelGroup)
    if (label && (taken.length > 0 || looksLikeHeading(label)))
      taken.push({ ...label, isHeading: true, isGuess: !looksLikeHeading(label) })
    taken.push(row)
    gap = []
  }
  return taken
}

// An ingredient without an amount is known by being built like those with one.
function itemTest(rows, model) {
  const buildOf = element => `${element.depth} ${shapeOf(element)}`
  const measured = rows.filter(row => row.holder.tag === model.holder.tag && isMeasured(row))
  const builds = new Set(measured.flatMap(row => [row.holder, row.lastCell.block]).map(buildOf))
  const isListed = row => model.holder.tag === 'li' || isMeasured(row) || row.holder.depth === model.holder.depth + 1
  const isLoose = row => builds.has(buildOf(row.holder)) && !isSentence(row.text) && !partOpenedBy(row)
  const fits = row => (row.holder.tag === 'li' ? isListed(row) : isLoose(row))
  return row => row === model || (hasLetter(row.text) && fits(row) && !isGroupHeading(row))
}

function listGoesOn({ taken, gap, next, heading }) {
  const [last, first] = [taken.at(-1).holder, next[0].holder]
  if (last.parent === first.parent && (gap.length === 0 || last.tag === 'li')) return true
  const prose = gap.filter(row => isSentence(row.text))
  if (gap.length > LONGEST_GAP || prose.length > 1 || Math.abs(last.depth - first.depth) > 2) return false
  if (isSentence(next[0].text) || repeatsList(taken, next, gap)) return false
  const topRank = Math.min(heading ? headingRank(heading) : 2, NO_HEADING - 1)
  const mayBeNewPart = prose.length > 0 || gap.some(row => headingRank(row) <= topRank)
  const group = next.filter(row => row.holder.parent === first.parent)
  if (shareOf(group, row => endsSentence(row.text) && !startsWithAmount(row.text)) > 0.5) return false
  return !mayBeNewPart || shareOf(group, isMeasured) >= 0.5
}

// The same list again, for another screen size or in other units.
function repeatsList(taken, next, gap) {
  const items = taken.filter(row => !row.isHeading)
  const endsAlike = (row, place) => row.text.slice(-6) === items[place].text.slice(-6)
  const isRepeat = items.length > 1 && next.length > 1 && next.slice(0, items.length).every(endsAlike)
  return isRepeat && (items.length >= LOOK_AHEAD || !gap.some(canLabelGroup))
}

function isMeasured({ text, isJoined, block }) {
  if (!hasLetter(text) || isSentence(text)) return false
  return isJoined
    ? hasNumber(text)
    : headingRank({ block }) === NO_HEADING && (hasAmount(text) || AMOUNT_AT_END.test(text))
}

function isGroupHeading(row) {
  return !row.isJoined && looksLikeHeading(row) && !(row.isBold && row.isLink) && !hasAmount(row.text)
}

function isColumnTitles(row) {
  return row.isJoined && row.lastCell.block.tag === 'th'
}

function canLabelGroup({ text, isLink }) {
  return text.length <= LONGEST_HEADING && !isLink && hasLetter(text) && !isSentence(text) && !startsWithAmount(text)
}

// One nutrient may be an ingredient ("50 g fat"); two close together begin the nutrition table.
function beforeNutrients(lines) {
  const marks = lines.map(line => isNutrient(line.text))
  const firstAmount = lines.findIndex((line, place) => !marks[place] && hasMeasure(line.text))
  const end = marks.findIndex(
    (mark, place) => mark && place > firstAmount && marks.slice(place + 1, place + 5).includes(true),
  )
  return end < 0 ? lines : lines.slice(0, end)
}

// Servings, times and energy stand beside the ingredients and have numbers too.
function isCardFact(text) {
  if (!hasNumber(text)) return false
  if (CONVERSION.test(text) || TIME_FACT.test(text) || ENERGY.test(text)) return true
  return text.split(' ').length <= 5 && !text.endsWith(':') && statesYield(text) && !hasMeasure(text)
}
