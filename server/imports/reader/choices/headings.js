import { headingKind } from '../../../../domain/recipeWords/headings.js'
import { keyOf, likeness, wordsOf } from '../page/text.js'
import { hasNumber, LONGEST_HEADING } from '../shown/lineKinds.js'

const LEAST_LIKENESS = 0.5
const LOOK_AHEAD = 40

/**
 * Marks the entries that are headings in all but name: "Sauce:", a line that the page shows as one, or one that
 * `readsAsHeading` tells by its own text and the next.
 */
export function markHeadings(entries, shownEntries = [], readsAsHeading) {
  const shortOnes = shownEntries.filter(entry => entry.text.length <= LONGEST_HEADING)
  const headings = new Set(shortOnes.filter(entry => entry.isHeading && !entry.isGuess).map(keyOfEntry))
  const items = new Set(headings.size > 0 ? shortOnes.filter(entry => !entry.isHeading).map(keyOfEntry) : [])
  const isShownAsHeading = text => headings.size > 0 && headings.has(keyOf(text)) && !items.has(keyOf(text))
  const isHeading = (text, next) =>
    text.length <= LONGEST_HEADING &&
    !hasNumber(text) &&
    (/[:：]$/.test(text) || isShownAsHeading(text) || headingKind(text) !== null || readsAsHeading(text, next))

  const marked = entries.map((entry, place) => ({
    text: entry.text,
    isHeading: entry.isHeading || isHeading(entry.text, entries[place + 1]?.text),
  }))
  // A heading with nothing under it would be lost, so it stays a line.
  const headsNothing = place => !entries[place].isHeading && (marked[place + 1]?.isHeading ?? true)
  return marked.map((entry, place) => (entry.isHeading && headsNothing(place) ? entries[place] : entry))
}

/** Gives a list from the page's data, which has no headings, those that the page shows above the same lines. */
export function borrowHeadings(entries, shownEntries) {
  if (entries.some(entry => entry.isHeading) || !shownEntries.slice(1).some(entry => entry.isHeading)) return entries
  const words = entries.map(entry => wordsOf(entry.text))
  const keys = new Set(words.map(own => own.join('')))
  const headingAt = new Map()
  let next = 0
  for (const [place, shown] of shownEntries.entries()) {
    if (shown.isHeading) continue
    const shownWords = wordsOf(shown.text)
    const offset = words.slice(next, next + LOOK_AHEAD).findIndex(own => likeness(own, shownWords) >= LEAST_LIKENESS)
    const above = shownEntries[place - 1]
    if (above?.isHeading && !keys.has(keyOf(above.text))) {
      // With one heading missing, its lines would be filed under the one before.
      if (offset < 0) return entries
      headingAt.set(next + offset, above)
    }
    next += offset + 1
  }
  return entries.flatMap((entry, place) => (headingAt.has(place) ? [headingAt.get(place), entry] : [entry]))
}

const keyOfEntry = entry => keyOf(entry.text)
