import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import useRefreshRecipes from '../../hooks/useRefreshRecipes'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import LongList from '../core/LongList'
import NoMatches from '../recipe/NoMatches'
import CollectionNameSheet from './CollectionNameSheet'
import useCollectionCards, { CARD_MARGIN } from './useCollectionCards'

export default observer(function CollectionGrid({ query }) {
  const { collections } = useAccount()
  const refresh = useRefreshRecipes()
  const navigation = useNavigation()
  const cards = useCollectionCards(id => navigation.navigate('Collection', { id }))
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
        {...cards}
        ListHeaderComponent={hasAny ? <Button {...newCollection} kind='cream' style={styles.create} /> : null}
        ListEmptyComponent={empty}
        onRefresh={refresh}
      />
      {isNaming && <CollectionNameSheet onNamed={collections.create} onClose={() => setIsNaming(false)} />}
    </>
  )
})

const styles = StyleSheet.create({
  create: { marginHorizontal: CARD_MARGIN, marginTop: theme.space.md },
})
