import { useNavigation } from '@react-navigation/native'

import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import Pending from '../core/Pending'
import Screen from '../core/Screen'

/** The screen of a recipe that has not arrived, or never will. */
export default function PendingRecipe({ wayOut, failure, onRetry }) {
  const navigation = useNavigation()

  return (
    <Screen title={failure && 'Recipe'} wayOut={wayOut}>
      {failure?.status === 404 ? (
        <EmptyState icon='book-remove-outline' title='This recipe is gone' message='It may have been deleted.'>
          <Button title='Go to Recipes' kind='olive' onPress={() => navigation.popTo('Tabs', { screen: 'Recipes' })} />
        </EmptyState>
      ) : (
        <Pending failure={failure} onRetry={onRetry} />
      )}
    </Screen>
  )
}
