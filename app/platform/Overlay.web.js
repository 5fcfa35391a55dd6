import { NavigationContainerRefContext } from '@react-navigation/native'
import { use, useEffect, useEffectEvent } from 'react'
import { Modal } from 'react-native'

/** In a browser Modal keeps the keyboard's focus inside and closes on Escape. */
export default function Overlay({ label, onClose, children }) {
  const navigation = use(NavigationContainerRefContext)
  const close = useEffectEvent(() => onClose())

  // The browser's Back changes the screen underneath.
  useEffect(() => {
    const openedOver = navigation.getCurrentRoute()?.key
    return navigation.addListener('state', () => navigation.getCurrentRoute()?.key !== openedOver && close())
  }, [navigation])

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  )
}
