import { StyleSheet, useWindowDimensions } from 'react-native'

import { theme } from '../../style/theme'
import CollectionCard from './CollectionCard'

export const CARD_MARGIN = theme.space.md / 2

/** The props that make a long list a grid of collections. */
export default function useCollectionCards(onOpen) {
  const { width } = useWindowDimensions()

  return {
    numColumns: width < theme.size.column ? 2 : 3,
    renderItem: ({ item }) => <CollectionCard collection={item} onPress={() => onOpen(item.id)} style={styles.card} />,
    style: styles.grid,
  }
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -CARD_MARGIN },
  card: { flexGrow: 1, marginHorizontal: CARD_MARGIN, marginTop: theme.space.md },
})
