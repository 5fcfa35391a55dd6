import * as z from 'zod'

import { deleteAccountInput, resetRequestInput, signInInput, signUpInput } from '../../domain/schemas/account.js'
import { writeAs } from '../db/writeAs.js'
import { route } from '../http/route.js'
import { deleteAccount } from './deleteAccount.js'
import { exportAccount } from './exportAccount.js'
import { confirmReset, requestReset } from './passwordReset.js'
import { bearerTokenOf } from './requireSignIn.js'
import { accountChanges, accountExport, resetConfirmation, signedIn, user } from './schemas.js'
import { endSession } from './sessions.js'
import { signIn, signUp } from './signIn.js'
import { accountOf, requireUser, updateAccount } from './users.js'

export function accountRoutes(app, context) {
  const { db } = context

  route(app, 'POST /auth/signup', { summary: 'Create an account', body: signUpInput, returns: signedIn }, ({ body }) =>
    signUp(context, body),
  )

  route(app, 'POST /auth/login', { summary: 'Sign in', body: signInInput, returns: signedIn }, ({ body, ip }) =>
    signIn(context, { ...body, ip }),
  )

  route(app, 'POST /auth/logout', { summary: 'Sign this device out' }, request =>
    endSession(db, bearerTokenOf(request)),
  )

  route(
    app,
    'POST /auth/reset',
    { summary: 'Mail a password-reset link', body: resetRequestInput, returns: z.object({ message: z.string() }) },
    async ({ body }) => {
      await requestReset(context, body.email)
      return { message: 'If that address has an account, a link is on its way' }
    },
  )

  route(
    app,
    'POST /auth/reset/confirm',
    { summary: 'Set a new password, and sign out every other device', body: resetConfirmation, returns: signedIn },
    ({ body }) => confirmReset(context, body),
  )

  route(app, 'GET /account', { summary: 'My account', returns: user }, async ({ userId }) =>
    accountOf(await requireUser(db, userId)),
  )

  route(
    app,
    'PATCH /account',
    { summary: 'Change my account', body: accountChanges, returns: user },
    ({ userId, body }) => writeAs(context, userId, write => updateAccount(write, body)),
  )

  route(app, 'GET /account/export', { summary: 'All my data', returns: accountExport }, ({ userId }, reply) => {
    reply.header('content-disposition', 'attachment; filename="tablemates-export.json"')
    return exportAccount(context, userId)
  })

  route(app, 'DELETE /account', { summary: 'Delete my account', body: deleteAccountInput }, ({ userId, body, ip }) =>
    deleteAccount(context, userId, { ...body, ip }),
  )
}
