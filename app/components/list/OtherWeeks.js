import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { isBought } from '../../../domain/list/tickState'
import { countOf } from '../../../domain/text'
import { addWeeks } from '../../../domain/weeks'
import { useAccount } from '../../context/AccountContext'
import useListActions from '../../hooks/useListActions'
import { theme } from '../../style/theme'
import Notice from '../core/Notice'

const NAMED_LEFTOVERS = 4

/** Above this week's list: what last week left unticked, and what next week already needs. */
export default observer(function OtherWeeks({ weekStart, onShowWeek }) {
  const { list } = useAccount()
  const { addItems } = useListActions()
  const nextWeek = addWeeks(weekStart, 1)
  const leftovers = list.leftoversFor(weekStart)
  const names = leftovers.slice(0, NAMED_LEFTOVERS).map(item => item.name)
  const comingCount = list.rowsOf(nextWeek).filter(row => !isBought(row)).length

  return (
    <>
      {leftovers.length > 0 && (
        <Notice
          icon='history'
          title={`${countOf(leftovers.length, 'item')} left from last week`}
          message={names.join(', ') + (leftovers.length > names.length ? ' and more' : '')}
          action={{ label: 'Bring over', onPress: () => addItems(weekStart, list.leftoversFor(weekStart)) }}
          style={styles.notice}
        />
      )}
      {comingCount > 0 && (
        <Notice
          icon='calendar-arrow-right'
          title={`Next week has ${countOf(comingCount, 'item')}`}
          action={{ label: 'Show', onPress: () => onShowWeek(nextWeek) }}
          style={styles.notice}
        />
      )}
    </>
  )
})

const styles = StyleSheet.create({
  notice: { marginTop: theme.space.sm },
})
