import { toIngredient } from '../ingredients/ingredient.js'

export function readRecipeText(text) {
  const lines = text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
  const isIngredient = line => /^\d+(?!\d*[.)] )/.test(line)
  const title = lines.length > 0 && !isIngredient(lines[0]) ? lines.shift() : null
  return {
    title,
    baseServings: null,
    yieldText: null,
    totalMinutes: null,
    ingredients: lines.filter(isIngredient).map(rawText => toIngredient({ rawText })),
    steps: lines.filter(line => !isIngredient(line)),
    stepSections: [],
  }
}
