import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import useDoubleTapGuard from '../../hooks/useDoubleTapGuard'
import useRecipeActions from '../../hooks/useRecipeActions'
import QuickButton from './QuickButton'

/** Saves a friend's recipe. Once it is saved, it opens the user's copy. */
export default observer(function SaveButton({ recipe, ...props }) {
  const { recipes } = useAccount()
  const { save } = useRecipeActions()
  const navigation = useNavigation()
  const guard = useDoubleTapGuard()
  const mine = recipes.mine(recipe)

  return mine ? (
    <QuickButton
      isDone
      title='Saved'
      icon='bookmark'
      onPress={() => guard.second(() => navigation.navigate('Recipe', { id: mine.id }))}
      {...props}
    />
  ) : (
    <QuickButton title='Save' icon='bookmark-outline' onPress={() => guard.first(() => save(recipe))} {...props} />
  )
})
