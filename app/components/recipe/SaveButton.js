import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import useRecipeActions from '../../hooks/useRecipeActions'
import QuickButton from './QuickButton'

/** Saves a friend's recipe. Once it is saved, it opens the user's copy. */
export default observer(function SaveButton({ recipe, ...props }) {
  const { recipes } = useAccount()
  const { save } = useRecipeActions()
  const navigation = useNavigation()
  const mine = recipes.mine(recipe)

  return (
    <QuickButton
      changesWhenTapped
      isDone={Boolean(mine)}
      title={mine ? 'Saved' : 'Save'}
      icon={mine ? 'bookmark' : 'bookmark-outline'}
      onPress={() => (mine ? navigation.navigate('Recipe', { id: mine.id }) : save(recipe))}
      {...props}
    />
  )
})
