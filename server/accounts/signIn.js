import { randomUUID } from 'node:crypto'

import { writeAs } from '../db/writeAs.js'
import { invalidField, Refusal } from '../http/errors.js'
import { hashPassword, tryPassword } from './passwords.js'
import { startSession } from './sessions.js'
import { accountOf, findUserByEmail, nameColumns, requireUser } from './users.js'

const wrongSignIn = () => new Refusal(401, 'wrong_sign_in', 'That e-mail address and password do not match')

export async function signUp(context, { email, password, displayName }) {
  const now = context.now()
  const user = {
    id: randomUUID(),
    email,
    passwordHash: await hashPassword(password),
    ...nameColumns(displayName),
    planVisibility: 'friends',
    createdAt: now,
  }

  return context.db.transaction().execute(async db => {
    const added = await db
      .insertInto('users')
      .values(user)
      .onConflict(clash => clash.column('email').doNothing())
      .returning('id')
      .executeTakeFirst()
    if (!added) throw invalidField('email', 'There is already an account with this e-mail address', 'email_taken')

    return { token: await startSession({ db, userId: user.id, now }), user: accountOf(user) }
  })
}

export async function signIn(context, { email, password, ip }) {
  const { id, passwordHash } = (await findUserByEmail(context.db, email)) ?? {}
  if (!(await tryPassword(context, { email, passwordHash, password, ip }))) throw wrongSignIn()

  return writeAs(context, id, async write => {
    const user = await requireUser(write.db, id)
    // The password may have been reset while it was being checked.
    if (user.passwordHash !== passwordHash) throw wrongSignIn()
    return { token: await startSession(write), user: accountOf(user) }
  })
}
