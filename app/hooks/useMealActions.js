import { countOf } from '../../domain/text'
import { useAccount } from '../context/AccountContext'
import { useApp } from '../context/AppContext'

/** Changes to a planned meal. Each happens at once, and its toast offers Undo. */
export default function useMealActions() {
  const { plan } = useAccount()
  const { toasts } = useApp()

  /** `fields` holds any of date, meal and servings. Those that are the entry's already are left out. */
  function change(entry, fields) {
    const changed = Object.fromEntries(Object.entries(fields).filter(([field, value]) => value !== entry[field]))
    if (Object.keys(changed).length === 0) return

    const after = { ...entry, ...changed }
    const message =
      changed.date || changed.meal ? `Moved to ${plan.nameSlot(after)}` : `Now ${countOf(after.servings, 'serving')}`
    toasts.showDone({ icon: 'calendar-edit', message }, plan.change(entry, changed))
  }

  function remove(entry) {
    toasts.showDone({ icon: 'calendar-remove', message: `Removed from ${plan.nameSlot(entry)}` }, plan.remove(entry))
  }

  return { change, remove }
}
