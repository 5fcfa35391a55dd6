import { formatQuantity, parseQuantity } from '../../../domain/ingredients/amounts'
import { toIngredient } from '../../../domain/ingredients/ingredient'
import { parseIngredientLine } from '../../../domain/ingredients/parseLine'
import { spellingOf } from '../../../domain/ingredients/units'
import { ingredientGroupsOf } from '../../../domain/recipeGroups'
import { withAmountsJoined } from '../../../domain/recipeText/amountLines'
import { hasAmount, headingText, headsGroup, isSubheading, wordCount } from '../../../domain/recipeText/lineKinds'
import { linesOf } from '../../../domain/recipeText/lines'
import { locale } from '../../platform/locale'
import { entriesOf, headingRow, newRow, rowsOf } from './rows'

// An ingredient's row holds its line as `text`, its `parts`, and the quantity as it stands in its box.

function contentOf({ rawText, quantity, quantityMax, unit, name, note, category }) {
  return {
    text: rawText,
    parts: { quantity, quantityMax, unit, name, note, category },
    quantityText: quantityTextOf({ quantity, quantityMax, unit }),
  }
}

/** Without a separator of thousands, which a deleted digit would turn into a decimal mark. */
function quantityTextOf({ quantity, quantityMax, unit }) {
  return [quantity, quantityMax]
    .filter(Boolean)
    .map(number => (number < 1000 ? formatQuantity(number, spellingOf(unit)?.unit, locale) : String(number)))
    .join('–')
}

export const ingredientRowsOf = recipe => rowsOf(ingredientGroupsOf(recipe), contentOf)

export const ingredientIn = row => ({ rawText: row.text, ...row.parts })

/** Lines as they are typed or pasted, bullets and headings included. */
export function readIngredientRows(text) {
  // "Ingredients" says nothing, but "Ingredients for the dough" names a group.
  const lines = withAmountsJoined(linesOf(text)).filter(line => line.heading !== 'ingredients' || wordCount(line) > 2)
  return lines.map((line, index) =>
    line.heading === 'ingredients' || headsGroup(line, lines[index + 1]) || (isSubheading(line) && !hasAmount(line))
      ? headingRow(headingText(line))
      : newRow(contentOf(parseIngredientLine(line.text))),
  )
}

/** The parts follow the line. */
export const withLine = (row, text) => ({ ...row, ...contentOf(parseIngredientLine(text)) })

/** The line follows the parts. Without a name there is no line, which the recipe's rules then point out. */
export function withParts(row, changes) {
  const parts = { ...row.parts, ...changes, category: null }
  return { ...row, parts, text: parts.name.trim() && toIngredient(parts).rawText }
}

export function withQuantity(row, quantityText) {
  return { ...withParts(row, readQuantity(quantityText)), quantityText }
}

/** "2", "1 1/2" or "2–3". Anything else is NaN, which the recipe's rules refuse. */
function readQuantity(text) {
  if (text.trim() === '') return { quantity: null, quantityMax: null }
  const single = parseQuantity(text)
  if (single !== null) return { quantity: single, quantityMax: null }

  const [least, most, ...more] = text.split(/[-–]/).map(parseQuantity)
  const isRange = least && most > least && more.length === 0
  return isRange ? { quantity: least, quantityMax: most } : { quantity: NaN, quantityMax: null }
}

const isFilled = ({ text, quantityText, parts }) => [text, quantityText, parts.unit].some(typed => typed?.trim())

export const ingredientEntriesOf = rows => entriesOf(rows, isFilled)

export function ingredientsOf(rows) {
  return ingredientEntriesOf(rows).map(({ row, heading }) => ({ ...ingredientIn(row), section: heading?.text }))
}
