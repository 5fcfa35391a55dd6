import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { theme } from '../../style/theme'
import AddMealButton from './AddMealButton'
import DayName from './DayName'
import DropZone from './DropZone'
import MealCard from './MealCard'

// With less room than this beside the day's name, the slots go beneath it.
const SLOTS_WIDTH = 236

/** A day on a phone: a row of its three slots, and beneath it their meals, at full width so that the titles read. */
export default function NarrowDay({ date, today, slots, drag }) {
  const { fontScale } = useWindowDimensions()
  const filled = slots.filter(({ entries }) => entries.length > 0)

  return (
    <View style={filled.length > 0 && styles.withMeals}>
      <View style={styles.heading}>
        <DayName date={date} today={today} />
        <View style={[styles.slots, { flexBasis: SLOTS_WIDTH * fontScale }]}>
          {slots.map(({ meal, isGap }) => (
            <DropZone key={meal} drag={drag} date={date} meal={meal} style={styles.slot}>
              <AddMealButton date={date} meal={meal} isGap={isGap} />
            </DropZone>
          ))}
        </View>
      </View>
      {filled.map(({ meal, entries }) => (
        <DropZone key={meal} drag={drag} date={date} meal={meal} style={styles.meals}>
          {entries.map(entry => (
            <MealCard key={entry.id} entry={entry} drag={drag} />
          ))}
        </DropZone>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  withMeals: { marginBottom: theme.space.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', rowGap: theme.space.xs },
  slots: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: theme.space.xs },
  slot: { flex: 1 },
  meals: { gap: theme.space.xs, marginTop: theme.space.xs },
})
