import { deleteUnusedImages } from '../images/images.js'
import { DAY, instantAfter } from '../time.js'

const EXPIRING_TABLES = ['sessions', 'passwordResets', 'invites', 'rateCounters']

// A picture is uploaded before the recipe that shows it is saved, and a draft may lie for days.
const UNUSED_PICTURE_LIFETIME = 7 * DAY

/** Deletes what nothing can use any more. It needs no lease: two servers at once only find less to delete. */
export async function sweep({ db, now }) {
  for (const table of EXPIRING_TABLES) await db.deleteFrom(table).where('expiresAt', '<=', now()).execute()
  await deleteUnusedImages(db).where('createdAt', '<', instantAfter(now(), -UNUSED_PICTURE_LIFETIME)).execute()
}
