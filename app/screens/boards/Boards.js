import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import BoardMappingSheet from '../../components/boards/BoardMappingSheet'
import LinkedBoards from '../../components/boards/LinkedBoards'
import ReconnectBanner from '../../components/boards/ReconnectBanner'
import UnlinkedBoards from '../../components/boards/UnlinkedBoards'
import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import Pending from '../../components/core/Pending'
import RefreshFailure from '../../components/core/RefreshFailure'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import { useAccount } from '../../context/AccountContext'
import useBoardSignIn from '../../hooks/useBoardSignIn'

function NotSetUp() {
  const navigation = useNavigation()

  return (
    <EmptyState
      icon='pin-off-outline'
      title='Pin boards are not set up here'
      message="Whoever runs this server can switch them on. Until then, paste a recipe's link to save it."
    >
      <Button title='Paste a link' icon='link-variant' onPress={() => navigation.replace('Import')} />
    </EmptyState>
  )
}

function NotConnected() {
  const { signIn, isBusy } = useBoardSignIn()

  return (
    <EmptyState
      icon='pin-outline'
      title='Bring in your pins'
      message='Pins on the boards that you pick become recipes in your collections, where friends can see them. Secret boards stay out.'
    >
      <Button title='Connect Pinterest' isBusy={isBusy} onPress={signIn} />
    </EmptyState>
  )
}

export default observer(function Boards() {
  const { boards } = useAccount()
  const { overview } = boards
  const [chosen, setChosen] = useState(null)

  function content() {
    if (!overview) return <Pending failure={boards.failure} onRetry={boards.load} />
    if (!overview.isSetUp) return <NotSetUp />
    if (!overview.isConnected && !boards.needsReconnecting) return <NotConnected />
    return (
      <>
        <RefreshFailure failure={boards.failure} onRetry={boards.load} />
        <LinkedBoards onChoose={setChosen} />
        {overview.isConnected && <UnlinkedBoards onChoose={setChosen} />}
      </>
    )
  }

  return (
    <Screen title='Pin boards' wayOut='back'>
      <ScrollBody>
        {/* It also loads the overview whenever the screen is shown. */}
        <ReconnectBanner />
        {content()}
      </ScrollBody>
      {chosen && <BoardMappingSheet board={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  )
})
