import { sql } from 'kysely'

import { requireOwnCollection } from '../collections/collections.js'
import { createOnce } from '../db/createOnce.js'
import { requireOwn } from '../friends/visibility.js'
import { NOT_LEASED } from './leases.js'
import { PROBLEMS } from './problems.js'

const PINS_WAITING = sql`(select count(*) from "waitingPins" where "linkId" = "boardLinks".id)`

export function findLinkRow(db, linkId) {
  return db.selectFrom('boardLinks').selectAll().where('id', '=', linkId).executeTakeFirst()
}

export function updateLink(db, linkId, columns) {
  return db.updateTable('boardLinks').set(columns).where('id', '=', linkId).execute()
}

export async function listLinks({ db, userId, now }) {
  const rows = await db
    .selectFrom('boardLinks')
    .selectAll()
    .select(PINS_WAITING.as('pinsWaiting'))
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute()

  return rows.map(row => {
    const code = row.collectionId ? row.problem : 'no_collection'
    return {
      ...row,
      status: code ? PROBLEMS[code].linkStatus : 'active',
      problem: code && { code, message: PROBLEMS[code].message },
      isSyncing: row.collectionId !== null && row.wakeAt <= now,
    }
  })
}

/** A board feeds one collection. Linking it to another starts afresh, with a first import. */
export async function linkBoard(write, { id: clientId, board, collectionId }) {
  const { db, userId, now } = write
  const find = async isWanted => (await listLinks(write)).find(isWanted)
  await requireOwnCollection(write, collectionId)

  const held = await find(link => link.externalBoardId === board.id)
  if (held?.collectionId === collectionId) return held

  return createOnce(write, clientId, {
    find: id => find(link => link.id === id),
    async create(id) {
      if (held) await unlinkBoard(write, held.id)
      const schedule = { createdAt: now, dueAt: now, wakeAt: now, leasedUntil: NOT_LEASED }
      await db
        .insertInto('boardLinks')
        .values({ id, userId, externalBoardId: board.id, boardName: board.name, collectionId, ...schedule })
        .execute()
      return find(link => link.id === id)
    },
  })
}

export async function unlinkBoard({ db, userId }, linkId) {
  requireOwn(await findLinkRow(db, linkId), 'userId', userId, 'board link')
  await db.deleteFrom('boardLinks').where('id', '=', linkId).execute()
}

/** Makes the user's boards and waiting pins due now. A board for which Pinterest asked us to wait keeps waiting. */
export async function askForSync({ db, userId, now }) {
  const isFree = eb => eb.and([eb('userId', '=', userId), eb('problem', 'is distinct from', 'rate_limited')])
  const linkIds = db.selectFrom('boardLinks').select('id').where(isFree)

  await db.updateTable('boardLinks').set({ dueAt: now, wakeAt: now, isAskedFor: 1 }).where(isFree).execute()
  await db
    .updateTable('waitingPins')
    .set({ dueAt: now })
    .where('linkId', 'in', linkIds)
    .where('dueAt', '>', now)
    .execute()
}
