import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { addDays, datesOfWeek, formatDate, weekdayOf, weekStartOf } from '../../../domain/weeks'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import { theme } from '../../style/theme'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RecipePicture from '../recipe/RecipePicture'
import WeekControls from './WeekControls'

const PICTURE = 32

const titlesOf = recipes => recipes.map(recipe => recipe.title).join(', ')

function Day({ date, planned, placed, isToday, onPress }) {
  const isChosen = placed !== null
  const pictured = placed ?? planned[0]
  const color = isChosen ? 'white' : isToday ? 'brick' : 'olive'

  return (
    <Touchable
      role='radio'
      aria-checked={isChosen}
      aria-label={`${formatDate(date, 'dddd D MMMM')}: ${titlesOf(planned) || 'free'}`}
      onPress={onPress}
      style={[styles.day, isChosen && styles.chosenDay]}
    >
      <Text variant='small' color={color} bold={isToday} maxFontSizeMultiplier={1.2}>
        {isToday ? 'Today' : formatDate(date, 'ddd')}
      </Text>
      <Text variant='name' color={isChosen ? 'white' : 'ink'} maxFontSizeMultiplier={1.4}>
        {formatDate(date, 'D')}
      </Text>
      {pictured ? (
        <RecipePicture recipe={pictured} size={PICTURE} style={styles.picture} />
      ) : (
        <View style={[styles.picture, styles.free]} />
      )}
    </Touchable>
  )
}

/** Chooses a day for `recipe`, showing what each already holds for `meal`. The entry `exceptId` is the one being placed. */
export default observer(function WeekStrip({ recipe, date, meal, exceptId, onChange }) {
  const { plan, recipes } = useAccount()
  const { today } = useApp().calendar
  const weekStart = weekStartOf(date)
  const entries = plan.entriesOfWeek(weekStart).filter(entry => entry.meal === meal && entry.id !== exceptId)
  const plannedOn = day =>
    entries.filter(entry => entry.date === day).flatMap(entry => recipes.byId.get(entry.recipeId) ?? [])
  const company = titlesOf(plannedOn(date))

  return (
    <View style={styles.strip}>
      <WeekControls weekStart={weekStart} onChange={week => onChange(addDays(week, weekdayOf(date) - 1))} />
      <View role='radiogroup' aria-label='Day' style={styles.days}>
        {datesOfWeek(weekStart).map(day => (
          <Day
            key={day}
            date={day}
            planned={plannedOn(day)}
            placed={day === date ? recipe : null}
            isToday={day === today}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
      <Text aria-live='polite' variant='small' color='olive' centred numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {company ? `Alongside ${company}` : `Nothing else for ${formatDate(date, 'dddd')} ${meal}`}
      </Text>
    </View>
  )
})

const styles = StyleSheet.create({
  strip: { gap: theme.space.xs },
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.surface,
  },
  chosenDay: { backgroundColor: theme.colors.brick },
  picture: { width: PICTURE, height: PICTURE, marginTop: theme.space.xs, borderRadius: theme.radius.round },
  free: { borderWidth: 1, borderStyle: 'dashed', borderColor: theme.colors.outline },
})
