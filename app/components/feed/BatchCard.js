import { useRecyclingState } from '@shopify/flash-list'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { describeBatch, inDateOrder, nameMeal } from '../../../domain/feed/describeEvents'
import { capitalised } from '../../../domain/text'
import { useApp } from '../../context/AppContext'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import Text from '../core/Text'
import AddToListButton from '../list/AddToListButton'
import AddToPlanButton from '../plan/AddToPlanButton'
import factsOf from '../recipe/factsOf'
import HeartButton from '../recipe/HeartButton'
import SaveButton from '../recipe/SaveButton'
import ActorLine from './ActorLine'
import MealLink from './MealLink'

const FIRST_SHOWN = 3
const MORE_AT_A_TIME = 10

const BatchRecipe = observer(function BatchRecipe({ event }) {
  const { calendar } = useApp()
  const { recipe } = event

  return (
    <View testID='batch-recipe' style={styles.recipe}>
      <MealLink
        recipe={recipe}
        when={event.date && capitalised(nameMeal(event, calendar.today))}
        facts={factsOf(recipe)}
        pictureSize={64}
      />
      <View style={styles.actions}>
        <AddToPlanButton recipe={recipe} kind='white' />
        <View style={styles.icons}>
          <AddToListButton recipe={recipe} isCompact />
          <SaveButton recipe={recipe} isCompact />
          <HeartButton recipe={recipe} />
        </View>
      </View>
    </View>
  )
})

/** The recipes of one Plan my week or one board sync. */
export default function BatchCard({ card }) {
  const [shownCount, setShownCount] = useRecyclingState(FIRST_SHOWN, [card.id])
  const events = inDateOrder(card.events)
  const moreCount = Math.min(events.length - shownCount, MORE_AT_A_TIME)

  return (
    <View testID='feed-card' style={styles.card}>
      <ActorLine card={card} />
      <Text variant='title' style={styles.title}>
        {describeBatch(events)}
      </Text>
      {events.slice(0, shownCount).map(event => (
        <BatchRecipe key={event.id} event={event} />
      ))}
      {moreCount > 0 && (
        <Button
          title={`Show ${moreCount} more`}
          kind='plain'
          icon='chevron-down'
          onPress={() => setShownCount(shownCount + moreCount)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: theme.space.sm,
    marginBottom: theme.space.gutter,
    padding: theme.space.md,
    paddingTop: theme.space.sm,
    backgroundColor: theme.colors.cream,
    borderRadius: theme.radius.card,
  },
  title: { marginTop: -theme.space.sm },
  recipe: { paddingTop: theme.space.xs, borderTopWidth: 1, borderTopColor: theme.colors.divider },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  icons: { flexDirection: 'row', marginRight: -theme.space.sm },
})
