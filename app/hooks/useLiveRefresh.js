import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'

import { useApp } from '../context/AppContext'
import { isInForeground } from '../platform/foreground'

const EVERY_MS = 8000

/** Keeps calling `refresh`, which must be stable, while the user looks at a screen that others may be changing. */
export default function useLiveRefresh(refresh) {
  const { connectivity } = useApp()

  useFocusEffect(
    useCallback(() => {
      let isWaiting = false
      const timer = setInterval(async () => {
        // On a slow connection, a second call would only overtake the first.
        if (isWaiting || !connectivity.isOnline || !isInForeground()) return
        isWaiting = true
        await refresh()
        isWaiting = false
      }, EVERY_MS)
      return () => clearInterval(timer)
    }, [connectivity, refresh]),
  )
}
