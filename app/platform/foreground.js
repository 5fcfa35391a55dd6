import { AppState } from 'react-native'

export const isInForeground = () => AppState.currentState === 'active'

/** Calls the listener whenever the user comes back to the app. Returns a function that stops it. */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', state => state === 'active' && listener())
  return () => subscription?.remove()
}
