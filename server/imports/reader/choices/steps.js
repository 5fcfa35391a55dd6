import { itemsOf, withoutSecondCopy, wordsOfList } from '../lists.js'
import { keyOf, shareAmong, wordsOf } from '../page/text.js'
import { borrowHeadings, markHeadings } from './headings.js'
import { splitAtNumbers, splitAtParagraphs, unnumbered } from './stepTexts.js'

const FEWEST_WORDS = 4

/** The data's steps, unless they are missing, cut short, not the method at all, or one block that the page divides. */
export function chooseSteps(stated, shown, { page, title = '' }) {
  const entries = unnumbered(splitAtNumbers(withoutSecondCopy(stated)))
  const isTitle = text => keyOf(text) === keyOf(title)
  const fromData = shownEntries => markHeadings(splitAtParagraphs(entries, page), shownEntries, isTitle)
  if (!shown) return fromData()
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
  return borrowHeadings(fromData(shownEntries), shownEntries)
}
