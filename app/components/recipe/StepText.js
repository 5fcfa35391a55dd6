import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Text from '../core/Text'

export default function StepText({ number, text, isLarge, textProps, style }) {
  const variant = isLarge ? 'large' : 'body'
  const { lineHeight } = theme.type[variant]

  return (
    <View style={[styles.step, style]}>
      <Text variant={isLarge ? 'title' : 'name'} color='brick' style={{ lineHeight, minWidth: lineHeight * 0.8 }}>
        {number}
      </Text>
      <Text variant={variant} {...textProps} style={[styles.words, textProps?.style]}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: theme.space.sm },
  words: { flex: 1 },
})
