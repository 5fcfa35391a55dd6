import { aisleOf, statesIn } from '../aisles/aisleOf.js'

// Words that do not change what one buys, each beside the foods of which that is true.
const IDLE_WORDS = [
  /^(?:very )?(?:warm|cold|hot|soft) (?=(?:\S+ )?(?:milk|buttermilk|butter|cream|eggs?|stock|broth)$)/i,
  /^whole (?=(?:\S+ )?(?:onion|egg|lemon|lime|carrot|shallot)s?$)/i,
  /^pure (?=vanilla|maple|almond)/i,
  /^fresh (?=(?:lemon|lime|basil|parsley|cilantro|mint|dill|chives|garlic|spinach|flat.leaf|eggs?|\w+berries)\b)/i,
  /^(?:fresh )?(?:ground )?(?=black pepper$|pepper$)/i,
  /^extra (?=\S+$)/i,
  // Some sites give both numbers: "Zwiebel / Zwiebeln".
  /^(\S+) \/ (?=\1\S{1,2}$)/,
]
const KEPT_STATES = ['frozen', 'dried', 'canned', 'tinned', 'ground']
const SPOONS = ['tsp', 'tbsp']

/** The name that an ingredient has on the list, where one name must be one thing to buy. */
export function shopName({ name: written, quantity, unit, note, category }) {
  const name = IDLE_WORDS.reduce((shorter, words) => shorter.replace(words, ''), written)
  // Left as they are, these would share a row with "2 peppers", with "1 tsp ginger" and with fresh spinach.
  if (/^pepper$/i.test(name) && (quantity === null || category === 'pantry')) return 'black pepper'
  if (/^ginger$/i.test(name) && category === 'produce' && SPOONS.includes(unit) && note) return 'fresh ginger'
  const state = statesIn(note).find(word => KEPT_STATES.includes(word))
  return state && !['can', 'jar'].includes(unit) && category !== aisleOf(name) ? `${state} ${name}` : name
}
