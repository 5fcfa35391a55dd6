import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { WHAT_FRIENDS_SEE } from '../../hooks/useFriendActions'
import { theme } from '../../style/theme'
import EmptyState from '../core/EmptyState'
import FailureNotice from '../core/FailureNotice'
import LongList from '../core/LongList'
import Pending from '../core/Pending'
import SectionTitle from '../core/SectionTitle'
import Text from '../core/Text'
import ConnectionRow from './ConnectionRow'
import InviteCard from './InviteCard'

const SECTIONS = [
  { standing: 'incoming', title: 'Waiting for you', note: `Accept, and you will see ${WHAT_FRIENDS_SEE}.` },
  { standing: 'outgoing', title: 'Requests you sent' },
  { standing: 'friend', title: 'Your friends' },
]

function renderRow({ item }) {
  if (!item.standing) return <ConnectionRow person={item} />

  return (
    <View style={styles.heading}>
      <SectionTitle>{`${item.title} · ${item.count}`}</SectionTitle>
      {item.note && (
        <Text variant='small' color='olive'>
          {item.note}
        </Text>
      )}
    </View>
  )
}

/** Waiting requests both ways, then friends. */
export default observer(function ConnectionList() {
  const { friends } = useAccount()
  if (!friends.connections) return <Pending failure={friends.failure} onRetry={friends.refresh} />

  const rows = SECTIONS.flatMap(section => {
    const people = friends.peopleWith(section.standing)
    return people.length > 0 ? [{ ...section, id: section.standing, count: people.length }, ...people] : []
  })

  return (
    <LongList
      data={rows}
      renderItem={renderRow}
      getItemType={row => (row.standing ? 'heading' : 'person')}
      onRefresh={friends.refresh}
      ListHeaderComponent={
        <View style={styles.top}>
          {!friends.failure?.isOffline && <FailureNotice failure={friends.failure} onRetry={friends.refresh} />}
          <InviteCard />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon='account-multiple-outline'
          title='No friends yet'
          message='Search for someone by name, or send an invite. Nothing is shared until you both agree.'
        />
      }
    />
  )
})

const styles = StyleSheet.create({
  top: { gap: theme.space.sm },
  heading: { gap: theme.space.xs, paddingTop: theme.space.lg },
})
