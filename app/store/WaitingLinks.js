import { compareStructural, observableRef } from 'mobx'

import makeStore from './makeStore'

// The number is the stored format's.
const KEY = 'waitingLinks.1'

/**
 * Links, as `{name, params}` of the screen that they open, which arrived while signed out or offline. Each waits,
 * across restarts, until it is taken to be opened.
 */
export default class WaitingLinks {
  links = []

  #storage

  constructor({ storage }) {
    this.#storage = storage
    makeStore(this, { links: observableRef })
  }

  async restore() {
    const [saved] = await this.#storage.read(KEY)
    if (saved) this.replace([...saved[1], ...this.links])
  }

  hold(link) {
    if (!this.links.some(waiting => compareStructural(waiting, link))) this.replace([...this.links, link])
  }

  /** For a link that has opened by other means. */
  drop(link) {
    const rest = this.links.filter(waiting => !compareStructural(waiting, link))
    if (rest.length < this.links.length) this.replace(rest)
  }

  /** Removes and returns the one that has waited longest. */
  take() {
    const [link, ...rest] = this.links
    this.replace(rest)
    return link
  }

  replace(links) {
    this.links = links
    if (links.length > 0) this.#storage.write([[KEY, links]])
    else this.#storage.remove([KEY])
  }
}
