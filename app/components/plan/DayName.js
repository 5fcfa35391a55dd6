import { StyleSheet, View } from 'react-native'

import { formatDate } from '../../../domain/weeks'
import { theme } from '../../style/theme'
import Text from '../core/Text'

export const DAY_NAME_WIDTH = 76

export default function DayName({ date, today }) {
  const isToday = date === today

  return (
    <View style={styles.column}>
      <Text
        variant='name'
        level={2}
        aria-label={formatDate(date, isToday ? '[Today], dddd D MMMM' : 'dddd D MMMM')}
        color={isToday ? 'white' : date < today ? 'olive' : 'ink'}
        style={isToday && styles.today}
      >
        {formatDate(date, 'ddd D')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  column: { minWidth: DAY_NAME_WIDTH, alignItems: 'flex-start', justifyContent: 'center' },
  today: {
    marginLeft: -theme.space.sm,
    paddingHorizontal: theme.space.sm,
    paddingVertical: 2,
    backgroundColor: theme.colors.brick,
    borderRadius: theme.radius.card,
    overflow: 'hidden',
  },
})
