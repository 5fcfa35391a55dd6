import axios from 'axios'

import RequestFailure from './RequestFailure'

const TIMEOUT_MS = 15_000

/** The one way to the server. Calls resolve to the reply's body and reject with a RequestFailure. */
export default class ServerClient {
  #http
  #listeners

  /** `onReach(isReachable)` hears how each call went, and `onUnauthorised()` that the token is no longer good. */
  constructor({ serverUrl, token, onReach, onUnauthorised }) {
    this.serverUrl = serverUrl
    this.#listeners = { onReach, onUnauthorised }
    this.#http = axios.create({
      baseURL: serverUrl,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      validateStatus: null,
    })
  }

  get(url, params) {
    return this.#send({ method: 'get', url, params })
  }

  post(url, data = {}, options) {
    return this.#send({ method: 'post', url, data, ...options })
  }

  put(url, data = {}) {
    return this.#send({ method: 'put', url, data })
  }

  patch(url, data) {
    return this.#send({ method: 'patch', url, data })
  }

  delete(url, { params, data } = {}) {
    return this.#send({ method: 'delete', url, params, data })
  }

  async #send(request) {
    const reply = await this.#requestInTime(request)
    this.#listeners.onReach(true)
    if (reply.status === 401) this.#listeners.onUnauthorised?.()
    // A page instead of JSON is some network's sign-in page, and must not pass for a saved change.
    const isPage = typeof reply.data === 'string' && reply.data !== ''
    if (reply.status >= 300 || isPage) throw RequestFailure.fromReply(reply)
    return reply.data
  }

  // Not axios's own time-out, which Android reports as a lost connection.
  async #requestInTime(request) {
    const call = new AbortController()
    const timer = setTimeout(() => call.abort(), TIMEOUT_MS)

    try {
      return await this.#http.request({ ...request, signal: call.signal })
    } catch {
      if (call.signal.aborted) throw RequestFailure.tooSlow()
      this.#listeners.onReach(false)
      throw RequestFailure.offline()
    } finally {
      clearTimeout(timer)
    }
  }
}
