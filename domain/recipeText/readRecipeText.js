import { toIngredient } from '../ingredients/ingredient.js'
import { isUnit } from '../ingredients/units.js'
import { isCardLabel } from '../recipeWords/cardLabels.js'
import { withAmountsJoined } from './amountLines.js'
import { takeFacts } from './facts.js'
import { hasAmount, headingText, headsGroup } from './lineKinds.js'
import { linesOf } from './lines.js'
import { sortIntoParts } from './parts.js'
import { readSteps } from './steps.js'

// "Ingredients for the dough" also names a group.
const NAMES_GROUP = / (?:for|für|voor|pour|para|per) \D+$/i
const YIELD_IN_TITLE = /^(\s{0,9}.{1,120}) (?=\((?:serves|makes) [^)]+\)\s)/i
// An address, or a trail of breadcrumbs.
const LINKS = /^https?:\S+$|^home [»>›/] /i
// One alone on its line is a heading in Markdown.
const CLOSING_HASHTAGS = /(?:^#\p{L}\S*)?(?: #\p{L}\S*){1,50} *$/gmu

/** Reads a pasted recipe, or a bare list of ingredients. What the text does not state is null or empty. */
export function readRecipeText(text) {
  const tidied = text.replace(CLOSING_HASHTAGS, '').replace(YIELD_IN_TITLE, '$1\n')
  const { facts, lines } = takeFacts(linesOf(tidied).filter(isOfRecipe))
  const { title, ingredients, steps } = sortIntoParts(lines)
  return { title, ...facts, ingredients: readIngredients(withAmountsJoined(ingredients)), ...readSteps(steps) }
}

// A unit may stand on a line of its own, and "Shopping list" above the ingredients.
const isOfRecipe = ({ text, heading }) => !LINKS.test(text) && (heading || isUnit(text) || !isCardLabel(text))

function readIngredients(lines) {
  const items = []
  let section = null
  lines.forEach((line, at) => {
    if (line.heading === 'ingredients') section = NAMES_GROUP.test(line.text) ? headingText(line) : null
    else if (items.length > 0 && continuesItem(line, lines[at - 1])) items.at(-1).rawText += ` ${line.text}`
    else if (headsGroup(line, lines[at + 1])) section = headingText(line)
    else items.push({ rawText: line.text, section })
  })
  return items.map(toIngredient)
}

/** The second line of a wrapped bullet. */
function continuesItem(line, previous) {
  return (
    previous.marker === 'bullet' && !line.marker && line.isIndented && /^\p{Ll}/u.test(line.text) && !hasAmount(line)
  )
}
