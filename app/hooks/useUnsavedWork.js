import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'

import { warnBeforeUnload } from '../platform/unloadWarning'

/**
 * Holds up every way out of a screen while it `isUnsaved`. Then `isAsking` is set until `stay`, `leave` or `discard`
 * is called. Call `release` once the work is saved. `onSettled` hears that it was saved or discarded.
 */
export default function useUnsavedWork(isUnsaved, onSettled) {
  const navigation = useNavigation()
  const [heldAction, setHeldAction] = useState(null)
  const isReleased = useRef(false)

  usePreventRemove(isUnsaved, ({ data }) =>
    isReleased.current ? navigation.dispatch(data.action) : setHeldAction(data.action),
  )
  useEffect(() => (isUnsaved ? warnBeforeUnload() : undefined), [isUnsaved])

  return {
    isAsking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave: () => navigation.dispatch(heldAction),
    discard: () => {
      onSettled()
      navigation.dispatch(heldAction)
    },
    release: () => {
      onSettled()
      isReleased.current = true
    },
  }
}
