import { useNavigation } from '@react-navigation/native'

import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import Pending from '../core/Pending'
import Screen from '../core/Screen'

const DEAD_ENDS = {
  403: {
    icon: 'account-lock-outline',
    title: 'Shared with friends only',
    message: 'It will open once you are friends with the cook who saved it.',
    way: { title: 'Go to Friends', to: ['Friends'] },
  },
  404: {
    icon: 'book-remove-outline',
    title: 'This recipe is gone',
    message: 'It may have been deleted.',
    way: { title: 'Go to Recipes', to: ['Tabs', { screen: 'Recipes' }] },
  },
}

/** The screen of a recipe that has not arrived, or never will. */
export default function PendingRecipe({ wayOut, failure, onRetry }) {
  const navigation = useNavigation()
  const { way, ...words } = DEAD_ENDS[failure?.status] ?? {}

  return (
    <Screen title={failure && 'Recipe'} wayOut={wayOut}>
      {way ? (
        <EmptyState {...words}>
          <Button title={way.title} kind='olive' onPress={() => navigation.popTo(...way.to)} />
        </EmptyState>
      ) : (
        <Pending failure={failure} onRetry={onRetry} />
      )}
    </Screen>
  )
}
