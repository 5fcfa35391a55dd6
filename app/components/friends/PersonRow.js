import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Avatar from '../core/Avatar'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** Someone in a list, who opens with `onPress` if it is given. The children are buttons, and drop below if cramped. */
export default function PersonRow({ person, detail, onPress, children }) {
  const Face = onPress ? Touchable : View

  return (
    <View testID='person-row' style={styles.row}>
      <Face role={onPress && 'link'} onPress={onPress} style={styles.person}>
        <Avatar person={person} />
        <View style={styles.words}>
          <Text variant='name' style={styles.name}>
            {person.displayName}
          </Text>
          {detail ? (
            <Text variant='small' color='olive'>
              {detail}
            </Text>
          ) : null}
        </View>
      </Face>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: theme.space.sm,
    paddingVertical: theme.space.md,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.cream,
  },
  person: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: 160, gap: theme.space.md },
  name: { textAlign: 'left' },
  words: { flex: 1 },
})
