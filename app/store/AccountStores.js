import AccountSettings from './AccountSettings'
import BoardStore from './BoardStore'
import CollectionStore from './CollectionStore'
import KeptDrafts from './draft/KeptDrafts'
import FeedStore from './FeedStore'
import FriendStore from './FriendStore'
import ListStore from './ListStore'
import PlanStore from './PlanStore'
import Preferences from './Preferences'
import RecipeStore from './RecipeStore'
import Cache from './sync/Cache'
import ChangeQueue from './sync/ChangeQueue'
import Sync from './sync/Sync'

/** The signed-in user's stores. */
export default class AccountStores {
  #cache
  #queue
  #toasts
  #waitingLinks

  constructor({ user, client, storage, connectivity, calendar, toasts, waitingLinks }) {
    const cache = new Cache({ user, storage })
    const queue = new ChangeQueue({ userId: user.id, storage })
    const sync = new Sync({ client, cache, queue, connectivity, toasts })
    const recipes = new RecipeStore({ client, sync })

    this.#cache = cache
    this.#queue = queue
    this.#toasts = toasts
    this.#waitingLinks = waitingLinks
    this.client = client
    this.sync = sync
    this.recipes = recipes
    this.drafts = new KeptDrafts({ userId: user.id, storage })
    this.preferences = new Preferences({ userId: user.id, storage })
    this.collections = new CollectionStore({ sync, recipes })
    this.plan = new PlanStore({ client, sync, recipes, calendar })
    this.list = new ListStore({ sync, recipes, calendar })
    this.feed = new FeedStore({ client, calendar })
    this.friends = new FriendStore({ client, feed: this.feed, userId: user.id })
    this.boards = new BoardStore({ client, sync, collections: this.collections })
    this.settings = new AccountSettings({ client, sync })
  }

  get me() {
    return this.sync.me
  }

  async restore() {
    await Promise.all([this.#cache.restore(), this.#queue.restore(), this.drafts.restore(), this.preferences.restore()])
  }

  start() {
    this.sync.start()
  }

  stop() {
    this.sync.stop()
    this.boards.stop()
    this.#toasts.dismiss()
  }

  /** Opens again the forms that the end of a session closed. */
  reopenDrafts() {
    for (const route of this.drafts.routes) this.#waitingLinks.hold(route)
  }

  /** What coming back to the app does. Screens refresh what they alone show. */
  async refresh() {
    const failure = await this.sync.refresh()
    // Offline, what is stored may belong to a tab that is still open and will send it.
    if (failure) return failure
    await this.#queue.restore()
    return this.sync.unsentCount > 0 ? this.sync.refresh() : null
  }

  async wipe({ keepUnsent }) {
    if (keepUnsent) return this.#cache.wipe()
    this.#waitingLinks.replace([])
    await Promise.all([this.#cache.wipe(), this.#queue.wipe(), this.drafts.wipe(), this.preferences.wipe()])
  }
}
