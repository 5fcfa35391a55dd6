import { reaction } from 'mobx'
import { useEffect, useEffectEvent, useState } from 'react'

import RequestFailure from '../api/RequestFailure'
import { useAccount } from '../context/AccountContext'
import { useApp } from '../context/AppContext'

/**
 * Reads `link` at once: `{preview, existingRecipeId, failure, retry}`, the first three unset while it loads. Offline it
 * waits, as the Import screen's `params`, so that it opens again after the screen or the app has been closed.
 */
export default function useLinkReading(link, params) {
  const { recipes } = useAccount()
  const { connectivity, waitingLinks } = useApp()
  const [attempt, setAttempt] = useState(0)
  const [outcome, setOutcome] = useState({})
  // The same link may arrive again in other words, and must not be read again under a preview that is being edited.
  const asWaitingLink = useEffectEvent(() => ({ name: 'Import', params }))

  useEffect(() => {
    const waiting = asWaitingLink()
    let isWanted = true
    let stopWatching

    async function read() {
      const result = await recipes.readLink(link).catch(failure => {
        if (!(failure instanceof RequestFailure)) throw failure
        return { failure }
      })
      if (!isWanted) return

      setOutcome({ ...result, attempt })
      if (!result.failure?.isOffline) return waitingLinks.drop(waiting)
      waitingLinks.hold(waiting)
      stopWatching = reaction(
        () => connectivity.isOnline,
        () => setAttempt(attempt + 1),
      )
    }

    read()
    return () => {
      isWanted = false
      stopWatching?.()
    }
  }, [link, attempt, recipes, connectivity, waitingLinks])

  return { ...(outcome.attempt === attempt && outcome), retry: () => setAttempt(attempt + 1) }
}
