import { wordsOf } from './page/text.js'

// Ingredients and steps travel through the reader as lists of entries: `{text, isHeading}`. A heading that only its
// place between two items marks as one also has `isGuess`.

export function itemsOf(entries) {
  return entries.filter(entry => !entry.isHeading).map(entry => entry.text)
}

/** A list that is given twice over, as for two screen sizes, once. */
export function withoutSecondCopy(entries) {
  const half = entries.slice(0, entries.length / 2)
  const isDoubled =
    half.length > 1 && entries.length % 2 === 0 && half.every(({ text }, at) => text === entries[half.length + at].text)
  return isDoubled ? half : entries
}

const wordsByList = new WeakMap()

export function wordsOfList(entries) {
  if (!wordsByList.has(entries)) wordsByList.set(entries, wordsOf(itemsOf(entries).join(' ')))
  return wordsByList.get(entries)
}
