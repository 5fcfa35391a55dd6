import { toIngredient } from '../ingredients/ingredient.js'
import { takeFacts } from './facts.js'
import { hasAmount, headingText, headsGroup } from './lineKinds.js'
import { linesOf } from './lines.js'
import { sortIntoParts } from './parts.js'
import { readSteps } from './steps.js'

// "Ingredients for the dough" also names a group.
const NAMES_GROUP = / (?:for|für|voor|pour|para|per) \D+$/i

/** Reads a pasted recipe, or a bare list of ingredients. What the text does not state is null or empty. */
export function readRecipeText(text) {
  const { facts, lines } = takeFacts(linesOf(text))
  const { title, ingredients, steps } = sortIntoParts(lines)
  return { title, ...facts, ingredients: readIngredients(ingredients), ...readSteps(steps) }
}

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
