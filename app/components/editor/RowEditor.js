import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Button from '../core/Button'
import IconButton from '../core/IconButton'

/** The card that a row opens into: its fields, and the buttons that move it, remove it and close the card. */
export default function RowEditor({ ref, isFirst, isLast, onMove, onRemove, onClose, children }) {
  return (
    <View ref={ref} style={styles.card}>
      {children}
      <View style={styles.tools}>
        <IconButton icon='arrow-up' label='Move up' disabled={isFirst} onPress={() => onMove(-1)} />
        <IconButton icon='arrow-down' label='Move down' disabled={isLast} onPress={() => onMove(1)} />
        <IconButton icon='trash-can-outline' label='Remove' onPress={onRemove} />
        <Button title='Done' kind='olive' onPress={onClose} style={styles.done} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: theme.space.sm,
    marginVertical: theme.space.xs,
    padding: theme.space.md,
    backgroundColor: theme.colors.cream,
    borderRadius: theme.radius.surface,
  },
  tools: { flexDirection: 'row', alignItems: 'center' },
  done: { marginLeft: 'auto', paddingHorizontal: theme.space.lg },
})
