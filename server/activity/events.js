import { v7 as timeOrderedId } from 'uuid'

import { prepared } from '../db/prepared.js'

const insertEvent = prepared((db, event) => db.insertInto('events').values(event))

/**
 * Tells the user's friends. `event` is `{kind, recipeId}`, with `planEntryId` and `date` when planned, `collectionId`
 * when collected, and a `batchId` when it is one of many made by one action.
 */
export async function recordEvent({ db, userId, now }, event) {
  const { kind, recipeId, planEntryId = null, date = null, collectionId = null, batchId = null } = event
  const details = { planEntryId, date, collectionId, batchId }
  await insertEvent(db, { id: timeOrderedId(), actorId: userId, createdAt: now, kind, recipeId, ...details })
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
