import { useIsFocused } from '@react-navigation/native'
import { Activity } from 'react'

/**
 * Rests part of a covered screen, keeping its state. In a browser it has no layout, so a recycling list left running would
 * measure every row as 0 high and mount them all. Resting also keeps a tap elsewhere from redrawing it.
 */
export default function WhileFocused({ children }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>
}
