import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import LongList from '../core/LongList'
import NoMatches from '../recipe/NoMatches'
import CollectionCard from './CollectionCard'
import CollectionNameSheet from './CollectionNameSheet'

const HALF_GAP = theme.space.md / 2

export default observer(function CollectionGrid({ query }) {
  const { collections, sync, boards } = useAccount()
  const navigation = useNavigation()
  const { width } = useWindowDimensions()
  const [isNaming, setIsNaming] = useState(false)
  const hasAny = collections.all.length > 0
  const newCollection = { title: 'New collection', icon: 'plus', onPress: () => setIsNaming(true) }

  const empty = hasAny ? (
    <NoMatches query={query} />
  ) : (
    <EmptyState
      icon='bookshelf'
      title='No collections yet'
      message='Gather recipes by occasion, season or mood. Your friends can browse them too.'
    >
      <Button {...newCollection} />
    </EmptyState>
  )

  return (
    <>
      <LongList
        data={collections.search(query)}
        numColumns={width < theme.size.column ? 2 : 3}
        renderItem={({ item }) => (
          <CollectionCard
            collection={item}
            onPress={() => navigation.navigate('Collection', { id: item.id })}
            style={styles.card}
          />
        )}
        ListHeaderComponent={hasAny ? <Button {...newCollection} kind='cream' style={styles.create} /> : null}
        ListEmptyComponent={empty}
        onRefresh={() => Promise.all([boards.sync(), sync.refresh()])}
        style={styles.grid}
      />
      {isNaming && <CollectionNameSheet onNamed={collections.create} onClose={() => setIsNaming(false)} />}
    </>
  )
})

const styles = StyleSheet.create({
  grid: { marginHorizontal: -HALF_GAP },
  card: { flexGrow: 1, margin: HALF_GAP },
  create: { margin: HALF_GAP, marginTop: theme.space.md },
})
