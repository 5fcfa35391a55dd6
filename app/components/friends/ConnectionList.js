import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { WHAT_FRIENDS_SEE } from '../../hooks/useFriendActions'
import useLiveRefresh from '../../hooks/useLiveRefresh'
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus'
import { theme } from '../../style/theme'
import EmptyState from '../core/EmptyState'
import LongList from '../core/LongList'
import Pending from '../core/Pending'
import RefreshFailure from '../core/RefreshFailure'
import SectionTitle from '../core/SectionTitle'
import Text from '../core/Text'
import ConnectionRow from './ConnectionRow'
import InviteCard from './InviteCard'
import { mutualFriendsText } from './standingText'

const HEADINGS = {
  incoming: { title: 'Waiting for you', note: `Accept, and you will see ${WHAT_FRIENDS_SEE}.` },
  outgoing: { title: 'Requests you sent' },
  friend: { title: 'Your friends' },
}

function Heading({ title, note, count }) {
  return (
    <View style={styles.heading}>
      <SectionTitle>{`${title} · ${count}`}</SectionTitle>
      {note && (
        <Text variant='small' color='olive'>
          {note}
        </Text>
      )}
    </View>
  )
}

function renderRow({ item, index }) {
  if (item.type === 'invite') return <InviteCard style={index > 0 && styles.invite} />
  if (item.type === 'heading') return <Heading {...item} />
  return <ConnectionRow person={item.person} detail={item.detail} />
}

function rowsOf(friends, standing) {
  const people = friends.peopleWith(standing).map(person => {
    const { mutualFriends } = friends.byPerson.get(person.id)
    const detail = standing === 'incoming' && mutualFriends !== undefined && mutualFriendsText(mutualFriends)
    return { type: 'person', id: person.id, person, detail }
  })
  const heading = { type: 'heading', id: standing, count: people.length, ...HEADINGS[standing] }
  return people.length > 0 ? [heading, ...people] : []
}

/** The requests that wait for an answer come first, since Home's badge leads here. Then invites, and everyone else. */
export default observer(function ConnectionList() {
  const { friends } = useAccount()
  const { connections, failure, invites } = friends
  useRefreshOnFocus(invites.open.refresh)
  useLiveRefresh(invites.open.refresh)
  if (!connections) return <Pending failure={failure} onRetry={friends.refresh} />

  const invite = { type: 'invite', id: 'invite' }
  return (
    <LongList
      data={[...rowsOf(friends, 'incoming'), invite, ...rowsOf(friends, 'outgoing'), ...rowsOf(friends, 'friend')]}
      renderItem={renderRow}
      getItemType={row => row.type}
      onRefresh={() => Promise.all([friends.refresh(), invites.open.refresh()])}
      ListHeaderComponent={<RefreshFailure failure={failure} onRetry={friends.refresh} />}
      ListFooterComponent={
        connections.length === 0 ? (
          <EmptyState
            icon='account-multiple-outline'
            title='No friends yet'
            message='Search for someone by name, or send an invite. Nothing is shared until you both agree.'
          />
        ) : null
      }
    />
  )
})

const styles = StyleSheet.create({
  heading: { gap: theme.space.xs, paddingTop: theme.space.gutter },
  invite: { marginTop: theme.space.gutter },
})
