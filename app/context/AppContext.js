import { createContext, useContext } from 'react'

import { Wakings } from '../platform/Wakings'

export const AppContext = createContext(null)

/** The stores that outlive a sign-in: session, toasts, calendar, connectivity, waitingLinks. */
export function useApp() {
  useContext(Wakings)
  return useContext(AppContext)
}
