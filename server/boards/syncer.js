import { setImmediate as letOthersRun } from 'node:timers/promises'
import { Cron } from 'croner'

import { writeAs } from '../db/writeAs.js'
import { importNextPins } from './importPins.js'
import { NOT_LEASED, takeLease } from './leases.js'
import { findLinkRow, updateLink } from './links.js'
import { readNextPage } from './readBoard.js'

const EVERY_FIVE_SECONDS = '*/5 * * * * *'
const BOARDS_AT_ONCE = 4

/**
 * Syncs the boards that are due, in short turns: one page of a board, or a few of its pins. A turn is taken under a
 * lease and leaves all its progress in the database. So servers share the work, a restart loses none of it, and a large
 * board does not hold up a small one.
 */
export function startSyncer(context) {
  const timer = new Cron(EVERY_FIVE_SECONDS, { unref: true }, () => wake())
  let workers = 0

  function wake() {
    if (workers === BOARDS_AT_ONCE || timer.isStopped()) return
    workers += 1
    context.background.run('Syncing a pin board', () => work().finally(() => (workers -= 1)))
  }

  async function work() {
    while (!timer.isStopped()) {
      const link = await claimNextLink(context)
      if (!link) return

      wake()
      await takeTurn(context, link).catch(error => {
        const isAccountDeleted = error.code === 'not_signed_in'
        if (!isAccountDeleted) throw error
      })
      await letOthersRun()
    }
  }

  return { wake, stop: () => timer.stop() }
}

function claimNextLink({ db, now }) {
  const longestWaiting = db
    .selectFrom('boardLinks')
    .select('id')
    .where('collectionId', 'is not', null)
    .where('wakeAt', '<=', now())
    .where('leasedUntil', '<=', now())
    .orderBy('wakeAt')
    .limit(1)
  return takeLease(db.updateTable('boardLinks').where('id', '=', longestWaiting), now())
}

async function takeTurn(context, link) {
  await (link.dueAt <= context.now() ? readNextPage : importNextPins)(context, link)
  await writeAs(context, link.userId, write => endTurn(write, link))
}

async function endTurn({ db, now }, { id, leasedUntil }) {
  const link = await findLinkRow(db, id)
  if (link?.leasedUntil !== leasedUntil) return

  const pins = db.selectFrom('waitingPins').select('dueAt').where('linkId', '=', id)
  const nextPin = await pins.orderBy('dueAt').limit(1).executeTakeFirst()
  const nextWork = nextPin?.dueAt < link.dueAt ? nextPin.dueAt : link.dueAt
  const isDone = nextWork > now

  await updateLink(db, id, {
    leasedUntil: NOT_LEASED,
    // With more to do, it goes to the back of the line.
    wakeAt: isDone ? nextWork : now,
    ...(isDone && !link.problem && { lastSyncedAt: now }),
    ...(!nextPin && { pinsFound: 0 }),
  })
}
