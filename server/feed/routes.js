import * as z from 'zod'

import { date, weekStart } from '../../domain/schemas/fields.js'
import { MEALS } from '../../domain/vocabulary.js'
import { weekStartOf } from '../../domain/weeks.js'
import { person } from '../friends/schemas.js'
import { pageQuery, placeAfter } from '../http/paging.js'
import { route } from '../http/route.js'
import { day, instant, listOf, uuid } from '../http/schemas.js'
import { recipeSummary } from '../recipes/schemas.js'
import { readFeed } from './readFeed.js'

const feedQuery = z.object({
  weekStart: weekStart.optional().describe("The viewer's current week. By default, the current week in UTC"),
  today: date.optional().describe('The first day that myPlannedDate may name. By default, weekStart'),
  ...pageQuery(30, placeAfter()),
})

const card = z
  .object({
    id: uuid,
    kind: z.enum(['favourited', 'planned', 'collected']),
    actor: person,
    recipe: recipeSummary,
    createdAt: instant,
    batchId: uuid.nullable(),
    date: day.nullable(),
    meal: z.enum(MEALS).nullable(),
    collectionName: z.string().nullable(),
    recommenders: z.array(person),
    myRecipeId: uuid.nullable(),
    myPlannedDate: day.nullable(),
  })
  .meta({ id: 'ActivityEvent' })

export function feedRoutes(app, { db, now }) {
  route(
    app,
    'GET /feed',
    { summary: 'What my friends favour, plan and collect', query: feedQuery, returns: listOf(card) },
    ({ userId, query }) =>
      readFeed(db, userId, { ...query, weekStart: query.weekStart ?? weekStartOf(query.today ?? now()) }),
  )
}
