import { wordsOf } from './page/text.js'

// Ingredients and steps travel through the reader as lists of entries: `{text, isHeading}`.

export function itemsOf(entries) {
  return entries.filter(entry => !entry.isHeading).map(entry => entry.text)
}

export function wordsOfList(entries) {
  return wordsOf(itemsOf(entries).join(' '))
}
