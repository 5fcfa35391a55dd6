import * as z from 'zod'

import { user } from '../accounts/schemas.js'
import { collection } from '../collections/schemas.js'
import { route } from '../http/route.js'
import { day, instant, uuid } from '../http/schemas.js'
import { aisleChoices, listState } from '../list/schemas.js'
import { planEntry } from '../plan/schemas.js'
import { recipe } from '../recipes/schemas.js'
import { readChanges } from './readChanges.js'

const syncQuery = z.object({ cursor: z.string('Give one cursor').default('') })

const changes = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  reset: z.boolean().describe('Drop what you have: this is the first page of everything'),
  serverTime: instant,
  user,
  recipes: z.array(recipe),
  deletedRecipeIds: z.array(uuid),
  recommendCounts: z.record(z.string(), z.number()),
  collections: z.array(collection.pick({ id: true, name: true, createdAt: true })).nullable(),
  weeks: z.array(z.object({ weekStart: day, entries: z.array(planEntry), list: listState })),
  aisleChoices: aisleChoices.nullable(),
})

export function syncRoutes(app, context) {
  route(
    app,
    'GET /sync',
    { summary: 'What changed of mine since a cursor', query: syncQuery, returns: changes },
    ({ userId, query }) => readChanges(context, userId, query.cursor),
  )
}
