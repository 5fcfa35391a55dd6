import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Avatar from './Avatar'

const MOST_SHOWN = 4

/** Overlapping faces. They are ornament: name the people in the text beside them. */
export default function AvatarGroup({ people, size = 28 }) {
  return (
    <View style={styles.group}>
      {people.slice(0, MOST_SHOWN).map((person, index) => (
        <Avatar key={person.id} person={person} size={size} style={[styles.face, index > 0 && styles.overlap]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  face: { borderWidth: 1.5, borderColor: theme.colors.white },
  overlap: { marginLeft: -theme.space.sm },
})
