import { useContext, useEffect, useLayoutEffect } from 'react'
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

import { SetOverlayCount } from './SetOverlayCount'
import useCloseWhenLeft from './useCloseWhenLeft'

/** Lies over every screen. Not a native modal, since iOS cannot open one, or a picker, while another is closing. */
export default function Overlay({ label, onClose, children }) {
  const setCount = useContext(SetOverlayCount)
  useCloseWhenLeft(onClose)

  useLayoutEffect(() => {
    // A keyboard left open by the screen would cover the overlay.
    Keyboard.dismiss()
    setCount(count => count + 1)
    return () => setCount(count => count - 1)
  }, [setCount])

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])

  return (
    <Portal>
      <View role='dialog' aria-modal aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  )
}
