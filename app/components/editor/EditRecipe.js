import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useRecipeForm from '../../hooks/useRecipeForm'
import { changesTo, draftOf } from '../../store/draft/recipeDraft'
import Button from '../core/Button'
import Screen from '../core/Screen'
import RecipeForm from './RecipeForm'

export default function EditRecipe({ recipe }) {
  const { recipes } = useAccount()
  const { toasts } = useApp()
  const navigation = useNavigation()

  const form = useRecipeForm({
    makeDraft: () => draftOf(recipe),
    async onSubmit(input) {
      await recipes.update(recipe.id, changesTo(form.initial, form.values, input))
      toasts.show({ message: 'Changes saved' })
      form.unsaved.release()
      navigation.goBack()
    },
  })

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
      <RecipeForm form={form} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  save: { flex: 1 },
})
