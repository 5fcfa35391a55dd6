import { useEffect } from 'react'

import { useAccount } from '../context/AccountContext'
import { useApp } from '../context/AppContext'

const POLL_MS = 3000

/** While an invite's QR code is on screen, waits for the person who scans it, and then puts it away. */
export default function useInviteWatch(inviteId) {
  const { friends } = useAccount()
  const { toasts } = useApp()

  useEffect(() => {
    if (!inviteId) return

    const timer = setInterval(async () => {
      const guest = await friends.invites.findGuest(inviteId)
      if (!guest || friends.invites.shown?.id !== inviteId) return
      friends.invites.hide()
      friends.refresh()
      toasts.show({ icon: 'account-heart', message: `${guest.displayName} accepted your invite` })
    }, POLL_MS)
    return () => clearInterval(timer)
  }, [friends, inviteId, toasts])
}
