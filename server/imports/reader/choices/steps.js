import { itemsOf, wordsOfList } from '../lists.js'
import { shareAmong, wordsOf } from '../page/text.js'
import { withoutStepNumber } from '../shown/lineKinds.js'
import { borrowHeadings, markHeadings } from './headings.js'

const FEWEST_WORDS = 4
const INLINE_NUMBER = /(?<=^|[.!)] ?)(?=\d{1,2}[.)] ?\p{Lu})/u

/** The data's steps, unless they are missing, cut short, not the method at all, or one block that the page divides. */
export function chooseSteps(stated, shown) {
  const entries = unnumbered(splitAtNumbers(stated))
  if (!shown) return markHeadings(entries)
  const shownEntries = unnumbered(shown.entries)
  const [dataWords, pageWords] = [entries, shownEntries].map(
    list => new Set(wordsOf(list.map(entry => entry.text).join(' '))),
  )
  const onPage = shareAmong([...dataWords], pageWords)
  const isOneBlock = itemsOf(entries).length === 1 && itemsOf(shownEntries).length > 1

  const isMissing = wordsOfList(entries).length < FEWEST_WORDS
  const isCutShort =
    onPage > 0.9 && pageWords.size > dataWords.size * 1.8 && (shown.foundBy !== 'place' || shown.hasSubRecipe)
  const isIntroduction = isOneBlock && onPage < 0.6 && shown.isOrdered
  if (isMissing || isCutShort || isIntroduction) return shownEntries
  if (isOneBlock && onPage > 0.9) return shownEntries.filter(({ text }) => shareAmong(wordsOf(text), dataWords) > 0.8)
  return borrowHeadings(markHeadings(entries, shownEntries), shownEntries)
}

// "1. Chop. 2. Fry." in a single text.
function splitAtNumbers(entries) {
  const parts = entries.length === 1 ? entries[0].text.split(INLINE_NUMBER) : []
  return countsUp(parts) ? parts.map(text => ({ text: text.trim() })) : entries
}

function unnumbered(entries) {
  const isCounted = countsUp(itemsOf(entries))
  const bare = ({ text, isHeading }) =>
    isCounted && !isHeading ? text.replace(/^\d+[ .):–-]*/, '') : withoutStepNumber(text)
  return entries.map(entry => ({ ...entry, text: bare(entry) })).filter(entry => entry.text)
}

function countsUp(texts) {
  return texts.length > 1 && texts.every((text, place) => parseInt(text) === place + 1)
}
