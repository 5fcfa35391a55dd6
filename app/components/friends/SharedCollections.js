import { useNavigation } from '@react-navigation/native'
import { StyleSheet, useWindowDimensions } from 'react-native'

import usePages from '../../hooks/usePages'
import { theme } from '../../style/theme'
import CollectionCard from '../collection/CollectionCard'
import EmptyState from '../core/EmptyState'
import PagedList from './PagedList'

const HALF_GAP = theme.space.md / 2

export default function SharedCollections({ personId }) {
  const navigation = useNavigation()
  const { width } = useWindowDimensions()
  const pages = usePages(`/users/${personId}/collections`, {})

  return (
    <PagedList
      pages={pages}
      numColumns={width < theme.size.column ? 2 : 3}
      renderItem={({ item }) => (
        <CollectionCard
          collection={item}
          onPress={() => navigation.navigate('FriendCollection', { id: item.id, personId })}
          style={styles.card}
        />
      )}
      style={styles.grid}
      empty={<EmptyState icon='bookshelf' title='No collections yet' message='Every saved recipe is under Recipes.' />}
    />
  )
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -HALF_GAP },
  card: { flexGrow: 1, marginHorizontal: HALF_GAP, marginTop: theme.space.md },
})
