import { observer } from 'mobx-react-lite'

import EmptyState from '../../components/core/EmptyState'
import Pending from '../../components/core/Pending'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import ConnectionButtons from '../../components/friends/ConnectionButtons'
import PersonMenu from '../../components/friends/PersonMenu'
import ProfileBand from '../../components/friends/ProfileBand'
import ProfileTabs from '../../components/friends/ProfileTabs'
import standingText from '../../components/friends/standingText'
import { useAccount } from '../../context/AccountContext'
import { WHAT_FRIENDS_SEE } from '../../hooks/useFriendActions'
import useProfile from '../../hooks/useProfile'

export default observer(function FriendProfile({ navigation, route }) {
  const { me } = useAccount()
  const { person, standing, failure, reload } = useProfile(route.params.id)

  if (!person) {
    return (
      <Screen title='Profile' wayOut='back'>
        <Pending failure={failure} onRetry={reload} />
      </Screen>
    )
  }

  if (standing === 'self') {
    return (
      <Screen
        title='What friends see'
        wayOut='back'
        band={<ProfileBand person={me} detail='Only your friends can see this' />}
      >
        <ProfileTabs person={me} isPlanVisible={me.planVisibility === 'friends'} />
      </Screen>
    )
  }

  return (
    <Screen
      wayOut='back'
      actions={<PersonMenu person={person} onBlocked={() => navigation.popTo('Friends')} />}
      band={<ProfileBand person={person} detail={standingText(standing, person.mutualFriends)} />}
    >
      {standing === 'friend' ? (
        <ProfileTabs person={person} isPlanVisible={person.planVisible} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon='account-lock-outline'
            title='Shared with friends only'
            message={`Once you are friends, you will see ${WHAT_FRIENDS_SEE}.`}
          >
            <ConnectionButtons person={person} />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  )
})
