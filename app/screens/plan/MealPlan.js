import { observer } from 'mobx-react-lite'

import Screen from '../../components/core/Screen'
import WhenLoaded from '../../components/core/WhenLoaded'
import WeekActions from '../../components/plan/WeekActions'
import WeekControls from '../../components/plan/WeekControls'
import WeekGrid from '../../components/plan/WeekGrid'
import useShownWeek from '../../hooks/useShownWeek'
import useWidthForText from '../../hooks/useWidthForText'
import WhileFocused from '../../platform/WhileFocused'

// From this width, three meals' titles read side by side.
const WIDE = 1024

export default observer(function MealPlan() {
  const [weekStart, showWeek] = useShownWeek()
  const isWide = useWidthForText() >= WIDE

  return (
    <Screen title='Meal plan' isWide={isWide} actions={<WeekControls weekStart={weekStart} onChange={showWeek} />}>
      <WhenLoaded>
        <WhileFocused>
          <WeekActions weekStart={weekStart} isWide={isWide} onShowWeek={showWeek} />
          <WeekGrid key={weekStart} weekStart={weekStart} isWide={isWide} />
        </WhileFocused>
      </WhenLoaded>
    </Screen>
  )
})
