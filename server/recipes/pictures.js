import { setTimeout as pause } from 'node:timers/promises'

import { writeAs } from '../db/writeAs.js'
import { findImageId, storePicture } from '../images/images.js'
import { preparePicture } from '../images/preparePicture.js'
import { SECOND } from '../time.js'
import { findOwnRecipe } from './readRecipes.js'

const LONGEST_WAIT = 2 * SECOND
const MOST_IN_ONE_ROUND = 200

/** One of our own pictures is used at once. One on another site is noted, to be fetched outside the transaction. */
export async function pictureColumnsOf(db, imageUrl) {
  return { imageId: await findImageId(db, imageUrl), pendingImageUrl: /^https?:\/\//i.test(imageUrl) ? imageUrl : null }
}

/** Gives a saved recipe our own copy of the picture that it waits for. One that cannot be had is left out. */
async function fetchPendingPicture(context, { id, ownerId, pendingImageUrl }) {
  const picture = await context.fetcher
    .fetchPicture(pendingImageUrl)
    .then(preparePicture)
    .catch(() => null)

  await writeAs(context, ownerId, async write => {
    const { db, changed } = write
    // The user may have chosen another picture in the meantime, or deleted the recipe.
    if ((await findOwnRecipe(write, id))?.pendingImageUrl !== pendingImageUrl) return

    const imageId = picture && (await storePicture(write, picture))
    await db.updateTable('recipes').set({ imageId, pendingImageUrl: null }).where('id', '=', id).execute()
    changed('recipe', id)
  })
}

/** Fetches the pictures that a stopped server left behind. Two servers may fetch the same one: the first is kept. */
export async function fetchPendingPictures(context) {
  const waiting = await context.db
    .selectFrom('recipes')
    .select(['id', 'ownerId', 'pendingImageUrl'])
    .where('pendingImageUrl', 'is not', null)
    .limit(MOST_IN_ONE_ROUND)
    .execute()

  for (const recipe of waiting) await fetchPendingPicture(context, recipe)
}

/** The recipe with its picture if that comes soon. A slower one lands later, and reaches devices by sync. */
export async function withPictureIfQuick(context, recipe) {
  if (!recipe.pendingImageUrl) return recipe

  const { db, rates, background } = context
  const fetching = background.run("Fetching a recipe's picture", async () => {
    await rates.count(db, 'pictures', recipe.ownerId)
    await fetchPendingPicture(context, recipe)
  })
  const waiting = new AbortController()
  await Promise.race([fetching, pause(LONGEST_WAIT, null, { signal: waiting.signal })])
  waiting.abort()
  return { ...recipe, ...(await findOwnRecipe({ db, userId: recipe.ownerId }, recipe.id)) }
}
