import { useId } from 'react'
import { Pressable, StyleSheet } from 'react-native'

import { isSecondTap } from '../../platform/doubleTap'
import { keysFor } from '../../platform/keyPresses'
import { theme } from '../../style/theme'

let lastPressedId

/**
 * Anything that can be tapped: large enough for a thumb, and it shows the press. `changesWhenTapped` is for a control
 * that its own tap turns into another, as Save becomes Saved.
 */
export default function Touchable({ role = 'button', changesWhenTapped, disabled, style, onPress, ...props }) {
  const id = useId()

  // The second half of a double tap was not meant for whatever the first half brought under the finger.
  function press(event) {
    const isStray = isSecondTap(event) && (changesWhenTapped || lastPressedId !== id)
    lastPressedId = id
    if (!isStray) onPress?.(event)
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onKeyDown={keysFor(role, !disabled && onPress)}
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
