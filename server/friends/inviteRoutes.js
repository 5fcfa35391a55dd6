import * as z from 'zod'

import { writeAs } from '../db/writeAs.js'
import { route } from '../http/route.js'
import { clientId, idParams, listOf } from '../http/schemas.js'
import { acceptInvite, createInvite, findInviter, listOpenInvites, readOwnInvite, revokeInvite } from './invites.js'
import { connection, invite, person } from './schemas.js'

const tokenParams = z.object({ token: z.string() })

export function inviteRoutes(app, context) {
  route(
    app,
    'POST /invites',
    { summary: 'Make an invite link', body: z.object({ id: clientId }), returns: invite.extend({ url: z.string() }) },
    ({ userId, body }) => createInvite(context, userId, body.id),
  )

  route(app, 'GET /invites', { summary: 'My open invites', returns: listOf(invite) }, async ({ userId }) => ({
    items: await listOpenInvites(context, userId),
  }))

  route(
    app,
    'GET /invites/:id',
    { summary: 'My invite, and who used it', params: idParams, returns: invite.extend({ usedBy: person.nullable() }) },
    ({ userId, params }) => readOwnInvite(context.db, userId, params.id),
  )

  route(app, 'DELETE /invites/:id', { summary: 'Revoke an invite', params: idParams }, ({ userId, params }) =>
    writeAs(context, userId, write => revokeInvite(write, params.id)),
  )

  route(
    app,
    'GET /invites/by-token/:token',
    { summary: 'Who sent an invite', params: tokenParams, returns: z.object({ inviter: person }) },
    async ({ params }) => ({ inviter: await findInviter(context, params.token) }),
  )

  route(
    app,
    'POST /invites/by-token/:token/accept',
    { summary: 'Accept an invite', params: tokenParams, returns: connection },
    ({ userId, params }) => acceptInvite(context, userId, params.token),
  )
}
