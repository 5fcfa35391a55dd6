import { useNavigation } from '@react-navigation/native'

import Text from '../core/Text'
import RecipeLine from '../recipe/RecipeLine'

/** A RecipeLine that says `when` it is to be eaten, then its `facts`. It opens at `servings`, if given. */
export default function MealLink({ recipe, when, facts, servings, ...props }) {
  const navigation = useNavigation()
  const open = () => navigation.navigate('Recipe', { id: recipe.id, ...(servings && { servings: String(servings) }) })
  const detail = (
    <>
      <Text variant='small' color='brick' bold>
        {when}
      </Text>
      {when && facts && '\n'}
      {facts}
    </>
  )

  return <RecipeLine recipe={recipe} detail={detail} onPress={open} {...props} />
}
