import { useNavigation } from '@react-navigation/native'

import usePages from '../../hooks/usePages'
import useCollectionCards from '../collection/useCollectionCards'
import EmptyState from '../core/EmptyState'
import PagedList from './PagedList'

export default function SharedCollections({ personId }) {
  const navigation = useNavigation()
  const cards = useCollectionCards(id => navigation.navigate('FriendCollection', { id, personId }))
  const pages = usePages(`/users/${personId}/collections`, {})

  return (
    <PagedList
      pages={pages}
      {...cards}
      empty={<EmptyState icon='bookshelf' title='No collections yet' message='Every saved recipe is under Recipes.' />}
    />
  )
}
