import { randomUUID } from 'node:crypto'

import { LIMITS } from '../../domain/limits.js'
import { createOnce } from '../db/createOnce.js'
import { countOf } from '../db/queries.js'
import { overLimit } from '../http/errors.js'
import { findMemberId, findRecipeIdBySource, followSource, sourceIdOf } from './families.js'
import { readGivenIngredients } from './givenIngredients.js'
import { pictureColumnsOf } from './pictures.js'
import { findOwnRecipe, requireOwnRecipe, requireVisibleRecipe, requireVisibleSummary } from './readRecipes.js'
import { contentColumnsOf } from './recipeRow.js'

/**
 * Saves `input`, which has passed `recipeInput` and may carry an `id` and an `externalPinId`. If the user already has a
 * recipe from that page, that one comes back untouched, with `alreadySaved`. A picture on another site is only noted:
 * call `withPictureIfQuick` after the transaction.
 */
export async function createRecipe(write, input) {
  const { db, userId } = write
  const heldId = input.sourceUrl && (await findRecipeIdBySource(db, userId, input.sourceUrl))
  if (heldId && heldId !== input.id) return { ...(await findOwnRecipe(write, heldId)), alreadySaved: true }

  const content = contentColumnsOf({ ...input, ingredients: readGivenIngredients(input.ingredients) })
  const recipe = await insertRecipe(write, input.id, {
    ...content,
    ...(await pictureColumnsOf(db, input.imageUrl)),
    familyId: content.sourceId ?? randomUUID(),
    externalPinId: input.externalPinId ?? null,
  })
  return { ...recipe, alreadySaved: false }
}

/**
 * The summary of the user's own member of a visible recipe's family, which is copied first if there is none. Whatever a
 * user plans, lists, favours or collects goes through here, so a friend's later changes never reach it.
 */
export async function ownMemberOf(write, recipeId, copyId) {
  const { db, userId } = write
  const tapped = await requireVisibleSummary(db, userId, recipeId)
  if (tapped.ownerId === userId) return tapped

  const memberId =
    (await findMemberId(db, userId, tapped.familyId)) ??
    (tapped.sourceUrl && (await findRecipeIdBySource(db, userId, tapped.sourceUrl)))
  if (memberId) return requireVisibleSummary(db, userId, memberId)

  const original = await requireVisibleRecipe(db, userId, recipeId)
  return insertRecipe(write, copyId, {
    ...contentColumnsOf({ ...original, ingredients: original.ingredients.map(line => ({ ...line, id: undefined })) }),
    imageId: original.imageId,
    pendingImageUrl: original.pendingImageUrl,
    familyId: original.familyId,
    copiedFromId: original.ownerId,
  })
}

/** Changes the fields that are given. */
export async function updateRecipe(write, recipeId, changes) {
  const recipe = await requireOwnRecipe(write, recipeId)
  const ingredients =
    changes.ingredients === undefined
      ? recipe.ingredients
      : readGivenIngredients(changes.ingredients, recipe.ingredients)

  await write.db
    .updateTable('recipes')
    .set({
      ...contentColumnsOf({ ...recipe, ...changes, ingredients }),
      ...(changes.baseServings !== undefined && { areServingsGuessed: 0 }),
      ...(changes.imageUrl !== undefined && (await pictureColumnsOf(write.db, changes.imageUrl))),
      updatedAt: write.now,
    })
    .where('id', '=', recipeId)
    .execute()
  write.changed('recipe', recipeId)
  if (changes.sourceUrl && sourceIdOf(changes.sourceUrl) !== recipe.sourceId) {
    await followSource(write, recipe, sourceIdOf(changes.sourceUrl))
  }
  return findOwnRecipe(write, recipeId)
}

function insertRecipe(write, clientId, columns) {
  const { db, userId, now, changed } = write

  return createOnce(write, clientId, {
    find: id => findOwnRecipe(write, id),
    async create(id) {
      if ((await countOf(db.selectFrom('recipes').where('ownerId', '=', userId))) >= LIMITS.recipesPerUser) {
        throw overLimit(`An account can hold ${LIMITS.recipesPerUser} recipes at most. Delete some to make room.`)
      }

      await db
        .insertInto('recipes')
        .values({ id, ownerId: userId, createdAt: now, updatedAt: now, ...columns })
        .execute()
      changed('recipe', id)
      return findOwnRecipe(write, id)
    },
  })
}
