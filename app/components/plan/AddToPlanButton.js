import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useDoubleTapGuard from '../../hooks/useDoubleTapGuard'
import useRecipeActions from '../../hooks/useRecipeActions'
import QuickButton from '../recipe/QuickButton'

const CHOOSE_DAY = [{ name: 'longpress', label: 'Choose the day' }]

/**
 * One tap puts the recipe in the next empty dinner, which the button names. A long press opens the sheet, and so does a
 * tap once the recipe is planned. `servings` is the stepper's number, if the user changed it.
 */
export default observer(function AddToPlanButton({ recipe, servings, kind = 'primary', ...props }) {
  const { plan } = useAccount()
  const { calendar } = useApp()
  const { addToPlan } = useRecipeActions()
  const guard = useDoubleTapGuard()
  const entry = plan.nextEntryOf(recipe)

  const openSheet = () => plan.openSheet({ recipe, servings, entryId: entry?.id })
  // Asks the store, since a second tap can come before this button has been drawn again.
  const press = () =>
    plan.nextEntryOf(recipe) ? guard.second(openSheet) : guard.first(() => addToPlan(recipe, { servings }))

  return (
    <QuickButton
      title={`${entry ? 'Planned' : 'Add to plan'} · ${calendar.nameDay(entry?.date ?? plan.nextEmptyDinner)}`}
      icon={entry ? 'calendar-check' : 'calendar-plus'}
      kind={kind}
      isDone={Boolean(entry)}
      onPress={press}
      onLongPress={openSheet}
      accessibilityActions={CHOOSE_DAY}
      onAccessibilityAction={openSheet}
      {...props}
    />
  )
})
