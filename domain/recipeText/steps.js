import { endsSentence, headingText, isSubheading } from './lineKinds.js'
import { STEP_OPENING } from './words.js'

const SHORTEST_WRAPPED_LINE = 35
const LONG_WRAPPED_LINE = 60

/** Joins hard-wrapped lines into `steps`, and lifts the headings among them into `stepSections`. */
export function readSteps(writtenLines) {
  const lines = withBareNumbersAsMarkers(writtenLines)
  const continuesStep = wrappingRule(lines)
  const steps = []
  const stepSections = []
  lines.forEach((line, at) => {
    const opensSection = stepSections.at(-1)?.start === steps.length
    if (steps.length > 0 && !opensSection && continuesStep(line, lines[at - 1]))
      steps.push(`${steps.pop()} ${line.text}`)
    else if (!opensSection && isHeading(line, lines[at + 1]))
      stepSections.push({ title: headingText(line), start: steps.length })
    else steps.push(line.text)
  })
  return { steps, stepSections }
}

const isMarked = line => line.marker === 'number' || line.marker === 'bullet'

const isHeading = (line, next) => next !== undefined && !isMarked(line) && isSubheading(line)

/** "1 Heat the oil", or a "1" alone above its step, counts as numbering while the numbers run in order. */
function withBareNumbersAsMarkers(lines) {
  const marked = []
  let expected = 1
  let isNextMarked = false
  for (const line of lines) {
    const [, number, text] = /^(\d+)(?: (\p{Lu}\p{Ll}.*))?$/u.exec(line.text) ?? []
    const isNumbering = !line.marker && Number(number) === expected
    if (isNumbering) expected += 1
    if (!isNumbering) marked.push(isNextMarked ? { ...line, marker: 'number' } : line)
    else if (text) marked.push({ ...line, text, marker: 'number' })
    isNextMarked = isNumbering && !text
  }
  return marked
}

/** How these lines show that one goes on from the last: by numbering, by paragraphs, or by breaking off mid-sentence. */
function wrappingRule(lines) {
  const hasMarkers = lines.some(isMarked)
  const isWrapped = lines.some((line, at) => at > 0 && breaksSentence(lines[at - 1], line))
  const hasParagraphs = isWrapped && lines.slice(1).some(line => line.afterGap)
  return (line, previous) => {
    if (line.marker || line.afterGap) return false
    return breaksSentence(previous, line) || ((hasMarkers || hasParagraphs) && !isSubheading(line))
  }
}

function breaksSentence(line, next) {
  const shortest = /^\p{Lu}/u.test(next.text) ? LONG_WRAPPED_LINE : SHORTEST_WRAPPED_LINE
  return !next.marker && !next.afterGap && !endsSentence(line) && line.text.length >= shortest && !opensStep(next)
}

const opensStep = line => /^\p{Lu}/u.test(line.text) && STEP_OPENING.test(line.folded)
