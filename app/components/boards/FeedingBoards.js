import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { joinWithAnd } from '../../../domain/text'
import { useAccount } from '../../context/AccountContext'
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import Text from '../core/Text'
import SyncBoardsButton from './SyncBoardsButton'

/** Names the boards that fill a collection. Its button does what pulling down does, which a browser cannot. */
export default observer(function FeedingBoards({ collectionId }) {
  const { boards } = useAccount()
  useRefreshOnFocus(boards.load)
  const links = boards.links.filter(link => link.collectionId === collectionId)
  if (links.length === 0) return null
  const problem = links.find(link => link.problem)?.problem

  return (
    <View style={styles.row}>
      <Icon name='pin-outline' color='brick' />
      <Text variant='small' color={problem ? 'error' : 'olive'} style={styles.words}>
        {problem?.message ?? `New pins come from ${joinWithAnd(links.map(link => link.boardName))}`}
      </Text>
      <SyncBoardsButton kind='plain' />
    </View>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    marginLeft: theme.space.gutter,
    marginRight: theme.space.xs,
    marginTop: theme.space.xs,
  },
  words: { flex: 1 },
})
