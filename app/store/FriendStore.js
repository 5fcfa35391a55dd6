import { runInAction } from 'mobx'

import RequestFailure from '../api/RequestFailure'
import InviteStore, { invitePath } from './InviteStore'
import makeStore from './makeStore'
import RemotePages from './RemotePages'

/** The user's connections. Every change needs the server, and rejects with a RequestFailure without it. */
export default class FriendStore {
  /** What was typed for a report and not sent, by person, so that closing the sheet loses nothing. */
  unsentReasons = new Map()

  #client
  #feed
  #userId
  #connections

  constructor({ client, feed, userId }) {
    this.#client = client
    this.#feed = feed
    this.#userId = userId
    this.#connections = new RemotePages({ client, path: '/friends' })
    this.blocked = new RemotePages({ client, path: '/blocks' })
    this.invites = new InviteStore({ client })
    makeStore(this, { blocked: false, invites: false, unsentReasons: false })
  }

  /** Null until they have been fetched. */
  get connections() {
    return this.#connections.items
  }

  get failure() {
    return this.#connections.failure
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

  /** Never rejects: a failure lands in `failure`. */
  refresh() {
    return this.#connections.refresh()
  }

  /** Resolves to the connection, which is accepted if their own request was waiting. */
  request(person) {
    return this.#change(person, this.#client.post('/friends', { userId: person.id }))
  }

  accept(person) {
    return this.#change(person, this.#client.post(`${this.#pathTo(person)}/accept`))
  }

  acceptInvite(inviter, token) {
    return this.#change(inviter, this.#client.post(`${invitePath(token)}/accept`))
  }

  /** Resolves to the declined connection, which `undoDecline` takes. */
  decline(person) {
    return this.#change(person, this.#client.post(`${this.#pathTo(person)}/decline`))
  }

  undoDecline({ id, user }) {
    return this.#change(user, this.#client.delete(`/friends/${id}/decline`))
  }

  /** Removes a friend, or cancels the user's request. */
  disconnect(person) {
    return this.#change(person, this.#client.delete(this.#pathTo(person)))
  }

  async block(person) {
    await this.#change(person, this.#client.put(`/blocks/${person.id}`))
    this.blocked.refresh()
  }

  async unblock(person) {
    await this.#client.delete(`/blocks/${person.id}`)
    await this.blocked.refresh()
  }

  /** Pass the same `id` on a retry. */
  async report(person, { id, recipeId, reason }) {
    await this.#client.post('/reports', { id, userId: person.id, recipeId, reason })
    this.unsentReasons.delete(person.id)
  }

  #pathTo(person) {
    const connection = this.byPerson.get(person.id)
    if (connection) return `/friends/${connection.id}`
    throw new RequestFailure({ status: 404, code: 'not_found', message: 'That request is no longer there' })
  }

  // A refusal mostly means that the other side acted first, so the lists are fetched again either way.
  async #change(person, call) {
    try {
      const connection = await call
      const stands = ['pending', 'accepted'].includes(connection?.status)
      runInAction(() => {
        this.#connections.drop(({ user }) => user.id === person.id)
        if (stands) this.#connections.add(connection)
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
