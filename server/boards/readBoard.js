import { randomUUID } from 'node:crypto'

import { findLink } from '../../domain/links.js'
import { rowsWhereIn } from '../db/queries.js'
import { writeAs } from '../db/writeAs.js'
import { HOUR, instantAfter, SECOND } from '../time.js'
import { withAccess } from './access.js'
import { findLinkRow, updateLink } from './links.js'
import { BoardFailure, PROBLEMS } from './problems.js'

export const SYNC_INTERVAL = 6 * HOUR

const FIRST_BACKOFF = 5 * SECOND
const BACKOFF_GROWTH = 4

/** Reads the board's next page, and queues the pins on it that are new. Pins come in no order, so all pages are read. */
export async function readNextPage(context, link) {
  const { db, pinterest } = context
  // A refresh that is asked for from here on needs another reading after this one.
  if (!link.bookmark) await updateLink(db, link.id, { isAskedFor: 0 })

  const outcome = await withAccess(context, link.userId, token => pinterest.readPins(token, link)).catch(error => {
    if (error instanceof BoardFailure) return error
    throw error
  })

  await writeAs(context, link.userId, async write => {
    const current = await findLinkRow(write.db, link.id)
    if (!current) return

    const record = outcome instanceof BoardFailure ? afterFailure : afterPage
    await updateLink(write.db, link.id, await record(write, current, outcome))
  })
}

async function afterPage(write, link, { items, bookmark }) {
  const pinsFound = link.pinsFound + (await queueNewPins(write, link, items))
  const progress = { pinsFound, bookmark, problem: null, failuresInARow: 0 }
  if (bookmark) return progress

  // The batch is that of the next reading. So the first import has none, and tells no friends.
  return { ...progress, batchId: randomUUID(), dueAt: instantAfter(write.now, link.isAskedFor ? 0 : SYNC_INTERVAL) }
}

function afterFailure({ now }, link, { code, retryAfter }) {
  const isRateLimit = code === 'rate_limited'
  const backoff = retryAfter ? retryAfter * SECOND : FIRST_BACKOFF * BACKOFF_GROWTH ** link.failuresInARow
  const wait = PROBLEMS[code].isPassing ? Math.min(backoff, SYNC_INTERVAL) : SYNC_INTERVAL

  return {
    problem: code,
    failuresInARow: link.failuresInARow + 1,
    // After any other failure the bookmark itself may be at fault.
    bookmark: isRateLimit ? link.bookmark : null,
    dueAt: instantAfter(now, link.isAskedFor && !isRateLimit ? 0 : wait),
  }
}

/** Resolves to how many were queued. */
async function queueNewPins({ db, userId, now }, { id: linkId, batchId }, items) {
  const knownPins = db.selectFrom('knownPins').selectAll().where('userId', '=', userId)
  const known = await rowsWhereIn(
    knownPins,
    'externalPinId',
    items.map(pin => pin.id),
  )
  // A first import also gathers the recipes that its pins became under an earlier link.
  const skippedIds = new Set(known.filter(pin => batchId || !pin.recipeId).map(pin => pin.externalPinId))

  const pins = items
    .map(({ id, link, title }) => ({ linkId, externalPinId: id, url: findLink(link), title, batchId, dueAt: now }))
    .filter(pin => pin.url && !skippedIds.has(pin.externalPinId))
  if (pins.length === 0) return 0

  const queued = await db
    .insertInto('waitingPins')
    .values(pins)
    .onConflict(clash => clash.doNothing())
    .executeTakeFirst()
  return Number(queued.numInsertedOrUpdatedRows)
}
