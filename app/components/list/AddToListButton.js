import { computed } from 'mobx'
import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import useDoubleTapGuard from '../../hooks/useDoubleTapGuard'
import useListActions from '../../hooks/useListActions'
import useRecipeActions from '../../hooks/useRecipeActions'
import QuickButton from '../recipe/QuickButton'

/** Puts the recipe on this week's list, or takes it off again. `shownServings` is the stepper's number. */
export default observer(function AddToListButton({ recipe, shownServings, ...props }) {
  const { list, recipes } = useAccount()
  const { addToList } = useRecipeActions()
  const { removeRecipe } = useListActions()
  const guard = useDoubleTapGuard()
  const isAdded = computed(() => list.coverageOf(recipe) === 'added')

  const press = () =>
    isAdded.get()
      ? guard.second(() => removeRecipe(recipes.mine(recipe).id))
      : guard.first(() => addToList(recipe, { shownServings }))

  return (
    <QuickButton
      title={isAdded.get() ? 'On your list' : 'Add to list'}
      icon={isAdded.get() ? 'cart-check' : 'cart-plus'}
      isDone={isAdded.get()}
      onPress={press}
      {...props}
    />
  )
})
