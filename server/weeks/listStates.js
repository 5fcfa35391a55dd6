import { sql } from 'kysely'

import { EMPTY_LIST } from '../../domain/list/listState.js'
import { contains } from '../db/queries.js'

export function listStatesOf(db, userId) {
  return db.selectFrom('listStates').select(['weekStart', 'state']).where('userId', '=', userId)
}

export function listOfRow(row) {
  return row ? JSON.parse(row.state) : EMPTY_LIST
}

export async function loadListState(db, userId, weekStart) {
  return listOfRow(await listStatesOf(db, userId).where('weekStart', '=', weekStart).executeTakeFirst())
}

export async function saveListState({ db, userId, changed }, weekStart, list) {
  await db
    .insertInto('listStates')
    .values({ userId, weekStart, state: JSON.stringify(list) })
    .onConflict(clash => clash.columns(['userId', 'weekStart']).doUpdateSet({ state: sql`excluded.state` }))
    .execute()
  changed('week', weekStart)
}

/** The weeks, as `{weekStart, list}`, to whose list the recipe was added directly. */
export async function findListsWith({ db, userId }, recipeId) {
  const rows = await listStatesOf(db, userId).where(contains('state', recipeId)).execute()
  return rows
    .map(row => ({ weekStart: row.weekStart, list: listOfRow(row) }))
    .filter(({ list }) => list.additions.some(addition => addition.recipeId === recipeId))
}
