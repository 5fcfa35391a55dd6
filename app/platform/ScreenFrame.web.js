import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

const isLost = element => element === document.body || element.closest('[inert]') || element.offsetParent === null

/**
 * A screen's outermost view. When the screen is shown and the keyboard's focus has nowhere to be, it goes back to the
 * control that the user left by, or else to the top of the screen.
 */
export default function ScreenFrame({ style, children }) {
  const isShown = useIsFocused()
  const frame = useRef(null)
  const leftBy = useRef(null)

  useEffect(() => {
    if (!isShown) return
    const timer = setTimeout(() => {
      for (const place of [leftBy.current, frame.current]) {
        if (isLost(document.activeElement)) place?.focus({ preventScroll: true })
      }
    })
    return () => clearTimeout(timer)
  }, [isShown])

  function remember({ target }) {
    // Focusing a field again would raise a phone's keyboard.
    if (frame.current?.contains(target)) leftBy.current = target.matches('input, textarea') ? null : target
  }

  return (
    // A browser keeps the other tabs beneath this one, where the Tab key would find them.
    <View ref={frame} inert={!isShown} tabIndex={-1} onFocus={remember} style={[style, styles.frame]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { outlineStyle: 'none' },
})
