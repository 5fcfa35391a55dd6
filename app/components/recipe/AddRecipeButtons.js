import { useNavigation } from '@react-navigation/native'

import Button from '../core/Button'

/** The two ways out of an empty recipe book. */
export default function AddRecipeButtons() {
  const navigation = useNavigation()

  return (
    <>
      <Button title='Paste a link' icon='link-variant' onPress={() => navigation.navigate('Import')} />
      <Button
        title='Write a recipe'
        icon='pencil-outline'
        kind='cream'
        onPress={() => navigation.navigate('RecipeEditor')}
      />
    </>
  )
}
