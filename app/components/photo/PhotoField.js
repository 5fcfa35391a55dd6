import { useEffect } from 'react'
import { Linking, StyleSheet, View } from 'react-native'

import usePhotoUpload from '../../hooks/usePhotoUpload'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import FailureNotice from '../core/FailureNotice'
import Icon from '../core/Icon'
import Notice from '../core/Notice'
import Picture from '../core/Picture'
import Text from '../core/Text'

const SIDE = 88

/**
 * A picture from the photo library. `onChange` gets its address once it is uploaded, or null when it is removed.
 * `onUploading` hears whether one is on its way.
 */
export default function PhotoField({ label, url, onChange, onUploading, seed, isRound }) {
  const { choose, retry, isUploading = false, isDenied, failure } = usePhotoUpload(onChange)
  const invitation = url ? 'Change photo' : 'Add photo'

  useEffect(() => {
    onUploading?.(isUploading)
  }, [isUploading, onUploading])

  return (
    <View role='group' aria-label={label} style={styles.field}>
      <View style={styles.row}>
        <Picture isSmall url={url} seed={seed} style={[styles.picture, isRound && styles.round]}>
          <Icon name={isRound ? 'account-outline' : 'image-outline'} color='brick' size={32} />
        </Picture>
        <View style={styles.controls}>
          <Text aria-hidden variant='label' color='olive'>
            {label}
          </Text>
          <View style={styles.buttons}>
            <Button
              title={isUploading ? 'Uploading…' : invitation}
              kind='cream'
              icon='image-plus'
              isBusy={isUploading}
              onPress={choose}
            />
            {url && !isUploading ? (
              <Button title='Remove' aria-label='Remove photo' kind='plain' onPress={() => onChange(null)} />
            ) : null}
          </View>
        </View>
      </View>
      {isDenied && (
        <Notice
          isProblem
          icon='image-off-outline'
          title='Tablemates may not see your photos'
          message='Allow it in Settings, or carry on without a picture.'
          action={{ label: 'Open Settings', onPress: () => Linking.openSettings() }}
        />
      )}
      <FailureNotice failure={failure} onRetry={retry} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: theme.space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.gutter },
  picture: { width: SIDE, height: SIDE, borderRadius: theme.radius.surface },
  round: { borderRadius: theme.radius.round },
  controls: { flex: 1, gap: theme.space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.xs },
})
