import { createContext } from 'react'

/**
 * How often a resting part of a screen has woken. Resting ends an observer's subscriptions, and only being drawn again
 * renews them, so the hooks that hand out the stores read this.
 */
export const Wakings = createContext(0)
