import { observer } from 'mobx-react-lite'

import Screen from '../../components/core/Screen'
import WhenLoaded from '../../components/core/WhenLoaded'
import AddItemField from '../../components/list/AddItemField'
import Aisles from '../../components/list/Aisles'
import ListHints from '../../components/list/ListHints'
import ListTools from '../../components/list/ListTools'
import WeekControls from '../../components/plan/WeekControls'
import { useAccount } from '../../context/AccountContext'
import useLiveRefresh from '../../hooks/useLiveRefresh'
import useShownWeek from '../../hooks/useShownWeek'
import WhileFocused from '../../platform/WhileFocused'

export default observer(function ShoppingList() {
  const { sync } = useAccount()
  const [weekStart, showWeek] = useShownWeek()
  useLiveRefresh(sync.refresh)

  return (
    <Screen title='Shopping list' actions={<WeekControls weekStart={weekStart} onChange={showWeek} />}>
      <WhenLoaded>
        <AddItemField weekStart={weekStart} />
        <WhileFocused>
          <ListTools weekStart={weekStart} />
          <Aisles
            key={weekStart}
            weekStart={weekStart}
            header={<ListHints weekStart={weekStart} onShowWeek={showWeek} />}
          />
        </WhileFocused>
      </WhenLoaded>
    </Screen>
  )
})
