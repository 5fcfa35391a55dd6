import { closest, headingRank, NO_HEADING } from '../page/elements.js'
import { shareOf } from '../page/text.js'
import { INGREDIENT_NAMES, PLUGIN_NAMES } from '../words/classNames.js'
import { takeIngredientRows } from './ingredientRows.js'
import { isOutsideContent } from './landmarks.js'
import { hasMeasure, hasNumber, isNutrient, isSentence, startsWithAmount } from './lineKinds.js'
import { distinct, stretchesInNamedElements, stretchesUnderHeadings, stretchOf } from './stretches.js'

const MOST_RUNS = 20
const LONGEST_RUN = 120
const LONGEST_RUN_LINE = 120

/** The lists that a class name or a heading calls ingredients. Each is `{entries, first, last, foundBy, ...}`. */
export function findLabelledLists(page) {
  const stretches = [
    ...stretchesInNamedElements(page, 'ingredients', INGREDIENT_NAMES),
    ...stretchesUnderHeadings(page, 'ingredients'),
  ]
  return distinct(stretches).map(readList).filter(Boolean)
}

/** Lists that only their amounts give away, apart from those already `known`. */
export function findUnlabelledLists(page, known) {
  const lists = []
  let runs = 0
  for (const line of page.lines.filter(mayOpenRun)) {
    const holdsLine = list => list.first <= line.index && line.index <= list.last
    if (known.some(holdsLine) || lists.some(holdsLine) || isAmongNutrients(page, line) || isOutsideContent(line))
      continue
    const list = readListAt(page, startOfRun(page, line))
    if (list) lists.push(list)
    runs += 1
    if (runs === MOST_RUNS) break
  }
  return lists
}

export function readListAt(page, from) {
  return readList(stretchOf(page, { from, to: from + LONGEST_RUN, part: 'ingredients', foundBy: 'amounts' }))
}

function mayOpenRun({ text, isLink }) {
  return text.length <= LONGEST_RUN_LINE && !isLink && hasNumber(text) && hasMeasure(text) && !isSentence(text)
}

function isAmongNutrients(page, { index }) {
  return page.lines.slice(Math.max(0, index - 2), index + 3).some(line => isNutrient(line.text))
}

// The first line with a unit need not be the first ingredient, nor stand in the first group.
function startOfRun(page, { index, block }) {
  const isItem = line =>
    line?.block.depth === block.depth &&
    line.block.tag === block.tag &&
    (block.tag === 'li' || startsWithAmount(line.text))
  const isHeading = line => line && headingRank(line) < NO_HEADING
  const endsGroup = line => isItem(line) && startsWithAmount(line.text)
  let start = index
  while (isItem(page.lines[start - 1]) || (isHeading(page.lines[start - 1]) && endsGroup(page.lines[start - 2])))
    start -= 1
  const hasGroups = page.lines.slice(start, index).some(isHeading)
  return hasGroups && isHeading(page.lines[start - 1]) ? start - 1 : start
}

function readList({ lines, heading, foundBy }) {
  const rows = takeIngredientRows(lines, heading)
  const items = rows.filter(row => !row.isHeading)
  if (items.length === 0) return null
  return {
    entries: rows.map(({ text, isHeading, isGuess }) => ({ text, isHeading, isGuess })),
    first: items[0].index,
    last: items.at(-1).lastCell.index,
    linkShare: shareOf(items, item => item.isLink),
    isHidden: items[0].element.isHidden,
    isPluginCard: Boolean(closest(items[0].element, element => PLUGIN_NAMES.test(element.names))),
    foundBy,
  }
}
