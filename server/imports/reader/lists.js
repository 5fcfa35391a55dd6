import { wordsOf } from './page/text.js'

// Ingredients and steps travel through the reader as lists of entries: `{text, isHeading}`. A heading that only its
// place between two items marks as one also has `isGuess`.

export function itemsOf(entries) {
  return entries.filter(entry => !entry.isHeading).map(entry => entry.text)
}

const wordsByList = new WeakMap()

export function wordsOfList(entries) {
  if (!wordsByList.has(entries)) wordsByList.set(entries, wordsOf(itemsOf(entries).join(' ')))
  return wordsByList.get(entries)
}
