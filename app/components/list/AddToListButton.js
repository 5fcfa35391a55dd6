import { computed } from 'mobx'
import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import useListActions from '../../hooks/useListActions'
import useRecipeActions from '../../hooks/useRecipeActions'
import QuickButton from '../recipe/QuickButton'

/** Puts the recipe on this week's list, or takes it off again. `shownServings` is the stepper's number. */
export default observer(function AddToListButton({ recipe, shownServings, ...props }) {
  const { list, recipes } = useAccount()
  const { addToList } = useRecipeActions()
  const { removeRecipe } = useListActions()
  const addition = () => list.week().additionOf(recipes.mine(recipe)?.id)
  const isAdded = computed(() => addition() !== null).get()
  const press = () => (addition() ? removeRecipe(addition().recipeId) : addToList(recipe, { shownServings }))

  return (
    <QuickButton
      title={isAdded ? 'On your list' : 'Add to list'}
      icon={isAdded ? 'cart-check' : 'cart-plus'}
      isDone={isAdded}
      changesWhenTapped
      onPress={press}
      {...props}
    />
  )
})
