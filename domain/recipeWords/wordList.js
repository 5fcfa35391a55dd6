import { foldText } from '../text.js'

/** Turns a comma-separated word list into a regular-expression group for folded text. Longer entries come first. */
export function anyOf(list) {
  const entries = list.split(',').map(foldText)
  return `(?:${entries.sort((a, b) => b.length - a.length).join('|')})`
}
