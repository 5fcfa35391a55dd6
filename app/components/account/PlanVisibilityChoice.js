import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import useAttempt from '../../hooks/useAttempt'
import MenuRow from '../core/MenuRow'
import SectionTitle from '../core/SectionTitle'

const TITLE = 'Who sees my plan'

const CHOICES = [
  { planVisibility: 'friends', label: 'Friends', detail: 'They see what you are cooking this week' },
  { planVisibility: 'private', label: 'Only me', detail: 'Friends still see your recipes and favourites' },
]

export default observer(function PlanVisibilityChoice() {
  const { me, settings } = useAccount()
  const { attempt, isBusy } = useAttempt()

  return (
    <View>
      <SectionTitle>{TITLE}</SectionTitle>
      <View role='radiogroup' aria-label={TITLE}>
        {CHOICES.map(({ planVisibility, ...words }) => (
          <MenuRow
            key={planVisibility}
            role='radio'
            aria-checked={planVisibility === me.planVisibility}
            icon={planVisibility === me.planVisibility ? 'radiobox-marked' : 'radiobox-blank'}
            disabled={isBusy}
            onPress={() => attempt(() => settings.change({ planVisibility }))}
            {...words}
          />
        ))}
      </View>
    </View>
  )
})
