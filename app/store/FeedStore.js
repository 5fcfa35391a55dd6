import { foldEvents } from '../../domain/feed/foldEvents'
import makeStore from './makeStore'
import RemotePages from './RemotePages'

/** What the user's friends have been doing. It is never stored on the device. */
export default class FeedStore {
  #calendar

  constructor({ client, calendar }) {
    this.#calendar = calendar
    this.pages = new RemotePages({ client, path: '/feed' })
    makeStore(this, { pages: false })
  }

  get cards() {
    return foldEvents(this.pages.items ?? [])
  }

  refresh() {
    return this.pages.refresh({ weekStart: this.#calendar.thisWeek })
  }

  forget(personId) {
    this.pages.drop(event => event.actor.id === personId)
  }
}
