import makeStore from './makeStore'

// The number in the key is the stored format's.
const keyOf = userId => `preferences.1/${userId}`

/** How the user likes the app on this device. */
export default class Preferences {
  hidesChecked = false

  #storage
  #key

  constructor({ userId, storage }) {
    this.#storage = storage
    this.#key = keyOf(userId)
    makeStore(this)
  }

  async restore() {
    const [pair] = await this.#storage.read(this.#key)
    this.take(pair?.[1])
  }

  take(choices) {
    Object.assign(this, choices)
  }

  toggleHidingChecked() {
    this.hidesChecked = !this.hidesChecked
    // On a full device the choice still holds until the app closes.
    this.#storage.write([[this.#key, { hidesChecked: this.hidesChecked }]]).catch(() => {})
  }

  wipe() {
    return this.#storage.clear(this.#key)
  }
}
