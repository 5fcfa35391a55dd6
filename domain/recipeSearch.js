import { foldText } from './text.js'

/** A recipe matches when its search text holds every word of the query. */
export function searchTextOf({ title, ingredients }) {
  return foldText([title, ...ingredients.map(ingredient => ingredient.name)].join(' '))
}

export function searchWordsOf(query) {
  return foldText(query).split(' ').filter(Boolean)
}
