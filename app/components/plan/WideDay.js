import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import SectionTitle from '../core/SectionTitle'
import AddMealButton from './AddMealButton'
import DayName, { DAY_NAME_WIDTH } from './DayName'
import DropZone from './DropZone'
import MealCard from './MealCard'

/** Stands above the week's WideDays. Each slot names its own meal to a screen reader. */
export function MealHeadings({ columns }) {
  return (
    <View aria-hidden style={[styles.row, styles.headings]}>
      <View style={styles.corner} />
      {columns.map(({ meal, flex }) => (
        <SectionTitle key={meal} level={null} centred style={{ flex }}>
          {meal}
        </SectionTitle>
      ))}
    </View>
  )
}

/** A day where there is room: a column for each of its slots, holding that slot's meals. */
export default function WideDay({ date, today, slots, drag }) {
  return (
    <View style={styles.row}>
      <DayName date={date} today={today} />
      {slots.map(({ meal, flex, entries, isGap }) => (
        <DropZone key={meal} drag={drag} date={date} meal={meal} style={[styles.slot, { flex }]}>
          {entries.length > 0 && (
            <View style={styles.meals}>
              {entries.map(entry => (
                <MealCard key={entry.id} entry={entry} drag={drag} isInColumn />
              ))}
            </View>
          )}
          <View style={entries.length === 0 && styles.whole}>
            <AddMealButton date={date} meal={meal} isGap={isGap} hideName />
          </View>
        </DropZone>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.space.sm },
  headings: { paddingHorizontal: theme.space.gutter, paddingBottom: theme.space.xs },
  corner: { width: DAY_NAME_WIDTH },
  slot: { flexDirection: 'row', minHeight: 58 },
  meals: { flex: 1, gap: theme.space.xs },
  whole: { flex: 1 },
})
