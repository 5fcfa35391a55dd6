import { useFocusEffect } from '@react-navigation/native'
import { reaction } from 'mobx'
import { useCallback } from 'react'

import { useApp } from '../context/AppContext'
import { watchForeground } from '../platform/foreground'

/** Calls `refresh`, which must be stable, when the screen is shown, and while it is, on reconnecting or coming back. */
export default function useRefreshOnFocus(refresh) {
  const { connectivity } = useApp()

  useFocusEffect(
    useCallback(() => {
      refresh()
      const stoppers = [
        watchForeground(refresh),
        reaction(
          () => connectivity.isOnline,
          isOnline => isOnline && refresh(),
        ),
      ]
      return () => stoppers.forEach(stop => stop())
    }, [connectivity, refresh]),
  )
}
