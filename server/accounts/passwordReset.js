import { setTimeout as pause } from 'node:timers/promises'

import { writeAs } from '../db/writeAs.js'
import { refused } from '../http/errors.js'
import { sendMail } from '../mail/mailer.js'
import { HOUR, instantAfter } from '../time.js'
import { digestOf, newToken } from '../tokens.js'
import { hashPassword } from './passwords.js'
import { endAllSessions, startSession } from './sessions.js'
import { accountOf, findUserByEmail, requireUser } from './users.js'

const REPLY_AFTER_MS = 200

/** Neither the reply nor the time that it takes tells whether the account exists. */
export async function requestReset(context, email) {
  await context.rates.count(context.db, 'resetMails', email)
  context.background.run('Sending a password-reset mail', () => mailResetLink(context, email))
  await pause(REPLY_AFTER_MS)
}

async function mailResetLink(context, email) {
  const user = await findUserByEmail(context.db, email)
  if (!user) return

  const token = newToken()
  await context.db
    .insertInto('passwordResets')
    .values({ tokenHash: digestOf(token), userId: user.id, expiresAt: instantAfter(context.now(), HOUR) })
    .execute()

  const text = [
    'Open this link to choose a new password for Tablemates:',
    `${context.publicUrl()}/app/reset-password?token=${token}`,
    'It works once, within an hour, and signs you out on every other device.',
    'If you did not ask for it, ignore this mail. Your password stays as is.\n',
  ].join('\n\n')
  await sendMail(context, { to: email, subject: 'Reset your Tablemates password', text })
}

export async function confirmReset(context, { token, password }) {
  const { userId } = await requireLiveReset(context.db, token, context.now())
  const passwordHash = await hashPassword(password)

  return writeAs(context, userId, async write => {
    const { db, now } = write
    await requireLiveReset(db, token, now)
    await db.deleteFrom('passwordResets').where('userId', '=', userId).execute()
    await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute()
    await endAllSessions(write)
    return { token: await startSession(write), user: accountOf(await requireUser(db, userId)) }
  })
}

async function requireLiveReset(db, token, now) {
  const reset = await db
    .selectFrom('passwordResets')
    .select('userId')
    .where('tokenHash', '=', digestOf(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst()
  if (!reset) throw refused('link_expired', 'This link has expired or was already used. Ask for a new one.')
  return reset
}
