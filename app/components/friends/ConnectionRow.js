import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useAccount } from '../../context/AccountContext'
import ConnectionButtons from './ConnectionButtons'
import PersonMenu from './PersonMenu'
import PersonRow from './PersonRow'

/** Someone whose profile can be opened, with what can be done about them. */
export default observer(function ConnectionRow({ person, detail }) {
  const { friends } = useAccount()
  const navigation = useNavigation()
  const Actions = friends.standingWith(person) === 'friend' ? PersonMenu : ConnectionButtons

  // The key keeps a recycled row from showing another person's spinner or sheet.
  return (
    <PersonRow person={person} detail={detail} onPress={() => navigation.navigate('FriendProfile', { id: person.id })}>
      <Actions key={person.id} person={person} />
    </PersonRow>
  )
})
