import { isFood, isListedFood } from '../aisles/aisleOf.js'
import { parseIngredientLine } from '../ingredients/parseLine.js'
import { linesOf } from '../recipeText/lines.js'

const LIST_TITLE = /^(?:(?:my )?(?:shopping|grocery)(?: list)?|groceries|to buy)$/
// The comma of "1,5 kg" and those within brackets part nothing.
const BETWEEN_ITEMS = /(?:;|(?<!\d),|,(?!\d))(?![^()]{0,80}\))/

/** The manual items, `{name, quantity, unit}`, in what a user typed or pasted. No word of an item is dropped. */
export function readTypedItems(text) {
  const lines = linesOf(text)
  return lines
    .filter(line => lines.length === 1 || !isHeading(line))
    .flatMap(line => splitRun(line.text))
    .map(readItem)
}

function isHeading({ text, folded, heading, marker }) {
  return heading !== null || marker === 'emphasis' || text.endsWith(':') || LIST_TITLE.test(folded)
}

/** "milk, eggs" is two items, and so is any longer run. "tea, the strong one" is one. */
function splitRun(line) {
  const parts = line
    .split(BETWEEN_ITEMS)
    .map(part => part.trim())
    .filter(Boolean)
  return parts.length !== 2 || parts.every(isSoldInShops) ? parts : [line]
}

function isSoldInShops(part) {
  const { name } = parseIngredientLine(part)
  return isFood(name) || isListedFood(name)
}

function readItem(line) {
  const { name, note, quantity, quantityMax, unit } = parseIngredientLine(line)
  const words = line.split(/[\s,()]+/)
  // The figures in "WD-40" and "60W bulb" are no amounts.
  const hasAmount = quantity !== null && name.split(' ').every(word => words.includes(word))
  if (!hasAmount) return { name: line, quantity: null, unit: null }

  return { name: note ? `${name} (${note})` : name, quantity: quantityMax ?? quantity, unit }
}
