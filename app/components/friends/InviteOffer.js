import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import useFriendActions, { WHAT_FRIENDS_SEE } from '../../hooks/useFriendActions'
import { theme } from '../../style/theme'
import Avatar from '../core/Avatar'
import Button from '../core/Button'
import Text from '../core/Text'
import OpenInAppLink from './OpenInAppLink'

const FACE = 96

/** Who sent an open invite, and the one tap that accepts it. */
export default observer(function InviteOffer({ inviter, token, onAnswer }) {
  const { me } = useAccount()
  const navigation = useNavigation()
  const { acceptInvite, isBusy } = useFriendActions(inviter)
  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' })

  function accept() {
    onAnswer()
    acceptInvite(token, goHome)
  }

  return (
    <View style={styles.offer}>
      <View style={styles.faces}>
        <Avatar person={inviter} size={FACE} style={styles.face} />
        <Avatar person={me} size={FACE} style={styles.face} />
      </View>
      <Text variant='display' level={2} centred>
        {inviter.displayName} invited you
      </Text>
      <Text color='olive' centred style={styles.terms}>
        Accept, and you will see {WHAT_FRIENDS_SEE}.
      </Text>
      <Button title='Accept' isBusy={isBusy} onPress={accept} />
      <Button title='Not now' kind='cream' onPress={goHome} />
      <OpenInAppLink token={token} />
    </View>
  )
})

const styles = StyleSheet.create({
  offer: { alignSelf: 'center', width: '100%', maxWidth: 360, gap: theme.space.sm, paddingTop: theme.space.xl },
  faces: { flexDirection: 'row', justifyContent: 'center', marginBottom: theme.space.sm },
  face: { marginHorizontal: -theme.space.sm, borderWidth: 4, borderColor: theme.colors.page },
  terms: { marginBottom: theme.space.gutter },
})
