import { inEatingOrder } from '../../domain/plan/inEatingOrder.js'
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

export async function loadEntries(db, userId, weekStart) {
  const entries = await entriesBetween(db, { userId, first: weekStart, last: addDays(weekStart, 6) })
  return entries.sort(inEatingOrder)
}

export async function findPlannedDates(db, recipeId) {
  const entries = await db.selectFrom('planEntries').select('date').where('recipeId', '=', recipeId).execute()
  return entries.map(entry => entry.date)
}
