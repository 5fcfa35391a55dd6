import { foldText } from '../../../../domain/text.js'

const WORD = /\d+|[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}]|[^\P{L}\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}]+/gu

/** One line of plain text, without invisible characters or the tick boxes that recipe cards print. */
export function tidy(text) {
  return text
    .replace(/[\u00ad\u200b\ufeff▢□☐]/g, '')
    .replace(/[\s\x00-\x1f]+/g, ' ')
    .replace(/ (?=[,.)](?: |$))|(?<=\() /g, '')
    .trim()
}

/** The words and numbers by which two texts are compared. Scripts written without spaces count by the character. */
export function wordsOf(text) {
  return foldText(text).match(WORD) ?? []
}

/** The share of `words` that also stand in the set `among`. */
export function shareAmong(words, among) {
  return shareOf(words, word => among.has(word))
}

export function shareOf(items, test) {
  return items.length === 0 ? 0 : items.filter(test).length / items.length
}

/** From 0 to 1: how far two lists of words hold each other. */
export function likeness(words, others) {
  return (shareAmong(words, new Set(others)) + shareAmong(others, new Set(words))) / 2
}
