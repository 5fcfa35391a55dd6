import makeStore from './makeStore'

/** Whether the server can be reached, going by the latest news from the device or from a call. */
export default class Connectivity {
  isOnline = true

  constructor() {
    makeStore(this)
  }

  report(isOnline) {
    this.isOnline = isOnline
  }
}
