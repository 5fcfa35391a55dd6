import { memo } from 'react'

import CollectionGrid from '../collection/CollectionGrid'
import TopTabs from '../core/TopTabs'
import AllRecipes from './AllRecipes'
import FavouriteRecipes from './FavouriteRecipes'

/** Memoised, so that a key shows in the search box before any of this is drawn again. */
export default memo(function RecipeTabs({ query, pausedQuery }) {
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

  return <TopTabs tabs={tabs} />
})
