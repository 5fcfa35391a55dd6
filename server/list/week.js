import { byId, rowsWhereIn } from '../db/queries.js'
import { loadListState } from '../weeks/listStates.js'
import { loadEntries } from '../weeks/planEntries.js'
import { loadAisleChoices } from './aisleChoices.js'

/** All that a week's list is built from, as `buildList` takes it. */
export async function loadWeek(db, userId, weekStart) {
  const entries = await loadEntries(db, userId, weekStart)
  const list = await loadListState(db, userId, weekStart)
  const rows = await rowsWhereIn(
    db.selectFrom('recipes').select(['id', 'baseServings', 'ingredients']),
    'id',
    [...entries, ...list.additions].map(meal => meal.recipeId),
  )
  const recipes = byId(rows.map(row => ({ ...row, ingredients: JSON.parse(row.ingredients) })))

  return { userId, weekStart, entries, list, recipes, aisleChoices: await loadAisleChoices(db, userId) }
}
