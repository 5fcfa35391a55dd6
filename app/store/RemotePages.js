import { compareStructural, observableRef, runInAction } from 'mobx'

import RequestFailure from '../api/RequestFailure'
import makeStore from './makeStore'

const PAGE_SIZE = 30

/** A list that the server hands out in pages. Only the reply to the latest call counts. */
export default class RemotePages {
  /** Null until a first page has come. */
  items = null
  failure = null
  nextCursor = null
  /** The parameters that `items` answers, which lag behind a new search. */
  shownParams = null

  #client
  #path
  #params = {}
  #latestCall = 0
  #isLoading = false

  constructor({ client, path }) {
    this.#client = client
    this.#path = path
    makeStore(this, { items: observableRef, failure: observableRef, shownParams: observableRef })
  }

  /** Asked the same again, it fetches all that is shown: what is gone goes, and the reader keeps their place. */
  refresh(params = this.#params) {
    this.#params = params
    const shownCount = compareStructural(params, this.shownParams) ? (this.items?.length ?? 0) : 0
    return this.#fetch({ limit: Math.max(PAGE_SIZE, shownCount) }, items => items)
  }

  async loadMore() {
    if (this.#isLoading || !this.nextCursor) return
    await this.#fetch({ limit: PAGE_SIZE, cursor: this.nextCursor }, items => {
      const shown = new Set(this.items.map(item => item.id))
      return [...this.items, ...items.filter(item => !shown.has(item.id))]
    })
  }

  add(item) {
    this.items = [...(this.items ?? []), item]
  }

  drop(isGone) {
    this.items = this.items?.filter(item => !isGone(item)) ?? null
  }

  async #fetch(page, merge) {
    const call = ++this.#latestCall
    const params = this.#params
    this.#isLoading = true
    const reply = await this.#client.get(this.#path, { ...params, ...page }).catch(error => {
      if (!(error instanceof RequestFailure)) throw error
      return { failure: error }
    })
    if (call !== this.#latestCall) return

    runInAction(() => {
      const { items, nextCursor = null, failure = null } = reply
      this.#isLoading = false
      this.failure = failure
      // What is shown outlasts a failure, unless it answers another question or may no longer be seen.
      if (failure && !failure.isRefusal && compareStructural(params, this.shownParams)) return
      this.items = failure ? null : merge(items)
      this.nextCursor = nextCursor
      this.shownParams = params
    })
  }
}
