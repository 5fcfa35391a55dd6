import { countOf } from '../../domain/text'
import { useAccount } from '../context/AccountContext'
import { useApp } from '../context/AppContext'

const nameItems = items => (items.length === 1 ? items[0].name : countOf(items.length, 'item'))

/** Changes to the shopping list, ticks aside. Each happens at once, and its toast offers Undo. */
export default function useListActions() {
  const { list } = useAccount()
  const { toasts } = useApp()
  const announce = (icon, message, done) => toasts.showDone({ icon, message }, done)

  return {
    addItems: (weekStart, items) =>
      announce('cart-check', `Added ${nameItems(items)}`, list.addItems(weekStart, items)),

    removeItems: row => announce('cart-remove', `Removed ${row.name}`, list.removeItems(row)),

    removeRecipe: (recipeId, weekStart) =>
      announce('cart-remove', 'Taken off your list', list.removeRecipe(recipeId, weekStart)),

    clearChecked: weekStart =>
      announce('broom', `Cleared ${nameItems(list.boughtRowsOf(weekStart))}`, list.clearChecked(weekStart)),

    moveToAisle: (row, category) =>
      announce('swap-vertical', `Moved ${row.name} to ${category}`, list.moveToAisle(row, category)),
  }
}
