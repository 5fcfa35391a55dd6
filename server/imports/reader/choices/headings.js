import { headingKind } from '../../../../domain/recipeWords/headings.js'
import { likeness, wordsOf } from '../page/text.js'

const LEAST_LIKENESS = 0.5
const LOOK_AHEAD = 40

/** Marks the entries that are headings in all but name: "For the sauce:", or a line that the page shows as one. */
export function markHeadings(entries, shownEntries = []) {
  const keyOf = entry => wordsOf(entry.text).join('')
  const shownHeadings = new Set(shownEntries.filter(entry => entry.isHeading).map(keyOf))
  const shownItems = new Set(shownEntries.filter(entry => !entry.isHeading).map(keyOf))
  const isShownAsHeading = entry => shownHeadings.has(keyOf(entry)) && !shownItems.has(keyOf(entry))
  const isHeading = entry =>
    entry.text.length <= 60 &&
    (/^\D+[:：]$/.test(entry.text) || isShownAsHeading(entry) || Boolean(headingKind(entry.text)))
  return entries.map((entry, place) =>
    place < entries.length - 1 && isHeading(entry) ? { ...entry, isHeading: true } : entry,
  )
}

/** Gives a list from the page's data, which has no headings, those that the page shows above the same lines. */
export function borrowHeadings(entries, shownEntries = []) {
  if (entries.some(entry => entry.isHeading) || !shownEntries.some(entry => entry.isHeading)) return entries
  const words = entries.map(entry => wordsOf(entry.text))
  const headingAt = new Map()
  let next = 0
  for (const [place, shown] of shownEntries.entries()) {
    if (shown.isHeading) continue
    const shownWords = wordsOf(shown.text)
    const offset = words.slice(next, next + LOOK_AHEAD).findIndex(own => likeness(own, shownWords) >= LEAST_LIKENESS)
    const heading = shownEntries[place - 1]?.isHeading && shownEntries[place - 1]
    // Half of the headings would file lines under the wrong one.
    if (heading && offset < 0) return entries
    if (heading) headingAt.set(next + offset, heading)
    next += offset + 1
  }
  return entries.flatMap((entry, place) => (headingAt.has(place) ? [headingAt.get(place), entry] : [entry]))
}
