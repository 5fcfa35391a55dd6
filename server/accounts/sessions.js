import { prepared } from '../db/prepared.js'
import { DAY, instantAfter } from '../time.js'
import { digestOf, newToken } from '../tokens.js'

// A session ends after half a year without use.
const LIFETIME = 180 * DAY
const RENEWED_AFTER = 7 * DAY

const findSession = prepared((db, { tokenHash }) =>
  db.selectFrom('sessions').select(['userId', 'expiresAt']).where('tokenHash', '=', tokenHash),
)

export async function startSession({ db, userId, now }) {
  const token = newToken()
  await db
    .insertInto('sessions')
    .values({ tokenHash: digestOf(token), userId, expiresAt: instantAfter(now, LIFETIME) })
    .execute()
  return token
}

/** The id of the user whose live session this is, or null. */
export async function resumeSession(db, token, now) {
  const tokenHash = digestOf(token)
  const [session] = await findSession(db, { tokenHash })
  if (!session || session.expiresAt <= now) return null

  if (session.expiresAt < instantAfter(now, LIFETIME - RENEWED_AFTER)) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: instantAfter(now, LIFETIME) })
      .where('tokenHash', '=', tokenHash)
      .execute()
  }
  return session.userId
}

export async function endSession(db, token) {
  await db.deleteFrom('sessions').where('tokenHash', '=', digestOf(token)).execute()
}

export async function endAllSessions({ db, userId }) {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute()
}
