import { StackActions } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'

import { useAccount } from '../context/AccountContext'
import { useApp } from '../context/AppContext'

/** Opens the waiting links once someone is signed in and the server answers. */
export default observer(function WaitingLinkOpener({ navigation }) {
  const { waitingLinks, connectivity } = useApp()
  const { sync } = useAccount()
  const canOpen = waitingLinks.links.length > 0 && connectivity.isOnline

  useEffect(() => {
    if (!canOpen) return
    let isWanted = true

    // At start the app only assumes that it is online.
    sync.refresh().then(failure => {
      while (isWanted && !failure?.isOffline && waitingLinks.links.length > 0) {
        const { name, params } = waitingLinks.take()
        navigation.dispatch(StackActions.push(name, params))
      }
    })
    return () => {
      isWanted = false
    }
  }, [canOpen, navigation, sync, waitingLinks])

  return null
})
