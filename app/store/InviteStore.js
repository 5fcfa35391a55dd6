import { observableRef, runInAction } from 'mobx'

import newId from '../platform/newId'
import makeStore from './makeStore'
import RemotePages from './RemotePages'

/** Where whoever holds an invite's link can read who sent it. */
export const invitePath = token => `/invites/by-token/${encodeURIComponent(token)}`

/** The user's own invites. */
export default class InviteStore {
  /** The invite whose link and QR code are on screen, or null. */
  shown = null

  #client

  constructor({ client }) {
    this.#client = client
    this.open = new RemotePages({ client, path: '/invites' })
    makeStore(this, { shown: observableRef, open: false })
  }

  /** Makes a new invite, or with the `id` of an open one, fetches its link again. */
  async show(id = newId()) {
    const invite = await this.#client.post('/invites', { id })
    runInAction(() => (this.shown = invite))
    this.open.refresh()
  }

  /** Who has accepted an invite. Null while nobody has, and when that cannot be found out. */
  findGuest(id) {
    return this.#client.get(`/invites/${id}`).then(
      invite => invite.usedBy,
      () => null,
    )
  }

  hide() {
    this.shown = null
    this.open.refresh()
  }

  async revoke(id) {
    try {
      await this.#client.delete(`/invites/${id}`)
    } finally {
      this.open.refresh()
    }
  }
}
