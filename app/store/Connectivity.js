import { makeAutoObservable } from 'mobx'

/** Whether the server can be reached, going by the latest news from the device or from a call. */
export default class Connectivity {
  isOnline = true

  constructor() {
    makeAutoObservable(this, {}, { autoBind: true })
  }

  report(isOnline) {
    this.isOnline = isOnline
  }
}
