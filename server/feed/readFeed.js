import { sql } from 'kysely'

import { addDays } from '../../domain/weeks.js'
import { rowsWhereIn } from '../db/queries.js'
import { loadPeople } from '../friends/people.js'
import { sharingWith } from '../friends/visibility.js'
import { pageOf, withOneToSpare } from '../http/paging.js'
import { loadRecommenders } from '../recipes/families.js'
import { loadSummaries } from '../recipes/readRecipes.js'

/** A page of what the viewer's friends did, newest first, with all that its cards show. */
export async function readFeed(db, viewerId, { weekStart, today, limit, cursor }) {
  const events = visibleEvents(db, viewerId, weekStart, cursor)

  // One week mostly fills a page, which spares PostgreSQL sorting everything that these friends ever did.
  const recent = await readNewest(db, events.where('createdAt', '>=', addDays(cursor?.[0] ?? weekStart, -7)), limit)
  const rows = recent.length > limit ? recent : await readNewest(db, events, limit)

  const { items, nextCursor } = pageOf(rows, limit, event => [event.createdAt, event.id])
  return { items: await toCards(db, viewerId, items, today ?? weekStart), nextCursor }
}

function readNewest(db, events, limit) {
  return db
    .selectFrom(events.limit(withOneToSpare(limit)).as('page'))
    .innerJoin('events', 'events.id', 'page.id')
    .leftJoin('planEntries', 'planEntries.id', 'events.planEntryId')
    .leftJoin('collections', 'collections.id', 'events.collectionId')
    .selectAll('events')
    .select(['planEntries.meal', 'collections.name as collectionName'])
    .orderBy('events.createdAt', 'desc')
    .orderBy('events.id', 'desc')
    .execute()
}

// Reads nothing but one index, since it passes over every event of every friend.
function visibleEvents(db, viewerId, weekStart, cursor) {
  const isInWeek = sql`date between ${weekStart} and ${addDays(weekStart, 6)}`

  return db
    .selectFrom('events')
    .select('id')
    .where('actorId', 'in', sharingWith(viewerId, 'recipes'))
    .where(sql`(date is null or (${isInWeek} and "actorId" in ${sharingWith(viewerId, 'plan')}))`)
    .$if(cursor !== null, query => query.where(sql`("createdAt", id) < (${sql.join(cursor)})`))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
}

async function toCards(db, viewerId, events, from) {
  const recipes = await loadSummaries(
    db,
    events.map(event => event.recipeId),
  )
  const actors = await loadPeople(
    db,
    events.map(event => event.actorId),
  )
  const familyIds = [...recipes.values()].map(recipe => recipe.familyId)
  const recommenders = await loadRecommenders(db, viewerId, familyIds)
  const mine = await loadMyMembers(db, viewerId, familyIds, from)

  return events
    .filter(event => recipes.has(event.recipeId) && actors.has(event.actorId))
    .map(event => {
      const recipe = recipes.get(event.recipeId)
      return {
        ...event,
        actor: actors.get(event.actorId),
        recipe,
        recommenders: recommenders.get(recipe.familyId) ?? [],
        myRecipeId: mine.get(recipe.familyId)?.id ?? null,
        myPlannedDate: mine.get(recipe.familyId)?.plannedDate ?? null,
      }
    })
}

async function loadMyMembers(db, viewerId, familyIds, from) {
  const plannedDate = sql`(select min(date) from "planEntries" where "recipeId" = recipes.id and date >= ${from})`
  const members = db
    .selectFrom('recipes')
    .select(['id', 'familyId', plannedDate.as('plannedDate')])
    .where('ownerId', '=', viewerId)

  return new Map((await rowsWhereIn(members, 'familyId', familyIds)).map(member => [member.familyId, member]))
}
