import { aisleOf, isTinful, statesIn } from '../aisles/aisleOf.js'
import { spellingOf } from './units.js'

// Words that do not change what one buys, each beside the foods of which that is true.
const IDLE_WORDS = [
  /^(?:(?:good|best|high)[ -]quality|(?:your )?(?:favou?rite|preferred)) /i,
  // With a capital, it may be a brand.
  /^good /,
  /^(?:very )?(?:warm|cold|hot|soft) (?=(?:\S+ )?(?:milk|buttermilk|butter|cream|eggs?|stock|broth)$)/i,
  /^frozen (?=(?:\S+ )?butter$)/i,
  /^whole (?=(?:\S+ )?(?:onion|egg|lemon|lime|orange|apple|banana|avocado|carrot|shallot)s?$)/i,
  /^pure (?=vanilla|maple|almond|honey)/i,
  /^fresh (?=eggs?\b)/i,
  /^(?:fresh )?(?:ground )?(?=black pepper$|pepper$)/i,
  /^extra (?=\S+$)/i,
  // Some sites give both numbers: "Zwiebel / Zwiebeln".
  /^(\S+) \/ (?=\1\S{1,2}$)/,
]
// These are idle too, unless they are what is counted: "10 basil leaves".
const IDLE_PARTS = [
  /(?<=\b(?:basil|cilantro|parsley|mint|dill|spinach|fresh (?:thyme|sage|rosemary|oregano|coriander))) leaves$/i,
  /(?<=^garlic) cloves?$/i,
  /(?<=^cayenne) pepper$/i,
]
const REWORDINGS = [
  [/^fillets (?:of )?(.+)/i, '$1 fillets'],
  [/^(juice|zest) (?:from|of) (?:fresh )?(lemon|lime|orange)s?$/i, '$2 $1'],
]
const CHILLI = /^(jalape[nñ]o|serrano|habanero|poblano)(?: chil\w+)?(?: peppers?)?$/i
const KEPT_STATES = ['frozen', 'dried', 'canned', 'tinned', 'ground']
const SPOONS = ['tsp', 'tbsp']

/** The name that an ingredient has on the list, where one name must be one thing to buy. */
export function shopName(ingredient) {
  const { quantity, unit, note, category } = ingredient
  const name = shortName(ingredient)
  if (/^vanilla$/i.test(name) && SPOONS.includes(unit)) return `${name} extract`
  // Left as they are, these would share a row with "2 peppers", "1 tsp ginger", raw rice and fresh spinach.
  if (/^pepper$/i.test(name) && (quantity === null || category === 'pantry')) return 'black pepper'
  if (/^ginger$/i.test(name) && category === 'produce' && SPOONS.includes(unit) && note) return 'fresh ginger'
  if (isMeasuredCooked(ingredient)) return `cooked ${name}`
  const state = statesIn(note).find(word => KEPT_STATES.includes(word)) ?? (isTinful(ingredient) && 'canned')
  return state && !['can', 'jar'].includes(unit) && category !== aisleOf(name) ? `${state} ${name}` : name
}

function shortName({ name, quantity, unit }) {
  const idle = unit || quantity === null ? [...IDLE_WORDS, ...IDLE_PARTS] : IDLE_WORDS
  const shorter = withoutFresh(idle.reduce((rest, words) => rest.replace(words, ''), name))
  const usual = REWORDINGS.reduce((rest, rewording) => rest.replace(...rewording), shorter)
  return usual.replace(CHILLI, /s$/i.test(usual) ? '$1s' : '$1')
}

// Produce is fresh anyway, except for what the spice rack has under the same name.
function withoutFresh(name) {
  const [, food] = /^fresh (?!.*\b(?:or|and) )(.+)/i.exec(name) ?? []
  return food && aisleOf(food, { unit: 'tsp' }) === 'produce' ? food : name
}

/** "3 cups cooked rice", but not "1 cup rice, cooked". */
function isMeasuredCooked({ rawText, name, unit }) {
  const [before, after] = rawText.split(name)
  return (
    after !== undefined && spellingOf(unit)?.unit.kind === 'measure' && /\bcooked (?:and \w+ |\w+ed )?$/i.test(before)
  )
}
