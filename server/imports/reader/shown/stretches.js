import { closest, headingRank, lineCount } from '../page/elements.js'
import { COMMENT_NAMES } from '../words/classNames.js'
import { isAside, partOpenedBy } from './lineKinds.js'

const MOST_STRETCHES = 40
const LONGEST_STRETCH = 700

// A stretch is a run of lines that may hold one list of a recipe: `{lines, heading, foundBy}`.

/** The lines after each heading that announces `part`. */
export function stretchesUnderHeadings(page, part) {
  return page.lines
    .filter(line => partOpenedBy(line) === part && !isOutsideContent(line))
    .slice(0, MOST_STRETCHES)
    .map(heading => stretchOf(page, { from: heading.index + 1, part, heading, foundBy: 'heading' }))
}

/** The lines of each element, or row of neighbouring elements, whose class or id matches `names`. */
export function stretchesInNamedElements(page, part, names) {
  const ranges = []
  const lastAtDepth = new Map()
  for (const element of page.elements) {
    if (lineCount(element) === 0 || element.tag === 'body' || !names.test(element.names)) continue
    const last = lastAtDepth.get(element.depth)
    if (last?.names === element.names && element.firstLine - last.to <= 2) {
      last.to = element.endLine
    } else {
      ranges.push({ from: element.firstLine, to: element.endLine, names: element.names })
      lastAtDepth.set(element.depth, ranges.at(-1))
    }
  }
  return ranges
    .filter(({ from, to }) => (part === 'steps' || to - from > 1) && !isOutsideContent(page.lines[from]))
    .sort((a, b) => b.to - b.from - (a.to - a.from))
    .slice(0, MOST_STRETCHES)
    .map(({ from, to }) => stretchOf(page, { from, to, part, foundBy: 'name' }))
}

/** The lines from `from` up to the heading of another part, without the asides among them. */
export function stretchOf(page, { from, to = Infinity, part, heading = null, foundBy }) {
  const lines = []
  const anchor = heading ?? page.lines[from]
  for (const line of page.lines.slice(from, Math.min(to, from + LONGEST_STRETCH))) {
    const opens = partOpenedBy(line)
    const aside = isAside(line, anchor, part)
    if (opens && opens !== part && endsStretch(line, { aside, hasBegun: lines.length > 0, foundBy })) break
    if (!aside && !(opens && lines.length === 0)) lines.push(line)
  }
  return { lines, heading, foundBy }
}

// A tip inside a step ends nothing, and neither does the label of a neighbouring tab.
function endsStretch(line, { aside, hasBegun, foundBy }) {
  if (!hasBegun) return headingRank(line) < 7 && !aside && (foundBy === 'heading' || partOpenedBy(line) !== 'other')
  return !closest(
    line.block,
    element => element.tag === 'li' && lineCount(element) > 1 && element.firstLine < line.index,
  )
}

export function isOutsideContent(line) {
  return Boolean(closest(line.block, element => element.tag === 'nav' || COMMENT_NAMES.test(element.names)))
}
