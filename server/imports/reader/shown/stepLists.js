import { foldText } from '../../../../domain/text.js'
import { closest, headingRank, listItemOf, shapeOf, spans } from '../page/elements.js'
import { STEP_NAMES } from '../words/classNames.js'
import { CREDIT, TIP } from '../words/pageWords.js'
import { hasMeasure, looksLikeHeading, startsWithAmount, withoutStepNumber } from './lineKinds.js'
import { stretchesInNamedElements, stretchesUnderHeadings, stretchOf } from './stretches.js'

const SHORTEST_OPENING_STEP = 20
const LONGEST_LEAD_IN = 8

/** Every list on the page that may be the steps: `{entries, first, last, foundBy}`. */
export function findStepLists(page, ingredientList) {
  const stretches = [...stretchesInNamedElements(page, 'steps', STEP_NAMES), ...stretchesUnderHeadings(page, 'steps')]
  if (ingredientList)
    stretches.push(stretchOf(page, { from: ingredientList.last + 1, part: 'steps', foundBy: 'place' }))
  const lists = stretches.map(readList).filter(Boolean)
  const isPartOf = (list, other) =>
    other.foundBy !== 'place' &&
    other.steps.length > list.steps.length &&
    list.steps.every(step => other.steps.includes(step))
  return lists.filter(
    list => list.foundBy !== 'name' || list.steps.length > 2 || !lists.some(other => isPartOf(list, other)),
  )
}

function readList({ lines, heading, foundBy }) {
  const opening = lines
    .slice(0, LONGEST_LEAD_IN)
    .find(line => isStepText(line) && line.text.length >= SHORTEST_OPENING_STEP)
  if (!opening) return null
  const section = foundBy === 'name' ? lines : withinSection(lines, heading, opening)
  const steps = pickSteps(section, foundBy)
  if (steps.length === 0) return null
  return {
    entries: withHeadings(section, steps),
    steps,
    first: steps[0].index,
    last: steps.at(-1).index,
    isOrdered: steps.some(step => listItemOf(step) || isNumbered(step)),
    foundBy,
  }
}

// A section ends with the element that holds it, or at the next heading as high as its own.
function withinSection(lines, heading, opening) {
  const before = heading ?? { index: lines[0].index - 1 }
  const holder = closest(opening.block, element => spans(element, before)) ?? opening.block
  const rank = heading && headingRank(heading) < 7 ? headingRank(heading) : 2
  const isNextSection = line => headingRank(line) <= rank && !isNumbered(line) && !/:$/.test(line.text)
  const end = lines.findIndex(line => line.index > opening.index && (!spans(holder, line) || isNextSection(line)))
  return end < 0 ? lines : lines.slice(0, end)
}

// Steps are the list items if there are any, else the numbered paragraphs, else the paragraphs of the commonest shape.
function pickSteps(section, foundBy) {
  const texts = section.filter(isStepText)
  const listed = texts.filter(listItemOf)
  const lengthOf = lines => lines.reduce((sum, line) => sum + line.text.length, 0)
  const leads = lines => lines.length > 1 && (texts.indexOf(lines[0]) < 3 || lengthOf(lines) > lengthOf(texts) / 2)
  if (leads(listed) && lengthOf(listed) > lengthOf(texts) / 5) return untilLongGap(listed, texts)
  const numbered = texts.filter(isNumbered)
  if (leads(numbered)) return texts.slice(texts.indexOf(numbered[0]), texts.indexOf(numbered.at(-1)) + 1)
  const model = texts.find(line => line.text.length >= 2 * SHORTEST_OPENING_STEP) ?? texts[0]
  const alike = texts.filter(
    line =>
      shapeOf(line.block) === shapeOf(model.block) && (foundBy === 'name' || line.block.depth === model.block.depth),
  )
  const end = alike.findIndex((line, place) => place > 0 && TIP.test(foldText(line.text.slice(0, 20))))
  return end < 0 ? alike : alike.slice(0, end)
}

function untilLongGap(listed, texts) {
  const places = listed.map(line => texts.indexOf(line))
  const isOrdered = line => listItemOf(line).parent.tag === 'ol'
  const leavesOrder = line =>
    isOrdered(listed[0]) && !isOrdered(line) && listItemOf(line).depth <= listItemOf(listed[0]).depth
  const end = places.findIndex((place, at) => at > 0 && (place - places[at - 1] > 3 || leavesOrder(listed[at])))
  return end < 0 ? listed : listed.slice(0, end)
}

function withHeadings(section, steps) {
  const isStep = new Set(steps)
  const entries = []
  let label = null
  for (const line of section) {
    if (isStep.has(line)) {
      if (label) entries.push({ text: label.text, isHeading: true })
      entries.push({ text: line.text })
      label = null
    } else if (isStepHeading(line) && withoutStepNumber(line.text) && !line.isLink) {
      label = line
    }
  }
  return entries
}

function isStepText(line) {
  if (line.isLink || isStepHeading(line) || !withoutStepNumber(line.text)) return false
  if (startsWithAmount(line.text) && hasMeasure(line.text.slice(0, 16)) && !/[.!]$/.test(line.text)) return false
  return !CREDIT.test(foldText(line.text.slice(0, 20)))
}

function isStepHeading(line) {
  const isWholeItem = line.block.tag === 'li' && line.text.length > 40
  return looksLikeHeading(line) && !isWholeItem && !(line.text.length > 30 && /[.!]$/.test(line.text))
}

function isNumbered(line) {
  return withoutStepNumber(line.text) !== line.text
}
