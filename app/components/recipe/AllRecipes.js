import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import useRemote from '../../hooks/useRemote'
import EmptyState from '../core/EmptyState'
import Spinner from '../core/Spinner'
import AddRecipeButtons from './AddRecipeButtons'
import NoMatches from './NoMatches'
import RecipeList from './RecipeList'

const NO_RECIPES = (
  <EmptyState
    icon='book-open-page-variant-outline'
    title='No recipes yet'
    message='Save one from any website, or write down one of your own.'
  >
    <AddRecipeButtons />
  </EmptyState>
)

/** The user's matches follow every key. Friends' come from the server, so they follow `pausedQuery`. */
export default observer(function AllRecipes({ query, pausedQuery }) {
  const { recipes } = useAccount()
  const friends = useRemote(pausedQuery ? '/friends/recipes' : null, { q: pausedQuery })
  const isTyping = query !== pausedQuery
  const isAsking = isTyping || friends.isLoading
  const noMatches = isAsking ? <Spinner /> : <NoMatches query={query} />

  return (
    <RecipeList
      query={query}
      isTyping={isTyping}
      recipes={recipes.search(query)}
      friendsRecipes={isAsking ? undefined : friends.data?.items.filter(recipe => !recipes.mine(recipe))}
      empty={query ? noMatches : NO_RECIPES}
    />
  )
})
