import { observableRef } from 'mobx'

import { foldText } from '../../domain/text'
import makeStore from './makeStore'

const PROGRESS_POLL_MS = 1500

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
    await this.#client.post('/boards/connect', { code, state })
    await this.load()
  }

  async link(board, collectionId) {
    // A collection made a moment ago may still be in the queue.
    const failure = await this.#sync.refresh()
    if (failure) throw failure
    await this.#client.post('/boards/links', { externalBoardId: board.id, collectionId })
    await this.load()
    await this.#sync.refresh()
  }

  /** A collection that already has the name is used, so trying again never makes a second. */
  linkByName(board, name) {
    const namesake = this.#collections.all.find(collection => foldText(collection.name) === foldText(name))
    return this.link(board, namesake?.id ?? this.#collections.create(name))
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

    clearTimeout(this.#pollTimer)
    if (this.isSyncing && !this.#isStopped) this.#pollTimer = setTimeout(this.load, PROGRESS_POLL_MS)
  }

  fail(failure) {
    this.failure = failure
  }
}
