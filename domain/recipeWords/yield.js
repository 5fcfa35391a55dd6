import { LIMITS } from '../limits.js'
import { foldText } from '../text.js'
import { anyOf } from './wordList.js'

const LONGEST_YIELD = 80

const SERVING_WORDS = anyOf(`
  servings, serving, serves, serve, feeds, portions, portion, people, persons, person, portionen, personen, pers,
  porties, portie, personnes, personne, parts, porciones, raciones, personas, comensales, porções, porção, pessoas, doses,
  porzioni, persone, portioner, port, personer, porsjoner, annosta, porcje, porcji, porce, porcí, adag, kişilik, μερίδες,
  άτομα, порций, порции, порція, 人分, 人前, 人份, 인분`)
const LABELS = anyOf('yields, yield, makes, ergibt, rendimento, rende, dosi per, for, für, voor, pour, para, per')
const MEASURES = anyOf('g, gr, grams, kg, ml, cl, dl, oz, ounces, cm, mm, inch, inches, in, ", ”, x, ×')
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ')

const RANGE_END = '(?: ?(?:-|–|—|to|à|a|bis|tot|or) ?\\d+)?'
const SPELLED_NUMBER = new RegExp(`\\b(?:${NUMBER_WORDS.join('|')})\\b`, 'g')
const COUNT_THEN_WORD = new RegExp(`(\\d+)${RANGE_END} ?${SERVING_WORDS}(?![a-z])`)
const WORD_THEN_COUNT = new RegExp(`(?<!per |[a-z])${SERVING_WORDS}[ :]*(?:about )?(\\d+)`)
const FIRST_COUNT = new RegExp(`(\\d+)(?:[.,]\\d+)?${RANGE_END}(?:( dozen)|([ -]?${MEASURES}(?![a-z])))?`)
const BARE_COUNT = new RegExp(
  `^(?:(?:${LABELS}|${SERVING_WORDS})[ :]*)*\\d+(?:\\.0+)?(?: ?${SERVING_WORDS})*(?:\\(\\w+\\))?\\.?$`,
)
const ONLY_SERVINGS = new RegExp(
  `^(?:(?:${LABELS}|${SERVING_WORDS})[ :]*)*\\d+${RANGE_END}(?: ?${SERVING_WORDS})?\\.?$`,
)
const YIELD_LABEL = /^(?:yields?|makes)\b[ :]*/i

/**
 * Reads a yield such as "Serves 6", "1 loaf" or ["6", "6 bowls"]. `yieldText` keeps the words only where they say more
 * than the number does; `baseServings` is null where there is no count that a recipe can hold.
 */
export function readYield(value) {
  const texts = [value]
    .flat()
    .filter(item => typeof item === 'string' || typeof item === 'number')
    .map(item => String(item).replace(/\s+/g, ' ').trim())
    .filter(text => text.length <= LONGEST_YIELD && countIn(text) !== 0)
  const counts = texts.map(countIn).filter(count => count >= 1 && count <= LIMITS.servings.max)
  const wording = texts.find(text => /\d/.test(withDigits(text)) && !BARE_COUNT.test(withDigits(text)))
  return { baseServings: counts[0] ?? null, yieldText: wording?.replace(YIELD_LABEL, '').replace('(s)', 's') ?? null }
}

/** Whether a line states a yield in so many words, as "Serves 4", "4 Portionen" and "Makes 12" do. */
export function statesYield(text) {
  if (text.length > LONGEST_YIELD) return false
  const words = withDigits(text)
  return COUNT_THEN_WORD.test(words) || WORD_THEN_COUNT.test(words) || (YIELD_LABEL.test(words) && /\d/.test(words))
}

/** Whether a line states the yield and nothing else: "for 3 to 4 servings", but not "4 servings of rice". */
export const isServings = text => statesYield(text) && (YIELD_LABEL.test(text) || ONLY_SERVINGS.test(foldText(text)))

function withDigits(text) {
  return foldText(text).replace(SPELLED_NUMBER, word => NUMBER_WORDS.indexOf(word) + 1)
}

function countIn(text) {
  const words = withDigits(text)
  const servings = words.match(COUNT_THEN_WORD) ?? words.match(WORD_THEN_COUNT)
  if (servings) return Number(servings[1])
  const [, count, dozen, measure] = words.match(FIRST_COUNT) ?? []
  if (count === undefined || measure) return null
  return Number(count) * (dozen ? 12 : 1)
}
