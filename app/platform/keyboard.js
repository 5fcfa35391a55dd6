import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'

/** A browser takes any scroll for a drag, so a search that moved its list would lose the focus in mid-word. */
export const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag'

/** How much of the screen's foot the keyboard covers. In a browser it is always 0. */
export function useKeyboardHeight() {
  const [height, setHeight] = useState(0)

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ]
    return () => subscriptions.forEach(subscription => subscription.remove())
  }, [])

  return height
}
