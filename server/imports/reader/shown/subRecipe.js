import { wordsOfList } from '../lists.js'
import { shareAmong, wordsOf } from '../page/text.js'
import { readListAt } from './ingredientLists.js'
import { hasAmount, LONGEST_HEADING } from './lineKinds.js'
import { readStepsAfter } from './stepLists.js'

// A note or two may stand between a method and the recipe that follows it.
const LINES_BETWEEN = 5

/** Adds the recipe that follows the method, if the ingredients call for it: "Green sauce (recipe follows)". */
export function withSubRecipe(page, { ingredients, steps }) {
  const heading = ingredients && steps?.first > ingredients.last && findHeading(page, ingredients, steps)
  const moreIngredients = heading && readListAt(page, heading.index + 1)
  const moreSteps = moreIngredients && readStepsAfter(page, moreIngredients)
  if (!moreSteps) return { ingredients, steps }
  const extended = (list, more) => ({
    ...list,
    entries: [...list.entries, { text: heading.text, isHeading: true }, ...more.entries],
    hasSubRecipe: true,
  })
  return { ingredients: extended(ingredients, moreIngredients), steps: extended(steps, moreSteps) }
}

function findHeading(page, ingredients, steps) {
  const called = new Set(wordsOfList(ingredients.entries))
  const isCalledFor = text => text.length <= LONGEST_HEADING && shareAmong(wordsOf(text.split('(')[0]), called) === 1
  const opensList = line => !hasAmount(line.text.split('(')[0]) && hasAmount(page.lines[line.index + 1]?.text ?? '')
  return page.lines
    .slice(steps.last + 1, steps.last + 1 + LINES_BETWEEN)
    .find(line => !line.isLink && isCalledFor(line.text) && opensList(line))
}
