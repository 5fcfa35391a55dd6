import { decodeHTML } from 'entities'
import { jsonrepair } from 'jsonrepair'
import { isOfType } from './schemaRecipe.js'

const LONGEST_REPAIRABLE = 200_000

/** Every schema.org Recipe in the page's JSON-LD, however deep it lies, with its references filled in. */
export function findJsonLdRecipes(page) {
  const nodes = page.elements
    .filter(element => element.tag === 'script' && /ld\+json/i.test(element.attributes.type ?? ''))
    .flatMap(script => objectsIn(parseLeniently(script.source)))
  const described = nodes.filter(node => node['@id'] && !isReference(node))
  const nodesById = new Map(described.reverse().map(node => [node['@id'], node]))
  const resolve = value => (isReference(value) ? (nodesById.get(value['@id']) ?? value) : value)
  return nodes.filter(node => isOfType(node, 'Recipe')).map(recipe => mapProperties(recipe, resolve))
}

function parseLeniently(source) {
  const json = source.slice(source.search(/\{|\[(?!CDATA)/), Math.max(source.lastIndexOf('}'), 0) + 1)
  const readings = [
    () => source,
    () => source.replace(/[\n\r\t]/g, ' '),
    () => decodeHTML(source),
    () => (json.length <= LONGEST_REPAIRABLE && /recipe/i.test(json) ? jsonrepair(json) : 'null'),
  ]
  for (const reading of readings) {
    try {
      return JSON.parse(reading())
    } catch {
      continue
    }
  }
  return null
}

// Breadth first, so that a page's own recipe comes before those nested in its lists.
function objectsIn(data) {
  const found = [data].filter(isObject)
  for (const value of found) {
    for (const inner of Object.values(value)) if (isObject(inner)) found.push(inner)
  }
  return found.filter(value => !Array.isArray(value))
}

function isObject(value) {
  return typeof value === 'object' && value !== null
}

function isReference(value) {
  return isObject(value) && '@id' in value && Object.keys(value).every(key => key.startsWith('@'))
}

function mapProperties(node, change) {
  const changed = value => (Array.isArray(value) ? value.map(change) : change(value))
  return Object.fromEntries(Object.entries(node).map(([key, value]) => [key, changed(value)]))
}
