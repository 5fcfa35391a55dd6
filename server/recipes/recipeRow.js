import { randomUUID } from 'node:crypto'
import { sql } from 'kysely'

import { cleanLink } from '../../domain/links.js'
import { searchTextOf } from '../../domain/recipeSearch.js'
import { foldText } from '../../domain/text.js'
import { imagePath } from '../images/images.js'
import { digestOf } from '../tokens.js'
import { sourceIdOf } from './families.js'

const CONTENT_KEY_LENGTH = 12

export const RECOMMEND_COUNT = sql`coalesce((select "recommendCount" from families where id = recipes."familyId"), 0)`

// Written out as SQL because these are in most queries, and a builder would parse each name on every request.
const SUMMARY_COLUMNS = sql`
  recipes.id, "ownerId", "familyId", title, "imageId", "sourceUrl", "sourceKind", "baseServings", "totalMinutes",
  "linkOnly", "contentKey", "createdAt", "updatedAt", ${RECOMMEND_COUNT} as "recommendCount"`

export function summaryRows(db) {
  return db.selectFrom('recipes').select(SUMMARY_COLUMNS)
}

export function recipeRows(db) {
  return db.selectFrom('recipes').selectAll().select(RECOMMEND_COUNT.as('recommendCount'))
}

// These two complete the row in place, which is much quicker than copying it.
export function summaryOf(row) {
  return Object.assign(row, { imageUrl: imagePath(row.imageId), linkOnly: Boolean(row.linkOnly) })
}

export function recipeOf(row) {
  return Object.assign(summaryOf(row), {
    favourite: row.favouritedAt !== null,
    areServingsGuessed: Boolean(row.areServingsGuessed),
    dietTags: JSON.parse(row.dietTags),
    steps: JSON.parse(row.steps),
    stepSections: JSON.parse(row.stepSections),
    ingredients: JSON.parse(row.ingredients).map((line, position) => ({ recipeId: row.id, position, ...line })),
  })
}

/** The columns that hold what a recipe says, with those worked out from it. Its ingredients are already parsed. */
export function contentColumnsOf(recipe) {
  const { title, baseServings } = recipe
  // Friends see the address, and a newsletter's link often carries its reader's e-mail address.
  const sourceUrl = recipe.sourceUrl ? cleanLink(recipe.sourceUrl) : null
  const ingredients = recipe.ingredients ?? []
  const { steps, stepSections } = withoutBlankSteps(recipe.steps ?? [], recipe.stepSections ?? [])

  return {
    title,
    baseServings,
    areServingsGuessed: Number(recipe.areServingsGuessed === true),
    sourceUrl,
    sourceId: sourceIdOf(sourceUrl),
    sourceKind: recipe.sourceKind ?? (sourceUrl ? 'web' : 'manual'),
    totalMinutes: recipe.totalMinutes ?? null,
    author: recipe.author ?? null,
    yieldText: recipe.yieldText ?? null,
    dietTags: JSON.stringify(recipe.dietTags ?? []),
    ingredients: JSON.stringify(ingredients.map(storedIngredient)),
    steps: JSON.stringify(steps),
    stepSections: JSON.stringify(stepSections),
    searchTitle: foldText(title),
    searchText: searchTextOf({ title, ingredients }),
    linkOnly: Number(sourceUrl !== null && ingredients.length === 0 && steps.length === 0),
    contentKey: contentKeyOf(ingredients),
  }
}

function withoutBlankSteps(givenSteps, sections) {
  const steps = givenSteps.filter(Boolean)
  const stepSections = sections
    .map(({ title, start }) => ({ title, start: givenSteps.slice(0, start).filter(Boolean).length }))
    .filter(section => section.start < steps.length)
  return { steps, stepSections }
}

function storedIngredient({ id = randomUUID(), rawText, quantity, quantityMax, unit, name, note, section, category }) {
  return { id, rawText, quantity, quantityMax, unit, name, note, section, category }
}

function contentKeyOf(ingredients) {
  const lines = ingredients.map(({ rawText, quantity, unit, name }) => [rawText, quantity, unit, name])
  return digestOf(JSON.stringify(lines)).slice(0, CONTENT_KEY_LENGTH)
}
