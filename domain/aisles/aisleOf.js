import { foldedWords } from '../ingredients/names.js'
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
const PRESERVING_UNITS = ['can', 'jar']
const SPICE_UNITS = ['tsp', 'pinch', 'dash']
const SPOONED_SPICES = ['ginger', 'coriander']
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
  const words = foldedWords(name.replace(/\b([dl])['’]/gi, '$1 '))
  const said = [...words, ...stateIn(note)]
  if (words[0] === 'refrigerated') return 'dairy'
  if (said.some(word => frozenWords.has(word))) return 'frozen'
  if (PRESERVING_UNITS.includes(unit) || said.some(word => preservedWords.has(word))) return 'pantry'
  const isPepper = words.at(-1) === 'pepper' && !words.includes('roasted') && !words.includes('salt')
  if (SPICE_UNITS.includes(unit) && !note && SPOONED_SPICES.includes(words.join(' '))) return 'pantry'
  if (unit === 'g' && quantity % 400 === 0 && TINNED.test(`${note} ${name}`)) return 'pantry'
  const aisle = (isPepper && aisleOfPepper(name, quantity, unit)) || aisleOfWords(words)
  return aisle === 'produce' && said.some(word => groundWords.has(word)) ? 'pantry' : aisle
}

/** Whether some food is known in a name. */
export const isFood = name => aisleOfWords(foldedWords(name)) !== 'other'

/** Whether a name is, word for word, one known food. */
export const isListedFood = name => (aislesByFood ??= indexFoods()).has(foldedWords(name).join(' '))

/** The vegetable is counted and the spice is spooned. */
function aisleOfPepper(name, quantity, unit) {
  if (/s$/i.test(name) || (quantity && !unit)) return 'produce'
  return SPICE_UNITS.includes(unit) ? 'pantry' : null
}

/** Remarks of one word, such as "dried". Longer ones are about something else: "or 1 tsp dried". */
function stateIn(note) {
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
  return aisle ?? 'other'
}

function foodAt(words, at) {
  aislesByFood ??= indexFoods()
  for (let lastAt = Math.min(at + MOST_WORDS_IN_FOOD, words.length) - 1; lastAt >= at; lastAt -= 1) {
    const aisle = aislesByFood.get(words.slice(at, lastAt + 1).join(' '))
    // "cream of" settles it, whatever follows.
    if (aisle) return { aisle, lastAt, isWholeName: prepositions.has(words[lastAt]) }
  }
  const aisle = aisleOfCompound(words[at])
  return aisle && { aisle, lastAt: at }
}

/** "swordfish", "Weizenmehl" and "Cherrytomaten" are what their last part is. */
function aisleOfCompound(word) {
  for (const stem of [word, word.replace(/n$/, ''), word.replace(/en?$/, '')]) {
    for (let length = Math.min(stem.length, COMPOUND_END.longest); length >= COMPOUND_END.shortest; length -= 1) {
      const isWordOrCompound = length === stem.length || length <= stem.length - 3
      const aisle = isWordOrCompound && aislesByFood.get(stem.slice(-length))
      if (aisle) return aisle
    }
  }
  return PANTRY_ENDING.test(word) ? 'pantry' : null
}

function indexFoods() {
  const entries = Object.entries(FOODS).flatMap(([aisle, list]) =>
    splitList(list).map(food => [foldedWords(food).join(' '), aisle]),
  )
  return new Map(entries)
}
