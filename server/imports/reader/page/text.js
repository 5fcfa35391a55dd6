import { foldText } from '../../../../domain/text.js'

const WORD = /\d+|[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}]|[^\P{L}\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Thai}]+/gu

// A joiner shows only within an emoji or a script that needs it. The Â of "Â½" is left by a site's wrong decoding.
const INVISIBLE = /[\u00ad\u200b\u2060-\u2064\ufeff▢□☐]|(?<![^ -~])\u200d|Â(?=[\u00a0-\u00be])/g
const ODD_SPACE = /[\s\0-\x1f]{2,}|[^\S ]|[\0-\x1f]/g
const SPACE_AT_MARK = / (?=[,.)](?: |$))|(?<=\() /g

/** One line of plain text, without invisible characters or the tick boxes that recipe cards print. */
export function tidy(text) {
  return text.trim().replace(INVISIBLE, '').replace(ODD_SPACE, ' ').replace(SPACE_AT_MARK, '').trim()
}

/** The words and numbers by which two texts are compared. Scripts written without spaces count by the character. */
export function wordsOf(text) {
  return foldText(text).match(WORD) ?? []
}

/** What two spellings of one text share. */
export const keyOf = text => wordsOf(text).join('')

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

/** Cuts a text that is too long at a word, and says so with an ellipsis. */
export function shorten(text, limit) {
  if (text.length <= limit) return text
  const kept = text.slice(0, limit - 1).replace(/\s\S{0,20}$|[\ud800-\udbff]$/, '')
  return `${kept}…`
}
