import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { MEALS } from '../../../domain/vocabulary'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useMealActions from '../../hooks/useMealActions'
import useRecipeActions from '../../hooks/useRecipeActions'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import Choices from '../core/Choices'
import ConfirmButtons from '../core/ConfirmButtons'
import ServingsStepper from '../core/ServingsStepper'
import Sheet from '../core/Sheet'
import WeekStrip from './WeekStrip'

const OpenSheet = observer(function OpenSheet({ recipe, entryId, servings: shownServings }) {
  const { plan, recipes } = useAccount()
  const { calendar } = useApp()
  const { addToPlan } = useRecipeActions()
  const meals = useMealActions()
  const own = recipes.mine(recipe) ?? recipe

  const [isAnother, setIsAnother] = useState(false)
  const entry = isAnother ? null : plan.find(entryId)
  // Only what the user touches is kept here. The rest follows the entry, or else the next empty dinner.
  const [choice, setChoice] = useState(shownServings ? { servings: shownServings } : {})
  const choose = fields => setChoice(current => ({ ...current, ...fields }))
  const { date = plan.nextEmptyDinner, meal = 'dinner', servings = own.baseServings } = { ...entry, ...choice }

  function finish(action) {
    // The second half of a double tap can come before the sheet has gone.
    if (!plan.sheet) return
    plan.closeSheet()
    action()
  }

  const slot = { date, meal, servings }
  const isMoved = entry && (date !== entry.date || meal !== entry.meal)
  const day = calendar.nameDay(date)

  return (
    <Sheet title={own.title} onClose={plan.closeSheet}>
      <WeekStrip recipe={own} date={date} meal={meal} exceptId={entry?.id} onChange={date => choose({ date })} />
      <Choices label='Meal' words={MEALS} chosen={meal} onChange={meal => choose({ meal })} />
      <ServingsStepper servings={servings} onChange={servings => choose({ servings })} style={styles.stepper} />
      <View style={styles.answers}>
        <ConfirmButtons
          label={!entry ? `Add to ${day}` : isMoved ? `Move to ${day}` : 'Save'}
          onConfirm={() => finish(() => (entry ? meals.change(entry, slot) : addToPlan(recipe, slot)))}
          onCancel={plan.closeSheet}
        />
        {entry && (
          <View style={styles.others}>
            <Button
              title='Plan it again'
              icon='repeat'
              kind='plain'
              onPress={() => setIsAnother(true)}
              style={styles.other}
            />
            <Button
              title='Remove'
              icon='calendar-remove'
              kind='plain'
              onPress={() => finish(() => meals.remove(entry))}
              style={styles.other}
            />
          </View>
        )}
      </View>
    </Sheet>
  )
})

/** Chooses the day, meal and servings of a new entry, or of the one being changed. `plan.openSheet` opens it. */
export default observer(function AddToPlanSheet() {
  const { sheet } = useAccount().plan
  return sheet && <OpenSheet key={sheet.entryId ?? sheet.recipe.id} {...sheet} />
})

const styles = StyleSheet.create({
  stepper: { justifyContent: 'space-between' },
  answers: { gap: theme.space.xs },
  others: { flexDirection: 'row', gap: theme.space.sm },
  other: { flex: 1 },
})
