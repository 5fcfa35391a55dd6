import { addToCollection } from '../collections/collections.js'
import { writeAs } from '../db/writeAs.js'
import { imagePath, storePicture } from '../images/images.js'
import { findRecipeIdBySource } from '../recipes/families.js'
import { createRecipe } from '../recipes/writeRecipes.js'
import { HOUR, instantAfter, MINUTE } from '../time.js'
import { findLinkRow, updateLink } from './links.js'
import { SYNC_INTERVAL } from './readBoard.js'
import { readPin } from './readPin.js'

const PINS_AT_ONCE = 4

// The waits after the first and the second failed try. The third leaves a title and a link.
const RETRY_DELAYS = [5 * MINUTE, HOUR]

/** Imports a few of the link's waiting pins. Each is saved and leaves the queue in one transaction. */
export async function importNextPins(context, link) {
  const pins = await context.db
    .selectFrom('waitingPins')
    .selectAll()
    .where('linkId', '=', link.id)
    .where('dueAt', '<=', context.now())
    .orderBy('dueAt')
    .limit(PINS_AT_ONCE)
    .execute()

  const outcomes = await Promise.allSettled(pins.map(pin => importPin(context, link.userId, pin)))
  const failure = outcomes.find(outcome => outcome.status === 'rejected')?.reason
  if (failure?.code === 'over_limit') await writeAs(context, link.userId, write => waitForRoom(write, link))
  else if (failure) throw failure
}

async function importPin(context, userId, pin) {
  const page = (await findHeld({ db: context.db, userId }, pin)) ? null : await readPin(context, pin)

  await writeAs(context, userId, async write => {
    const { db, now } = write
    const { linkId, externalPinId, tries, batchId } = pin
    const isThisPin = eb => eb.and({ linkId, externalPinId })
    const collectionId = (await findLinkRow(db, linkId))?.collectionId
    const held = await findHeld(write, pin)
    // The link has ended, or the recipe to join was deleted a moment ago.
    if (!collectionId || !(held || page)) return

    if (!held && page.isPassing && tries < RETRY_DELAYS.length) {
      const nextTry = { tries: tries + 1, dueAt: instantAfter(now, RETRY_DELAYS[tries]) }
      return db.updateTable('waitingPins').set(nextTry).where(isThisPin).execute()
    }

    const { recipeId } = held ?? (await saveRecipe(write, externalPinId, page))
    if (recipeId) await addToCollection(write, collectionId, recipeId, { batchId, quietly: !batchId })
    await db.deleteFrom('waitingPins').where(isThisPin).execute()
    await db
      .insertInto('knownPins')
      .values({ userId, externalPinId, recipeId })
      .onConflict(clash => clash.doNothing())
      .execute()
  })
}

/** `{recipeId}` if the user has met this pin or its address before. The id is null if they deleted the recipe. */
async function findHeld({ db, userId }, { externalPinId, url }) {
  const known = await db
    .selectFrom('knownPins')
    .select('recipeId')
    .where(eb => eb.and({ userId, externalPinId }))
    .executeTakeFirst()
  if (known) return known

  const recipeId = await findRecipeIdBySource(db, userId, url)
  return recipeId ? { recipeId } : null
}

async function saveRecipe(write, externalPinId, { recipe, picture }) {
  const imageUrl = picture && imagePath(await storePicture(write, picture))
  const { id } = await createRecipe(write, { ...recipe, imageUrl, externalPinId, sourceKind: 'pin' })
  return { recipeId: id }
}

async function waitForRoom({ db, now }, link) {
  await updateLink(db, link.id, { problem: 'account_full' })
  await db
    .updateTable('waitingPins')
    .set({ dueAt: instantAfter(now, SYNC_INTERVAL) })
    .where('linkId', '=', link.id)
    .execute()
}
