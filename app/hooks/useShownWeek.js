import { useNavigation, useRoute } from '@react-navigation/native'

import { date } from '../../domain/schemas/fields'
import { weekStartOf } from '../../domain/weeks'
import { useApp } from '../context/AppContext'

/** The Monday of the week in the screen's `week` parameter, and how to change it. Without one it follows the calendar. */
export default function useShownWeek() {
  const { calendar } = useApp()
  const navigation = useNavigation()
  const asked = date.safeParse(useRoute().params?.week).data

  return [
    asked ? weekStartOf(asked) : calendar.thisWeek,
    week => navigation.setParams({ week: week === calendar.thisWeek ? undefined : week }),
  ]
}
