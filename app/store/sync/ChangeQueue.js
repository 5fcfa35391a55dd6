import { actionBound, computed, makeObservable, observableRef } from 'mobx'

import { compareText } from '../../../domain/text'

// The number in the prefix is the stored format's. A release that changes the format migrates from the old prefix.
const prefixOf = userId => `queue.1/${userId}/`

/**
 * The user's changes, in order, from the tap until the cache shows them. A key per change lets two browser tabs add to
 * it without overwriting each other.
 */
export default class ChangeQueue {
  changes = []

  #storage
  #prefix
  #writing = Promise.resolve()

  constructor({ userId, storage }) {
    this.#storage = storage
    this.#prefix = prefixOf(userId)
    makeObservable(this, { changes: observableRef, unsent: computed, replace: actionBound })
  }

  get unsent() {
    return this.changes.filter(change => !change.isSent)
  }

  /** Takes in the stored changes that it does not hold: all at the start, and later those that a closed tab left. */
  async restore() {
    const before = this.changes
    const pairs = await this.#inTurn(() => this.#storage.read(this.#prefix))
    const held = new Set([...before, ...this.changes].map(change => change.key))
    const found = pairs.map(pair => pair[1]).filter(change => !held.has(change.key))
    if (found.length > 0)
      this.replace([...this.changes, ...found].sort((a, b) => compareText(a.changedAt, b.changedAt)))
  }

  add(change) {
    this.replace([...this.changes, change])
    return this.#store(change)
  }

  markSent(change) {
    const sent = { ...change, isSent: true }
    this.replace(this.changes.map(queued => (queued === change ? sent : queued)))
    return this.#store(sent)
  }

  drop(changes) {
    if (changes.length === 0) return this.#writing
    const dropped = new Set(changes)
    this.replace(this.changes.filter(change => !dropped.has(change)))
    return this.#inTurn(() => this.#storage.remove(changes.map(change => this.#prefix + change.key)))
  }

  replace(changes) {
    this.changes = changes
  }

  wipe() {
    return this.#inTurn(() => this.#storage.clear(this.#prefix))
  }

  #store(change) {
    return this.#inTurn(() => this.#storage.write([[this.#prefix + change.key, change]]))
  }

  #inTurn(write) {
    this.#writing = this.#writing.then(write, write)
    return this.#writing
  }
}
