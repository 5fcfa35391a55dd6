import { useIsFocused } from '@react-navigation/native'
import { Activity, useEffect, useState } from 'react'

/**
 * Rests part of a covered screen, keeping its state. In a browser it has no layout, so a recycling list left running would
 * measure every row as 0 high and mount them all. Resting also keeps a tap elsewhere from redrawing it.
 */
export default function WhileFocused({ children }) {
  const isFocused = useIsFocused()
  const [isAwake, setIsAwake] = useState(isFocused)
  const [shown, setShown] = useState(children)

  // A resting FlashList reads past the end of data that has shrunk, so it gets none until its effects have run again.
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useEffect(() => setIsAwake(isFocused), [isFocused])
  if (isFocused && isAwake && shown !== children) setShown(children)

  return <Activity mode={isFocused ? 'visible' : 'hidden'}>{shown}</Activity>
}
