import { toIngredient } from '../../../domain/ingredients/ingredient.js'
import { LIMITS } from '../../../domain/limits.js'
import { headingKind } from '../../../domain/recipeWords/headings.js'
import { likeness, wordsOf } from './page/text.js'
import { hasNumber } from './shown/lineKinds.js'

/** Puts what was read into the shape, and within the limits, of a recipe. */
export function toPreview({ title, author, totalMinutes, ingredients, steps, ...details }) {
  return {
    ...details,
    title: shorten(title, LIMITS.title),
    author: author && shorten(author, LIMITS.shortText),
    totalMinutes: totalMinutes <= LIMITS.totalMinutes ? totalMinutes : null,
    ingredients: toIngredients(underHeadings(ingredients, title)),
    ...toSteps(underHeadings(steps, title)),
  }
}

export function shorten(text, limit) {
  if (text.length <= limit) return text
  const kept = text.slice(0, limit - 1).replace(/\s\S{0,20}$|[\ud800-\udbff]$/, '')
  return `${kept}…`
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

function toSteps(items) {
  return {
    steps: items.map(item => shorten(item.text, LIMITS.stepLength)),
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
