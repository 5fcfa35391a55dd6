import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import Button from '../../components/core/Button'
import Notice from '../../components/core/Notice'
import Screen from '../../components/core/Screen'
import Text from '../../components/core/Text'
import WhenLoaded from '../../components/core/WhenLoaded'
import WeekControls from '../../components/plan/WeekControls'
import WeekGrid from '../../components/plan/WeekGrid'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import usePlanMyWeek from '../../hooks/usePlanMyWeek'
import useShownWeek from '../../hooks/useShownWeek'
import WhileFocused from '../../platform/WhileFocused'
import { theme } from '../../style/theme'

export default observer(function MealPlan({ navigation }) {
  const { plan } = useAccount()
  const { calendar } = useApp()
  const [weekStart, showWeek] = useShownWeek()
  const { planMyWeek, isBusy, needsMoreRecipes } = usePlanMyWeek(weekStart, showWeek)
  const isPast = weekStart < calendar.thisWeek
  const isEmpty = plan.entriesOfWeek(weekStart).length === 0

  // The list is live and syncs as it opens, so opening it is all that building it takes.
  const buildList = () => navigation.navigate('List', weekStart === calendar.thisWeek ? {} : { week: weekStart })

  return (
    <Screen title='Meal plan' actions={<WeekControls weekStart={weekStart} onChange={showWeek} />}>
      <WhenLoaded>
        <View style={styles.top}>
          <View style={styles.actions}>
            {!isPast && (
              <Button title='Plan my week' icon='auto-fix' isBusy={isBusy} onPress={planMyWeek} style={styles.action} />
            )}
            <Button title='Build list' icon='cart-outline' kind='cream' onPress={buildList} style={styles.action} />
          </View>
          {needsMoreRecipes && (
            <Notice
              icon='heart-outline'
              title='Add more recipes to fill your week'
              message='Plan my week picks from your favourites and collections.'
            />
          )}
          {isEmpty && !needsMoreRecipes && (
            <Text variant='small' color='olive' centred>
              {isPast ? 'Nothing was planned this week.' : 'Nothing planned yet. Tap a meal to pick a recipe.'}
            </Text>
          )}
        </View>
        <WhileFocused>
          <WeekGrid key={weekStart} weekStart={weekStart} />
        </WhileFocused>
      </WhenLoaded>
    </Screen>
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
})
