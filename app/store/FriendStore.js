import { observableRef, runInAction } from 'mobx'

import RequestFailure from '../api/RequestFailure'
import InviteStore from './InviteStore'
import makeStore from './makeStore'

/** The user's connections. Every change needs the server, and rejects with a RequestFailure without it. */
export default class FriendStore {
  /** Null until they have been fetched. */
  connections = null
  failure = null
  /** What was typed for a report and not sent, by person, so that closing the sheet loses nothing. */
  unsentReasons = new Map()

  #client
  #feed
  #userId
  #latestCall = 0

  constructor({ client, feed, userId }) {
    this.#client = client
    this.#feed = feed
    this.#userId = userId
    this.invites = new InviteStore({ client })
    makeStore(this, { invites: false, connections: observableRef, failure: observableRef, unsentReasons: false })
  }

  get byPerson() {
    return new Map((this.connections ?? []).map(connection => [connection.user.id, connection]))
  }

  /** How the user stands with someone: 'self', 'friend', 'incoming' or 'outgoing' (a waiting request), or 'stranger'. */
  standingWith(person) {
    if (person.id === this.#userId) return 'self'
    const connection = this.byPerson.get(person.id)
    if (!connection) return 'stranger'
    if (connection.status === 'accepted') return 'friend'
    return connection.requesterId === this.#userId ? 'outgoing' : 'incoming'
  }

  peopleWith(standing) {
    return (this.connections ?? []).map(({ user }) => user).filter(person => this.standingWith(person) === standing)
  }

  async refresh() {
    const call = ++this.#latestCall
    const reply = await this.#client.get('/friends').catch(error => {
      if (!(error instanceof RequestFailure)) throw error
      return { items: this.connections, failure: error }
    })
    if (call !== this.#latestCall) return

    runInAction(() => {
      this.connections = reply.items
      this.failure = reply.failure ?? null
    })
  }

  /** Resolves to the connection, which is accepted if their own request was waiting. */
  request(person) {
    return this.#change(person, this.#client.post('/friends', { userId: person.id }))
  }

  accept(person) {
    return this.#change(person, this.#client.post(`${this.#pathTo(person)}/accept`))
  }

  acceptInvite(inviter, token) {
    return this.#change(inviter, this.#client.post(`/invites/by-token/${encodeURIComponent(token)}/accept`))
  }

  decline(person) {
    return this.#change(person, this.#client.post(`${this.#pathTo(person)}/decline`))
  }

  /** Removes a friend, or cancels the user's request. */
  disconnect(person) {
    return this.#change(person, this.#client.delete(this.#pathTo(person)))
  }

  block(person) {
    return this.#change(person, this.#client.put(`/blocks/${person.id}`))
  }

  unblock(person) {
    return this.#client.delete(`/blocks/${person.id}`)
  }

  /** Pass the same `id` on a retry. */
  async report(person, { id, recipeId, reason }) {
    await this.#client.post('/reports', { id, userId: person.id, recipeId, reason })
    this.unsentReasons.delete(person.id)
  }

  #pathTo(person) {
    const connection = this.byPerson.get(person.id)
    if (!connection)
      throw new RequestFailure({ status: 404, code: 'not_found', message: 'That request is no longer there' })
    return `/friends/${connection.id}`
  }

  // A refusal mostly means that the other side acted first, so the lists are fetched again either way.
  async #change(person, call) {
    try {
      const connection = await call
      const stands = ['pending', 'accepted'].includes(connection?.status)
      runInAction(() => {
        const others = (this.connections ?? []).filter(({ user }) => user.id !== person.id)
        this.connections = stands ? [...others, connection] : others
      })
      this.refresh()
      if (!stands) this.#feed.forget(person.id)
      if (connection?.status === 'accepted') await this.#feed.refresh()
      return connection
    } catch (error) {
      this.refresh()
      throw error
    }
  }
}
