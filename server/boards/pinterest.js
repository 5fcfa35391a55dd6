import * as z from 'zod'

import { storableText } from '../http/json.js'
import { SECOND } from '../time.js'
import { BoardFailure } from './problems.js'

// Friends see what is imported, so the scopes for secret boards are not asked for.
const SCOPE = 'boards:read,pins:read'
const PAGE_SIZE = 250
const TIMEOUT_MS = 10 * SECOND

const AUTHENTICATION_FAILED = 2
const PERSONAL_ACCOUNT = 6410
const PROBLEM_BY_STATUS = { 401: 'revoked', 403: 'forbidden', 404: 'board_gone' }

const text = z.string().overwrite(storableText)
const pageOf = item => z.object({ items: z.array(item), bookmark: text.nullish() })

const tokenReply = z.object({ access_token: text, refresh_token: text.nullish() })
const boardPage = pageOf(z.object({ id: text, name: text, privacy: text.nullish(), pin_count: z.number().nullish() }))
const pinPage = pageOf(z.object({ id: text, link: text.nullish(), title: text.nullish() }))

/** Pinterest's API, version 5. Every call that fails rejects with a BoardFailure. */
export function createPinterest({ settings, log, publicUrl }) {
  const { clientId, clientSecret, apiUrl, authorizeUrl } = settings.pinterest
  const redirectUri = () => `${publicUrl()}/boards/callback`

  async function send(path, options) {
    try {
      const reply = await fetch(apiUrl + path, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) })
      return { status: reply.status, headers: reply.headers, body: await reply.json().catch(() => null) }
    } catch {
      throw new BoardFailure('unavailable')
    }
  }

  function postGrant(grant) {
    const authorization = `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`
    return send('/oauth/token', { method: 'POST', headers: { authorization }, body: new URLSearchParams(grant) })
  }

  // A dead grant and a wrong secret can both be a 401. A grant that needs no user tells them apart.
  async function isSecretWrong() {
    const reply = await postGrant({ grant_type: 'client_credentials', scope: SCOPE })
    if (reply.status === 429 || reply.status >= 500) throw failureOf(reply)
    return reply.status === 401 && reply.body?.code === AUTHENTICATION_FAILED
  }

  async function tokensFor(grant) {
    const reply = await postGrant(grant)
    if (reply.status === 401 && (await isSecretWrong())) {
      log.error('Pinterest refused PINTEREST_CLIENT_ID or PINTEREST_CLIENT_SECRET')
      throw new BoardFailure('wrong_secret')
    }
    if (reply.status === 400) throw new BoardFailure('revoked')

    const tokens = bodyOf(reply, tokenReply)
    return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token ?? null }
  }

  async function readPage(path, schema, { accessToken, bookmark }) {
    const query = new URLSearchParams({ page_size: PAGE_SIZE, ...(bookmark && { bookmark }) })
    const reply = await send(`${path}?${query}`, { headers: { authorization: `Bearer ${accessToken}` } })
    const page = bodyOf(reply, schema)
    // An empty page need not be the last. One that points at itself has to be.
    return { items: page.items, bookmark: page.bookmark && page.bookmark !== bookmark ? page.bookmark : null }
  }

  return {
    signInUrl(state) {
      const url = new URL(authorizeUrl)
      const query = { client_id: clientId, redirect_uri: redirectUri(), response_type: 'code', scope: SCOPE, state }
      url.search = new URLSearchParams(query)
      return url.href
    },

    exchange: code => tokensFor({ grant_type: 'authorization_code', code, redirect_uri: redirectUri() }),

    refresh: refreshToken => tokensFor({ grant_type: 'refresh_token', refresh_token: refreshToken }),

    async listBoards(accessToken) {
      const boards = new Map()
      let page = {}
      do {
        page = await readPage('/boards', boardPage, { accessToken, bookmark: page.bookmark })
        for (const { id, name, privacy, pin_count: pinCount = null } of page.items) {
          if (privacy !== 'SECRET') boards.set(id, { id, name, pinCount })
        }
      } while (page.bookmark)
      return [...boards.values()]
    },

    readPins: (accessToken, { externalBoardId, bookmark }) =>
      readPage(`/boards/${encodeURIComponent(externalBoardId)}/pins`, pinPage, { accessToken, bookmark }),
  }
}

function bodyOf(reply, schema) {
  const { data } = schema.safeParse(reply.body)
  if (reply.status !== 200 || !data) throw failureOf(reply)
  return data
}

function failureOf({ status, headers, body }) {
  const isPersonalAccount = body?.code === PERSONAL_ACCOUNT || /PINNER_DATA_ACCESS_DENIED/.test(body?.message)
  if (status === 403 && isPersonalAccount) return new BoardFailure('account_refused')
  if (status !== 429) return new BoardFailure(PROBLEM_BY_STATUS[status] ?? 'unavailable')

  const statedWaits = ['retry-after', 'x-ratelimit-reset'].map(name => parseInt(headers.get(name)))
  return new BoardFailure('rate_limited', { retryAfter: statedWaits.find(seconds => seconds > 0) })
}
