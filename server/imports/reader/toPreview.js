import { toIngredient } from '../../../domain/ingredients/ingredient.js'
import { LIMITS } from '../../../domain/limits.js'
import { headingKind } from '../../../domain/recipeWords/headings.js'
import { ImportFailure } from '../ImportFailure.js'
import { likeness, shorten, wordsOf } from './page/text.js'
import { hasNumber } from './shown/lineKinds.js'

const TOO_MANY_LINES = `A recipe can have ${LIMITS.ingredientLines} ingredients and ${LIMITS.steps} steps at most.`
const LONGEST_STEP = new RegExp(`.{1,${LIMITS.stepLength - 1}}(?: |$)|.{${LIMITS.stepLength}}`, 'g')

/** Puts what was read into the shape, and within the limits, of a recipe. */
export function toPreview({ title, author, totalMinutes, ingredients, steps, ...details }) {
  const ingredientItems = underHeadings(ingredients, title)
  const stepItems = underHeadings(steps.flatMap(divideLongStep), title)
  if (ingredientItems.length > LIMITS.ingredientLines || stepItems.length > LIMITS.steps) {
    throw new ImportFailure('too_large', { message: TOO_MANY_LINES, title })
  }
  return {
    ...details,
    title,
    author: author && shorten(author, LIMITS.shortText),
    totalMinutes: totalMinutes <= LIMITS.totalMinutes ? totalMinutes : null,
    ingredients: toIngredients(ingredientItems),
    ...toSteps(stepItems),
  }
}

function toIngredients(items) {
  return items.map(({ text, section }) =>
    toIngredient({ rawText: shorten(tidyIngredient(text), LIMITS.ingredientLineLength), section }),
  )
}

// Recipe plugins wrap each note in brackets, even one that has its own: "2 eggs ((large))", "1 leek (, sliced)".
function tidyIngredient(text) {
  return text
    .replace(/^(?:[•·▪]|[*–-] ) */, '')
    .replace(/\(\(([^()]*)\)\)/g, '($1)')
    .replace(/\(, */g, '(')
}

function divideLongStep(entry) {
  if (entry.isHeading || entry.text.length <= LIMITS.stepLength) return [entry]
  return entry.text.match(LONGEST_STEP).map(text => ({ text: text.trim() }))
}

function toSteps(items) {
  return {
    steps: items.map(item => item.text),
    stepSections: items
      .map((item, start) => ({ title: item.section, start }))
      .filter(({ title, start }) => title && title !== items[start - 1]?.section),
  }
}

function underHeadings(entries, title) {
  const items = []
  let section = null
  for (const { text, isHeading } of entries) {
    if (isHeading) section = shorten(text.replace(/ ?[:：-]$/, ''), LIMITS.shortText) || null
    else items.push({ text, section })
  }
  const [first] = items
  const coversAll = items.every(item => item.section === first.section)
  const isIdle = first?.section && saysNothing(first.section, coversAll, title)
  return isIdle ? items.map(item => (item.section === first.section ? { ...item, section: null } : item)) : items
}

// "Ingredients" says nothing, and nor does the recipe's name above a whole list. "Ingredients for the sauce" does.
function saysNothing(heading, coversAll, title) {
  if (headingKind(heading)) return coversAll || !heading.includes(' ') || hasNumber(heading)
  return coversAll && likeness(wordsOf(heading), wordsOf(title)) > 0.8
}
