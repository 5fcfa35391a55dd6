import { useDeferredValue } from 'react'
import { StyleSheet } from 'react-native'

import ReconnectBanner from '../../components/boards/ReconnectBanner'
import CollectionGrid from '../../components/collection/CollectionGrid'
import Screen from '../../components/core/Screen'
import SearchBox from '../../components/core/SearchBox'
import TopTabs from '../../components/core/TopTabs'
import WhenLoaded from '../../components/core/WhenLoaded'
import AllRecipes from '../../components/recipe/AllRecipes'
import FavouriteRecipes from '../../components/recipe/FavouriteRecipes'
import useSearchText from '../../hooks/useSearchText'
import { theme } from '../../style/theme'

export default function Recipes() {
  const { box, query: pausedQuery } = useSearchText()
  // Typing never waits for the lists.
  const query = useDeferredValue(box.value.trim())

  const tabs = [
    {
      key: 'all',
      title: 'All',
      icon: 'book-open-page-variant-outline',
      content: <AllRecipes query={query} pausedQuery={pausedQuery} />,
    },
    { key: 'collections', title: 'Collections', icon: 'bookshelf', content: <CollectionGrid query={query} /> },
    { key: 'favourites', title: 'Favourites', icon: 'heart-outline', content: <FavouriteRecipes query={query} /> },
  ]

  return (
    <Screen title='Recipes'>
      <WhenLoaded>
        <ReconnectBanner style={styles.aboveTabs} />
        <SearchBox label='Search by title or ingredient' {...box} style={styles.aboveTabs} />
        <TopTabs tabs={tabs} />
      </WhenLoaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  aboveTabs: { marginHorizontal: theme.space.gutter, marginTop: theme.space.md },
})
