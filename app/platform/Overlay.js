import { useEffect } from 'react'
import { BackHandler, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

/** Lies over every screen. Not a native modal, since iOS cannot open one, or a picker, while another is closing. */
export default function Overlay({ label, onClose, children }) {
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
