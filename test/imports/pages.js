import { readPage } from '../../server/imports/reader/readPage.js'

export const PAGE_URL = 'https://kitchen.example/pancakes'
export const INGREDIENTS = ['200 g flour', '2 eggs', '300 ml milk', 'salt']
export const STEPS = ['Whisk the flour, the eggs and the milk with the salt.', 'Fry thin pancakes in a hot pan.']

export const each = (texts, toHtml) => texts.map(toHtml).join('')
export const list = (texts, tag = 'ul') => `<${tag}>${each(texts, text => `<li>${text}</li>`)}</${tag}>`
export const script = json => `<script type="application/ld+json">${json}</script>`

export const SHOWN_INGREDIENTS = `<h2>Ingredients</h2>${list(INGREDIENTS)}`
export const SHOWN_STEPS = `<h2>Method</h2>${list(STEPS, 'ol')}`

export function recipeData(fields) {
  return { '@type': 'Recipe', name: 'Pancakes', recipeIngredient: INGREDIENTS, recipeInstructions: STEPS, ...fields }
}

export const jsonLd = fields => script(JSON.stringify(recipeData(fields)))

/** Reads a page with the given content under the heading "Pancakes". `lines` are its ingredients as written. */
export function read(content, head = '<title>Pancakes | Sample Kitchen</title>') {
  const recipe = readPage(`<html><head>${head}</head><body><h1>Pancakes</h1>${content}</body></html>`, PAGE_URL)
  return { ...recipe, lines: recipe.ingredients.map(ingredient => ingredient.rawText) }
}
