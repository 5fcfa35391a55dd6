import { useIsFocused } from '@react-navigation/native'
import { Activity, useEffect, useState } from 'react'

import { Wakings } from './Wakings'

/**
 * Rests part of a covered screen, keeping its state; `listRef` is its FlashList, if it is one. In a browser it has no
 * layout, so a recycling list left running would measure every row as 0 high and mount them all. Resting also keeps a
 * tap elsewhere from redrawing it.
 */
export default function WhileFocused({ listRef, children }) {
  const isFocused = useIsFocused()
  const [isAwake, setIsAwake] = useState(isFocused)
  const [shown, setShown] = useState(children)
  const [wakings, setWakings] = useState(0)

  // A resting FlashList reads past the end of data that has shrunk, so it gets none until its effects have run again.
  useEffect(() => {
    if (isFocused === isAwake) return
    // eslint-disable-next-line react-hooks/set-state-in-effect
    setIsAwake(isFocused)
    if (!isFocused) return
    setWakings(count => count + 1)
    // A list that was still scrolling when it was covered last heard that it was at the top.
    listRef?.current?.getScrollableNode()?.dispatchEvent(new Event('scroll'))
  }, [isFocused, isAwake, listRef])
  if (isFocused && isAwake && shown !== children) setShown(children)

  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>
      <Wakings value={wakings}>{shown}</Wakings>
    </Activity>
  )
}
