import { observer } from 'mobx-react-lite'

import { useApp } from '../../context/AppContext'
import Button from '../core/Button'
import ConfirmSheet from '../core/ConfirmSheet'

/** Offline nothing can be saved, so `onKeep` is then offered as a way out that loses nothing. */
export default observer(function DiscardSheet({ onDiscard, onKeep, onClose }) {
  const { connectivity } = useApp()

  return (
    <ConfirmSheet
      title='Discard your changes?'
      message='They have not been saved.'
      confirmLabel='Discard'
      onConfirm={onDiscard}
      onClose={onClose}
    >
      {onKeep && !connectivity.isOnline && <Button title="Keep them until I'm online" kind='olive' onPress={onKeep} />}
    </ConfirmSheet>
  )
})
