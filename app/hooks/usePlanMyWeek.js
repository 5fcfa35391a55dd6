import { useState } from 'react'

import { countOf } from '../../domain/text'
import { useAccount } from '../context/AccountContext'
import { useApp } from '../context/AppContext'
import useAttempt from './useAttempt'

/** Plan my week. It shows the week that it planned, and `needsMoreRecipes` holds while that week is shown. */
export default function usePlanMyWeek(shownWeek, showWeek) {
  const { plan } = useAccount()
  const { toasts } = useApp()
  const { attempt, isBusy } = useAttempt()
  const [shortWeek, setShortWeek] = useState(null)

  async function fill() {
    const { weekStart, entries, needsMoreRecipes, undo } = await plan.planMyWeek(shownWeek)
    showWeek(weekStart)
    setShortWeek(needsMoreRecipes ? weekStart : null)

    function takeBack() {
      undo()
      setShortWeek(null)
    }

    if (entries.length > 0) {
      const message = `Planned ${countOf(entries.length, 'dinner')}${weekStart === shownWeek ? '' : ' for next week'}`
      toasts.showDone({ icon: 'calendar-check', message }, { undo: takeBack })
    } else if (!needsMoreRecipes) {
      toasts.show({ icon: 'calendar-check', message: 'Nothing more to plan for this week' })
    }
  }

  return { planMyWeek: () => attempt(fill), isBusy, needsMoreRecipes: shortWeek === shownWeek }
}
