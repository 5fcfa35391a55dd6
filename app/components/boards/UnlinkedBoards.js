import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { View } from 'react-native'

import { countOf } from '../../../domain/text'
import { useAccount } from '../../context/AccountContext'
import useRemote from '../../hooks/useRemote'
import Icon from '../core/Icon'
import MenuRow from '../core/MenuRow'
import Notice from '../core/Notice'
import Pending from '../core/Pending'
import SectionTitle from '../core/SectionTitle'

/** The user's boards on the service that feed no collection yet. */
export default observer(function UnlinkedBoards({ onChoose }) {
  const { boards } = useAccount()
  const { data, failure, reload } = useRemote('/boards')
  const isRevoked = failure?.code === 'revoked'

  useEffect(() => {
    if (isRevoked) boards.load()
  }, [boards, isRevoked])

  // Under linked boards, which still work, this is a remark and not the whole screen's state.
  if (!data && failure && boards.links.length > 0) {
    const retry = !failure.isRefusal && { label: 'Retry', onPress: reload }
    return <Notice title="Couldn't list your other boards" message={failure.message} action={retry} />
  }
  if (!data) return <Pending failure={failure} onRetry={reload} />
  if (data.items.length === 0) {
    return <Notice title='No boards yet' message='Make a public board on Pinterest, and it will show here.' />
  }

  const unlinked = data.items.filter(board => !boards.linkOf(board))
  if (unlinked.length === 0) return null
  return (
    <View>
      <SectionTitle>Pick a board to import</SectionTitle>
      {unlinked.map(board => (
        <MenuRow
          key={board.id}
          icon='view-dashboard-outline'
          label={board.name}
          detail={board.pinCount === null ? null : countOf(board.pinCount, 'pin')}
          onPress={() => onChoose(board)}
        >
          <Icon name='plus' color='brick' />
        </MenuRow>
      ))}
    </View>
  )
})
