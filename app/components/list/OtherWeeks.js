import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { countOf } from '../../../domain/text'
import { addWeeks } from '../../../domain/weeks'
import { useAccount } from '../../context/AccountContext'
import useListActions from '../../hooks/useListActions'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import Text from '../core/Text'

function Hint({ title, detail, label, onPress }) {
  return (
    <View style={styles.hint}>
      <View style={styles.words}>
        <Text variant='label'>{title}</Text>
        {detail && (
          <Text variant='small' color='olive' numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      <Button title={label} kind='plain' onPress={onPress} style={styles.action} />
    </View>
  )
}

/** Above this week's list: what last week left unticked, and what next week already needs. */
export default observer(function OtherWeeks({ weekStart, onShowWeek }) {
  const { list } = useAccount()
  const { addItems } = useListActions()
  const { leftovers } = list
  const nextWeek = addWeeks(weekStart, 1)
  const { countToBuy } = list.week(nextWeek)
  if (leftovers.length === 0 && countToBuy === 0) return null

  return (
    <View style={styles.hints}>
      {leftovers.length > 0 && (
        <Hint
          title={`${countOf(leftovers.length, 'item')} left from last week`}
          detail={leftovers.map(item => item.name).join(', ')}
          label='Bring over'
          onPress={() => addItems(weekStart, list.leftovers)}
        />
      )}
      {countToBuy > 0 && (
        <Hint
          title={`Next week has ${countOf(countToBuy, 'item')}`}
          label='Show'
          onPress={() => onShowWeek(nextWeek)}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  hints: { gap: 2, marginTop: theme.space.sm, borderRadius: theme.radius.surface, overflow: 'hidden' },
  hint: { flexDirection: 'row', alignItems: 'center', backgroundColor: theme.colors.cream },
  words: { flex: 1, paddingVertical: theme.space.sm, paddingLeft: theme.space.md },
  action: { maxWidth: '35%' },
})
