import { v7 as timeOrderedId } from 'uuid'

/**
 * Tells the user's friends. `event` is `{kind, recipeId}`, with `planEntryId` and `date` when planned, `collectionId`
 * when collected, and a `batchId` when it is one of many made by one action.
 */
export async function recordEvent({ db, userId, now }, event) {
  await db
    .insertInto('events')
    .values({ id: timeOrderedId(), actorId: userId, createdAt: now, ...event })
    .execute()
}

/** Takes back the events that match. Deleting a recipe, a plan entry or a collection does so by itself. */
export async function withdrawEvents({ db }, match) {
  await db
    .deleteFrom('events')
    .where(eb => eb.and(match))
    .execute()
}

export async function movePlannedEvent({ db }, planEntryId, date) {
  await db.updateTable('events').set({ date }).where('planEntryId', '=', planEntryId).execute()
}
