import { useNavigation } from '@react-navigation/native'

import Notice from '../core/Notice'

export default function LinkOnlyNotice({ recipe, isMine }) {
  const navigation = useNavigation()
  const fillIn = { label: 'Fill it in', onPress: () => navigation.navigate('RecipeEditor', { id: recipe.id }) }

  return (
    <Notice
      icon='link-variant'
      title='Only the link is saved'
      message={
        isMine
          ? 'Add the ingredients and steps to scale it, cook from it and shop for it.'
          : 'Open the link for the recipe, or save it and fill it in.'
      }
      action={isMine && fillIn}
    />
  )
}
