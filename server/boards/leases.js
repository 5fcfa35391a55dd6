import { instantAfter, SECOND } from '../time.js'

// Longer than the work that is done under one, and short enough for another server to take over soon after a crash.
const LEASE_MS = 30 * SECOND

/** Sorts before every instant. */
export const NOT_LEASED = ''

/** Takes the lease on the row that the `update` query picks, unless someone holds it. Resolves to the row if it did. */
export function takeLease(update, now) {
  return update
    .set({ leasedUntil: instantAfter(now, LEASE_MS) })
    .where('leasedUntil', '<=', now)
    .returningAll()
    .executeTakeFirst()
}
