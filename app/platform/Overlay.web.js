import { Modal } from 'react-native'

/** In a browser Modal keeps the keyboard's focus inside and closes on Escape. */
export default function Overlay({ label, onClose, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  )
}
