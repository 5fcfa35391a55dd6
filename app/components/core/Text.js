import { Text as NativeText, StyleSheet } from 'react-native'

import { theme } from '../../style/theme'

/** `variant` names one of the theme's type styles and `color` one of its colours. `level` makes it a heading. */
export default function Text({ variant = 'body', color = 'ink', bold, centred, level, style, ...props }) {
  return (
    <NativeText
      role={level ? 'heading' : undefined}
      aria-level={level}
      style={[variants[variant], inks[color], bold && styles.bold, centred && styles.centred, style]}
      {...props}
    />
  )
}

// Registered once, these become class names in a browser, where inline styles are worked out on every draw.
const variants = StyleSheet.create({ ...theme.type })
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(theme.colors).map(([name, color]) => [name, { color }])),
)

const styles = StyleSheet.create({
  bold: { fontFamily: theme.fonts.sansBold },
  centred: { textAlign: 'center' },
})
