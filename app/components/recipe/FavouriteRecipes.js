import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import EmptyState from '../core/EmptyState'
import NoMatches from './NoMatches'
import RecipeList from './RecipeList'

const NO_FAVOURITES = (
  <EmptyState
    icon='heart-outline'
    title='No favourites yet'
    message='Open a recipe and tap its heart. Friends see your favourites, and Plan my week picks from them.'
  />
)

export default observer(function FavouriteRecipes({ query }) {
  const { recipes } = useAccount()

  return (
    <RecipeList
      query={query}
      recipes={recipes.search(query, recipes.favourites)}
      empty={recipes.favourites.length > 0 ? <NoMatches query={query} /> : NO_FAVOURITES}
    />
  )
})
