import { sql } from 'kysely'

import { notSignedIn } from '../http/errors.js'
import { prepared } from './prepared.js'

const ATTEMPTS = 3

// On PostgreSQL, closing an account can deadlock with a friend's write, or remove a row that it was about to point at.
const LOST_A_RACE = ['40P01', '23503']

/**
 * Runs `work(write)` as one transaction on a user's behalf, after any other write of theirs. `write` is
 * `{db, userId, now, changed(kind, key)}`: query only through its `db`, and tell `changed` what the user's devices must
 * fetch again. `alongside` names a second user to hold still. `work` may run again, so it must not call out.
 */
export async function writeAs(context, userId, work, { alongside } = {}) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await context.db.transaction().execute(async db => {
        const version = await takeTurn(db, userId, alongside)
        const changes = new Map()
        const changed = (kind, key = '') => changes.set(`${kind} ${key}`, { userId, kind, key, version })

        const result = await work({ db, userId, now: context.now(), changed })
        for (const change of changes.values()) await recordChange(db, change)
        return result
      })
    } catch (error) {
      if (attempt === ATTEMPTS || !LOST_A_RACE.includes(error.code)) throw error
    }
  }
}

// Raising a version locks the user's row. Two are always locked in the same order.
async function takeTurn(db, userId, otherId) {
  if (otherId && otherId < userId) await raiseVersion(db, { userId: otherId })
  const [user] = await raiseVersion(db, { userId })
  if (otherId && otherId > userId) await raiseVersion(db, { userId: otherId })

  if (!user) throw notSignedIn()
  return user.version
}

const raiseVersion = prepared((db, { userId }) =>
  db
    .updateTable('users')
    .set({ version: sql`version + 1` })
    .where('id', '=', userId)
    .returning('version'),
)

const recordChange = prepared((db, change) =>
  db
    .insertInto('changes')
    .values(change)
    .onConflict(clash => clash.columns(['userId', 'kind', 'key']).doUpdateSet({ version: change.version })),
)
