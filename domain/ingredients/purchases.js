import { parseIngredientLine } from './parseLine.js'

const FURTHER_AMOUNT = /^(?:and|plus|\+|&) ?([\d¼-¾⅐-⅞].*?)(?: (?:for|to|more|extra|if|as|of)\b.*)?$/i
const POUNDS_AND_OUNCES = /^[\d ]+(?:lbs?|pounds?)\.?,? ?(\d{1,2}) ?(?:oz|ounces?)\b/i
const OUNCES_IN_A_POUND = 16

/**
 * What a line has one buy, as `{name, quantity, unit, category}`. That is nearly always one thing, at the upper end of
 * its range, but "1 cup plus 2 tbsp flour" and "2 eggs and 1 egg white" are two.
 */
export function purchasesOf(ingredient) {
  const further = (ingredient.note ?? '').split(', ').map(remark => FURTHER_AMOUNT.exec(remark)?.[1])
  return [ingredient, ...further.filter(Boolean).map(words => furtherIngredient(words, ingredient))].map(purchaseOf)
}

// An amount that names no food of its own ("2 tbsp") is more of the line's.
function furtherIngredient(words, { name, category }) {
  const alone = parseIngredientLine(words)
  return alone.quantity === null ? { ...parseIngredientLine(`${words} ${name}`), name, category } : alone
}

function purchaseOf({ rawText, name, quantity, quantityMax, unit, category }) {
  const most = quantityMax ?? quantity
  const ounces = unit === 'lb' && most !== null && POUNDS_AND_OUNCES.exec(rawText)?.[1]
  // Left as it is, the seasoning would share a row with "2 peppers".
  const isSeasoning = most === null && name.toLowerCase() === 'pepper'

  return {
    name: isSeasoning ? 'black pepper' : name,
    quantity: ounces ? most + ounces / OUNCES_IN_A_POUND : most,
    unit,
    category,
  }
}
