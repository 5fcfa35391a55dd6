import Fastify from 'fastify'
import { randomUUID } from 'node:crypto'

import { checkReply } from './pinterestContract.js'

const CLIENT = { id: '1484362', secret: 'a secret for tests' }
const BASIC = `Basic ${Buffer.from(`${CLIENT.id}:${CLIENT.secret}`).toString('base64')}`
const SCOPE = 'boards:read,pins:read'
const REFRESH_SECONDS = 60 * 24 * 3600

export const FAULTS = {
  unauthorised: { status: 401, body: { code: 2, message: 'Authentication failed.' } },
  deadGrant: { status: 401, body: { code: 283, message: 'The authorization grant is invalid' } },
  badRequest: { status: 400, body: { code: 1, message: 'Invalid request.' } },
  personalAccount: { status: 403, body: { code: 6410, message: 'PINNER_DATA_ACCESS_DENIED' } },
  noBoard: { status: 404, body: { code: 40, message: 'Board not found.' } },
  tooFast: { status: 429, body: { code: 8, message: 'You have exceeded your rate limit.' } },
  broken: { status: 500, body: { code: 0, message: 'Unexpected error.' } },
}

/**
 * A stand-in for Pinterest on loopback, with one account. `env` points a server at it, and `calls` lists what was asked.
 * A test may set `pageSize`, `refusesSignIn`, and `intercept(call)`, which can wait, or return a reply such as a FAULT.
 */
export async function startPinterest() {
  const app = Fastify({ forceCloseConnections: true })
  const [redirectByCode, accessTokens, refreshTokens] = [new Map(), new Set(), new Set()]
  const breaches = []
  // Beyond what a number holds exactly.
  let lastId = 9_007_199_254_740_992_000n

  const pinterest = {
    boards: [],
    calls: [],
    pageSize: 250,
    addBoard(name, fields) {
      const pins = []
      const board = { id: String(++lastId), name, privacy: 'PUBLIC', ...fields, pins }
      board.pin = (link, more) => pins[pins.push({ id: String(++lastId), link, title: null, ...more }) - 1]
      pinterest.boards.push(board)
      return board
    },
    expireAccess: () => accessTokens.clear(),
    revoke: () => [accessTokens, refreshTokens].forEach(tokens => tokens.clear()),
    async close() {
      await app.close()
      if (breaches.length > 0) throw breaches[0]
    },
  }

  function serve(method, path, answer) {
    app[method](`/v5${path.replace('{board_id}', ':boardId')}`, async ({ params, query, headers, body }, reply) => {
      const call = { path, authorization: headers.authorization, ...params, ...query, ...body }
      pinterest.calls.push(call)
      const { status = 200, ...result } = (await pinterest.intercept?.(call)) ?? answer(call)
      try {
        checkReply({ method, path, status, body: result.body })
      } catch (breach) {
        breaches.push(breach)
      }
      return reply
        .code(status)
        .headers({ ...result.headers })
        .send(result.body)
    })
  }

  function pageOf(items, { authorization, bookmark, page_size: asked = 25 }) {
    if (!accessTokens.has(authorization?.replace('Bearer ', ''))) return FAULTS.unauthorised
    if (!items) return FAULTS.noBoard
    // Bookmarks hold characters that have to be encoded.
    const start = bookmark ? Number(bookmark.match(/^from\+(\d+)&=$/)[1]) : 0
    const end = start + Math.min(asked, pinterest.pageSize)
    return { body: { items: items.slice(start, end), bookmark: end < items.length ? `from+${end}&=` : null } }
  }

  function isLiveGrant({ grant_type: grant, code, redirect_uri: redirect, refresh_token: refreshToken }) {
    if (grant === 'authorization_code') return redirectByCode.get(code) === redirect && redirectByCode.delete(code)
    return grant === 'client_credentials' || refreshTokens.delete(refreshToken)
  }

  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (request, form) =>
    Object.fromEntries(new URLSearchParams(form)),
  )

  app.get('/oauth/', ({ query }, reply) => {
    const isSound = query.client_id === CLIENT.id && query.response_type === 'code' && query.scope === SCOPE
    if (!isSound) return reply.code(400).send()

    const code = randomUUID()
    redirectByCode.set(code, query.redirect_uri)
    const answer = pinterest.refusesSignIn ? { error: 'access_denied' } : { code }
    return reply.redirect(`${query.redirect_uri}?${new URLSearchParams({ ...answer, state: query.state })}`)
  })

  serve('post', '/oauth/token', call => {
    if (call.authorization !== BASIC) return FAULTS.unauthorised
    if (!isLiveGrant(call)) return FAULTS.deadGrant

    const [access, refresh] = [`pina_${randomUUID()}`, `pinr_${randomUUID()}`]
    accessTokens.add(access)
    refreshTokens.add(refresh)
    const body = {
      response_type: call.grant_type,
      token_type: 'bearer',
      scope: SCOPE.replace(',', ' '),
      access_token: access,
      expires_in: REFRESH_SECONDS / 2,
      refresh_token: refresh,
      refresh_token_expires_in: REFRESH_SECONDS,
      refresh_token_expires_at: Math.floor(Date.now() / 1000) + REFRESH_SECONDS,
    }
    return { body }
  })

  serve('get', '/boards', call => {
    const boards = pinterest.boards.map(({ id, name, privacy, pins }) => ({
      id,
      name,
      privacy,
      pin_count: pins.length,
    }))
    return pageOf(boards, call)
  })

  serve('get', '/boards/{board_id}/pins', call =>
    pageOf(pinterest.boards.find(board => board.id === call.boardId)?.pins, call),
  )

  const url = await app.listen({ host: '127.0.0.1', port: 0 })
  pinterest.env = {
    PINTEREST_CLIENT_ID: CLIENT.id,
    PINTEREST_CLIENT_SECRET: CLIENT.secret,
    PINTEREST_API_URL: `${url}/v5`,
    PINTEREST_AUTHORIZE_URL: `${url}/oauth/`,
  }
  return pinterest
}
