import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { countOf } from '../../../domain/text'
import { OFFLINE_MESSAGE } from '../../api/RequestFailure'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useAttempt from '../../hooks/useAttempt'
import { theme } from '../../style/theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

/** The quiet line under the header while the server cannot be reached, with what waits to be sent. */
export default observer(function SyncStatus() {
  const { connectivity } = useApp()
  const sync = useAccount()?.sync
  const { attempt, isBusy } = useAttempt()
  if (connectivity.isOnline && !sync?.failure) return null

  const isOffline = !connectivity.isOnline || sync.failure.isOffline
  // Before the first sync the screen itself says why, and offers Retry.
  if (!isOffline && !sync.hasLoaded) return null

  const unsent = sync?.unsentCount > 0 && `${countOf(sync.unsentCount, 'change')} waiting to sync`
  return (
    <View role='status' style={styles.status}>
      <Icon name='cloud-off-outline' color='white' size={14} />
      <Text variant='small' color='white' style={styles.words}>
        {[isOffline ? OFFLINE_MESSAGE : "Can't sync just now", unsent].filter(Boolean).join(' · ')}
      </Text>
      {!isOffline && (
        <Touchable
          aria-label='Retry syncing'
          disabled={isBusy}
          onPress={() => attempt(sync.refresh)}
          style={styles.retry}
        >
          <Text variant='label' color='white' style={styles.retryLabel}>
            Retry
          </Text>
        </Touchable>
      )}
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
  retry: { justifyContent: 'center', paddingHorizontal: theme.space.sm, outlineColor: theme.colors.white },
  retryLabel: { textDecorationLine: 'underline' },
})
