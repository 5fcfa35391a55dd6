import { observableRef } from 'mobx'

import makeStore from './makeStore'

/** The one passing message on screen: `{message, icon?, actions?: [{label, onPress}]}`. */
export default class Toasts {
  current = null
  openSheets = 0

  #shown = 0

  constructor() {
    makeStore(this, { current: observableRef })
  }

  get isSheetOpen() {
    return this.openSheets > 0
  }

  /** What was said before the sheet opened is not about it. */
  sheetOpened() {
    this.openSheets++
    this.dismiss()
  }

  sheetClosed() {
    this.openSheets--
  }

  /** Falsy actions are left out, so that a caller can write `condition && action`. */
  show({ message, icon = 'check-circle', actions = [] }) {
    this.current = { id: ++this.#shown, message, icon, actions: actions.filter(Boolean) }
  }

  /** Announces a quick action, given what the store returned for it. */
  showDone(toast, { undo }) {
    this.show({ ...toast, actions: [{ label: 'Undo', onPress: undo }] })
  }

  showFailure(failure, retry) {
    this.show({
      message: failure.message,
      icon: failure.isOffline ? 'cloud-off-outline' : 'alert-circle-outline',
      actions: [retry && !failure.isRefusal && { label: 'Retry', onPress: retry }],
    })
  }

  dismiss() {
    this.current = null
  }
}
