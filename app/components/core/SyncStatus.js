import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { countOf } from '../../../domain/text'
import { OFFLINE_MESSAGE } from '../../api/RequestFailure'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import { theme } from '../../style/theme'
import Icon from './Icon'
import Text from './Text'

/** The quiet line under the header while the server cannot be reached, with what waits to be sent. */
export default observer(function SyncStatus() {
  const { connectivity } = useApp()
  const sync = useAccount()?.sync
  if (connectivity.isOnline && !sync?.failure) return null

  const trouble = connectivity.isOnline && !sync.failure.isOffline ? "Can't sync just now" : OFFLINE_MESSAGE
  const unsent = sync?.unsentCount > 0 && `${countOf(sync.unsentCount, 'change')} waiting to sync`
  return (
    <View role='status' style={styles.status}>
      <Icon name='cloud-off-outline' color='white' size={14} />
      <Text variant='small' color='white' style={styles.words}>
        {[trouble, unsent].filter(Boolean).join(' · ')}
      </Text>
    </View>
  )
})

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 3,
    paddingHorizontal: theme.space.gutter,
    backgroundColor: theme.colors.olive,
  },
  words: { flexShrink: 1 },
})
