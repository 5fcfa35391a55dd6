import { useId } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import { isSecondTap } from '../../platform/doubleTap'
import { pressByKey } from '../../platform/keyPresses'
import { theme } from '../../style/theme'

let lastPressedId

/** Anything that can be tapped: large enough for a thumb, and it shows the press. */
export default function Touchable({ role = 'button', disabled, style, onPress, ...props }) {
  const id = useId()

  // The second half of a double tap was not meant for whatever the first half brought under the finger.
  function press(event) {
    const isStray = isSecondTap(event) && lastPressedId !== id
    lastPressedId = id
    if (!isStray) onPress?.(event)
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onKeyDown={pressByKey(role, !disabled && onPress)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={press}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: theme.size.target, minHeight: theme.size.target },
  pressed: { opacity: theme.opacity.pressed },
  disabled: { opacity: theme.opacity.disabled },
})
