import { removeRecipe } from '../../domain/list/changes.js'
import { weekStartOf } from '../../domain/weeks.js'
import { findListsWith, saveListState } from '../weeks/listStates.js'
import { findPlannedDates } from '../weeks/planEntries.js'
import { recountFamilies } from './families.js'
import { requireOwnRecipe } from './readRecipes.js'

/** Deletes a recipe with all that points at it, and returns it. With `ifUnused`, a recipe in use stays: null then. */
export async function deleteRecipe(write, recipeId, { ifUnused }) {
  const { db, changed } = write
  const recipe = await requireOwnRecipe(write, recipeId)
  const plannedDates = await findPlannedDates(db, recipeId)
  const lists = await findListsWith(write, recipeId)

  const isInUse = recipe.favourite || [recipe.collectionIds, plannedDates, lists].some(uses => uses.length > 0)
  if (ifUnused && isInUse) return null

  for (const { weekStart, list } of lists) await saveListState(write, weekStart, removeRecipe(list, { recipeId }))
  for (const date of plannedDates) changed('week', weekStartOf(date))
  changed('recipe', recipeId)
  await db.deleteFrom('recipes').where('id', '=', recipeId).execute()
  if (recipe.favourite) await recountFamilies(db, [recipe.familyId])
  return recipe
}
