import { closest, textsOf } from '../page/elements.js'
import { isOfType } from './schemaRecipe.js'

const ADDRESS_PROPERTIES = new Set(['image', 'thumbnailUrl', 'url', 'contentUrl', 'suitableForDiet'])

/** Every schema.org Recipe marked up as microdata or RDFa, in the shape that JSON-LD would give it. */
export function findMicrodataRecipes(page) {
  const scopes = page.elements.filter(isScope)
  const items = new Map(scopes.map(scope => [scope, { '@type': typeOf(scope)?.split(/\s+/) }]))
  const recipes = [...items.values()].filter(item => isOfType(item, 'Recipe'))
  if (recipes.length === 0) return []

  for (const element of page.elements) {
    const properties = (element.attributes.itemprop ?? element.attributes.property)?.match(/[\w]+(?=\s|$)/g)
    const owner = properties && items.get(closest(element.parent, isScope))
    if (!owner) continue
    for (const property of properties) {
      if (!Object.hasOwn(owner, property)) Object.defineProperty(owner, property, { value: [], enumerable: true })
      owner[property].push(items.get(element) ?? valueOf(page, element, property))
    }
  }
  // A step or an author is often an item with text but no properties.
  for (const [scope, item] of items) {
    if (Object.keys(item).length === 1) item.text = textsOf(page, scope).join('\n')
  }
  return recipes
}

function typeOf({ attributes }) {
  return attributes.itemtype ?? attributes.typeof
}

function isScope(element) {
  return element.attributes.itemscope !== null || typeOf(element) !== null
}

function valueOf(page, element, property) {
  const { content, datetime, src, href } = element.attributes
  if (ADDRESS_PROPERTIES.has(property)) return content ?? element.attributes['data-src'] ?? src ?? href
  return content || datetime || textsOf(page, element).join('\n')
}
