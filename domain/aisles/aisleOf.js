import { foldedWords, foldName } from '../ingredients/names.js'
import { splitList } from '../ingredients/Phrases.js'
import { BAKERY } from './foods/bakery.js'
import { DAIRY } from './foods/dairy.js'
import { FROZEN } from './foods/frozen.js'
import { MEAT } from './foods/meat.js'
import { NOT_FOOD, PANTRY, PANTRY_ENDING } from './foods/pantry.js'
import { PRODUCE } from './foods/produce.js'
import { FROZEN_WORDS, GROUND_WORDS, PREPOSITIONS, PRESERVED_WORDS } from './foods/states.js'

const FOODS = {
  produce: PRODUCE,
  dairy: DAIRY,
  meat: MEAT,
  bakery: BAKERY,
  pantry: PANTRY,
  frozen: FROZEN,
  other: NOT_FOOD,
}
const MOST_WORDS_IN_FOOD = 3
const COMPOUND_END = { shortest: 4, longest: 14 }
const SHORTEST_FIRST_PART = 5
const SHORTEST_LAST_PART = 4
const PRESERVING_UNITS = ['can', 'jar']
const PEPPERS = ['pepper', 'paprika', "paprika's"]
const SPICE_UNITS = ['tsp', 'pinch', 'dash']
// By the teaspoon, and with no word of chopping or grating, these come from the spice rack.
const SPOONED_SPICES = splitList(
  'ginger, coriander, thyme, rosemary, sage, chilli, dill weed, thymian, rosmarin, tijm, thym',
)
// Weighed by the 400 g, these come in tins.
const TINNED = /^(?:chopped|peeled) (?:whole |plum )?tomatoes$/i

const [frozenWords, preservedWords, groundWords, prepositions] = [
  FROZEN_WORDS,
  PRESERVED_WORDS,
  GROUND_WORDS,
  PREPOSITIONS,
].map(list => new Set(foldedWords(list)))

let aislesByFood

/**
 * The aisle where a food is sold, or 'other'. The rest of its line can tell more than the name: tomatoes counted in
 * cans are in the pantry, and "peas (frozen)" in the freezer.
 */
export function aisleOf(name, { quantity, unit, note } = {}) {
  const words = wordsOfName(name.replace(/\b([dl])['’]/gi, '$1 ').replace(/ or water$/i, ''))
  const aisle = aisleOfPepper(words, name, quantity, unit) ?? aisleOfWords(words) ?? aisleOfFirstPart(words) ?? 'other'
  // The freezing in "butter, frozen", and in "frozen butter", is the cook's work.
  const said = ['dairy', 'pantry'].includes(aisle) ? words : [...words, ...statesIn(note)]
  const says = states => said.some(word => states.has(word))
  if (words[0] === 'refrigerated') return 'dairy'
  if (says(frozenWords) && words.at(-1) !== 'butter') return 'frozen'
  if (PRESERVING_UNITS.includes(unit) || says(preservedWords)) return 'pantry'
  if (SPICE_UNITS.includes(unit) && !note && SPOONED_SPICES.includes(words.join(' '))) return 'pantry'
  if (isTinful({ name, quantity, unit, note })) return 'pantry'
  return aisle === 'produce' && says(groundWords) ? 'pantry' : aisle
}

export const isTinful = ({ name, quantity, unit, note }) =>
  unit === 'g' && quantity % 400 === 0 && TINNED.test(`${note} ${name}`)

/** Whether some food is known in a name. */
export const isFood = name => (aisleOfWords(wordsOfName(name)) ?? 'other') !== 'other'

/** Whether a name is, word for word, one known food. */
export const isListedFood = name => aisleOfFood(foldName(name)) !== undefined

const wordsOfName = name => foldName(name).split(' ')

// The index is made on first use, to keep it out of the app's start.
const aisleOfFood = food => (aislesByFood ??= indexFoods()).get(food)

/** The vegetable is counted and the spice is spooned. */
function aisleOfPepper(words, name, quantity, unit) {
  if (!PEPPERS.includes(words.at(-1)) || words.includes('roasted') || words.includes('salt')) return null
  if (/s$/i.test(name) || (quantity && !unit)) return 'produce'
  return SPICE_UNITS.includes(unit) ? 'pantry' : null
}

/** Remarks of one word, such as "dried". Longer ones are about something else: "or 1 tsp dried". */
export function statesIn(note) {
  const remarks = (note ?? '').split(', ')
  const choiceAt = remarks.findIndex(remark => /^or\b/i.test(remark))
  // Herbs that are "washed, dried" are fresh.
  const isState = (remark, at) => !remark.includes(' ') && (at === 0 || remark !== 'dried')
  return (choiceAt === -1 ? remarks : remarks.slice(0, choiceAt)).filter(isState).flatMap(foldedWords)
}

/** The last food before a preposition is what is bought: "chicken stock", "tuna in olive oil", "caldo de pollo". */
function aisleOfWords(words) {
  let aisle
  for (let at = 0; at < words.length && !(aisle && prepositions.has(words[at])); at += 1) {
    const food = foodAt(words, at)
    if (!food) continue
    aisle = food.aisle
    at = food.lastAt
    if (food.isWholeName) break
  }
  return aisle
}

function foodAt(words, at) {
  for (let lastAt = Math.min(at + MOST_WORDS_IN_FOOD, words.length) - 1; lastAt >= at; lastAt -= 1) {
    const aisle = aisleOfFood(words.slice(at, lastAt + 1).join(' '))
    // "cream of" settles it, whatever follows.
    if (aisle) return { aisle, lastAt, isWholeName: prepositions.has(words[lastAt]) }
  }
  const aisle = aisleOfCompound(words[at])
  return aisle && { aisle, lastAt: at }
}

/** "swordfish", "Weizenmehl" and "Cherrytomaten" are what their last part is. */
function aisleOfCompound(word) {
  for (const stem of [word, `${word}s`, word.replace(/n$/, ''), word.replace(/en?$/, '')]) {
    for (let length = Math.min(stem.length, COMPOUND_END.longest); length >= COMPOUND_END.shortest; length -= 1) {
      const isWordOrCompound = length === stem.length || length <= stem.length - 3
      const aisle = isWordOrCompound && aisleOfFood(stem.slice(-length))
      if (aisle) return aisle
    }
  }
  return PANTRY_ENDING.test(word) ? 'pantry' : null
}

/** Where the last part is unknown, the first is the best guess: "Fenchelknolle", "citroenrasp". */
function aisleOfFirstPart(words) {
  const word = words.at(-1)
  for (
    let length = Math.min(word.length - SHORTEST_LAST_PART, COMPOUND_END.longest);
    length >= SHORTEST_FIRST_PART;
    length -= 1
  ) {
    const aisle = aisleOfFood(word.slice(0, length))
    if (aisle) return aisle
  }
  return null
}

function indexFoods() {
  const entries = Object.entries(FOODS).flatMap(([aisle, list]) => splitList(list).map(food => [foldName(food), aisle]))
  return new Map(entries)
}
