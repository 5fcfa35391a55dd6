import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import Screen from '../../components/core/Screen'
import PagedList from '../../components/friends/PagedList'
import PersonRow from '../../components/friends/PersonRow'
import useFriendActions from '../../hooks/useFriendActions'
import usePages from '../../hooks/usePages'

function BlockedRow({ person, onChange }) {
  const { unblock, isBusy } = useFriendActions(person)

  return (
    <PersonRow person={person}>
      <Button title='Unblock' kind='cream' isBusy={isBusy} onPress={() => unblock(onChange)} />
    </PersonRow>
  )
}

export default function BlockedPeople() {
  const pages = usePages('/blocks', {})

  return (
    <Screen title='Blocked people' wayOut='back'>
      <PagedList
        pages={pages}
        renderItem={({ item }) => <BlockedRow key={item.id} person={item} onChange={pages.refresh} />}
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
