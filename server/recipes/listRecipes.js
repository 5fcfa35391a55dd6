import { sql } from 'kysely'

import { searchWordsOf } from '../../domain/recipeSearch.js'
import { contains, oneIf } from '../db/queries.js'
import { loadPeople } from '../friends/people.js'
import { requireVisible, sharingWith } from '../friends/visibility.js'
import { forbidden, notFound } from '../http/errors.js'
import { pageOf, withOneToSpare } from '../http/paging.js'
import { loadSummaries } from './readRecipes.js'
import { RECOMMEND_COUNT, summaryOf, summaryRows } from './recipeRow.js'

const ABOVE_ANY_COUNT = 1e9

/** Newest first. In a collection the most recommended come before that, and in a search the matches by title. */
export async function listRecipes(db, viewerId, ownerId, { q, collectionId, favourites, ...paging }) {
  await requireVisible(db, viewerId, ownerId, 'recipes')
  if (collectionId) await requireCollectionOf(db, ownerId, collectionId)

  const words = searchWordsOf(q)
  const collected = db
    .selectFrom('collectionRecipes')
    .select('recipeId')
    .where('collectionId', '=', collectionId ?? null)
  const recipes = summaryRows(db)
    .where(collectionId ? sql`id in ${collected}` : sql`"ownerId" = ${ownerId}`)
    .$if(favourites, query => query.where('favouritedAt', 'is not', null))
    .$if(words.length > 0, query => query.where(holdsAll('searchText', words)))

  const { items, nextCursor } = await readPage(recipes, collectionId ? RECOMMEND_COUNT : titleMatch(words), paging)
  return { items: items.map(summaryOf), nextCursor }
}

/** Friends' recipes that the viewer lacks, one of each family: matches by title first, then the most recommended. */
export async function searchFriendsRecipes(db, viewerId, { q, ...paging }) {
  const words = searchWordsOf(q)
  const score = sql`max(${titleMatch(words) ?? sql`0`}) * ${sql.lit(ABOVE_ANY_COUNT)} + ${RECOMMEND_COUNT}`
  const oneOfEach = db
    .selectFrom('recipes')
    .select([sql`min(id)`.as('id'), sql`max("createdAt")`.as('createdAt'), score.as('score')])
    .where('ownerId', 'in', sharingWith(viewerId, 'recipes'))
    .$if(words.length > 0, query => query.where(holdsAll('searchText', words)))
    .where('familyId', 'not in', db.selectFrom('recipes').select('familyId').where('ownerId', '=', viewerId))
    .groupBy('familyId')

  const { items, nextCursor } = await readPage(db.selectFrom(oneOfEach.as('found')).selectAll(), sql`score`, paging)
  const summaries = await loadSummaries(
    db,
    items.map(item => item.id),
  )
  const owners = await loadPeople(
    db,
    [...summaries.values()].map(recipe => recipe.ownerId),
  )
  const recipes = items.map(({ id }) => ({ ...summaries.get(id), owner: owners.get(summaries.get(id)?.ownerId) }))
  return { items: recipes.filter(recipe => recipe.owner), nextCursor }
}

const holdsAll = (column, words) =>
  sql.join(
    words.map(word => contains(column, word)),
    sql` and `,
  )

const titleMatch = words => (words.length > 0 ? oneIf(holdsAll('searchTitle', words)) : null)

// Without a rank, the order is the index's own, and only the page's rows are read.
async function readPage(recipes, rank, { limit, cursor }) {
  const order = [...(rank ? [rank] : []), sql`"createdAt"`, sql`id`]
  const rows = await recipes
    .$if(rank !== null, query => query.select(rank.as('rank')))
    .$if(cursor !== null, query => query.where(sql`(${sql.join(order)}) < (${sql.join(cursor.slice(-order.length))})`))
    .orderBy(sql.join(order.map(part => sql`${part} desc`)))
    .limit(withOneToSpare(limit))
    .execute()

  return pageOf(rows, limit, recipe => [recipe.rank ?? 0, recipe.createdAt, recipe.id])
}

async function requireCollectionOf(db, ownerId, collectionId) {
  const collection = await db
    .selectFrom('collections')
    .select('ownerId')
    .where('id', '=', collectionId)
    .executeTakeFirst()
  if (!collection) throw notFound('There is no such collection')
  if (collection.ownerId !== ownerId) throw forbidden('That collection belongs to someone else')
}
