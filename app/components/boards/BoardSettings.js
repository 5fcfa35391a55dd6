import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useAttempt from '../../hooks/useAttempt'
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus'
import ConfirmSheet from '../core/ConfirmSheet'
import Icon from '../core/Icon'
import MenuRow from '../core/MenuRow'
import SectionTitle from '../core/SectionTitle'
import BoardLinkRow from './BoardLinkRow'

function connectionOf({ overview, failure, needsReconnecting }) {
  if (!overview) return failure?.message ?? 'Loading…'
  if (!overview.isSetUp) return 'Not set up on this server'
  if (needsReconnecting) return 'Needs reconnecting'
  return overview.isConnected ? 'Connected' : 'Not connected'
}

/** The pin boards' section of Settings. */
export default observer(function BoardSettings() {
  const navigation = useNavigation()
  const { toasts } = useApp()
  const { boards } = useAccount()
  const { attempt, isBusy } = useAttempt()
  const [isAsking, setIsAsking] = useState(false)
  const openBoards = () => navigation.navigate('Boards')
  useRefreshOnFocus(boards.load)

  async function disconnect() {
    await boards.disconnect()
    setIsAsking(false)
    toasts.show({ message: 'Pinterest is disconnected. Your recipes stay.' })
  }

  return (
    <View>
      <SectionTitle>Pin boards</SectionTitle>
      <MenuRow icon='view-dashboard-outline' label='Pinterest' detail={connectionOf(boards)} onPress={openBoards}>
        <Icon name='chevron-right' />
      </MenuRow>
      {boards.links.map(link => (
        <BoardLinkRow key={link.id} link={link} onPress={openBoards} />
      ))}
      {(boards.overview?.isConnected || boards.links.length > 0) && (
        <MenuRow
          icon='link-variant-off'
          label='Disconnect Pinterest'
          detail='Stops the syncing and keeps your recipes'
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <ConfirmSheet
          title='Disconnect Pinterest?'
          message='Your recipes stay. To sync again, you would sign in and pick your boards anew.'
          confirmLabel='Disconnect'
          isBusy={isBusy}
          onConfirm={() => attempt(disconnect)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  )
})
