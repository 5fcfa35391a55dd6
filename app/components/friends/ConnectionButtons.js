import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import useFriendActions from '../../hooks/useFriendActions'
import { theme } from '../../style/theme'
import Button from '../core/Button'

/** The next step with someone who is not yet a friend: ask, take the request back, or answer theirs. */
export default observer(function ConnectionButtons({ person }) {
  const { friends } = useAccount()
  const { isBusy, request, cancel, accept, decline } = useFriendActions(person)
  const standing = friends.standingWith(person)

  if (standing === 'stranger') {
    return (
      <Button changesWhenTapped title='Add friend' kind='olive' isBusy={isBusy} onPress={request} style={styles.lone} />
    )
  }
  if (standing === 'outgoing') {
    return <Button changesWhenTapped title='Cancel request' kind='cream' isBusy={isBusy} onPress={cancel} />
  }
  return (
    standing === 'incoming' && (
      <View aria-busy={isBusy} style={styles.answers}>
        <Button title='Accept' disabled={isBusy} onPress={accept} />
        <Button title='Decline' kind='cream' disabled={isBusy} onPress={decline} />
      </View>
    )
  )
})

const styles = StyleSheet.create({
  lone: { minWidth: 105 },
  answers: { flexDirection: 'row', gap: theme.space.sm },
})
