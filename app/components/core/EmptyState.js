import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Icon from './Icon'
import Text from './Text'

/** Says why there is nothing to show. The children are the buttons for the next step. */
export default function EmptyState({ icon, title, message, children }) {
  return (
    // With no button to reach, a keyboard could not scroll it in large text.
    <View tabIndex={children ? undefined : 0} style={styles.state}>
      <View style={styles.plate}>
        <Icon name={icon} color='brick' size={32} />
      </View>
      <Text variant='title' level={2} centred>
        {title}
      </Text>
      <Text color='olive' centred style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: theme.space.sm, paddingHorizontal: theme.space.lg, paddingVertical: 40 },
  plate: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: theme.space.sm,
    backgroundColor: theme.colors.white,
    borderWidth: 8,
    borderColor: theme.colors.cream,
    borderRadius: theme.radius.round,
  },
  message: { maxWidth: 340 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: theme.space.sm,
    marginTop: theme.space.md,
  },
})
