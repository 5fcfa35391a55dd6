import ServerClient from '../api/ServerClient'
import { credentialsIn } from '../auth/credentials'
import { serverUrl as configuredServerUrl } from '../config/environment'
import { reportFault } from '../platform/crashReports'
import deviceStorage from '../platform/deviceStorage'
import { watchForeground } from '../platform/foreground'
import { watchNetwork } from '../platform/network'
import secretStorage from '../platform/secretStorage'
import AccountStores from './AccountStores'
import Calendar from './Calendar'
import Connectivity from './Connectivity'
import reportCrashes from './reportCrashes'
import Session from './Session'
import Toasts from './Toasts'
import WaitingLinks from './WaitingLinks'

const CALENDAR_TICK_MS = 30_000

/** The root of all state. What belongs to the signed-in user hangs from `session.account`. */
export default class AppStores {
  #stoppers = []

  constructor({ serverUrl = configuredServerUrl, storage = deviceStorage, secrets = secretStorage } = {}) {
    const connectivity = new Connectivity()
    const calendar = new Calendar()
    const toasts = new Toasts()
    const waitingLinks = new WaitingLinks({ storage })
    const connect = options => new ServerClient({ serverUrl, onReach: connectivity.report, ...options })

    this.connectivity = connectivity
    this.calendar = calendar
    this.toasts = toasts
    this.client = connect()
    this.waitingLinks = waitingLinks
    this.session = new Session({
      client: this.client,
      credentials: credentialsIn(secrets),
      buildAccount: ({ user, ...access }) =>
        new AccountStores({ user, client: connect(access), storage, connectivity, calendar, toasts, waitingLinks }),
    })
  }

  async start() {
    const ticking = setInterval(this.calendar.update, CALENDAR_TICK_MS)
    this.#stoppers = [
      () => clearInterval(ticking),
      reportCrashes(this.session),
      watchNetwork(this.client.serverUrl, this.connectivity.report),
      watchForeground(() => {
        this.calendar.update()
        this.session.account?.refresh()
      }),
    ]
    await this.waitingLinks.restore().catch(error => reportFault(error, 'The waiting links could not be read'))
    await this.session.restore()
  }

  stop() {
    for (const stop of this.#stoppers) stop()
    this.session.account?.stop()
  }
}
