import { createContext } from 'react'

/** How an overlay tells its host that it has opened or closed. */
export const SetOverlayCount = createContext(null)
