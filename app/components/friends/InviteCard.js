import { observer } from 'mobx-react-lite'
import moment from 'moment'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { countOf } from '../../../domain/text'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useAttempt from '../../hooks/useAttempt'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import Text from '../core/Text'
import InviteButton from './InviteButton'

function OpenInvite({ invite }) {
  const { friends } = useAccount()
  const { invites } = friends
  const { toasts } = useApp()
  const { attempt } = useAttempt()

  async function revoke() {
    // A refusal means that someone has just used it, and is now a friend.
    await invites.revoke(invite.id).finally(friends.refresh)
    toasts.show({ icon: 'link-variant-off', message: 'Invite revoked. Its link no longer works.' })
  }

  return (
    <View testID='open-invite' style={styles.invite}>
      <View style={styles.words}>
        <Text variant='label'>Made {moment(invite.createdAt).format('ddd D MMM, HH:mm')}</Text>
        <Text variant='small' color='olive'>
          Works until {moment(invite.expiresAt).format('ddd D MMM')}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button title='Show' kind='plain' onPress={() => attempt(() => invites.show(invite.id))} />
        <Button title='Revoke' kind='plain' onPress={() => attempt(revoke)} />
      </View>
    </View>
  )
}

/** Makes an invite, and lists those that nobody has used yet. */
export default observer(function InviteCard({ style }) {
  const { invites } = useAccount().friends
  const [isUnfolded, setIsUnfolded] = useState(false)
  const open = invites.open.items ?? []

  return (
    <View style={[styles.card, style]}>
      <Text variant='small' color='olive'>
        Is your friend new to Tablemates, or next to you? A link or a QR code connects you in one tap.
      </Text>
      <View style={styles.buttons}>
        <InviteButton />
        {open.length > 0 && (
          <Button
            title={countOf(open.length, 'open invite')}
            kind='plain'
            icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
            aria-expanded={isUnfolded}
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        )}
      </View>
      {isUnfolded && open.map(invite => <OpenInvite key={invite.id} invite={invite} />)}
    </View>
  )
})

const styles = StyleSheet.create({
  card: {
    gap: theme.space.sm,
    padding: theme.space.md,
    backgroundColor: theme.colors.white,
    borderWidth: 1,
    borderColor: theme.colors.divider,
    borderRadius: theme.radius.surface,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  invite: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingTop: theme.space.sm,
    borderTopWidth: 1,
    borderTopColor: theme.colors.cream,
  },
  words: { flexGrow: 1, flexShrink: 1 },
})
