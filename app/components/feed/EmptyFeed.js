import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import Pending from '../core/Pending'
import PromptCard from './PromptCard'

const QUIET = {
  title: 'Nothing from friends yet',
  message: 'What they favourite, plan and collect will show here. Their recipes are on their profiles.',
  action: 'See your friends',
}
const ASKED = {
  title: 'Someone wants to cook with you',
  message: 'Accept their request, and what they love and are cooking will show here.',
  action: 'See requests',
}
const ALONE = {
  title: 'Cooking is better with friends',
  message: 'Connect with people you trust, and see what they love and are cooking this week.',
  action: 'Find friends',
}

export default observer(function EmptyFeed() {
  const { friends, recipes } = useAccount()
  const navigation = useNavigation()
  if (!friends.connections) return <Pending failure={friends.failure} onRetry={friends.refresh} />

  const hasAny = standing => friends.peopleWith(standing).length > 0
  const { action, ...words } = (hasAny('incoming') && ASKED) || (hasAny('friend') ? QUIET : ALONE)
  const button = { title: action, kind: 'olive', onPress: () => navigation.navigate('Friends') }

  // Under "Add your first recipe", a small phone has room for a card only.
  if (recipes.byId.size === 0) return <PromptCard ground='cream' {...words} buttons={[button]} />

  return (
    <EmptyState icon='account-heart-outline' {...words}>
      <Button {...button} />
    </EmptyState>
  )
})
