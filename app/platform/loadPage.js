import axios from 'axios'

import { LIMITS } from '../../domain/limits'

const TIMEOUT_MS = 12_000

// Sites that turn servers away also turn away the name that a phone's networking gives by default.
const AS_A_BROWSER = {
  Accept: 'text/html,application/xhtml+xml',
  'User-Agent': 'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Mobile Safari/537.36',
}

/** Loads a web page over the phone's own connection. Resolves to `{url, html}`, or to null if that fails too. */
export default async function loadPage(url) {
  const options = { headers: AS_A_BROWSER, responseType: 'text', timeout: TIMEOUT_MS, withCredentials: false }
  const reply = await axios.get(url, options).catch(() => null)
  if (!reply || reply.data.length > LIMITS.pageBytes) return null
  return { url: reply.request.responseURL || url, html: reply.data }
}
