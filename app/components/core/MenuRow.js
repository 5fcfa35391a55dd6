import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

/** One choice in a sheet or a settings list. The children sit at its end. */
export default function MenuRow({ icon, label, detail, isDanger, children, ...props }) {
  return (
    <Touchable style={styles.row} {...props}>
      {icon && <Icon name={icon} color={isDanger ? 'error' : 'brick'} size={22} />}
      <View style={styles.words}>
        <Text color={isDanger ? 'error' : 'ink'}>{label}</Text>
        {detail ? (
          <Text variant='small' color='olive'>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: 52,
    paddingVertical: theme.space.sm,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.cream,
  },
  words: { flex: 1 },
})
