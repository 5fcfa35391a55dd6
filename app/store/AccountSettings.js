import { shareFile } from '../platform/share'

/** What users can change about their own account, and take out of it. All of it needs a connection. */
export default class AccountSettings {
  #client
  #sync

  constructor({ client, sync }) {
    this.#client = client
    this.#sync = sync
  }

  /** `changes` holds any of displayName, avatarUrl and planVisibility. */
  async change(changes) {
    await this.#client.patch('/account', changes)
    await this.#sync.refresh()
  }

  async exportData() {
    // Unsent changes belong in it too.
    await this.#sync.refresh()
    const text = JSON.stringify(await this.#client.get('/account/export'), null, 2)
    await shareFile({ name: 'tablemates-export.json', text, mimeType: 'application/json' })
  }
}
