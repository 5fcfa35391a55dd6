import { Phrases, splitList } from './Phrases.js'
import { tokenize } from './tokens.js'
import {
  COUNTERS,
  LENGTHS,
  METRIC_MEASURES,
  NOT_UNITS,
  OTHER_MEASURES,
  PACKS,
  PIECES,
  ROUGH_MEASURES,
} from './words/units.js'

const SMALL_METRIC_UNITS = ['mg', 'g', 'ml']
const SPOONS = ['teaspoon', 'tablespoon']

const spellings = new Phrases()
const ownSpellings = new Map()

function define(lists, traits) {
  for (const list of lists) {
    const forms = splitList(list).map(entry => entry.split('|'))
    const [name] = forms[0]
    const unit = { name, isSmall: SMALL_METRIC_UNITS.includes(name), ...traits }
    for (const [one, many = one] of forms) {
      const spelling = { unit, one, many }
      spellings.add(one, spelling)
      spellings.add(many, spelling)
      if (one === name) ownSpellings.set(name, spelling)
    }
  }
}

define([COUNTERS], { kind: 'piece', name: null })
define(METRIC_MEASURES, { kind: 'measure', isMetric: true })
define(OTHER_MEASURES, { kind: 'measure' })
define(LENGTHS, { kind: 'length' })
define(PACKS, { kind: 'pack' })
define(ROUGH_MEASURES, { kind: 'rough' })
define(PIECES, { kind: 'piece' })
spellings.addAll(NOT_UNITS, null)

/** The unit written at a token: `{unit, one, many}` (its singular and plural as spelled there), `at` and `next`. */
export function unitAt(tokens, at) {
  const found = spellings.find(tokens, at)
  if (!found) return mistypedSpoonAt(tokens, at)
  if (!found.meaning) return null
  const { unit, one, many } = otherMeaningAt(tokens, at) ?? found.meaning
  return { unit, one, many, at, next: found.next }
}

/** A spoon with one letter missing, added or wrong: "teasoon". */
function mistypedSpoonAt(tokens, at) {
  const key = tokens[at]?.key ?? ''
  if (!/^t[ae][a-z]{5,10}$/.test(key)) return null
  const typed = lessOneLetter(key.replace(/s$/, ''))
  const spoon = SPOONS.find(word => lessOneLetter(word).some(form => typed.includes(form)))
  return spoon ? { ...unitAt(tokenize(spoon), 0), at, next: at + 1 } : null
}

const lessOneLetter = word => [word, ...[...word].map((_, at) => word.slice(0, at) + word.slice(at + 1))]

// "T" is a tablespoon and "t" a teaspoon. French counts in "pièces", and its "1 cc" is a "cuillère à café".
function otherMeaningAt(tokens, at) {
  const { text, key } = tokens[at]
  if (key === 't' && text[0] === 'T') return spellingOf('tbsp')
  if (/^pièce/i.test(text)) return spellingOf('stück')
  return key === 'cc' && countsSpoons(tokens[at - 1]?.value) ? spellingOf('tsp') : null
}

// A teaspoon holds 5 cc, so 5 and 2.5 are millilitres.
const countsSpoons = count => count < 5 && count !== 2.5

/** The one name of a unit however it is spelled ("Grams" gives "g"), or null if the text is no unit. */
export const foldUnit = text => unitSpelled(text ?? '')?.name ?? null

/** Whether a text is a unit, or a word that only counts, such as "Stück". */
export const isUnit = text => unitSpelled(text) !== null

function unitSpelled(text) {
  const tokens = tokenize(text)
  const found = unitAt(tokens, 0)
  return found?.next === tokens.length ? found.unit : null
}

/** `{unit, one, many}` for a folded unit's name; undefined for a unit of the user's own. */
export const spellingOf = unitName => ownSpellings.get(unitName)
