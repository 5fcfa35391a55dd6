import { readMinutes } from '../../../../domain/recipeWords/duration.js'
import { statesYield } from '../../../../domain/recipeWords/yield.js'
import { foldText } from '../../../../domain/text.js'
import { headingRank, shapeOf } from '../page/elements.js'
import { shareOf } from '../page/text.js'
import { INGREDIENT_NAMES } from '../words/classNames.js'
import { NUTRIENT } from '../words/pageWords.js'
import { hasMeasure, hasNumber, isSentence, looksLikeHeading, partOpenedBy, startsWithAmount } from './lineKinds.js'
import { joinCells } from './rows.js'
import { isOutsideContent, stretchesInNamedElements, stretchesUnderHeadings, stretchOf } from './stretches.js'

const MOST_RUNS = 20
const LONGEST_GAP = 3
const LONGEST_LEAD_IN = 12

/** Every list on the page that may be the ingredients: `{entries, first, last, foundBy}`. */
export function findIngredientLists(page) {
  const labelled = [
    ...stretchesInNamedElements(page, 'ingredients', INGREDIENT_NAMES),
    ...stretchesUnderHeadings(page, 'ingredients'),
  ]
  const lists = labelled.map(readList).filter(Boolean)
  return [...lists, ...unlabelledLists(page, lists)]
}

function unlabelledLists(page, known) {
  const lists = []
  let runs = 0
  for (const line of page.lines) {
    if (line.text.length > 120 || !hasNumber(line.text) || line.isLink || !hasMeasure(line.text)) continue
    const isKnown = list => list.first <= line.index && line.index <= list.last
    if (known.some(isKnown) || lists.some(isKnown) || isSentence(line.text) || isOutsideContent(line)) continue
    if (page.lines.slice(Math.max(0, line.index - 2), line.index + 3).some(isNutrient)) continue
    if ((runs += 1) > MOST_RUNS) break
    const list = readList(stretchOf(page, { from: startOfRun(page, line), part: 'ingredients', foundBy: 'amounts' }))
    if (list) lists.push(list)
  }
  return lists
}

function startOfRun(page, line) {
  const isLike = other => other && other.block.depth === line.block.depth && other.block.tag === line.block.tag
  const isItem = other => other.block.tag === 'li' || startsWithAmount(other.text)
  let start = line.index
  while (isLike(page.lines[start - 1]) && isItem(page.lines[start - 1])) start -= 1
  return start
}

function readList({ lines, heading, foundBy }) {
  const rows = joinCells(beforeNutrients(lines)).filter(row => !isCardFact(row))
  const opening = rows.slice(0, LONGEST_LEAD_IN)
  const model = opening.find(row => hasAmount(row) && row.text.length > 4) ?? opening.find(row => row.row.tag === 'li')
  if (!model) return null
  const shapes = new Set(rows.filter(row => hasAmount(row) && row.row.tag === model.row.tag).map(rowShape))
  const isItem = row =>
    row.row.tag === 'li' ? isListedItem(row, model) : shapes.has(rowShape(row)) && isLooseItem(row)
  const taken = takeList(rows, {
    heading,
    model,
    isItem: row => row === model || (isItem(row) && !isGroupHeading(row)),
  })
  const items = taken.filter(entry => !entry.isHeading)
  if (items.length === 0) return null
  return {
    entries: taken.map(({ text, isHeading }) => ({ text, isHeading })),
    first: items[0].index,
    last: items.at(-1).end,
    linkShare: shareOf(items, item => item.isLink),
    isHidden: model.element.isHidden,
    foundBy,
  }
}

// Takes items and the headings between them, until the page moves on to something else.
function takeList(rows, { heading, model, isItem }) {
  const taken = []
  let gap = []
  for (const [position, row] of rows.entries()) {
    if (row.element.isHidden && !model.element.isHidden) continue
    if (!isItem(row)) {
      gap.push(row)
      continue
    }
    if (taken.length > 0 && !listGoesOn({ taken, gap, next: rows.slice(position, position + 4), heading })) break
    const label = gap.findLast(canLabelGroup)
    if (label && (taken.length > 0 || looksLikeHeading(label))) taken.push({ ...label, isHeading: true })
    taken.push(row)
    gap = []
  }
  return taken
}

function listGoesOn({ taken, gap, next, heading }) {
  const last = taken.at(-1)
  const isSameList = last.row.parent === next[0].row.parent && (gap.length === 0 || last.row.tag === 'li')
  if (isSameList) return true
  if (gap.length > LONGEST_GAP || gap.filter(row => isSentence(row.text)).length > 1) return false
  if (isSentence(next[0].text) || repeatsList(taken, next, gap)) return false
  const isNewPart = gap.some(
    row => isSentence(row.text) || headingRank(row) <= Math.min(6, heading ? headingRank(heading) : 2),
  )
  const isFar = Math.abs(last.row.depth - next[0].row.depth) > 2
  return !(isNewPart || isFar) || (shareOf(next, hasAmount) >= 0.5 && !isFar)
}

// The same list again, for another screen size or in other units.
function repeatsList(taken, next, gap) {
  const items = taken.filter(entry => !entry.isHeading)
  const ending = row => row.text.slice(-6)
  const isRepeat =
    items.length > 1 && next.slice(0, items.length).every((row, place) => ending(row) === ending(items[place]))
  return isRepeat && next.length > 1 && (items.length > 3 || !gap.some(canLabelGroup))
}

function hasAmount(row) {
  if (headingRank(row) < 7 && !row.isJoined) return false
  return (
    /\p{L}/u.test(row.text) &&
    !isSentence(row.text) &&
    (startsWithAmount(row.text) || hasMeasure(row.text) || (row.isJoined && hasNumber(row.text)))
  )
}

function isListedItem(row, model) {
  return model.row.tag === 'li' || hasAmount(row) || row.row.depth - model.row.depth === 1
}

function isLooseItem(row) {
  return !isSentence(row.text) && /\p{L}/u.test(row.text) && !partOpenedBy(row)
}

function isGroupHeading(row) {
  if (row.isJoined || startsWithAmount(row.text)) return false
  return looksLikeHeading(row) && !(row.isBold && row.isLink) && !hasMeasure(row.text)
}

function canLabelGroup(row) {
  return (
    row.text.length <= 80 &&
    !row.isLink &&
    !isSentence(row.text) &&
    /\p{L}/u.test(row.text) &&
    !startsWithAmount(row.text)
  )
}

function rowShape({ row }) {
  return `${row.depth} ${shapeOf(row)}`
}

function beforeNutrients(lines) {
  const firstAmount = lines.findIndex(line => hasMeasure(line.text) && !isNutrient(line))
  const end = lines.findIndex((line, place) => place > firstAmount && isNutrient(line))
  return end < 0 ? lines : lines.slice(0, end)
}

function isNutrient({ text }) {
  return text.length < 200 && NUTRIENT.test(foldText(text))
}

// Servings, times and nutrients stand beside the ingredients and have numbers too.
function isCardFact({ text }) {
  if (text.length > 60 || !hasNumber(text)) return false
  const isYield = statesYield(text) && text.split(' ').length <= 5 && !hasMeasure(text) && !text.endsWith(':')
  return (
    isYield ||
    isNutrient({ text }) ||
    (/^[\p{L} ]{0,20}:? ?\d+ ?(?:min|h)\p{L}{0,5}\.?$/iu.test(text) && readMinutes(text) !== null)
  )
}
