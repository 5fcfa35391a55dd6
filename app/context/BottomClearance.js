import { createContext, useContext } from 'react'

import { theme } from '../style/theme'

export const BottomClearance = createContext(theme.space.gutter)

/** The padding that keeps the end of a scrolling list clear of the tab bar or the home bar. */
export function useBottomClearance() {
  return useContext(BottomClearance)
}
