import { createContext, useContext } from 'react'

export const AccountContext = createContext(null)

/** The signed-in user's stores. */
export function useAccount() {
  return useContext(AccountContext)
}
