import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { addDays, addWeeks, formatDate } from '../../../domain/weeks'
import { useApp } from '../../context/AppContext'
import IconButton from '../core/IconButton'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

const NEARBY_WEEKS = [
  [-1, 'Last week'],
  [0, 'This week'],
  [1, 'Next week'],
]

/** "8 – 14 Mar", or "29 Mar – 4 Apr". */
function spanOf(weekStart) {
  const sunday = addDays(weekStart, 6)
  const isOneMonth = formatDate(weekStart, 'M') === formatDate(sunday, 'M')
  return `${formatDate(weekStart, isOneMonth ? 'D' : 'D MMM')} – ${formatDate(sunday, 'D MMM')}`
}

/** Steps from week to week. Tapping the week's name comes back to this one. */
export default observer(function WeekControls({ weekStart, onChange, style }) {
  const { thisWeek } = useApp().calendar
  const [, nearbyName] = NEARBY_WEEKS.find(([weeks]) => addWeeks(thisWeek, weeks) === weekStart) ?? []
  const isAway = weekStart !== thisWeek

  const name = (
    <View aria-live='polite'>
      <Text variant='label' color={isAway ? 'brick' : 'ink'} centred maxFontSizeMultiplier={1.2}>
        {nearbyName ?? formatDate(weekStart, 'MMM YYYY')}
      </Text>
      <Text variant='small' color='olive' centred maxFontSizeMultiplier={1.2}>
        {spanOf(weekStart)}
      </Text>
    </View>
  )

  return (
    <View style={[styles.controls, style]}>
      <IconButton icon='chevron-left' label='Previous week' onPress={() => onChange(addWeeks(weekStart, -1))} />
      {isAway ? (
        <Touchable accessibilityHint='Goes back to this week' onPress={() => onChange(thisWeek)} style={styles.name}>
          {name}
        </Touchable>
      ) : (
        <View style={styles.name}>{name}</View>
      )}
      <IconButton icon='chevron-right' label='Next week' onPress={() => onChange(addWeeks(weekStart, 1))} />
    </View>
  )
})

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  name: { minWidth: 92, justifyContent: 'center' },
})
