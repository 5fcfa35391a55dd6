import { observableRef } from 'mobx'

import { reportFault } from '../platform/crashReports'
import makeStore from './makeStore'

/** Who is signed in on this device. `account` holds their stores, built anew at each sign-in. */
export default class Session {
  account = null
  isRestored = false
  hasExpired = false
  /** What the signed-out forms start with, so that nobody types their address twice. */
  typedEmail = ''

  #client
  #credentials
  #buildAccount

  constructor({ client, credentials, buildAccount }) {
    this.#client = client
    this.#credentials = credentials
    this.#buildAccount = buildAccount
    makeStore(this, { account: observableRef })
  }

  async restore() {
    try {
      const saved = await this.#credentials.read()
      if (saved) return await this.#open(saved)
    } catch (error) {
      // A secure store can lose its key, and the splash screen would then stay for good.
      reportFault(error, 'The session could not be restored')
    }
    this.show(null)
  }

  keepTypedEmail(email) {
    this.typedEmail = email
  }

  signUp(input) {
    return this.#enter('/auth/signup', input)
  }

  signIn(input) {
    return this.#enter('/auth/login', input)
  }

  chooseNewPassword({ token, password }) {
    return this.#enter('/auth/reset/confirm', { token, password })
  }

  /** Wipes the device's copy, unsent changes included. */
  async signOut() {
    // Offline, the token cannot be revoked; forgetting it still signs this device out.
    this.account.client.post('/auth/logout').catch(() => {})
    await this.#leave({ keepUnsent: false })
  }

  async deleteAccount({ password }) {
    await this.account.client.delete('/account', { data: { password } })
    await this.#leave({ keepUnsent: false })
  }

  show(account, { hasExpired = false } = {}) {
    this.account?.stop()
    this.account = account
    this.hasExpired = hasExpired
    this.isRestored = true
  }

  async #enter(path, input) {
    const { token, user } = await this.#client.post(path, input)
    // A reset link can be followed while signed in, even as someone else.
    await this.#leave({ keepUnsent: true })
    await this.#credentials.write({ token, user })
    await this.#open({ token, user })
    this.account?.reopenDrafts()
  }

  async #open({ token, user }) {
    const onUnauthorised = () => this.#expire(account, token)
    const account = this.#buildAccount({ token, user, onUnauthorised })
    await account.restore()
    this.show(account)
    account.start()
  }

  async #expire(account, token) {
    const saved = await this.#credentials.read()
    if (account !== this.account) return
    if (!saved || saved.token === token) return this.#leave({ keepUnsent: true })

    // Another browser tab has signed in since. What it has stored must stay, and this tab joins it.
    this.show(null)
    if (saved.user.id !== account.me.id) await account.wipe({ keepUnsent: true })
    await this.#open(saved)
  }

  async #leave({ keepUnsent }) {
    const { account } = this
    if (!account) return

    this.keepTypedEmail(keepUnsent ? account.me.email : '')
    this.show(null, { hasExpired: keepUnsent })
    await Promise.all([this.#credentials.remove(), account.wipe({ keepUnsent })])
  }
}
