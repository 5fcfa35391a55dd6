import { foldUnit } from '../../../../domain/ingredients/units.js'
import { closest, headingRank, lineCount, shapeOf } from '../page/elements.js'
import { AMOUNT_NAMES } from '../words/classNames.js'
import { hasNumber, startsWithAmount } from './lineKinds.js'

const MOST_CELLS = 5
const BARE_AMOUNT = /^[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞ .,/⁄–-]*(\p{L}*)\.? ?(?:\([^()]*\))?$/u

/** Joins the cells of each ingredient ("200 g" | "flour") into one row: a line with the `element` that holds it all. */
export function joinCells(lines) {
  const rowShapes = new Set(lines.filter(isAmountCell).map(holderOf).filter(Boolean).map(shapeOf))
  const isRow = element => element.tag === 'li' || element.tag === 'tr' || rowShapes.has(shapeOf(element))
  const rows = []
  for (const line of lines) {
    const holder = closest(line.block, element => lineCount(element) > MOST_CELLS || isRow(element))
    const row = holder && lineCount(holder) <= MOST_CELLS ? holder : line.block
    const last = rows.at(-1)
    if (last && continuesRow(last, line, row))
      Object.assign(last, {
        text: `${last.text} ${line.text}`,
        isBold: false,
        isJoined: true,
        isLink: last.isLink && line.isLink,
        end: line.index,
      })
    else rows.push({ ...line, row, end: line.index })
  }
  return rows
}

function continuesRow(last, line, row) {
  if (headingRank(last) < 7 && !isAmountCell(last)) return false
  if (last.row !== row)
    return isAmountCell(last) && !isAmountCell(line) && headingRank(line) === 7 && lineCount(last.row) !== 2
  const isBreakInText = last.block === line.block
  if (isAmountCell(last)) return !isBreakInText || !startsWithAmount(line.text)
  return isBreakInText ? isAmountCell(line) : !(startsWithAmount(last.text) && startsWithAmount(line.text))
}

function isAmountCell(line) {
  if (line.text.length > 24) return false
  const word = line.text.match(BARE_AMOUNT)?.[1]
  return (
    word === '' ||
    Boolean(word && foldUnit(word)) ||
    (!line.isJoined && hasNumber(line.text) && AMOUNT_NAMES.test(line.element.names))
  )
}

function holderOf(line) {
  const holder = closest(line.block, element => lineCount(element) > 1)
  return holder && lineCount(holder) <= MOST_CELLS ? holder : null
}
