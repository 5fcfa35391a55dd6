import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import Screen from '../../components/core/Screen'
import PagedList from '../../components/friends/PagedList'
import PersonRow from '../../components/friends/PersonRow'
import { useAccount } from '../../context/AccountContext'
import useFriendActions from '../../hooks/useFriendActions'
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus'

function BlockedRow({ person }) {
  const { unblock, isBusy } = useFriendActions(person)

  return (
    <PersonRow person={person}>
      <Button title='Unblock' kind='cream' isBusy={isBusy} onPress={unblock} />
    </PersonRow>
  )
}

export default function BlockedPeople() {
  const { blocked } = useAccount().friends
  useRefreshOnFocus(blocked.refresh)

  return (
    <Screen title='Blocked people' wayOut='back'>
      <PagedList
        pages={blocked}
        renderItem={({ item }) => <BlockedRow key={item.id} person={item} />}
        empty={
          <EmptyState
            icon='cancel'
            title='Nobody is blocked'
            message="You can block someone from the menu on their profile. You won't find each other after that."
          />
        }
      />
    </Screen>
  )
}
