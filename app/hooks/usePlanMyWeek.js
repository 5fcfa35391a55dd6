import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

import { countOf } from '../../domain/text'
import { useAccount } from '../context/AccountContext'
import { useApp } from '../context/AppContext'
import newId from '../platform/newId'
import useAttempt from './useAttempt'

/** Plan my week. It shows the week that it planned, and `needsMoreRecipes` holds until the user leaves it. */
export default function usePlanMyWeek(shownWeek, showWeek) {
  const { plan } = useAccount()
  const { toasts } = useApp()
  const { attempt, isBusy } = useAttempt()
  const [shortWeek, setShortWeek] = useState(null)
  useFocusEffect(useCallback(() => () => setShortWeek(null), []))

  async function fill(id) {
    const { weekStart, entries, needsMoreRecipes, undo } = await plan.planMyWeek(shownWeek, id)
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
      toasts.show({ icon: 'calendar-check', message: 'No empty dinners left to fill' })
    }
  }

  function planMyWeek() {
    const id = newId()
    attempt(() => fill(id))
  }

  return { planMyWeek, isBusy, needsMoreRecipes: shortWeek === shownWeek }
}
