import { itemsOf } from '../lists.js'
import { endsSentence, hasLetter, withoutStepNumber } from '../shown/lineKinds.js'

const INLINE_NUMBER = /(?<=^|[.!)] ?)(?=\d{1,2}[.)] ?\p{Lu})/u
const SENTENCE_START = /(?<=[.!] ?)(?=\p{Lu})/u

/** Divides "1. Chop. 2. Fry." */
export function splitAtNumbers(entries) {
  const parts = entries.length === 1 ? entries[0].text.split(INLINE_NUMBER) : []
  return countsUp(parts) ? parts.map(text => ({ text: text.trim() })) : entries
}

/** Divides a method in a single text at each sentence that opens a line of the page. */
export function splitAtParagraphs(entries, page) {
  if (entries.length !== 1) return entries
  const openings = new Set(page.lines.map(line => withoutStepNumber(line.text).split(SENTENCE_START, 1)[0].trim()))
  const paragraphs = []
  for (const sentence of entries[0].text.split(SENTENCE_START)) {
    const opensLine = paragraphs.length === 0 || openings.has(sentence.trim())
    paragraphs.push(opensLine ? sentence : paragraphs.pop() + sentence)
  }
  return paragraphs.map(text => ({ text: text.trim() }))
}

/** Takes the numbers off. Numbered titles become headings: "1 Cook the rice", then how, then "2 Fry the fish". */
export function unnumbered(entries) {
  const items = itemsOf(entries)
  const isCounted = countsUp(items)
  const titles = items.filter((text, place) => place % 2 === 0 && !endsSentence(text))
  const hasTitles = titles.length * 2 === items.length && countsUp(titles)
  const bare = ({ text, isHeading }) => {
    if (hasTitles && titles.includes(text)) return { text: withoutCount(text), isHeading: true }
    return { text: isCounted && !isHeading ? withoutCount(text) : withoutStepNumber(text), isHeading }
  }
  return entries.map(bare).filter(entry => hasLetter(entry.text))
}

const withoutCount = text => text.replace(/^\d+[ .):–-]*/, '')

function countsUp(texts) {
  return texts.length > 1 && texts.every((text, place) => parseInt(text) === place + 1)
}
