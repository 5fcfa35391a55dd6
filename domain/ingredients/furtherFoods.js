import { isFood } from '../aisles/aisleOf.js'
import { nameForCount } from './names.js'
import { parseIngredientLine } from './parseLine.js'

const FURTHER_AMOUNT =
  /^(?:and|plus|\+|&) ?([\d¼-¾⅐-⅞].*?)(?:(?<! of) (?:for|to|more|extra|if|as|of it|of them)\b.*)?$/i
const MIXED_IN = /^(?:\w+ly )?(?:mixed|beaten|whisked|blended|combined|dissolved|soaked) (?:with|in) ([\d¼-¾⅐-⅞].*)/i
// "plus 2 tbsp of their oil" is in the same jar.
const COMES_WITH_IT = / (?:of|from) (?:the|its|their) /i
const BARE_PART = /^(?:juice|zest|whites?)$/i

/** The ingredients that a line's note adds to it: "plus 2 tbsp", "and 1 yolk", "beaten with 1 tbsp milk". */
export function furtherFoods(ingredient) {
  return (ingredient.note ?? '').split(', ').flatMap(remark => {
    const [, further] = FURTHER_AMOUNT.exec(remark) ?? []
    if (further) return COMES_WITH_IT.test(further) ? [] : [furtherIngredient(further, ingredient)]
    const [, mixedIn] = MIXED_IN.exec(remark) ?? []
    return mixedIn ? [parseIngredientLine(mixedIn)].filter(({ name }) => isFood(name) && !/\bwater\b/i.test(name)) : []
  })
}

// An amount that names no food of its own ("2 tbsp") is more of the line's.
function furtherIngredient(words, { name, unit, category }) {
  const alone = parseIngredientLine(words)
  // The "½ cup juice" after "lemon zest", and the "1 white" after "2 eggs".
  const whole = nameForCount(name.replace(/ (?:juice|zest|yolks?)$/i, ''), 1)
  if (BARE_PART.test(alone.name)) return { ...alone, name: `${whole} ${alone.name}`, category }
  if (alone.quantity !== null) return alone
  const more = parseIngredientLine(`${words} ${name}`)
  return { ...more, name, unit: more.unit ?? unit, category }
}
