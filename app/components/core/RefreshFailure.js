import { StyleSheet } from 'react-native'

import { theme } from '../../style/theme'
import FailureNotice from './FailureNotice'

/** Why what is shown could not be brought up to date. Being offline is already said under the screen's header. */
export default function RefreshFailure({ failure, onRetry }) {
  return <FailureNotice failure={failure?.isOffline ? null : failure} onRetry={onRetry} style={styles.notice} />
}

const styles = StyleSheet.create({
  notice: { marginVertical: theme.space.sm },
})
