import { toIngredient } from '../../../domain/ingredients/ingredient.js'
import { LIMITS } from '../../../domain/limits.js'
import { headingKind } from '../../../domain/recipeWords/headings.js'

/** Puts what was read into the shape, and within the limits, of a recipe. */
export function toPreview({ title, author, totalMinutes, ingredients, steps, ...details }) {
  return {
    ...details,
    title: shorten(title, LIMITS.title),
    author: author && shorten(author, LIMITS.shortText),
    totalMinutes: totalMinutes <= LIMITS.totalMinutes ? totalMinutes : null,
    ingredients: toIngredients(ingredients),
    ...toSteps(steps),
  }
}

export function shorten(text, limit) {
  if (text.length <= limit) return text
  const kept = text.slice(0, limit - 1).replace(/\s\S{0,20}$|[\ud800-\udbff]$/, '')
  return `${kept}…`
}

function toIngredients(entries) {
  return underHeadings(entries).map(({ text, section }) =>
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

function toSteps(entries) {
  const items = underHeadings(entries)
  return {
    steps: items.map(item => shorten(item.text, LIMITS.stepLength)),
    stepSections: items
      .map((item, start) => ({ title: item.section, start }))
      .filter(({ title, start }) => title && title !== items[start - 1]?.section),
  }
}

function underHeadings(entries) {
  const items = []
  let section = null
  for (const { text, isHeading } of entries) {
    if (isHeading) section = sectionTitle(text, items.length === 0)
    else items.push({ text, section })
  }
  return items
}

// "Ingredients" above the whole list says nothing; "Ingredients for the sauce" does.
function sectionTitle(text, isFirst) {
  const title = text.replace(/ ?[:：]$/, '')
  const isListLabel = isFirst && headingKind(title) && (!title.includes(' ') || /\d/.test(title))
  return isListLabel ? null : shorten(title, LIMITS.shortText) || null
}
