import { sql } from 'kysely'

import { recordEvent, withdrawEvents } from '../activity/events.js'
import { createOnce } from '../db/createOnce.js'
import { requireOwn } from '../friends/visibility.js'
import { imagePath } from '../images/images.js'
import { findMemberId } from '../recipes/families.js'
import { requireVisibleSummary } from '../recipes/readRecipes.js'
import { RECOMMEND_COUNT } from '../recipes/recipeRow.js'
import { ownMemberOf } from '../recipes/writeRecipes.js'

const RECIPE_COUNT = sql`(select count(*) from "collectionRecipes" where "collectionId" = collections.id)`

// The first picture in the collection's own order, as on its owner's device.
const COVER_ID = sql`(
  select "imageId" from "collectionRecipes" join recipes on recipes.id = "recipeId"
  where "collectionId" = collections.id and "imageId" is not null
  order by ${RECOMMEND_COUNT} desc, recipes."createdAt" desc, "recipeId" desc limit 1
)`

export function collectionsOf(db, ownerId) {
  return db.selectFrom('collections').selectAll().where('ownerId', '=', ownerId).orderBy('createdAt').orderBy('id')
}

export function listCollections(db, ownerId) {
  return withCovers(collectionsOf(db, ownerId))
}

export async function requireOwnCollection({ db, userId }, collectionId) {
  const row = await db.selectFrom('collections').selectAll().where('id', '=', collectionId).executeTakeFirst()
  return requireOwn(row, 'ownerId', userId, 'collection')
}

export function createCollection(write, { id: clientId, name }) {
  const { db, userId, now, changed } = write

  return createOnce(write, clientId, {
    find: id => findCollection(write, id),
    async create(id) {
      await db.insertInto('collections').values({ id, ownerId: userId, name, createdAt: now }).execute()
      changed('collections')
      return findCollection(write, id)
    },
  })
}

export async function renameCollection(write, collectionId, name) {
  await requireOwnCollection(write, collectionId)
  await write.db.updateTable('collections').set({ name }).where('id', '=', collectionId).execute()
  write.changed('collections')
  return findCollection(write, collectionId)
}

/** Its recipes stay. */
export async function deleteCollection(write, collectionId) {
  const { db, changed } = write
  await requireOwnCollection(write, collectionId)
  const collection = await findCollection(write, collectionId)
  const links = await db
    .selectFrom('collectionRecipes')
    .select('recipeId')
    .where('collectionId', '=', collectionId)
    .execute()

  await db.deleteFrom('collections').where('id', '=', collectionId).execute()
  for (const { recipeId } of links) changed('recipe', recipeId)
  changed('collections')
  return collection
}

/**
 * Resolves to the id of the user's own recipe that is now in the collection. `batchId` folds its feed event with
 * others, and `quietly` writes none.
 */
export async function addToCollection(write, collectionId, tappedId, { copyId, batchId, quietly = false } = {}) {
  await requireOwnCollection(write, collectionId)
  const { id: recipeId } = await ownMemberOf(write, tappedId, copyId)

  const added = await write.db
    .insertInto('collectionRecipes')
    .values({ collectionId, recipeId, addedAt: write.now })
    .onConflict(clash => clash.doNothing())
    .returning('recipeId')
    .executeTakeFirst()

  if (added) write.changed('recipe', recipeId)
  if (added && !quietly) await recordEvent(write, { kind: 'collected', recipeId, collectionId, batchId })
  return recipeId
}

export async function removeFromCollection(write, collectionId, tappedId) {
  const { db, userId, changed } = write
  await requireOwnCollection(write, collectionId)
  const { familyId } = await requireVisibleSummary(db, userId, tappedId)
  const recipeId = await findMemberId(db, userId, familyId)
  if (!recipeId) return

  await db
    .deleteFrom('collectionRecipes')
    .where('collectionId', '=', collectionId)
    .where('recipeId', '=', recipeId)
    .execute()
  await withdrawEvents(write, { recipeId, collectionId })
  changed('recipe', recipeId)
}

async function findCollection({ db, userId }, collectionId) {
  const [collection] = await withCovers(collectionsOf(db, userId).where('id', '=', collectionId))
  return collection
}

async function withCovers(collections) {
  const rows = await collections.select([RECIPE_COUNT.as('recipeCount'), COVER_ID.as('coverId')]).execute()
  return rows.map(row => ({ ...row, coverUrl: imagePath(row.coverId) }))
}
