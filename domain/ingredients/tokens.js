import { foldText } from '../text.js'
import { NUMERAL, numeralValue } from './numerals.js'

// French and Italian glue "of" and "the" to the next word: "gousse d'ail".
const ELISION = String.raw`(?:d|l|dell|all)['’]`
// A word takes along its optional plural, as in "Prise(n)", and an abbreviation's full stop.
const WORD = String.raw`(\p{L}[\p{L}\p{M}]*(?:[-‐‑'’]\p{L}[\p{L}\p{M}]*)*)(?:\((?:e?[ns]|e|x)\)|\/e?[ns]\b)?\.?`
// "T55" and "A4" are words, while "x2" is a count.
const CODE = String.raw`\b[a-wyz]\d{1,3}\b`
const TOKEN = new RegExp(`(${NUMERAL})|(${ELISION}|${CODE})|${WORD}|[^\\s\\u200b-\\u200d\\ufe0f]`, 'giu')

const PLAIN_WORD = /^[a-zA-Z-]+$/
const SAME_MARKS = { '[': '(', ']': ')', '（': '(', '）': ')', '–': '-', '—': '-', '‑': '-', '−': '-', '×': 'x' }

const wordKey = word => (PLAIN_WORD.test(word) ? word.toLowerCase() : foldText(word).replace(/‐/g, '-'))

/**
 * Cuts a line into numbers, words and marks. Each token has its place in the line, a `key` to look it up by, and
 * `inBrackets`, which holds for the brackets themselves too.
 */
export function tokenize(line) {
  const tokens = []
  let depth = 0
  for (const match of line.matchAll(TOKEN)) {
    const [text, numeral, shortWord, word = shortWord] = match
    const key = word ? wordKey(word) : (SAME_MARKS[text] ?? text)
    if (key === '(') depth += 1
    tokens.push({
      text,
      key,
      start: match.index,
      end: match.index + text.length,
      isWord: word !== undefined,
      value: numeral ? numeralValue(numeral) : null,
      inBrackets: depth > 0,
    })
    if (key === ')' && depth > 0) depth -= 1
  }
  return tokens
}

/** The index of the first token from `at` on that stands outside brackets. */
export function skipBrackets(tokens, at) {
  while (tokens[at]?.inBrackets) at += 1
  return at
}

/** The written text of the tokens that `isWanted` picks by index, one string for each unbroken stretch. */
export function stretchesOf(line, tokens, isWanted) {
  const stretches = []
  let first = null
  tokens.forEach((token, index) => {
    if (!isWanted(index)) return
    first ??= token
    if (index + 1 < tokens.length && isWanted(index + 1)) return
    stretches.push(line.slice(first.start, token.end).replace(/\s+/g, ' '))
    first = null
  })
  return stretches
}
