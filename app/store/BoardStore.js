import { observableRef } from 'mobx'

import { foldText } from '../../domain/text'
import makeStore from './makeStore'

const PROGRESS_POLL_MS = 1500
const POLL_AFTER_FAILURE_MS = 5000

/** The user's pin boards. The server does the syncing; this asks for it, and follows it while it lasts. */
export default class BoardStore {
  /** `{isSetUp, isConnected, items}`, or null until the server has answered. */
  overview = null
  /** Why the last load failed, or null. */
  failure = null

  #client
  #sync
  #collections
  #pollTimer
  #isStopped = false

  constructor({ client, sync, collections }) {
    this.#client = client
    this.#sync = sync
    this.#collections = collections
    makeStore(this, { overview: observableRef, failure: observableRef })
  }

  get links() {
    return this.overview?.items ?? []
  }

  get isSyncing() {
    return this.links.some(link => link.isSyncing)
  }

  get needsReconnecting() {
    return this.links.some(link => link.status === 'error')
  }

  linkOf(board) {
    return this.links.find(link => link.externalBoardId === board.id) ?? null
  }

  /** Never rejects: a failure lands in `failure`. */
  load() {
    return this.#client.get('/boards/links').then(this.show, this.fail)
  }

  /** What pull-to-refresh does. It never rejects, and does nothing without links. */
  async sync() {
    if (!this.overview) await this.load()
    if (this.links.length > 0) await this.syncNow().catch(this.fail)
  }

  async syncNow() {
    this.show(await this.#client.post('/boards/sync'))
    await this.#sync.refresh()
  }

  /** The service's sign-in page, which leads back to the 'web' or the 'phone' app. */
  async signInUrl(app) {
    return (await this.#client.get('/boards/authorize', { app })).url
  }

  async connect({ code, state }) {
    const failure = await this.#client.post('/boards/connect', { code, state }).then(
      () => null,
      error => error,
    )
    await this.load()
    // The reply also lists the boards, and that part can fail after the sign-in has succeeded.
    if (failure && !(this.failure === null && this.overview.isConnected)) throw failure
  }

  async link(board, collectionId) {
    // A collection made a moment ago may still be in the queue.
    await this.#requireSync()
    await this.#client.post('/boards/links', { externalBoardId: board.id, collectionId })
    await this.load()
    await this.#sync.refresh()
  }

  /** A collection that already has the name is used, so trying again never makes a second. */
  async linkByName(board, name) {
    // Offline, the collection would be made and the link would not.
    await this.#requireSync()
    await this.link(board, this.collectionNamed(name)?.id ?? this.#collections.create(name))
  }

  collectionNamed(name) {
    return this.#collections.stored.find(collection => foldText(collection.name) === foldText(name)) ?? null
  }

  async unlink(link) {
    await this.#client.delete(`/boards/links/${link.id}`)
    await this.load()
  }

  async disconnect() {
    await this.#client.delete('/boards/connection')
    await this.load()
  }

  stop() {
    this.#isStopped = true
    clearTimeout(this.#pollTimer)
  }

  show(overview) {
    // Fetches the recipes that have come in since the last look.
    if (this.isSyncing) this.#sync.refresh()
    this.overview = overview
    this.failure = null
    this.#followProgress(PROGRESS_POLL_MS)
  }

  fail(failure) {
    this.failure = failure
    // Reconnecting loads again by itself.
    if (!failure.isOffline) this.#followProgress(POLL_AFTER_FAILURE_MS)
  }

  #followProgress(pause) {
    clearTimeout(this.#pollTimer)
    if (this.isSyncing && !this.#isStopped) this.#pollTimer = setTimeout(this.load, pause)
  }

  async #requireSync() {
    const failure = await this.#sync.refresh()
    if (failure) throw failure
  }
}
