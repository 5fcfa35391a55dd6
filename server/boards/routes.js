import { setTimeout as pause } from 'node:timers/promises'
import * as z from 'zod'

import { writeAs } from '../db/writeAs.js'
import { invalidField, refused } from '../http/errors.js'
import { route } from '../http/route.js'
import { idParams, listOf } from '../http/schemas.js'
import { SECOND } from '../time.js'
import { findTokens } from './access.js'
import { beginSignIn, disconnect, finishSignIn, listBoards, returnAddressFor } from './connection.js'
import { askForSync, linkBoard, listLinks, unlinkBoard } from './links.js'
import { createPinterest } from './pinterest.js'
import { board, boardLink, callbackQuery, newLink, overview, signInAnswer, signInQuery } from './schemas.js'
import { startSyncer } from './syncer.js'

const SYNC_PATIENCE_MS = 8 * SECOND
const SYNC_POLL_MS = 100

export function boardRoutes(app, serverContext) {
  const { db, now, rates, settings } = serverContext
  const context = { ...serverContext, pinterest: createPinterest(serverContext) }
  const isSetUp = settings.pinterest.clientId !== null
  const syncer = isSetUp ? startSyncer(context) : null
  app.decorate('boardSyncer', syncer)
  app.addHook('preClose', async () => syncer?.stop())

  // For the routes that spend the allowance which Pinterest gives the whole server.
  async function preHandler({ userId }) {
    if (!isSetUp) throw refused('not_set_up', 'Pin boards are not set up on this server')
    await rates.count(db, 'boardCalls', userId)
  }

  async function overviewOf(userId) {
    const items = await listLinks({ db, userId, now: now() })
    if (!isSetUp) return { isSetUp, isConnected: false, items: items.map(link => ({ ...link, isSyncing: false })) }
    return { isSetUp, isConnected: (await findTokens(context, userId)) !== null, items }
  }

  route(
    app,
    'GET /boards/authorize',
    { summary: "Pinterest's sign-in page", query: signInQuery, returns: z.object({ url: z.string() }), preHandler },
    async ({ userId, query }) => ({ url: await beginSignIn(context, userId, query.app) }),
  )

  app.get(
    '/boards/callback',
    { schema: { summary: 'Where Pinterest sends the user back. Redirects into the app', querystring: callbackQuery } },
    ({ query }, reply) => reply.redirect(returnAddressFor(query)),
  )

  route(
    app,
    'POST /boards/connect',
    { summary: 'Finish the sign-in', body: signInAnswer, returns: z.object({ boards: z.array(board) }), preHandler },
    async ({ userId, body }) => {
      await finishSignIn(context, userId, body)
      syncer.wake()
      return { boards: await listBoards(context, userId) }
    },
  )

  route(app, 'DELETE /boards/connection', { summary: 'Disconnect, and keep the recipes' }, ({ userId }) =>
    writeAs(context, userId, disconnect),
  )

  route(app, 'GET /boards', { summary: 'My boards', returns: listOf(board), preHandler }, async ({ userId }) => ({
    items: await listBoards(context, userId),
  }))

  route(app, 'GET /boards/links', { summary: 'My board links', returns: overview }, ({ userId }) => overviewOf(userId))

  route(
    app,
    'POST /boards/links',
    { summary: 'Map a board to a collection, and import it', body: newLink, returns: boardLink, preHandler },
    async ({ userId, body }) => {
      const board = (await listBoards(context, userId)).find(({ id }) => id === body.externalBoardId)
      if (!board) throw invalidField('externalBoardId', 'That is not one of your public boards')

      const link = await writeAs(context, userId, write => linkBoard(write, { ...body, board }))
      syncer.wake()
      return link
    },
  )

  route(app, 'DELETE /boards/links/:id', { summary: 'Stop syncing a board', params: idParams }, ({ userId, params }) =>
    writeAs(context, userId, write => unlinkBoard(write, params.id)),
  )

  route(
    app,
    'POST /boards/sync',
    { summary: 'Sync my boards now. A long sync goes on after the reply', returns: overview, preHandler },
    async ({ userId }) => {
      const patience = AbortSignal.timeout(SYNC_PATIENCE_MS)
      await writeAs(context, userId, askForSync)
      for (;;) {
        syncer.wake()
        await pause(SYNC_POLL_MS)
        const result = await overviewOf(userId)
        if (patience.aborted || !result.items.some(link => link.isSyncing)) return result
      }
    },
  )
}
