import { itemsOf, wordsOfList } from '../lists.js'
import { shareAmong } from '../page/text.js'
import { withoutStepNumber } from '../shown/lineKinds.js'
import { borrowHeadings, markHeadings } from './headings.js'

/** The data's steps, unless the page shows a better list of the same. */
export function chooseSteps(stated, shown) {
  const shownEntries = shown ? unnumbered(shown.entries) : []
  const entries = markHeadings(unnumbered(stated), shownEntries)
  if (shown && isBetter(shown, entries)) return shownEntries
  return borrowHeadings(entries, shownEntries)
}

function unnumbered(entries) {
  const items = itemsOf(entries)
  const countsUp = items.length > 1 && items.every((text, place) => parseInt(text) === place + 1)
  const bare = ({ text, isHeading }) =>
    countsUp && !isHeading ? text.replace(/^\d+[ .):–-]*/, '') : withoutStepNumber(text)
  return entries.map(entry => ({ ...entry, text: bare(entry) })).filter(entry => entry.text)
}

function isBetter(shown, entries) {
  const [ours, theirs] = [wordsOfList(entries), wordsOfList(shown.entries)]
  if (ours.length < 4) return true
  const held = shareAmong(ours, new Set(theirs))
  const isOneBlock = itemsOf(entries).length === 1 && itemsOf(shown.entries).length > 1
  if (isOneBlock) return held > 0.9 || (shown.isOrdered && held < 0.7)
  return held > 0.95 && theirs.length > ours.length * 2 && shown.foundBy !== 'place'
}
