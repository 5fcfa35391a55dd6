import AccountSettings from './AccountSettings'
import BoardStore from './BoardStore'
import CollectionStore from './CollectionStore'
import FeedStore from './FeedStore'
import FriendStore from './FriendStore'
import ListStore from './ListStore'
import PlanStore from './PlanStore'
import RecipeStore from './RecipeStore'
import Cache from './sync/Cache'
import ChangeQueue from './sync/ChangeQueue'
import Sync from './sync/Sync'

/** The signed-in user's stores. */
export default class AccountStores {
  #cache
  #queue

  constructor({ user, client, storage, connectivity, calendar, toasts }) {
    const cache = new Cache({ user, storage })
    const queue = new ChangeQueue({ userId: user.id, storage })
    const sync = new Sync({ client, cache, queue, connectivity, toasts })
    const recipes = new RecipeStore({ client, sync })

    this.#cache = cache
    this.#queue = queue
    this.client = client
    this.sync = sync
    this.recipes = recipes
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
    await Promise.all([this.#cache.restore(), this.#queue.restore()])
  }

  start() {
    this.sync.start()
  }

  stop() {
    this.sync.stop()
    this.boards.stop()
  }

  /** What coming back to the app does. Screens refresh what they alone show. */
  refresh() {
    return this.sync.refresh()
  }

  async wipe({ keepQueue }) {
    await Promise.all([this.#cache.wipe(), keepQueue || this.#queue.wipe()])
  }
}
