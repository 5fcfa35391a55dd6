import { groupBy } from '../../domain/groupBy.js'
import { prepared } from '../db/prepared.js'
import { byId, rowsWhereIn } from '../db/queries.js'
import { findPerson } from '../friends/people.js'
import { maySee, requireOwn, requireVisible } from '../friends/visibility.js'
import { notFound } from '../http/errors.js'
import { findMemberId, loadRecommenders } from './families.js'
import { recipeOf, recipeRows, summaryOf, summaryRows } from './recipeRow.js'

const findSummary = prepared((db, { recipeId }) => summaryRows(db).where('id', '=', recipeId))
const findWhole = prepared((db, { recipeId }) => recipeRows(db).where('id', '=', recipeId))

export async function loadSummaries(db, recipeIds) {
  return byId((await rowsWhereIn(summaryRows(db), 'id', recipeIds)).map(summaryOf))
}

/** Those of the recipes that the user owns, whole. */
export async function loadOwnRecipes(db, userId, recipeIds) {
  const rows = (await rowsWhereIn(recipeRows(db), 'id', recipeIds)).filter(row => row.ownerId === userId)
  return withCollectionIds(db, rows.map(recipeOf))
}

export async function findOwnRecipe({ db, userId }, recipeId) {
  const [recipe] = await loadOwnRecipes(db, userId, [recipeId])
  return recipe
}

export async function requireOwnRecipe({ db, userId }, recipeId) {
  const [row] = await findWhole(db, { recipeId })
  const [recipe] = await withCollectionIds(db, [recipeOf(requireOwn(row, 'ownerId', userId, 'recipe'))])
  return recipe
}

export async function requireVisibleSummary(db, viewerId, recipeId) {
  return summaryOf(await requireVisibleRow(db, viewerId, findSummary, recipeId))
}

/** `favourite` is its owner's here. */
export async function requireVisibleRecipe(db, viewerId, recipeId) {
  return recipeOf(await requireVisibleRow(db, viewerId, findWhole, recipeId))
}

/** A recipe with the people around it, as far as the viewer knows them, and the viewer's own state of it. */
export async function readRecipeDetail(db, viewerId, recipeId) {
  const recipe = await requireVisibleRecipe(db, viewerId, recipeId)
  const { ownerId, familyId, copiedFromId, recommendCount } = recipe
  const isMine = ownerId === viewerId
  const myRecipeId = isMine ? recipeId : await findMemberId(db, viewerId, familyId)
  const collectionIds = await loadCollectionIds(db, myRecipeId ? [myRecipeId] : [])
  const recommenders = (await loadRecommenders(db, viewerId, recommendCount > 0 ? [familyId] : [])).get(familyId) ?? []
  const mayCredit = copiedFromId && (await maySee(db, viewerId, copiedFromId, 'recipes'))

  return {
    ...recipe,
    externalPinId: isMine ? recipe.externalPinId : null,
    favourite: recommenders.some(person => person.id === viewerId),
    collectionIds: collectionIds(myRecipeId),
    owner: await findPerson(db, ownerId),
    recommenders,
    copiedFrom: mayCredit ? await findPerson(db, copiedFromId) : null,
    myRecipeId,
  }
}

async function requireVisibleRow(db, viewerId, find, recipeId) {
  const [row] = await find(db, { recipeId })
  if (!row) throw notFound('There is no such recipe')
  await requireVisible(db, viewerId, row.ownerId, 'recipes')
  return row
}

async function withCollectionIds(db, recipes) {
  const collectionIds = await loadCollectionIds(
    db,
    recipes.map(recipe => recipe.id),
  )
  return recipes.map(recipe => ({ ...recipe, collectionIds: collectionIds(recipe.id) }))
}

/** Resolves to a function from a recipe's id to the ids of its collections. */
async function loadCollectionIds(db, recipeIds) {
  const links = db.selectFrom('collectionRecipes').select(['recipeId', 'collectionId']).orderBy('collectionId')
  const byRecipe = groupBy(await rowsWhereIn(links, 'recipeId', recipeIds), link => link.recipeId)
  return recipeId => byRecipe.get(recipeId)?.map(link => link.collectionId) ?? []
}
