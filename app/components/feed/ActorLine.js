import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import moment from 'moment'
import { StyleSheet, View } from 'react-native'

import { useApp } from '../../context/AppContext'
import { theme } from '../../style/theme'
import Avatar from '../core/Avatar'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

const MINUTE_MS = 60_000

const timeSince = (instant, now) => (now - new Date(instant) < MINUTE_MS ? 'Just now' : moment(instant).from(now))

/** Whose card this is, since when, and their `deeds` in words. It opens their profile. */
export default observer(function ActorLine({ card: { actor, events }, deeds }) {
  const { calendar } = useApp()
  const navigation = useNavigation()

  return (
    <Touchable role='link' onPress={() => navigation.navigate('FriendProfile', { id: actor.id })} style={styles.line}>
      <Avatar person={actor} size={36} style={styles.face} />
      <View style={styles.words}>
        <View style={styles.byline}>
          <Text variant='label' color='brick' numberOfLines={1} style={styles.name}>
            {actor.displayName}
          </Text>
          <Text variant='small' color='olive'>
            {timeSince(events[0].createdAt, calendar.now)}
          </Text>
        </View>
        {deeds && <Text variant='small'>{deeds}</Text>}
      </View>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  face: { alignSelf: 'flex-start', marginTop: theme.space.xs, borderWidth: 1.5, borderColor: theme.colors.white },
  // A right-to-left name also stays beside its face.
  name: { flexShrink: 1, textAlign: 'left' },
  byline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.sm },
  words: { flex: 1 },
})
