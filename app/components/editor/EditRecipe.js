import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useRecipeForm from '../../hooks/useRecipeForm'
import newId from '../../platform/newId'
import { changesTo, draftOf } from '../../store/draft/recipeDraft'
import Button from '../core/Button'
import Screen from '../core/Screen'
import ReadAgainButton from './ReadAgainButton'
import RecipeForm from './RecipeForm'

export default function EditRecipe({ recipe }) {
  const { recipes } = useAccount()
  const { toasts } = useApp()
  const navigation = useNavigation()
  const [newRecipeId] = useState(newId)
  const form = useRecipeForm({ makeDraft: () => draftOf(recipe), onSubmit: save })

  async function save(input) {
    try {
      await recipes.update(recipe.id, changesTo(form.initial, form.values, input))
    } catch (failure) {
      if (failure.status !== 404) throw failure
      return saveAnew(input, failure)
    }
    toasts.show({ message: 'Changes saved' })
    form.unsaved.release()
    navigation.goBack()
  }

  // It was deleted on another device, and the work in the form must not go with it.
  async function saveAnew(input, failure) {
    const { id, alreadySaved } = await recipes.create({ ...input, id: newRecipeId, sourceKind: recipe.sourceKind })
    if (alreadySaved) throw failure
    toasts.show({ message: 'It had been deleted, so it is saved as a new recipe' })
    form.unsaved.release()
    navigation.replace('Recipe', { id })
  }

  return (
    <Screen
      title='Edit recipe'
      wayOut='close'
      footer={
        <Button
          title='Save'
          isBusy={form.isBusy}
          disabled={form.isUploading}
          onPress={form.submit}
          style={styles.save}
        />
      }
    >
      <RecipeForm form={form}>
        <ReadAgainButton recipe={recipe} form={form} />
      </RecipeForm>
    </Screen>
  )
}

const styles = StyleSheet.create({
  save: { flex: 1 },
})
