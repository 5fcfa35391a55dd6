import { useNavigation } from '@react-navigation/native'

import { countOf } from '../../domain/text'
import RequestFailure from '../api/RequestFailure'
import { useAccount } from '../context/AccountContext'
import { useApp } from '../context/AppContext'

const undoWith = undo => ({ label: 'Undo', onPress: undo })

const listedFor = servings => `On your list for ${countOf(servings, 'serving')}`

/** The one-tap actions on a recipe, the user's own or a friend's. Each happens at once and says so in a toast. */
export default function useRecipeActions() {
  const { recipes, plan, list } = useAccount()
  const { connectivity, toasts } = useApp()
  const navigation = useNavigation()

  const openWith = (label, id) => ({ label, onPress: () => navigation.navigate('Recipe', { id }) })

  /** Runs an action that returns its toast, unless it would need to copy a friend's recipe while offline. Says if it ran. */
  function act(recipe, action) {
    const mine = recipes.mine(recipe)
    if (!mine && !connectivity.isOnline) {
      toasts.showFailure(RequestFailure.offline())
      return false
    }

    const { message, actions, icon } = action()
    const isOtherVersion = mine && mine.id !== recipe.id && mine.contentKey !== recipe.contentKey
    toasts.show({
      icon,
      message: isOtherVersion ? `${message} (your version)` : message,
      actions: [isOtherVersion && openWith('Open', mine.id), ...actions],
    })
    return true
  }

  /** `slot` holds any of date, meal and servings. Without a date it is the next empty dinner. */
  const addToPlan = (recipe, slot) =>
    act(recipe, () => {
      const { entry, undo } = plan.add(recipe, slot)
      return {
        icon: 'calendar-check',
        message: `Planned for ${plan.nameSlot(entry)}`,
        actions: [{ label: 'Change', onPress: () => plan.openSheet({ recipe, entryId: entry.id }) }, undoWith(undo)],
      }
    })

  /** `shownServings` is what the stepper says. The list takes the recipe's own, and the toast offers the other. */
  const addToList = (recipe, { shownServings } = {}) =>
    act(recipe, () => {
      const { id, baseServings, linkOnly } = recipes.mine(recipe) ?? recipe
      if (linkOnly) return { icon: 'link-variant', message: 'This recipe has no ingredients yet', actions: [] }

      const isPlanned = list.week().isPlanned(id)
      const { undo } = list.addRecipe(recipe)
      const rescale = () => {
        list.addRecipe(recipe, { servings: shownServings })
        toasts.showDone({ icon: 'cart-check', message: listedFor(shownServings) }, { undo })
      }
      const offersOther = !isPlanned && shownServings && shownServings !== baseServings
      return {
        icon: 'cart-check',
        message: isPlanned ? 'Already on your list, from your plan' : listedFor(baseServings),
        actions: [offersOther && { label: `Make it ${shownServings}`, onPress: rescale }, undoWith(undo)],
      }
    })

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

  return { act, addToPlan, addToList, save, toggleFavourite }
}
