import { observer } from 'mobx-react-lite'
import { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import useAttempt from '../../hooks/useAttempt'
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus'
import { theme } from '../../style/theme'
import ReconnectBanner from '../boards/ReconnectBanner'
import Button from '../core/Button'
import SectionTitle from '../core/SectionTitle'
import PagedList from '../friends/PagedList'
import BatchCard from './BatchCard'
import EmptyFeed from './EmptyFeed'
import FeedCard from './FeedCard'
import FirstRecipeCard from './FirstRecipeCard'
import Tonight from './Tonight'

// Any wider, and one card's picture would fill a laptop's screen.
const WIDEST = 460

const renderCard = ({ item }) => (item.isBatch ? <BatchCard card={item} /> : <FeedCard card={item} />)

const typeOf = card => (card.isBatch ? 'batch' : 'recipe')

export default observer(function Feed() {
  const { feed, friends, recipes, boards, sync } = useAccount()
  const { attempt, isBusy } = useAttempt()
  const refresh = useCallback(() => Promise.all([feed.refresh(), friends.refresh()]), [feed, friends])
  const refreshAll = () => Promise.all([refresh(), sync.refresh(), boards.sync()])
  useRefreshOnFocus(refresh)

  const hasFriends = feed.cards.length > 0 || friends.peopleWith('friend').length > 0
  const header = (
    <View style={styles.header}>
      <ReconnectBanner />
      <Tonight />
      {recipes.byId.size === 0 && <FirstRecipeCard />}
      {hasFriends && (
        <View style={styles.heading}>
          <SectionTitle>From your friends</SectionTitle>
          <Button
            title='Refresh'
            icon='refresh'
            kind='plain'
            isBusy={isBusy}
            onPress={() => attempt(refreshAll)}
            style={styles.refresh}
          />
        </View>
      )}
    </View>
  )

  return (
    <PagedList
      testID='feed'
      pages={feed.pages}
      data={feed.cards}
      renderItem={renderCard}
      getItemType={typeOf}
      header={header}
      empty={<EmptyFeed />}
      onRefresh={refreshAll}
      style={styles.feed}
    />
  )
})

const styles = StyleSheet.create({
  feed: { alignSelf: 'center', width: '100%', maxWidth: WIDEST },
  header: { gap: theme.space.sm, paddingTop: theme.space.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -theme.space.sm,
  },
  refresh: { paddingHorizontal: 0 },
})
