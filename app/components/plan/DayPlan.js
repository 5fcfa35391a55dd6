import { StyleSheet, View } from 'react-native'

import { MEALS } from '../../../domain/vocabulary'
import { formatDate } from '../../../domain/weeks'
import { theme } from '../../style/theme'
import Text from '../core/Text'
import AddMealButton from './AddMealButton'
import DropZone from './DropZone'
import MealCard from './MealCard'

/** A day's meals. An empty dinner that is still to come stands as a gap; every other slot is added to from the heading. */
export default function DayPlan({ date, today, entries, drag, onLayout }) {
  const isToday = date === today
  const entriesFor = meal => entries.filter(entry => entry.meal === meal)
  const isOpenSlot = meal => meal === 'dinner' && date >= today && entriesFor(meal).length === 0
  const zone = { drag, date }

  return (
    <DropZone {...zone} testID={`day-${date}`} onLayout={onLayout} style={styles.day}>
      <View style={styles.heading}>
        <Text
          variant='name'
          level={2}
          aria-label={formatDate(date, isToday ? '[Today], dddd D MMMM' : 'dddd D MMMM')}
          color={isToday ? 'white' : date < today ? 'olive' : 'ink'}
          style={[styles.name, isToday && styles.today]}
        >
          {formatDate(date, 'ddd D')}
        </Text>
        {MEALS.filter(meal => !isOpenSlot(meal)).map(meal => (
          <DropZone key={meal} {...zone} meal={meal}>
            <AddMealButton date={date} meal={meal} />
          </DropZone>
        ))}
      </View>
      {MEALS.filter(meal => isOpenSlot(meal) || entriesFor(meal).length > 0).map(meal => (
        <DropZone key={meal} {...zone} meal={meal} style={styles.slot}>
          {isOpenSlot(meal) && <AddMealButton date={date} meal={meal} isOpenSlot />}
          {entriesFor(meal).map(entry => (
            <MealCard key={entry.id} entry={entry} drag={drag} />
          ))}
        </DropZone>
      ))}
    </DropZone>
  )
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: theme.space.gutter, paddingBottom: theme.space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { marginRight: 'auto' },
  today: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    backgroundColor: theme.colors.brick,
    borderRadius: theme.radius.card,
    overflow: 'hidden',
  },
  slot: { gap: theme.space.xs, marginBottom: theme.space.xs },
})
