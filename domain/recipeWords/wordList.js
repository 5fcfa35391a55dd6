import { foldText } from '../text.js'

/** Turns a comma-separated word list into a regular-expression group for folded text. Longer entries come first. */
export function anyOf(list) {
  const entries = list.split(',').map(foldText)
  return `(?:${entries.sort((a, b) => b.length - a.length).join('|')})`
}

/** The same, but never within a longer word. */
export function wholeWords(list) {
  return `(?<![a-z])${anyOf(list)}(?![a-z])`
}
