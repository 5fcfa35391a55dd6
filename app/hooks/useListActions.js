import { countOf } from '../../domain/text'
import { useAccount } from '../context/AccountContext'
import { useApp } from '../context/AppContext'

const nameItems = items => (items.length === 1 ? items[0].name : countOf(items.length, 'item'))

/** Changes to the shopping list. Each happens at once, and its toast offers Undo. */
export default function useListActions() {
  const { list, preferences } = useAccount()
  const { toasts } = useApp()
  const announce = (icon, message, done) => toasts.showDone({ icon, message }, done)

  return {
    toggle(row) {
      const done = list.toggle(row)
      // A row that stays in view is its own Undo.
      if (preferences.hidesChecked) announce('check-circle', `Checked ${row.name}`, done)
    },

    addItems: (weekStart, items) =>
      announce('cart-check', `Added ${nameItems(items)}`, list.addItems(weekStart, items)),

    removeItems: row => announce('cart-remove', `Removed ${row.name}`, list.removeItems(row)),

    removeRecipe(recipeId, weekStart) {
      const isPlanned = list.week(weekStart).isPlanned(recipeId)
      const message = isPlanned ? 'Still on your list, from your plan' : 'Taken off your list'
      announce('cart-remove', message, list.removeRecipe(recipeId, weekStart))
    },

    clearChecked: weekStart =>
      announce('broom', `Cleared ${nameItems(list.week(weekStart).boughtRows)}`, list.clearChecked(weekStart)),

    moveToAisle: (row, category) =>
      announce('swap-vertical', `Moved ${row.name} to ${category}`, list.moveToAisle(row, category)),
  }
}
