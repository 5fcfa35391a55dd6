import { headingRank, lineCount, listItemOf, NO_HEADING } from '../page/elements.js'
import { isAside, isOutsideContent, partOpenedBy } from './landmarks.js'

// These two keep the work in proportion to the page, whatever it holds.
const MOST_STRETCHES = 30
const LONGEST_STRETCH = 700

// A stretch is a run of lines that may hold one of a recipe's lists: `{lines, heading, foundBy}`.

/** Whether the page itself says what a list is, by a heading or a class name. */
export const isLabelled = ({ foundBy }) => foundBy === 'heading' || foundBy === 'name'

/** The lines after each heading that announces `part`. */
export function stretchesUnderHeadings(page, part) {
  return page.lines
    .filter(line => partOpenedBy(line) === part && !isOutsideContent(line))
    .slice(0, MOST_STRETCHES)
    .map(heading => stretchOf(page, { from: heading.index + 1, part, heading, foundBy: 'heading' }))
}

/** The lines of each element, or row of like elements, whose class or id matches `names`. */
export function stretchesInNamedElements(page, part, names) {
  const named = page.elements.filter(
    element => lineCount(element) > 0 && element.tag !== 'body' && names.test(element.names),
  )
  const ranges = new Map(joinNeighbours(named).map(range => [`${range.from} ${range.to}`, range]))
  return [...ranges.values()]
    .filter(({ from, to }) => (part === 'steps' || to - from > 1) && !isOutsideContent(page.lines[from]))
    .sort((a, b) => b.to - b.from - (a.to - a.from))
    .slice(0, MOST_STRETCHES)
    .map(({ from, to }) => stretchOf(page, { from, to, part, foundBy: 'name' }))
}

export function stretchesInOrderedLists(page) {
  return page.elements
    .filter(
      element => element.tag === 'ol' && lineCount(element) > 1 && !isOutsideContent(page.lines[element.firstLine]),
    )
    .slice(0, MOST_STRETCHES)
    .map(list => stretchOf(page, { from: list.firstLine, to: list.endLine, part: 'steps', foundBy: 'order' }))
}

/** The lines from `from` up to the heading of another part, without the asides among them. */
export function stretchOf(page, { from, to = Infinity, part, heading = null, foundBy }) {
  const lines = []
  const anchor = heading ?? page.lines[from]
  let resumeAt = from
  for (const line of page.lines.slice(from, Math.min(to, from + LONGEST_STRETCH))) {
    const opens = partOpenedBy(line)
    if (line.index < resumeAt || (opens === part && lines.length === 0)) continue
    if (!opens || opens === part) {
      if (!isAside(line, anchor, part)) lines.push(line)
    } else if (listItemOf(line)?.firstLine < line.index) {
      // A tip within a step runs to the end of that step.
      if (opens === 'notes') resumeAt = listItemOf(line).endLine
    } else if (lines.length > 0 || !isPassable(line, anchor)) {
      break
    }
  }
  return { lines, heading, foundBy }
}

/** Several ways of looking often give the same lines. The last way is kept. */
export function distinct(stretches) {
  const keyOf = ({ lines }) => `${lines[0]?.index} ${lines.length}`
  return [...new Map(stretches.map(stretch => [keyOf(stretch), stretch])).values()]
}

// Between a tab's label and its content stand the labels of the other tabs.
function isPassable(line, anchor) {
  return headingRank(line) === NO_HEADING || isAside(line, anchor)
}

// A heading or two may stand between like elements.
function joinNeighbours(elements) {
  const ranges = []
  const lastAtDepth = new Map()
  for (const { depth, firstLine, endLine, attributes } of elements) {
    const last = lastAtDepth.get(depth)
    if (last && last.class === attributes.class && firstLine - last.to <= 2) {
      last.to = endLine
    } else {
      ranges.push({ from: firstLine, to: endLine, class: attributes.class })
      lastAtDepth.set(depth, ranges.at(-1))
    }
  }
  return ranges
}
