import { foldText } from '../text.js'
import { isSeveral } from './amounts.js'
import { splitList } from './Phrases.js'
import { remembered } from './remembered.js'
import {
  COUNTED_FOODS,
  FOREIGN_PLURALS,
  IRREGULAR_PLURALS,
  SAID_OF_TAP_WATER,
  SINGULARS_ENDING_IN_S,
  SPELLINGS,
  WATER,
} from './words/nouns.js'

const BETWEEN_WORDS = /[\s,.®™*-]+/
// The noun of "chicken breasts", and of "legs of lamb".
const NOUN = /(?<!\p{L})(\p{L}+)( (?:of|with|in) .*)?$/u

const pairsIn = list => splitList(list).map(pair => pair.split('|'))
const foldedSet = list => new Set(splitList(foldText(list)))

const SINGULARS = new Map([
  ...pairsIn(foldText(`${IRREGULAR_PLURALS}, ${FOREIGN_PLURALS}`)).map(([one, many]) => [many, one]),
  ...[...foldedSet(SINGULARS_ENDING_IN_S)].map(word => [word, word]),
])
const IRREGULARS = new Map(pairsIn(IRREGULAR_PLURALS))
const ENGLISH_FORMS = new Map(splitList(COUNTED_FOODS).map(one => [foldText(one), [one, pluralOf(one)]]))
const FOREIGN_FORMS = new Map(pairsIn(FOREIGN_PLURALS).map(forms => [foldText(forms[0]), forms]))
const USUAL_SPELLINGS = new Map(pairsIn(SPELLINGS))
const OTHER_SPELLING = new RegExp(`(?<=^| )(?:${[...USUAL_SPELLINGS.keys()].join('|')})(?= |$)`, 'g')
const usualSpelling = words => USUAL_SPELLINGS.get(words)
const WATER_WORDS = foldedSet(WATER)
const TAP_WATER_WORDS = new Set(foldedWords(`${WATER}, ${SAID_OF_TAP_WATER}`))

/** What spellings of one food share: no case, accents, hyphens, plurals or regional spellings. */
export const foldName = remembered(
  name => foldedWords(name).join(' ').replace(OTHER_SPELLING, usualSpelling) || name.trim(),
)

export function foldedWords(text) {
  return foldText(text.replace('™', '')).split(BETWEEN_WORDS).filter(Boolean).map(singularOf)
}

/** "leek" for one and "leeks" for three. A name that is not known to be counted stays as it is. */
export function nameForCount(name, count) {
  const foreignForms = FOREIGN_FORMS.get(foldName(name))
  if (foreignForms) return formForCount(name, foreignForms, count)
  const [, noun = '', rest = ''] = NOUN.exec(name) ?? []
  const forms = ENGLISH_FORMS.get(foldedWords(noun)[0])
  if (!forms || / (?:and|or|&) /.test(name)) return name
  return name.slice(0, name.length - noun.length - rest.length) + formForCount(noun, forms, count) + rest
}

/** The singular or plural of a written word, in the word's own case. */
export function formForCount(written, [one, many], count) {
  const form = isSeveral(count) ? many : one
  if (foldText(form) === foldText(written)) return written
  if (written === written.toUpperCase()) return form.toUpperCase()
  return written[0] === written[0].toLowerCase() ? form : form[0].toUpperCase() + form.slice(1)
}

export function isTapWater(name) {
  const words = foldName(name).split(' ')
  return words.some(word => WATER_WORDS.has(word)) && words.every(word => TAP_WATER_WORDS.has(word))
}

function singularOf(word) {
  if (SINGULARS.has(word)) return SINGULARS.get(word)
  if (word.length < 4 || !word.endsWith('s') || /(?:ss|us|'s)$/.test(word)) return word
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`
  return word.slice(0, /(?:ch|sh|x|ss|[dt]o)es$/.test(word) ? -2 : -1)
}

function pluralOf(word) {
  if (IRREGULARS.has(word)) return IRREGULARS.get(word)
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`
  return /(?:ch|sh|x|s)$/.test(word) ? `${word}es` : `${word}s`
}
