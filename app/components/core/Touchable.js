import { Pressable, StyleSheet } from 'react-native'

import { theme } from '../../style/theme'

/** Anything that can be tapped: large enough for a thumb, and it shows the press. */
export default function Touchable({ role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: theme.size.target, minHeight: theme.size.target },
  pressed: { opacity: theme.opacity.pressed },
  disabled: { opacity: theme.opacity.disabled },
})
