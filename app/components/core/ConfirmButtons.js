import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Button from './Button'

/** A sheet's two answers: confirm on the left, cancel on the right. */
export default function ConfirmButtons({ label, kind, isBusy, onConfirm, onCancel }) {
  return (
    <View style={styles.row}>
      <Button title={label} kind={kind} isBusy={isBusy} onPress={onConfirm} style={styles.button} />
      <Button title='Cancel' kind='cream' onPress={onCancel} style={styles.button} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.space.sm },
  button: { flex: 1 },
})
