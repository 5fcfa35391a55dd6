import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'

import BoardLinkRow from '../../components/boards/BoardLinkRow'
import BoardMappingSheet from '../../components/boards/BoardMappingSheet'
import ReconnectBanner from '../../components/boards/ReconnectBanner'
import UnlinkedBoards from '../../components/boards/UnlinkedBoards'
import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import FailureNotice from '../../components/core/FailureNotice'
import Pending from '../../components/core/Pending'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import SectionTitle from '../../components/core/SectionTitle'
import Text from '../../components/core/Text'
import { useAccount } from '../../context/AccountContext'
import useAttempt from '../../hooks/useAttempt'
import useBoardSignIn from '../../hooks/useBoardSignIn'

function NotSetUp() {
  return (
    <EmptyState
      icon='pin-off-outline'
      title='Pin boards are not set up here'
      message="Whoever runs this server can switch them on. Until then, paste a recipe's link to save it."
    />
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

const BoardLists = observer(function BoardLists() {
  const { boards } = useAccount()
  const { attempt, isBusy } = useAttempt()
  const [chosen, setChosen] = useState(null)
  const { isConnected } = boards.overview
  const choose = link => setChosen({ id: link.externalBoardId, name: link.boardName })

  return (
    <>
      <FailureNotice failure={boards.failure} onRetry={boards.load} />
      {boards.links.length > 0 && (
        <View>
          <SectionTitle>Your linked boards</SectionTitle>
          {boards.links.map(link => (
            <BoardLinkRow key={link.id} link={link} onPress={() => choose(link)} />
          ))}
        </View>
      )}
      {isConnected && boards.links.length > 0 && (
        <>
          <Text variant='small' color='olive'>
            New pins arrive every six hours, and when you pull to refresh.
          </Text>
          <Button title='Sync now' kind='olive' icon='sync' isBusy={isBusy} onPress={() => attempt(boards.syncNow)} />
        </>
      )}
      {isConnected && <UnlinkedBoards onChoose={setChosen} />}
      {chosen && <BoardMappingSheet board={chosen} onClose={() => setChosen(null)} />}
    </>
  )
})

export default observer(function Boards() {
  const { boards } = useAccount()
  const { overview } = boards

  function content() {
    if (!overview) return <Pending failure={boards.failure} onRetry={boards.load} />
    if (!overview.isSetUp) return <NotSetUp />
    if (!overview.isConnected && !boards.needsReconnecting) return <NotConnected />
    return <BoardLists />
  }

  return (
    <Screen title='Pin boards' wayOut='back'>
      <ScrollBody>
        {/* It also loads the overview whenever the screen is shown. */}
        <ReconnectBanner />
        {content()}
      </ScrollBody>
    </Screen>
  )
})
