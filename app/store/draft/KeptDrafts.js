// The number in the prefix is the stored format's.
const prefixOf = userId => `drafts.1/${userId}/`

const keyOf = ({ name, params }) => [name, params?.id, params?.url, params?.text].join('/')

/**
 * What stands unsaved in the recipe forms, so that it outlives the app being closed and the session running out. Each is
 * `{route, initial, values}`: the form's screen as `{name, params}`, and its draft at first and now.
 */
export default class KeptDrafts {
  #drafts = new Map()
  #storage
  #prefix

  constructor({ userId, storage }) {
    this.#storage = storage
    this.#prefix = prefixOf(userId)
  }

  get routes() {
    return [...this.#drafts.values()].map(draft => draft.route)
  }

  async restore() {
    const pairs = await this.#storage.read(this.#prefix)
    this.#drafts = new Map(pairs.map(([, draft]) => [keyOf(draft.route), draft]))
  }

  find(route) {
    return this.#drafts.get(keyOf(route))
  }

  keep(draft) {
    this.#drafts.set(keyOf(draft.route), draft)
    // On a full device the form still holds the draft, and can still save it.
    this.#storage.write([[this.#prefix + keyOf(draft.route), draft]]).catch(() => {})
  }

  drop(route) {
    if (this.#drafts.delete(keyOf(route))) this.#storage.remove([this.#prefix + keyOf(route)])
  }

  wipe() {
    return this.#storage.clear(this.#prefix)
  }
}
