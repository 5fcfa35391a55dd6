import { Text as NativeText, StyleSheet } from 'react-native'

import { theme } from '../../style/theme'

/** `variant` names one of the theme's type styles and `color` one of its colours. `level` makes it a heading. */
export default function Text({ variant = 'body', color = 'ink', bold, centred, level, style, ...props }) {
  return (
    <NativeText
      role={level ? 'heading' : undefined}
      aria-level={level}
      style={[
        theme.type[variant],
        { color: theme.colors[color] },
        bold && styles.bold,
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  bold: { fontFamily: theme.fonts.sansBold },
  centred: { textAlign: 'center' },
})
