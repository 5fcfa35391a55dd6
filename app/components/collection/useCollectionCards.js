import { StyleSheet } from 'react-native'

import useWidthForText from '../../hooks/useWidthForText'
import { theme } from '../../style/theme'
import CollectionCard from './CollectionCard'

export const CARD_MARGIN = theme.space.md / 2

const NARROWEST_FOR_EACH_COLUMN = [0, 260, theme.size.column]

/** The props that make a long list a grid of collections. */
export default function useCollectionCards(onOpen) {
  const width = useWidthForText()

  return {
    numColumns: NARROWEST_FOR_EACH_COLUMN.filter(narrowest => width >= narrowest).length,
    renderItem: ({ item }) => <CollectionCard collection={item} onPress={() => onOpen(item.id)} style={styles.card} />,
    style: styles.grid,
  }
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -CARD_MARGIN },
  card: { flexGrow: 1, marginHorizontal: CARD_MARGIN, marginTop: theme.space.md },
})
