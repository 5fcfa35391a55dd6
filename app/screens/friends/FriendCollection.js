import Screen from '../../components/core/Screen'
import SharedRecipes from '../../components/friends/SharedRecipes'
import useRemote from '../../hooks/useRemote'

const EMPTY = { icon: 'bookshelf', title: 'Nothing in here yet', message: 'Go back to see the other collections.' }

export default function FriendCollection({ route }) {
  const { id, personId } = route.params
  const { data } = useRemote(`/users/${personId}/collections`)
  const name = data?.items.find(collection => collection.id === id)?.name

  return (
    <Screen title={name ?? 'Collection'} wayOut='back'>
      <SharedRecipes
        personId={personId}
        filter={{ collectionId: id }}
        searchLabel='Search this collection'
        empty={EMPTY}
      />
    </Screen>
  )
}
