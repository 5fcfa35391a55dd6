import { linesOfMarkup, textOfMarkup } from '../page/markupText.js'

const DEEPEST_NESTING = 6

export function isOfType(node, type) {
  return listOf(node['@type']).some(name => typeof name === 'string' && lastSegment(name) === type.toLowerCase())
}

/** What a schema.org Recipe states, whether it came as JSON-LD or as microdata. */
export function readSchemaRecipe(node) {
  const recipe = withLowerCaseKeys(node)
  return {
    title: textOf(recipe.name) || textOf(recipe.headline),
    url: addressesOf([recipe.url, recipe.mainentityofpage])[0],
    pictures: addressesOf([recipe.image, recipe.thumbnailurl]),
    author: textOf(recipe.author),
    yields: listOf(recipe.recipeyield ?? recipe.yield).map(value => textOf(value?.value ?? value)),
    totalTime: timeOf(recipe.totaltime),
    preparationTime: timeOf(recipe.preptime),
    cookingTime: timeOf(recipe.cooktime),
    diets: listOf(recipe.suitablefordiet).map(diet => textOf(diet?.['@id'] ?? diet)),
    keywords: listOf([recipe.keywords, recipe.recipecategory]).flatMap(value => textOf(value).split(/[,;]/)),
    ingredients: ingredientsOf(recipe.recipeingredient ?? recipe.recipeingredients ?? recipe.ingredients),
    steps: stepsOf(recipe.recipeinstructions ?? recipe.step),
  }
}

function ingredientsOf(value) {
  const items = listOf(value?.itemListElement ?? value).map(ingredientMarkup)
  const lines = items.length === 1 ? linesOfMarkup(items[0]) : items.map(textOfMarkup)
  return lines.filter(Boolean).map(text => ({ text }))
}

function ingredientMarkup(item) {
  if (typeof item !== 'object') return String(item)
  return [item.value ?? item.amount, item.unitText, item.name ?? item.text].map(textOf).join(' ')
}

function stepsOf(value, depth = 0) {
  if (depth > DEEPEST_NESTING) return []
  return listOf(value).flatMap(item => {
    if (typeof item !== 'object') return linesOfMarkup(String(item)).map(text => ({ text }))
    const parts = stepsOf(withLowerCaseKeys(item).itemlistelement ?? item.steps ?? item.item, depth + 1)
    const name = textOf(item.name)
    if (parts.length > 0) return name ? [{ text: name, isHeading: true }, ...parts] : parts
    return stepsOf(item.text || item.description || item.name, depth + 1)
  })
}

function addressesOf(value) {
  return listOf(value)
    .map(item => (typeof item === 'object' ? listOf(item.url ?? item.contentUrl ?? item['@id'])[0] : item))
    .filter(address => typeof address === 'string' && address.trim())
}

function timeOf(value) {
  return textOf(value?.maxValue ?? value)
}

function textOf(value) {
  const [first] = listOf(value)
  const [text] = typeof first === 'object' ? listOf(first.name ?? first['@value'] ?? first.text) : [first]
  return ['string', 'number'].includes(typeof text) ? textOfMarkup(String(text)) : ''
}

function listOf(value) {
  return [value].flat(DEEPEST_NESTING).filter(item => item !== null && item !== undefined && item !== '')
}

function withLowerCaseKeys(node) {
  return Object.fromEntries(Object.entries(node).map(([key, value]) => [key.toLowerCase(), value]))
}

function lastSegment(name) {
  return name.trim().toLowerCase().split(/[/:]/).filter(Boolean).at(-1)
}
