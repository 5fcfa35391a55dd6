import { useEffect } from 'react'

import { useShareSheet } from '../platform/shareSheet'

const LINK_WAITS = "You're offline. The link will open when you are back."

/** Hands what arrives through the share sheet to the waiting links, which open it as soon as they can. */
export default function useSharedLinks({ session, waitingLinks, toasts }) {
  const { text, clear } = useShareSheet()
  const { isRestored } = session

  useEffect(() => {
    if (!text || !isRestored) return

    waitingLinks.hold({ name: 'Import', params: { text } })
    clear()
    session.account?.refresh().then(failure => {
      if (failure?.isOffline) toasts.show({ icon: 'cloud-off-outline', message: LINK_WAITS })
    })
  }, [text, clear, isRestored, session, waitingLinks, toasts])
}
