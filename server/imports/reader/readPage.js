import { DomUtils, parseDocument } from 'htmlparser2'
import { toIngredient } from '../../../domain/ingredients/ingredient.js'
import { readMinutes } from '../../../domain/recipeWords/duration.js'
import { readYield } from '../../../domain/recipeWords/yield.js'

export function readPage(html, url) {
  const document = parseDocument(html)
  const title = DomUtils.textContent(DomUtils.getElementsByTagName('title', document)).trim() || undefined
  const data = DomUtils.getElements({ type: 'application/ld+json' }, document, true)
    .map(script => JSON.parse(DomUtils.textContent(script)))
    .find(item => item['@type'] === 'Recipe')
  if (!data) return { recipe: null, title }
  const recipe = {
    title: data.name,
    imageUrl: data.image ? new URL(data.image, url).href : null,
    author: data.author?.name ?? null,
    ...readYield(data.recipeYield),
    totalMinutes: readMinutes(data.totalTime),
    dietTags: [],
    ingredients: (data.recipeIngredient ?? []).map(rawText => toIngredient({ rawText, section: null })),
    steps: (data.recipeInstructions ?? []).map(step => step.text ?? step),
    stepSections: [],
  }
  return { recipe, title }
}
