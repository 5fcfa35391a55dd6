import { createContext, useContext } from 'react'

export const AppContext = createContext(null)

/** The stores that outlive a sign-in: session, toasts, calendar, connectivity, waitingLinks. */
export function useApp() {
  return useContext(AppContext)
}
