import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useAttempt from '../../hooks/useAttempt'
import MenuSheet from '../core/MenuSheet'
import SectionTitle from '../core/SectionTitle'
import Text from '../core/Text'
import BoardLinkRow from './BoardLinkRow'
import SyncBoardsButton from './SyncBoardsButton'

const boardOf = link => ({ id: link.externalBoardId, name: link.boardName })

/** The boards that feed a collection, each with its menu. `onChoose` gets a board that is to go to another. */
export default observer(function LinkedBoards({ onChoose }) {
  const { boards, collections } = useAccount()
  const { toasts } = useApp()
  const navigation = useNavigation()
  const { attempt } = useAttempt()
  const [opened, setOpened] = useState(null)
  const { isConnected } = boards.overview
  if (boards.links.length === 0) return null

  function choicesFor(link) {
    const collection = collections.find(link.collectionId)
    const undo = { label: 'Undo', onPress: () => attempt(() => boards.link(boardOf(link), collection.id)) }
    const stop = async () => {
      await boards.unlink(link)
      toasts.show({ message: `${link.boardName} no longer syncs`, actions: [isConnected && collection && undo] })
    }

    return [
      collection && {
        icon: 'folder-open-outline',
        label: `Open ${collection.name}`,
        onPress: () => navigation.navigate('Collection', { id: collection.id }),
      },
      isConnected && {
        icon: 'folder-swap-outline',
        label: 'Choose another collection',
        onPress: () => onChoose(boardOf(link)),
      },
      {
        icon: 'pin-off-outline',
        label: 'Stop syncing this board',
        detail: 'Its recipes stay',
        onPress: () => attempt(stop),
      },
    ]
  }

  return (
    <>
      <View>
        <SectionTitle>Your linked boards</SectionTitle>
        {boards.links.map(link => (
          <BoardLinkRow key={link.id} link={link} onPress={() => setOpened(link)} />
        ))}
      </View>
      {isConnected && (
        <>
          <Text variant='small' color='olive'>
            New pins arrive by themselves, every six hours.
          </Text>
          <SyncBoardsButton kind='olive' />
        </>
      )}
      {opened && <MenuSheet title={opened.boardName} choices={choicesFor(opened)} onClose={() => setOpened(null)} />}
    </>
  )
})
