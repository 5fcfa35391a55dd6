import ConfirmSheet from '../core/ConfirmSheet'

export default function DiscardSheet({ onDiscard, onClose }) {
  return (
    <ConfirmSheet
      title='Discard your changes?'
      message='They have not been saved.'
      confirmLabel='Discard'
      onConfirm={onDiscard}
      onClose={onClose}
    />
  )
}
