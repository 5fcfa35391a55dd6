import { setTimeout as pause } from 'node:timers/promises'

import { writeAs } from '../db/writeAs.js'
import { NOT_LEASED, takeLease } from './leases.js'
import { BoardFailure } from './problems.js'
import { seal, unseal } from './sealing.js'

const REFRESH_POLL_MS = 50

const isRevoked = error => error.code === 'revoked'

export async function saveTokens({ db, userId }, secretKey, tokens) {
  const columns = { sealed: seal(secretKey, userId, tokens), leasedUntil: NOT_LEASED }
  await db
    .insertInto('boardTokens')
    .values({ userId, ...columns })
    .onConflict(clash => clash.column('userId').doUpdateSet(columns))
    .execute()
}

/** The user's tokens, with the `sealed` form that they are stored in, or null. */
export async function findTokens({ db, secretKey }, userId) {
  const row = await db.selectFrom('boardTokens').select('sealed').where('userId', '=', userId).executeTakeFirst()
  const tokens = row && unseal(secretKey, userId, row.sealed)
  return tokens ? { ...tokens, userId, sealed: row.sealed } : null
}

/** Runs `call(accessToken)`. A token that is turned down is refreshed once, and given up if that does not help. */
export async function withAccess(context, userId, call) {
  let tokens = await requireTokens(context, userId)
  try {
    return await call(tokens.accessToken).catch(async error => {
      if (!isRevoked(error)) throw error
      tokens = await successorOf(context, tokens)
      return call(tokens.accessToken)
    })
  } catch (error) {
    // Tokens that have been replaced in the meantime prove nothing about the new ones.
    if (isRevoked(error) && !(await giveUp(context, tokens))) throw new BoardFailure('unavailable')
    throw error
  }
}

async function requireTokens(context, userId) {
  const tokens = await findTokens(context, userId)
  if (!tokens) throw new BoardFailure('revoked')
  return tokens
}

// A refresh token works once, so one caller on one server refreshes, and the others wait for its result.
async function successorOf(context, stale) {
  const { db, now, pinterest, secretKey } = context
  const { userId, refreshToken } = stale
  const staleRow = db.updateTable('boardTokens').where('userId', '=', userId).where('sealed', '=', stale.sealed)
  if (!refreshToken) throw new BoardFailure('revoked')

  for (;;) {
    const current = await requireTokens(context, userId)
    if (current.sealed !== stale.sealed) return current

    if (await takeLease(staleRow, now())) {
      let { sealed } = stale
      try {
        sealed = seal(secretKey, userId, await pinterest.refresh(refreshToken))
      } finally {
        await staleRow.set({ sealed, leasedUntil: NOT_LEASED }).execute()
      }
    } else {
      await pause(REFRESH_POLL_MS)
    }
  }
}

/** Deletes dead tokens and marks the user's links. Resolves to false if the user has other tokens by now. */
function giveUp(context, { userId, sealed }) {
  return writeAs(context, userId, async ({ db }) => {
    await db.deleteFrom('boardTokens').where('userId', '=', userId).where('sealed', '=', sealed).execute()
    if (await findTokens({ ...context, db }, userId)) return false

    await db.updateTable('boardLinks').set({ problem: 'revoked' }).where('userId', '=', userId).execute()
    return true
  })
}
