import { closest, headingRank, listItemOf, NO_HEADING, shapeOf, spans } from '../page/elements.js'
import { STEP_NAMES } from '../words/classNames.js'
import { CREDIT, TIP } from '../words/pageWords.js'
import { endsSentence, looksLikeHeading, opensWith, startsWithMeasure, withoutStepNumber } from './lineKinds.js'
import { stretchesInNamedElements, stretchesInOrderedLists, stretchesUnderHeadings, stretchOf } from './stretches.js'

const SHORTEST_OPENING_STEP = 20
const TYPICAL_STEP = 40
const LONGEST_LEAD_IN = 8
const LONGEST_GAP = 3

/** Every list on the page that may be the steps. Each is `{entries, first, last, foundBy, ...}`. */
export function findStepLists(page, ingredientList) {
  const stretches = [
    ...stretchesInNamedElements(page, 'steps', STEP_NAMES),
    ...stretchesUnderHeadings(page, 'steps'),
    ...stretchesInOrderedLists(page),
  ]
  const lists = [...stretches.map(readList), ingredientList && readStepsAfter(page, ingredientList)].filter(Boolean)
  return lists.filter(list => !lists.some(other => isPieceOf(list, other)))
}

export function readStepsAfter(page, ingredientList) {
  return readList(stretchOf(page, { from: ingredientList.last + 1, part: 'steps', foundBy: 'place' }))
}

// Class names mark single steps and groups of steps as well as the whole method.
function isPieceOf(list, other) {
  if (list.foundBy !== 'name' || other.foundBy === 'place' || other.steps.size <= list.steps.size) return false
  return (list.steps.size <= 2 || list.first > other.first) && [...list.steps].every(step => other.steps.has(step))
}

function readList({ lines, heading, foundBy }) {
  const isFullStep = line => (line.text.length >= SHORTEST_OPENING_STEP || line.text.endsWith('。')) && isStepText(line)
  const opening = lines.slice(0, LONGEST_LEAD_IN).find(isFullStep)
  if (!opening) return null
  const isBounded = foundBy === 'name' || foundBy === 'order'
  const section = isBounded ? lines : withinSection(lines, heading, opening)
  const texts = section.filter(line => isStepText(line) && (line.index >= opening.index || isSibling(line, opening)))
  const steps = listedSteps(texts) ?? numberedSteps(texts) ?? paragraphSteps(texts, isBounded)
  return {
    entries: withHeadings(section, new Set(steps)),
    steps: new Set(steps),
    first: steps[0].index,
    last: steps.at(-1).index,
    isOrdered: steps.some(step => listItemOf(step) || isNumbered(step)),
    foundBy,
  }
}

// A section ends with the element that holds it, or at the next heading as high as its own.
function withinSection(lines, heading, opening) {
  const before = heading ?? { index: lines[0].index - 1 }
  const holder = closest(opening.block, element => spans(element, before))
  const rank = heading && headingRank(heading) < NO_HEADING ? headingRank(heading) : 2
  const opensNext = line => headingRank(line) <= rank && !isNumbered(line) && !line.text.endsWith(':')
  const end = lines.findIndex(line => line.index > opening.index && (!spans(holder, line) || opensNext(line)))
  return upTo(lines, end)
}

function listedSteps(texts) {
  const listed = texts.filter(listItemOf)
  if (!leads(listed, texts) || lengthOf(listed) < lengthOf(texts) / 5) return null
  const firstItem = listItemOf(listed[0])
  const leavesOrder = item => firstItem.parent.tag === 'ol' && item.parent.tag !== 'ol' && item.depth <= firstItem.depth
  const followsGap = (line, place) => place > 0 && texts.indexOf(line) - texts.indexOf(listed[place - 1]) > LONGEST_GAP
  return upTo(
    listed,
    listed.findIndex((line, place) => followsGap(line, place) || leavesOrder(listItemOf(line))),
  )
}

function numberedSteps(texts) {
  const numbered = texts.filter(isNumbered)
  return leads(numbered, texts) ? texts.slice(texts.indexOf(numbered[0]), texts.indexOf(numbered.at(-1)) + 1) : null
}

function paragraphSteps(texts, isBounded) {
  const { block: model } = texts.find(line => line.text.length >= TYPICAL_STEP) ?? texts[0]
  const alike = texts.filter(
    ({ block }) => shapeOf(block) === shapeOf(model) && (isBounded || block.depth === model.depth),
  )
  return upTo(
    alike,
    alike.findIndex((line, place) => place > 0 && opensWith(TIP, line.text)),
  )
}

// Whether some of a section's texts come at its start or make up most of it.
function leads(some, texts) {
  return some.length > 1 && (texts.indexOf(some[0]) < LONGEST_GAP || lengthOf(some) > lengthOf(texts) / 2)
}

function withHeadings(section, steps) {
  const entries = []
  let label = null
  for (const line of section) {
    if (steps.has(line)) {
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
  const isIngredient = !endsSentence(line.text) && startsWithMeasure(line.text)
  return !isIngredient && !opensWith(CREDIT, line.text)
}

function isStepHeading(line) {
  const isWholeStep = line.text.length > TYPICAL_STEP && line.block.tag === 'li'
  const isFullSentence = line.text.length > SHORTEST_OPENING_STEP && /[.!]$/.test(line.text)
  return !isWholeStep && !isFullSentence && looksLikeHeading(line)
}

// Short lines above the first full step count only if they stand in its list: others are the labels of tabs.
function isSibling(line, other) {
  return line.block.depth === other.block.depth && listItemOf(line)?.parent === listItemOf(other)?.parent
}

const isNumbered = line => withoutStepNumber(line.text) !== line.text

const lengthOf = lines => lines.reduce((sum, line) => sum + line.text.length, 0)

const upTo = (lines, end) => (end < 0 ? lines : lines.slice(0, end))
