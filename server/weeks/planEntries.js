import { compareText } from '../../domain/text.js'
import { MEALS } from '../../domain/vocabulary.js'
import { addDays } from '../../domain/weeks.js'

export function entriesInWeek(db, userId, weekStart) {
  return db
    .selectFrom('planEntries')
    .where('userId', '=', userId)
    .where('date', '>=', weekStart)
    .where('date', '<=', addDays(weekStart, 6))
}

/** A week's entries, in the order in which they are eaten. */
export async function loadEntries(db, userId, weekStart) {
  const entries = await entriesInWeek(db, userId, weekStart).selectAll().execute()
  return entries.sort(
    (a, b) =>
      compareText(a.date, b.date) ||
      MEALS.indexOf(a.meal) - MEALS.indexOf(b.meal) ||
      compareText(a.createdAt, b.createdAt) ||
      compareText(a.id, b.id),
  )
}

export async function findPlannedDates(db, recipeId) {
  const entries = await db.selectFrom('planEntries').select('date').where('recipeId', '=', recipeId).execute()
  return entries.map(entry => entry.date)
}
