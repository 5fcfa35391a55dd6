import { StyleSheet, View } from 'react-native'

import useAnnouncement from '../../hooks/useAnnouncement'
import { theme } from '../../style/theme'
import Button from './Button'
import Icon from './Icon'
import Text from './Text'

/** A line that stays until it is dealt with. `action` is `{label, onPress}`. */
export default function Notice({ icon = 'information-outline', title, message, action, isProblem, style }) {
  useAnnouncement(isProblem && title)

  return (
    <View role={isProblem ? 'alert' : undefined} style={[styles.notice, isProblem && styles.problem, style]}>
      <View style={styles.statement}>
        <Icon name={icon} color='brick' />
        <View style={styles.words}>
          <Text variant='label'>{title}</Text>
          {message ? <Text variant='small'>{message}</Text> : null}
        </View>
      </View>
      {action && <Button title={action.label} kind='white' onPress={action.onPress} />}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: theme.space.md,
    paddingVertical: theme.space.sm,
    paddingLeft: theme.space.md,
    paddingRight: theme.space.sm,
    backgroundColor: theme.colors.cream,
    borderRadius: theme.radius.surface,
  },
  problem: { backgroundColor: theme.colors.blush },
  // A button that would leave it less goes beneath.
  statement: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: '60%', gap: theme.space.md },
  words: { flex: 1, gap: 2, paddingVertical: theme.space.xs },
})
