import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'

import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import Pending from '../../components/core/Pending'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import InviteOffer from '../../components/friends/InviteOffer'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus'
import useRemote from '../../hooks/useRemote'
import { invitePath } from '../../store/InviteStore'

export default observer(function Invite({ navigation, route }) {
  const { token } = route.params
  const { friends } = useAccount()
  const { waitingLinks } = useApp()
  const { data, failure, reload } = useRemote(invitePath(token))
  const inviter = data?.inviter
  const standing = inviter && friends.standingWith(inviter)
  // Once Accept is tapped the offer stays, or the screen would say "already friends" on its way out.
  const [hasAnswered, setHasAnswered] = useState(false)
  useRefreshOnFocus(friends.refresh)

  // An invite that arrives offline waits, across restarts, until it has been read.
  useEffect(() => {
    const link = { name: 'Invite', params: { token } }
    if (data || failure?.isRefusal) waitingLinks.drop(link)
    else if (failure?.isOffline) waitingLinks.hold(link)
  }, [data, failure, token, waitingLinks])

  function content() {
    const toFriends = <Button title='Go to Friends' kind='olive' onPress={() => navigation.popTo('Friends')} />
    if (failure?.isRefusal) {
      return (
        <EmptyState icon='link-variant-off' title="This invite doesn't work" message={failure.message}>
          {toFriends}
        </EmptyState>
      )
    }
    if (!inviter) return <Pending failure={failure} onRetry={reload} />
    if (!friends.connections && !friends.failure) return <Pending />
    if (standing === 'self') {
      return (
        <EmptyState
          icon='account-outline'
          title='This is your own invite'
          message='It still works. Send it to a friend.'
        >
          {toFriends}
        </EmptyState>
      )
    }
    if (standing === 'friend' && !hasAnswered) {
      return (
        <EmptyState
          icon='account-heart-outline'
          title='You are already friends'
          message={`There is no need to accept this invite from ${inviter.displayName}.`}
        >
          <Button
            title='See their profile'
            kind='olive'
            onPress={() => navigation.replace('FriendProfile', { id: inviter.id })}
          />
        </EmptyState>
      )
    }
    return <InviteOffer inviter={inviter} token={token} onAnswer={() => setHasAnswered(true)} />
  }

  return (
    <Screen title='Invite' wayOut='close'>
      <ScrollBody>{content()}</ScrollBody>
    </Screen>
  )
})
