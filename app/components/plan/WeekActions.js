import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import usePlanMyWeek from '../../hooks/usePlanMyWeek'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import Notice from '../core/Notice'
import Text from '../core/Text'

/** Plan my week and Build list, and what there is to say about the week as a whole. */
export default observer(function WeekActions({ weekStart, isWide, onShowWeek }) {
  const { plan } = useAccount()
  const { calendar } = useApp()
  const navigation = useNavigation()
  const { planMyWeek, isBusy, needsMoreRecipes } = usePlanMyWeek(weekStart, onShowWeek)
  const isPast = weekStart < calendar.thisWeek
  const isEmpty = plan.entriesOfWeek(weekStart).length === 0
  const size = isWide ? styles.wideAction : styles.action

  // The list is live and syncs as it opens, so opening it is all that building it takes.
  const buildList = () => navigation.navigate('List', weekStart === calendar.thisWeek ? {} : { week: weekStart })

  return (
    <View style={styles.top}>
      <View style={styles.actions}>
        {!isPast && <Button title='Plan my week' icon='auto-fix' isBusy={isBusy} onPress={planMyWeek} style={size} />}
        <Button title='Build list' icon='cart-outline' kind='cream' onPress={buildList} style={size} />
      </View>
      {needsMoreRecipes && (
        <Notice
          icon='heart-outline'
          title='Add more recipes to fill your week'
          message='Plan my week picks from your favourites and collections.'
        />
      )}
      {isEmpty && !needsMoreRecipes && (
        <Text variant='small' color='olive' centred={!isWide}>
          {isPast ? 'Nothing was planned that week.' : 'Nothing planned yet. Tap a slot to pick a recipe.'}
        </Text>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  top: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.gutter,
    paddingTop: theme.space.md,
    paddingBottom: theme.space.sm,
  },
  actions: { flexDirection: 'row', gap: theme.space.sm },
  action: { flex: 1 },
  wideAction: { minWidth: 180 },
})
