import { observableRef, reaction } from 'mobx'

import { countOf } from '../../../domain/text'
import RequestFailure from '../../api/RequestFailure'
import newId from '../../platform/newId'
import makeStore from '../makeStore'
import { CHANGES } from './changes'

// Long enough for the tap to show before the call is made.
const SEND_DELAY_MS = 50
const RETRY_DELAYS_MS = [1000, 2000, 5000, 10_000, 30_000]

const DEVICE_FULL = { message: "This device couldn't store your changes. Check that it has free space." }

// There is one toast, and later refusals mostly follow from the first.
const summaryOf = ([first, ...others]) =>
  others.length === 0 ? first : `${first} (${countOf(others.length, 'more change')} failed too)`

/**
 * Keeps the device and the server equal. Screens read `state`: the cache with the queued changes laid over it. So a
 * change shows at once, and one that the server refuses is rolled back by dropping it from the queue.
 */
export default class Sync {
  /** Why the last refresh did not finish, or null. */
  failure = null

  #client
  #cache
  #queue
  #connectivity
  #toasts
  #running = null
  #isDue = false
  #isStopped = false
  #failuresInARow = 0
  #timer
  #stopWatching

  constructor({ client, cache, queue, connectivity, toasts }) {
    this.#client = client
    this.#cache = cache
    this.#queue = queue
    this.#connectivity = connectivity
    this.#toasts = toasts
    makeStore(this, { failure: observableRef })
  }

  get state() {
    return this.#queue.changes.reduce((state, change) => CHANGES[change.kind].apply(state, change), this.#cache.state)
  }

  get me() {
    return this.#cache.state.user
  }

  /** False until everything has been fetched once, so that "nothing yet" is not shown as "nothing". */
  get hasLoaded() {
    return Boolean(this.#cache.position?.isComplete)
  }

  get unsentCount() {
    return this.#queue.unsent.length
  }

  start() {
    this.#stopWatching = reaction(
      () => this.#connectivity.isOnline,
      isOnline => (isOnline ? this.refresh() : this.#retryLater()),
    )
    this.refresh()
  }

  stop() {
    this.#isStopped = true
    this.#stopWatching?.()
    clearTimeout(this.#timer)
  }

  /** Makes one of the CHANGES, and returns it. */
  change(kind, details) {
    const change = { ...details, kind, key: newId(), changedAt: this.#stamp() }
    this.#queue
      .add(change)
      .catch(() => this.#toasts.showFailure(DEVICE_FULL))
      .then(() => this.#refreshIn(SEND_DELAY_MS))
    return change
  }

  takeRecipe(recipe) {
    this.#cache.takeRecipe(recipe)
    this.refresh()
  }

  /** Sends what is queued, then fetches what changed. Resolves to the failure, or null. */
  refresh() {
    this.#isDue = true
    this.#running ??= this.#run()
    return this.#running
  }

  settle(failure) {
    this.#running = null
    this.failure = failure
    if (failure) this.#retryLater()
    else this.#failuresInARow = 0
    return failure
  }

  async #run() {
    clearTimeout(this.#timer)
    try {
      do {
        this.#isDue = false
        await this.#push()
        await this.#pull()
      } while (this.#isDue && !this.#isStopped)
      return this.settle(null)
    } catch (error) {
      return this.settle(error)
    }
  }

  async #push() {
    const refusals = []
    while (!this.#isStopped && this.#queue.unsent.length > 0) {
      const [change] = this.#queue.unsent
      const refusal = await this.#send(change)
      if (this.#isStopped) return

      if (refusal) {
        refusals.push(`${CHANGES[change.kind].failed}. ${refusal.message}`)
        this.#toasts.showFailure({ message: summaryOf(refusals) })
      }
      await (refusal ? this.#queue.drop([change]) : this.#queue.markSent(change))
    }
  }

  async #send(change) {
    const { send, isRemoval } = CHANGES[change.kind]
    try {
      await send(this.#client, change)
      return null
    } catch (error) {
      if (!(error instanceof RequestFailure && error.isRefusal)) throw error
      return isRemoval && error.status === 404 ? null : error
    }
  }

  async #pull() {
    const sent = this.#queue.changes.filter(change => change.isSent)
    let hasMore = !this.#isStopped
    while (hasMore) {
      const page = await this.#client.get('/sync', { cursor: this.#cache.position?.cursor })
      if (this.#isStopped) return
      await this.#cache.takePage(page)
      hasMore = page.hasMore
    }
    if (!this.#isStopped) await this.#queue.drop(sent)
  }

  #retryLater() {
    this.#refreshIn(RETRY_DELAYS_MS[this.#failuresInARow++] ?? RETRY_DELAYS_MS.at(-1))
  }

  #refreshIn(delay) {
    clearTimeout(this.#timer)
    if (!this.#isStopped) this.#timer = setTimeout(this.refresh, delay)
  }

  // The moment of the tap by the server's clock, and after all that this device knows of, even if its clock was set back.
  #stamp() {
    const { clockOffset = 0, serverTime } = this.#cache.position ?? {}
    const known = [serverTime, this.#queue.changes.at(-1)?.changedAt].filter(Boolean)
    return new Date(Math.max(Date.now() + clockOffset, ...known.map(instant => Date.parse(instant) + 1))).toISOString()
  }
}
