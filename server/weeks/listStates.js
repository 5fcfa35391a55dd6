import { sql } from 'kysely'

import { EMPTY_LIST } from '../../domain/list/listState.js'
import { prepared } from '../db/prepared.js'
import { contains } from '../db/queries.js'

function listStatesOf(db, userId) {
  return db.selectFrom('listStates').select(['weekStart', 'state']).where('userId', '=', userId)
}

function listOfRow(row) {
  return row ? JSON.parse(row.state) : EMPTY_LIST
}

const findState = prepared((db, { userId, weekStart }) => listStatesOf(db, userId).where('weekStart', '=', weekStart))

const writeState = prepared((db, row) =>
  db
    .insertInto('listStates')
    .values(row)
    .onConflict(clash => clash.columns(['userId', 'weekStart']).doUpdateSet({ state: sql`excluded.state` })),
)

export async function loadListState(db, userId, weekStart) {
  const [row] = await findState(db, { userId, weekStart })
  return listOfRow(row)
}

export async function saveListState({ db, userId, changed }, weekStart, list) {
  await writeState(db, { userId, weekStart, state: JSON.stringify(list) })
  changed('week', weekStart)
}

/** The weeks, as `{weekStart, list}`, to whose list the recipe was added directly. */
export async function findListsWith({ db, userId }, recipeId) {
  const rows = await listStatesOf(db, userId).where(contains('state', recipeId)).execute()
  return rows
    .map(row => ({ weekStart: row.weekStart, list: listOfRow(row) }))
    .filter(({ list }) => list.additions.some(addition => addition.recipeId === recipeId))
}
