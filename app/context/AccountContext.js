import { createContext, useContext } from 'react'

import { Wakings } from '../platform/Wakings'

export const AccountContext = createContext(null)

/** The signed-in user's stores. */
export function useAccount() {
  useContext(Wakings)
  return useContext(AccountContext)
}
