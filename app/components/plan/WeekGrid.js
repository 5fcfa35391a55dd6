import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { datesOfWeek } from '../../../domain/weeks'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import { useBottomClearance } from '../../context/BottomClearance'
import DayPlan from './DayPlan'
import DraggedMeal from './DraggedMeal'
import MealDrag from './MealDrag'

/** Monday to Sunday, opening on today. Give it the week as its key. */
export default observer(function WeekGrid({ weekStart }) {
  const { plan } = useAccount()
  const { today } = useApp().calendar
  const paddingBottom = useBottomClearance()
  const [drag] = useState(() => new MealDrag({ coveredBelow: paddingBottom }))
  const { frame, scroller } = drag
  const shownDay = useRef(null)
  const entries = plan.entriesOfWeek(weekStart)

  function showToday({ nativeEvent: { layout } }) {
    if (shownDay.current === today || layout.height === 0) return
    shownDay.current = today
    scroller.current.scrollTo({ y: layout.y, animated: false })
  }

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <ScrollView
        ref={scroller}
        onScroll={drag.noteScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom }}
      >
        {datesOfWeek(weekStart).map(date => (
          <DayPlan
            key={date}
            date={date}
            today={today}
            entries={entries.filter(entry => entry.date === date)}
            drag={drag}
            onLayout={event => date === today && showToday(event)}
          />
        ))}
      </ScrollView>
      <DraggedMeal drag={drag} />
    </View>
  )
})

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
})
