import { recordEvent, withdrawEvents } from '../activity/events.js'
import { findMemberId, recountFamilies } from './families.js'
import { findOwnRecipe, requireVisibleSummary } from './readRecipes.js'
import { ownMemberOf } from './writeRecipes.js'

export async function addFavourite(write, recipeId, copyId) {
  const { id, familyId } = await ownMemberOf(write, recipeId, copyId)

  if (await setFavouritedAt(write, id, write.now)) {
    await recordEvent(write, { kind: 'favourited', recipeId: id })
    await recountFamilies(write.db, [familyId])
  }
  return findOwnRecipe(write, id)
}

export async function removeFavourite(write, recipeId) {
  const { db, userId } = write
  const { familyId } = await requireVisibleSummary(db, userId, recipeId)
  const id = await findMemberId(db, userId, familyId)

  if (id && (await setFavouritedAt(write, id, null))) {
    await withdrawEvents(write, { kind: 'favourited', recipeId: id })
    await recountFamilies(db, [familyId])
  }
}

/** Resolves to whether that changed anything. */
async function setFavouritedAt({ db, changed }, recipeId, favouritedAt) {
  const { numUpdatedRows } = await db
    .updateTable('recipes')
    .set({ favouritedAt })
    .where('id', '=', recipeId)
    .where('favouritedAt', favouritedAt ? 'is' : 'is not', null)
    .executeTakeFirst()

  if (numUpdatedRows > 0) changed('recipe', recipeId)
  return numUpdatedRows > 0
}
