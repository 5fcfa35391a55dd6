import { compareText } from '../../domain/text.js'
import { MEALS } from '../../domain/vocabulary.js'
import { addDays } from '../../domain/weeks.js'
import { prepared } from '../db/prepared.js'

const entriesBetween = prepared((db, { userId, first, last }) =>
  db
    .selectFrom('planEntries')
    .selectAll()
    .where('userId', '=', userId)
    .where('date', '>=', first)
    .where('date', '<=', last),
)

/** A week's entries, in the order in which they are eaten. */
export async function loadEntries(db, userId, weekStart) {
  const entries = await entriesBetween(db, { userId, first: weekStart, last: addDays(weekStart, 6) })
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
