import { LIMITS } from '../limits.js'
import { endsSentence, hasAmount, isStep, isSubheading } from './lineKinds.js'
import { STAPLE } from './words.js'

/** Sorts the lines into a `title` and the lines of `ingredients` and `steps`, by headings where there are any. */
export function sortIntoParts(lines) {
  const hasIngredientsHeading = lines.some(line => line.heading === 'ingredients')
  const hasStepsHeading = lines.some(line => line.heading === 'steps')
  const hasTitle = lines.length > 0 && isTitle(lines, hasIngredientsHeading)
  const parts = { title: hasTitle ? lines[0].text.replace(/^title: |:$/gi, '') : null, ingredients: [], steps: [] }
  const notes = []

  for (const { heading, body } of blocksOf(lines.slice(Number(hasTitle)))) {
    const kind = heading?.heading
    if (kind === 'steps') parts.steps.push(...body)
    else if (kind === 'notes') notes.push({ ...heading, marker: 'emphasis' }, ...body)
    else if (kind || !hasIngredientsHeading) {
      const start = kind ? 0 : listStart(body)
      const list = body.slice(start)
      const end = kind && hasStepsHeading ? list.length : listEnd(list)
      parts.ingredients.push(...(heading ? [heading] : []), ...list.slice(0, end))
      // Prose above the list is an introduction, unless there is no other method.
      parts.steps.push(...(end < list.length || hasStepsHeading ? list.slice(end) : body.slice(0, start)))
    }
  }
  return { ...parts, steps: [...parts.steps, ...notes] }
}

function blocksOf(lines) {
  const blocks = [{ heading: null, body: [] }]
  for (const line of lines) {
    if (line.heading && line.marker !== 'bullet') blocks.push({ heading: line, body: [] })
    else blocks.at(-1).body.push(line)
  }
  return blocks
}

function isTitle([first, ...rest], hasIngredientsHeading) {
  if (rest.length === 0 || first.text.length > LIMITS.title) return false
  // "How to make lentil soup" heads the whole text.
  const isAboveList = hasIngredientsHeading || (rest[0].afterGap && isItem(rest[0]))
  if (first.heading) return first.heading === 'steps' && first.folded.startsWith('how to') && isAboveList
  if (hasIngredientsHeading) return true
  if (first.marker) return first.marker === 'emphasis'
  if (isAboveList && /!\)?$/.test(first.text)) return true
  if (isSubheading(first) || (isStep(first) && (endsSentence(first) || !rest.some(hasAmount)))) return false

  const standsApart = rest[0].afterGap || rest[0].marker !== null || rest[0].heading !== null
  if (hasAmount(first)) return standsApart && /^\d+[ -]\p{Lu}\p{Ll}+ \p{Lu}/u.test(first.text)
  if (standsApart) return true
  const isFood = /^\p{Ll}/u.test(first.text) || STAPLE.test(first.folded)
  return !isFood && rest.some(line => hasAmount(line) || isStep(line))
}

const isItem = line => hasAmount(line) && !isStep(line) && !endsSentence(line) && line.marker !== 'number'

/** Past any prose above the list. */
function listStart(lines) {
  const firstItem = lines.findIndex(line => !isStep(line) && (hasAmount(line) || line.marker === 'bullet'))
  if (firstItem === -1 || lines[0].marker === 'number') return 0
  return lines.slice(0, firstItem).map(isStep).lastIndexOf(true) + 1
}

/** At the first step, or at the heading just above it. */
function listEnd(lines) {
  const startsNumbering = (line, at) => line.marker === 'number' && at > 0 && lines[at - 1].marker !== 'number'
  // A wordy ingredient reads like a step, but the list goes on below it.
  const isAmongItems = (line, next) =>
    next !== undefined && !line.afterGap && !next.afterGap && next.marker === line.marker && isItem(next)
  const firstStep = lines.findIndex(
    (line, at) =>
      (isStep(line) && !isAmongItems(line, lines[at + 1])) || (startsNumbering(line, at) && !hasAmount(line)),
  )
  if (firstStep === -1) return lines.length
  const above = lines[firstStep - 1]
  const opensParagraph = firstStep > 1 && above.afterGap && !lines[firstStep].afterGap && !hasAmount(above)
  return above && (opensParagraph || isSubheading(above)) ? firstStep - 1 : firstStep
}
