import http from 'node:http'
import https from 'node:https'
import { LIMITS } from '../../../domain/limits.js'
import { ImportFailure } from '../ImportFailure.js'
import { agentFor, isBlockedAddress } from './addressGuard.js'
import { readBody } from './readBody.js'

export const IMPORT_DEADLINE_MS = 12_000
const MAX_REDIRECTS = 5
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308])

const PAGE = {
  accept: 'text/html,application/xhtml+xml;q=0.9,*/*;q=0.8',
  types: /^(?:text\/(?:html|plain)|application\/xhtml\+xml|$)/i,
  maxBytes: LIMITS.pageBytes,
}
const PICTURE = {
  accept: 'image/webp,image/jpeg,image/png,image/*;q=0.8',
  types: /^(?:image\/|\w+\/octet-stream|$)/i,
  maxBytes: LIMITS.pictureBytes,
}

// Many recipe sites turn away anything that does not look like a browser.
const BROWSER_HEADERS = {
  'user-agent':
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36',
  'accept-language': 'en,*;q=0.5',
  'accept-encoding': 'gzip, deflate, br',
}

/** Fetches from addresses that users supply, within fixed limits of size, time and redirects. */
export function createFetcher({ importHosts = null, lookup, deadlineMs = IMPORT_DEADLINE_MS } = {}) {
  function open(url, kind, signal) {
    const headers = { ...BROWSER_HEADERS, accept: kind.accept }
    const options = { agent: agentFor(url, importHosts), headers, lookup, signal }
    const client = url.protocol === 'https:' ? https : http
    return new Promise((resolve, reject) => client.get(url, options, resolve).on('error', reject))
  }

  async function download(address, kind) {
    const signal = AbortSignal.timeout(deadlineMs)
    let url
    let response
    try {
      url = new URL(address)
      for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects += 1) {
        response = await open(url, kind, signal)
        if (!isRedirect(response)) return { url: url.href, ...(await readContent(response, kind)) }
        response.destroy()
        url = redirectTarget(response, url)
      }
      throw new ImportFailure('too_many_redirects')
    } catch (error) {
      response?.destroy()
      const failure = asFailure(error, signal)
      // A dead link often leads to a site's one error page, which must not stand for the recipe.
      const hasArrived = response && !isRedirect(response) && failure.reason !== 'not_found'
      throw Object.assign(failure, { url: hasArrived ? url.href : address })
    }
  }

  return {
    fetchPage: url => download(url, PAGE),
    fetchPicture: async url => (await download(url, PICTURE)).bytes,
  }
}

function isRedirect(response) {
  return REDIRECT_STATUSES.has(response.statusCode) && Boolean(response.headers.location)
}

// As in a browser, the fragment outlives a redirect.
function redirectTarget(response, from) {
  const target = new URL(response.headers.location, from)
  target.hash ||= from.hash
  return target
}

async function readContent(response, kind) {
  if (response.statusCode >= 300) throw new ImportFailure(reasonForStatus(response.statusCode))
  const contentType = response.headers['content-type'] ?? ''
  if (!kind.types.test(contentType)) throw new ImportFailure('not_a_page')
  const bytes = await readBody(response, kind.maxBytes)
  if (!bytes) throw new ImportFailure('too_large')
  return { bytes, charset: contentType.match(/charset=["']?([\w-]+)/i)?.[1] }
}

function reasonForStatus(status) {
  if (status === 404 || status === 410) return 'not_found'
  if (status === 408) return 'too_slow'
  if (status === 429) return 'rate_limited'
  return status >= 500 ? 'site_error' : 'refused'
}

function asFailure(error, signal) {
  if (error instanceof ImportFailure) return error
  if (signal.aborted) return new ImportFailure('too_slow')
  if (isBlockedAddress(error)) return new ImportFailure('private_address')
  return new ImportFailure(error.code === 'ERR_INVALID_URL' ? 'not_a_page' : 'unreachable', { cause: error })
}
