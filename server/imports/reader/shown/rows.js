import { isServings } from '../../../../domain/recipeWords/yield.js'
import { closest, headingRank, lineCount, NO_HEADING, shapeOf } from '../page/elements.js'
import { AMOUNT_NAMES } from '../words/classNames.js'
import { hasNumber, isUnit, startsWithAmount } from './lineKinds.js'

const MOST_CELLS = 5
const LONGEST_AMOUNT = 24
const BARE_AMOUNT = /^[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞ .,/⁄–-]*(\p{L}*)\.? ?(?:\([^()]*\))?$/u

/**
 * Joins the cells of each ingredient ("200 g" | "flour") into a row. A row is a line that also has a `holder`, the
 * element made for that ingredient, and its `lastCell`.
 */
export function joinCells(lines) {
  const holderShapes = new Set(
    lines
      .filter(isAmountCell)
      .flatMap(line => holderOfCells(line) ?? [])
      .map(shapeOf),
  )
  const isHolder = element => element.tag === 'li' || element.tag === 'tr' || holderShapes.has(shapeOf(element))
  const rows = []
  for (const line of lines) {
    const holder = smallAncestor(line, isHolder) ?? line.block
    const last = rows.at(-1)
    if (last && continuesRow(last, line, holder)) rows[rows.length - 1] = joined(last, line)
    else rows.push({ ...line, holder, lastCell: line, isJoined: false })
  }
  return rows
}

function joined(row, line) {
  const text = `${row.text} ${line.text}`
  return { ...row, text, lastCell: line, isJoined: true, isLink: row.isLink && line.isLink }
}

function continuesRow(row, line, holder) {
  const awaitsFood = isAmountCell(row) && !isServings(row.text)
  if (headingRank(row) < NO_HEADING && !awaitsFood) return false
  const sharesHolder = row.holder === holder && (lineCount(holder) <= MOST_CELLS || !row.isJoined)
  if (!sharesHolder) return awaitsFood && isFoodCell(line) && lineCount(row.holder) !== 2
  const isLineBreak = row.lastCell.block === line.block
  if (isLineBreak) return awaitsFood ? !startsWithAmount(line.text) : isAmountCell(line)
  return awaitsFood || !(startsWithAmount(row.text) && startsWithAmount(line.text))
}

function isAmountCell(line) {
  if (line.text.length > LONGEST_AMOUNT || !hasNumber(line.text)) return false
  const unit = line.text.match(BARE_AMOUNT)?.[1]
  return unit === '' || Boolean(unit && isUnit(unit)) || (!line.isJoined && AMOUNT_NAMES.test(line.element.names))
}

function isFoodCell(line) {
  return !isAmountCell(line) && headingRank(line) === NO_HEADING
}

function holderOfCells(line) {
  return smallAncestor(line, element => lineCount(element) > 1)
}

function smallAncestor(line, test) {
  const found = closest(line.block, element => lineCount(element) > MOST_CELLS || test(element))
  return found && lineCount(found) <= MOST_CELLS ? found : null
}
