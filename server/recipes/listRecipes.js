import { sql } from 'kysely'

import { searchWordsOf } from '../../domain/recipeSearch.js'
import { contains, oneIf } from '../db/queries.js'
import { loadPeople } from '../friends/people.js'
import { requireVisible, sharingWith } from '../friends/visibility.js'
import { forbidden, notFound } from '../http/errors.js'
import { pageOf } from '../http/paging.js'
import { RECOMMEND_COUNT, summaryOf, summaryRows } from './recipeRow.js'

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

  return readPage(recipes, collectionId ? RECOMMEND_COUNT : titleMatch(words), paging)
}

/** Friends' recipes that the viewer lacks, one of each family: matches by title first, then the most recommended. */
export async function searchFriendsRecipes(db, viewerId, { q, ...paging }) {
  const words = searchWordsOf(q)
  const oneOfEach = db
    .selectFrom('recipes')
    .select(sql`min(id)`.as('id'))
    .where('ownerId', 'in', sharingWith(viewerId, 'recipes'))
    .$if(words.length > 0, query => query.where(holdsAll('searchText', words)))
    .where('familyId', 'not in', db.selectFrom('recipes').select('familyId').where('ownerId', '=', viewerId))
    .groupBy('familyId')

  const rank = sql`${titleMatch(words) ?? sql`0`} * 1000000 + ${RECOMMEND_COUNT}`
  const { items, nextCursor } = await readPage(summaryRows(db).where('id', 'in', oneOfEach), rank, paging)
  const owners = await loadPeople(
    db,
    items.map(recipe => recipe.ownerId),
  )
  const withOwners = items.map(recipe => ({ ...recipe, owner: owners.get(recipe.ownerId) }))
  return { items: withOwners.filter(recipe => recipe.owner), nextCursor }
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
    .limit(limit + 1)
    .execute()

  return pageOf(rows.map(summaryOf), limit, recipe => [recipe.rank ?? 0, recipe.createdAt, recipe.id])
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
