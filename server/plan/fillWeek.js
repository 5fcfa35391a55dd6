import { sql } from 'kysely'

import { planMyWeek } from '../../domain/plan/planMyWeek.js'
import { createOnce } from '../db/createOnce.js'
import { RECOMMEND_COUNT } from '../recipes/recipeRow.js'
import { loadEntries } from '../weeks/planEntries.js'
import { addEntry, withRecipes } from './plan.js'

/** Plan my week. The call's id is the batch that its feed events share. */
export async function fillWeek(write, { id: clientId, weekStart, from }) {
  const { db, userId } = write
  const { picks, needsMoreRecipes } = planMyWeek({
    weekStart,
    from: from ?? weekStart,
    entries: await loadEntries(db, userId, weekStart),
    candidates: await loadCandidates(db, userId),
  })

  const items = await createOnce(write, clientId, {
    find: async batchId => withRecipes(db, await loadBatch(db, userId, batchId)),
    async create(batchId) {
      const entries = []
      for (const { recipe, date } of picks) {
        entries.push(await addEntry(write, { recipeId: recipe.id, date, meal: 'dinner', batchId }))
      }
      return entries
    },
  })
  return { items, needsMoreRecipes }
}

function loadCandidates(db, userId) {
  const lastPlannedDate = sql`(select max(date) from "planEntries" where "recipeId" = recipes.id)`
  const isCollected = sql`exists (select 1 from "collectionRecipes" where "recipeId" = recipes.id)`

  return db
    .selectFrom('recipes')
    .select(['id', 'linkOnly', RECOMMEND_COUNT.as('recommendCount'), lastPlannedDate.as('lastPlannedDate')])
    .where('ownerId', '=', userId)
    .where(sql`("favouritedAt" is not null or ${isCollected})`)
    .execute()
}

function loadBatch(db, userId, batchId) {
  return db
    .selectFrom('events')
    .innerJoin('planEntries', 'planEntries.id', 'events.planEntryId')
    .selectAll('planEntries')
    .where('actorId', '=', userId)
    .where('batchId', '=', batchId)
    .orderBy('planEntries.date')
    .execute()
}
