import { writeAs } from '../db/writeAs.js'
import { forbidden, refused } from '../http/errors.js'
import { HOUR, instantAfter } from '../time.js'
import { digestOf, newToken } from '../tokens.js'
import { saveTokens, withAccess } from './access.js'
import { askForSync } from './links.js'

const RETURN_PATH = 'boards/return'

// A code goes only to our own two apps, so no address that a caller names can receive one.
const RETURN_ADDRESSES = { web: `/app/${RETURN_PATH}`, phone: `tablemates://${RETURN_PATH}` }

const signInExpired = () => refused('sign_in_expired', 'This Pinterest sign-in has expired or was already used.')

/** The address at which the user signs in with Pinterest. Its state begins with the app to come back to. */
export async function beginSignIn({ db, now, pinterest }, userId, app) {
  const state = `${app}.${newToken()}`
  await db.deleteFrom('boardSignIns').where('expiresAt', '<=', now()).execute()
  await db
    .insertInto('boardSignIns')
    .values({ stateHash: digestOf(state), userId, expiresAt: instantAfter(now(), HOUR) })
    .execute()
  return pinterest.signInUrl(state)
}

/** Where to pass Pinterest's answer on to. Nothing is redeemed here: that takes the signed-in app. */
export function returnAddressFor(answer) {
  const app = answer.state?.startsWith('phone.') ? 'phone' : 'web'
  return `${RETURN_ADDRESSES[app]}?${new URLSearchParams(answer)}`
}

export async function finishSignIn(context, userId, { code, state }) {
  await redeem(context, userId, state)
  const tokens = await context.pinterest.exchange(code).catch(error => {
    throw error.code === 'revoked' ? signInExpired() : error
  })

  await writeAs(context, userId, async write => {
    await saveTokens(write, context.secretKey, tokens)
    await write.db.updateTable('boardLinks').set({ problem: null }).where('userId', '=', userId).execute()
    await askForSync(write)
  })
}

async function redeem({ db, now }, userId, state) {
  const isLive = eb => eb.and([eb('stateHash', '=', digestOf(state)), eb('expiresAt', '>', now())])
  const own = db.deleteFrom('boardSignIns').where(isLive).where('userId', '=', userId).returning('userId')
  if (await own.executeTakeFirst()) return

  const isAnothers = await db.selectFrom('boardSignIns').select('userId').where(isLive).executeTakeFirst()
  throw isAnothers ? forbidden('This Pinterest sign-in was begun by another Tablemates account.') : signInExpired()
}

export function listBoards(context, userId) {
  return withAccess(context, userId, context.pinterest.listBoards)
}

/** Pinterest has no call that revokes a user's token, so our copy is deleted. The recipes stay. */
export async function disconnect({ db, userId }) {
  for (const table of ['boardSignIns', 'boardTokens', 'boardLinks']) {
    await db.deleteFrom(table).where('userId', '=', userId).execute()
  }
}
