import { StyleSheet, View } from 'react-native'

import { column, theme } from '../../style/theme'
import Avatar from '../core/Avatar'
import Text from '../core/Text'

const FACE = 64

export default function ProfileBand({ person, detail }) {
  return (
    <View style={styles.band}>
      <View style={[column, styles.row]}>
        <Avatar person={person} size={FACE} style={styles.face} />
        <View style={styles.words}>
          <Text variant='title' level={1} numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.name}>
            {person.displayName}
          </Text>
          {detail ? (
            <Text variant='small' color='olive' maxFontSizeMultiplier={1.5}>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  band: { backgroundColor: theme.colors.cream },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingHorizontal: theme.space.gutter,
    paddingTop: theme.space.xs,
    paddingBottom: theme.space.md,
  },
  face: { borderWidth: 2, borderColor: theme.colors.white },
  name: { textAlign: 'left' },
  words: { flex: 1 },
})
