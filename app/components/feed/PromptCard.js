import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Button from '../core/Button'
import Text from '../core/Text'

/** A first step for a new account. `buttons` are Button's props, and `ground` names one of the theme's colours. */
export default function PromptCard({ title, message, ground, buttons }) {
  return (
    <View style={[styles.card, { backgroundColor: theme.colors[ground] }]}>
      <Text variant='title' level={2}>
        {title}
      </Text>
      <Text>{message}</Text>
      <View style={styles.buttons}>
        {buttons.map(button => (
          <Button key={button.title} {...button} style={styles.button} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: theme.space.xs,
    marginBottom: theme.space.md,
    padding: theme.space.gutter,
    borderRadius: theme.radius.card,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm, marginTop: theme.space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
})
