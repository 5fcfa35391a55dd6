import { writeAs } from '../db/writeAs.js'
import { route } from '../http/route.js'
import { idParams, listOf, weekInput } from '../http/schemas.js'
import { fillWeek } from './fillWeek.js'
import { addEntry, changeEntry, readPlan, removeEntry } from './plan.js'
import { entryChanges, filledWeek, newEntry, plannedMeal, weekToFill } from './schemas.js'

export function planRoutes(app, context) {
  const { db } = context

  route(
    app,
    'GET /plan',
    { summary: 'A week of my plan', query: weekInput, returns: listOf(plannedMeal) },
    async ({ userId, query }) => ({ items: await readPlan(db, userId, userId, query.weekStart) }),
  )

  route(
    app,
    'GET /users/:id/plan',
    { summary: "A week of a friend's plan", params: idParams, query: weekInput, returns: listOf(plannedMeal) },
    async ({ userId, params, query }) => ({ items: await readPlan(db, userId, params.id, query.weekStart) }),
  )

  route(app, 'POST /plan', { summary: 'Plan a meal', body: newEntry, returns: plannedMeal }, ({ userId, body }) =>
    writeAs(context, userId, write => addEntry(write, body)),
  )

  route(
    app,
    'POST /plan/auto',
    { summary: "Fill a week's empty dinners", body: weekToFill, returns: filledWeek },
    ({ userId, body }) => writeAs(context, userId, write => fillWeek(write, body)),
  )

  route(
    app,
    'PATCH /plan/:id',
    { summary: 'Move a meal or change its servings', params: idParams, body: entryChanges, returns: plannedMeal },
    ({ userId, params, body }) => writeAs(context, userId, write => changeEntry(write, params.id, body)),
  )

  route(
    app,
    'DELETE /plan/:id',
    { summary: 'Remove a meal', params: idParams, returns: plannedMeal },
    ({ userId, params }) => writeAs(context, userId, write => removeEntry(write, params.id)),
  )
}
