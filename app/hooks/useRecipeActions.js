import { useNavigation } from '@react-navigation/native'

import { OFFLINE_MESSAGE } from '../api/RequestFailure'
import { useAccount } from '../context/AccountContext'
import { useApp } from '../context/AppContext'

const undoWith = undo => ({ label: 'Undo', onPress: undo })

/** The one-tap actions on a recipe, the user's own or a friend's. Each happens at once and says so in a toast. */
export default function useRecipeActions() {
  const { recipes, plan, list } = useAccount()
  const { calendar, connectivity, toasts } = useApp()
  const navigation = useNavigation()

  const openWith = (label, id) => ({ label, onPress: () => navigation.navigate('Recipe', { id }) })

  /** Runs an action that returns its toast, unless it would need to copy a friend's recipe while offline. */
  function act(recipe, action) {
    const mine = recipes.mine(recipe)
    if (!mine && !connectivity.isOnline) return toasts.showFailure({ message: OFFLINE_MESSAGE, isOffline: true })

    const { message, actions, icon } = action()
    const isOtherVersion = mine && mine.id !== recipe.id && mine.contentKey !== recipe.contentKey
    toasts.show({
      icon,
      message: isOtherVersion ? `${message} (your version)` : message,
      actions: [isOtherVersion && openWith('Open', mine.id), ...actions],
    })
  }

  /** `slot` holds any of date, meal and servings. Without a date it is the next empty dinner. */
  const addToPlan = (recipe, slot) =>
    act(recipe, () => {
      const { entry, undo } = plan.add(recipe, slot)
      return {
        icon: 'calendar-check',
        message: `Planned for ${calendar.nameDay(entry.date, { long: true })} ${entry.meal}`,
        actions: [{ label: 'Change', onPress: () => plan.openSheet({ recipe, entryId: entry.id }) }, undoWith(undo)],
      }
    })

  /** `shownServings` is what the stepper says. The list takes the recipe's own, and the toast offers the other. */
  const addToList = (recipe, { shownServings } = {}) =>
    act(recipe, () => {
      const isPlanned = list.coverageOf(recipe) === 'planned'
      const { baseServings } = recipes.mine(recipe) ?? recipe
      const { undo } = list.addRecipe(recipe)
      const rescale = () => {
        list.addRecipe(recipe, { servings: shownServings })
        toasts.show({ icon: 'cart-check', message: `On your list for ${shownServings}`, actions: [undoWith(undo)] })
      }
      const offersOther = !isPlanned && shownServings && shownServings !== baseServings
      return {
        icon: 'cart-check',
        message: isPlanned ? 'Already on your list, from your plan' : `On your list for ${baseServings}`,
        actions: [offersOther && { label: `Make it ${shownServings}`, onPress: rescale }, undoWith(undo)],
      }
    })

  function removeFromList(recipe) {
    const { undo } = list.removeRecipe(recipes.mine(recipe).id)
    toasts.show({ icon: 'cart-remove', message: 'Taken off your list', actions: [undoWith(undo)] })
  }

  const save = recipe =>
    act(recipe, () => {
      if (recipes.mine(recipe)) return { icon: 'bookmark-check', message: 'Already in your recipes', actions: [] }
      const { recipeId, undo } = recipes.copy(recipe)
      const actions = [openWith('Open', recipeId), undoWith(undo)]
      return { icon: 'bookmark-check', message: 'Saved to your recipes', actions }
    })

  const toggleFavourite = recipe =>
    act(recipe, () => {
      const { isFavourite, undo } = recipes.toggleFavourite(recipe)
      const message = isFavourite ? 'Added to your favourites' : 'Removed from your favourites'
      return { icon: isFavourite ? 'heart' : 'heart-outline', message, actions: [undoWith(undo)] }
    })

  return { act, addToPlan, addToList, removeFromList, save, toggleFavourite }
}
