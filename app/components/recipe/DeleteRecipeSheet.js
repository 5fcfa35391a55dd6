import { observer } from 'mobx-react-lite'

import { capitalised, countOf } from '../../../domain/text'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import ConfirmSheet from '../core/ConfirmSheet'
import Notice from '../core/Notice'

export default observer(function DeleteRecipeSheet({ recipe, onClose }) {
  const { recipes, plan } = useAccount()
  const { toasts } = useApp()
  const isOfRecipe = entry => entry.recipeId === recipe.id
  const total = plan.entries.filter(isOfRecipe).length
  const upcoming = plan.upcoming.filter(isOfRecipe)
  const meals = [
    ...upcoming.map(plan.nameSlot),
    total > upcoming.length && countOf(total - upcoming.length, 'past meal'),
  ]

  function confirm() {
    onClose()
    recipes.delete(recipe.id)
    toasts.show({ icon: 'trash-can-outline', message: 'Recipe deleted' })
  }

  return (
    <ConfirmSheet
      title={`Delete ${recipe.title}?`}
      message='It also leaves your collections and your shopping list. This cannot be undone.'
      confirmLabel='Delete'
      onConfirm={confirm}
      onClose={onClose}
    >
      {total > 0 && (
        <Notice
          icon='calendar-remove'
          title={`${countOf(total, 'planned meal')} will go with it`}
          message={capitalised(meals.filter(Boolean).join(', '))}
        />
      )}
    </ConfirmSheet>
  )
})
