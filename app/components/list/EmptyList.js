import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'

/** Why a week's list shows no rows. */
export default observer(function EmptyList({ weekStart }) {
  const { list } = useAccount()
  const { calendar } = useApp()
  const navigation = useNavigation()

  if (list.week(weekStart).isStarted) {
    return <EmptyState icon='check' title='That’s everything' message='Every item on this list is checked.' />
  }
  if (weekStart < calendar.thisWeek) {
    return <EmptyState icon='cart-outline' title='Nothing to buy' message='That week’s list was empty.' />
  }
  return (
    <EmptyState
      icon='cart-outline'
      title='Nothing to buy yet'
      message={'Plan a meal, or type an item such as “2\u00a0l\u00a0milk”.'}
    >
      <Button
        title='Plan a meal'
        icon='calendar-plus'
        onPress={() => navigation.navigate('Plan', { week: weekStart })}
      />
    </EmptyState>
  )
})
