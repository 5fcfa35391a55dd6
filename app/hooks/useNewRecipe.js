import { useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'

import { useAccount } from '../context/AccountContext'
import { useApp } from '../context/AppContext'
import newId from '../platform/newId'
import useRecipeForm from './useRecipeForm'

/**
 * The form of a recipe that is not saved yet. Submit it with `{plans}` to plan it too. If its source turns out to be
 * saved, edits are kept and that recipe is `alreadySaved`: submit again with `{replaces: it}` or `{dropsSource: true}`.
 */
export default function useNewRecipe({ makeDraft, sourceKind }) {
  const { recipes, plan } = useAccount()
  const { toasts } = useApp()
  const navigation = useNavigation()
  const [id] = useState(newId)
  const [alreadySaved, setAlreadySaved] = useState(null)
  const wasSent = useRef(false)
  const form = useRecipeForm({ makeDraft, onSubmit })

  async function create(input) {
    // An earlier try may have arrived although its reply did not, and then creating again would change nothing.
    const isRepeat = wasSent.current
    wasSent.current = true
    const recipe = await recipes.create({ ...input, id, sourceKind })
    return isRepeat && !recipe.alreadySaved ? recipes.update(id, input) : recipe
  }

  async function onSubmit(input, { plans, replaces, dropsSource }) {
    const recipe = replaces
      ? await recipes.update(replaces.id, { ...input, imageUrl: input.imageUrl ?? undefined })
      : await create(dropsSource ? { ...input, sourceUrl: null } : input)
    if (recipe.alreadySaved && (form.isEdited || sourceKind === 'manual')) return setAlreadySaved(recipe)

    toasts.show(plans ? planToast(recipe) : saveToast(recipe))
    form.unsaved.release()
    // In this screen's place, so that Back cannot lead to saving it again.
    navigation.replace('Recipe', { id: recipe.id })
  }

  // A page can be read again. What was typed in by hand could not be, so only Delete, which asks first, removes that.
  const undoSave = recipe => sourceKind === 'web' && recipe.id === id && (() => recipes.delete(id))

  function saveToast(recipe) {
    const undo = undoSave(recipe)
    const message = recipe.alreadySaved ? 'Already in your recipes' : 'Saved to your recipes'
    return { icon: 'bookmark-check', message, actions: [undo && { label: 'Undo', onPress: undo }] }
  }

  function planToast(recipe) {
    const { entry, undo } = plan.add(recipe)
    return {
      icon: 'calendar-check',
      message: `Saved and planned for ${plan.nameSlot(entry)}`,
      actions: [
        { label: 'Change', onPress: () => plan.openSheet({ recipe, entryId: entry.id }) },
        { label: 'Undo', onPress: undoSave(recipe) || undo },
      ],
    }
  }

  return { form, alreadySaved, forgetAlreadySaved: () => setAlreadySaved(null) }
}
