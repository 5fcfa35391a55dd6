import ConfirmButtons from './ConfirmButtons'
import Sheet from './Sheet'
import Text from './Text'

/** Asks before something that cannot be undone. */
export default function ConfirmSheet({ title, message, confirmLabel, isBusy, onConfirm, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color='olive'>{message}</Text>
      {children}
      <ConfirmButtons label={confirmLabel} kind='danger' isBusy={isBusy} onConfirm={onConfirm} onCancel={onClose} />
    </Sheet>
  )
}
