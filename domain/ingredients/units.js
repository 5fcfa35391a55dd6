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
// The one spelling whose case matters: "T" is a tablespoon and "t" a teaspoon.
const CAPITAL_T = /^T\.?$/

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
  if (!found?.meaning) return null
  const { unit, one, many } = CAPITAL_T.test(tokens[at].text) ? spellingOf('tbsp') : found.meaning
  return { unit, one, many, at, next: found.next }
}

/** The one name of a unit however it is spelled ("Grams" gives "g"), or null if the text is no unit. */
export function foldUnit(text) {
  const tokens = tokenize(text ?? '')
  const found = unitAt(tokens, 0)
  return found?.next === tokens.length ? found.unit.name : null
}

/** `{unit, one, many}` for a folded unit's name; undefined for a unit of the user's own. */
export const spellingOf = unitName => ownSpellings.get(unitName)
