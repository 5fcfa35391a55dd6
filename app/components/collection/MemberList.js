import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import EmptyState from '../core/EmptyState'
import LongList from '../core/LongList'
import AddRecipeButtons from '../recipe/AddRecipeButtons'
import factsOf from '../recipe/factsOf'
import NoMatches from '../recipe/NoMatches'
import RecipeLine from '../recipe/RecipeLine'
import MemberMark from './MemberMark'

const NO_RECIPES = (
  <EmptyState icon='bookshelf' title='No recipes to add yet' message='Save or write one, and it will be here.'>
    <AddRecipeButtons />
  </EmptyState>
)

/** The user's recipes. A tap puts one in the collection, or takes it out. */
export default observer(function MemberList({ collectionId, query }) {
  const { collections, recipes } = useAccount()

  function renderItem({ item: recipe }) {
    const isMember = recipe.collectionIds.includes(collectionId)
    const toggle = () => (isMember ? collections.remove(collectionId, recipe) : collections.add(collectionId, recipe))

    return (
      <RecipeLine recipe={recipe} detail={factsOf(recipe)} role='checkbox' aria-checked={isMember} onPress={toggle}>
        <MemberMark isMember={isMember} />
      </RecipeLine>
    )
  }

  return (
    <LongList
      key={query}
      data={recipes.search(query)}
      renderItem={renderItem}
      ListEmptyComponent={query ? <NoMatches query={query} /> : NO_RECIPES}
    />
  )
})
