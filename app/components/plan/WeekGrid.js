import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { MEALS } from '../../../domain/vocabulary'
import { datesOfWeek } from '../../../domain/weeks'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import { useBottomClearance } from '../../context/BottomClearance'
import { theme } from '../../style/theme'
import DraggedMeal from './DraggedMeal'
import DropZone from './DropZone'
import MealDrag from './MealDrag'
import NarrowDay from './NarrowDay'
import WideDay, { MealHeadings } from './WideDay'

/** Monday to Sunday by breakfast, lunch and dinner, opening with today in view. Give it the week as its key. */
export default observer(function WeekGrid({ weekStart, isWide }) {
  const { plan } = useAccount()
  const { today } = useApp().calendar
  const { height } = useWindowDimensions()
  const paddingBottom = useBottomClearance()
  const [drag] = useState(() => new MealDrag({ coveredBelow: paddingBottom }))
  const { frame, scroller } = drag
  const shownDay = useRef(null)
  const planned = plan.entriesOfWeek(weekStart)
  const Day = isWide ? WideDay : NarrowDay

  // Most weeks hold only dinners, whose titles then get the room.
  const columns = MEALS.map(meal => ({ meal, flex: planned.some(entry => entry.meal === meal) ? 2 : 1 }))
  const slotsOn = date =>
    columns.map(({ meal, flex }) => {
      const entries = planned.filter(entry => entry.date === date && entry.meal === meal)
      return { meal, flex, entries, isGap: entries.length === 0 && date >= today }
    })

  function showToday({ nativeEvent: { layout } }) {
    if (shownDay.current === today || layout.height === 0) return
    shownDay.current = today
    // A wide grid shows most of the week at once, and is best left whole.
    if (!isWide || layout.y > height / 2) scroller.current.scrollTo({ y: layout.y, animated: false })
  }

  return (
    <>
      {isWide && <MealHeadings columns={columns} />}
      <View ref={frame} collapsable={false} style={styles.frame}>
        <ScrollView
          ref={scroller}
          onScroll={drag.noteScroll}
          scrollEventThrottle={16}
          contentContainerStyle={{ paddingBottom }}
        >
          {datesOfWeek(weekStart).map(date => (
            <DropZone
              key={date}
              drag={drag}
              date={date}
              testID={`day-${date}`}
              onLayout={event => date === today && showToday(event)}
              style={styles.day}
            >
              <Day date={date} today={today} slots={slotsOn(date)} drag={drag} />
            </DropZone>
          ))}
        </ScrollView>
        <DraggedMeal drag={drag} />
      </View>
    </>
  )
})

const styles = StyleSheet.create({
  frame: { flex: 1 },
  day: { paddingHorizontal: theme.space.gutter, paddingVertical: theme.space.xs },
})
