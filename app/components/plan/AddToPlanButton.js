import { computed } from 'mobx'
import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useRecipeActions from '../../hooks/useRecipeActions'
import useLongPress from '../../platform/useLongPress'
import QuickButton from '../recipe/QuickButton'

const CHOOSE_DAY = [{ name: 'longpress', label: 'Choose the day' }]

// Every tap changes these words on every other button, and nothing else of those need be drawn again.
const Offer = observer(function Offer() {
  return `Add to plan · ${useAccount().plan.nextEmptyDay}`
})

/**
 * One tap puts the recipe in the next empty dinner, which the button names. A long press opens the sheet, and so does a
 * tap once the recipe is planned. `servings` is the stepper's number, if the user changed it.
 */
export default observer(function AddToPlanButton({ recipe, servings, kind = 'primary', ...props }) {
  const { plan } = useAccount()
  const { calendar } = useApp()
  const { addToPlan } = useRecipeActions()
  const plannedDate = computed(() => plan.nextEntryOf(recipe)?.date).get()

  // These ask the store, since a second tap can come before this button has been drawn again.
  const openSheet = () => plan.openSheet({ recipe, servings, entryId: plan.nextEntryOf(recipe)?.id })
  const press = () => (plan.nextEntryOf(recipe) ? openSheet() : addToPlan(recipe, { servings }))
  const longPress = useLongPress(openSheet)

  return (
    <QuickButton
      title={plannedDate ? `Planned · ${calendar.nameDay(plannedDate)}` : <Offer />}
      icon={plannedDate ? 'calendar-check' : 'calendar-plus'}
      kind={kind}
      isDone={Boolean(plannedDate)}
      changesWhenTapped
      onPress={press}
      {...longPress}
      accessibilityActions={CHOOSE_DAY}
      onAccessibilityAction={openSheet}
      {...props}
    />
  )
})
