import { useEffect, useEffectEvent } from 'react'
import { Modal } from 'react-native'

import useCloseWhenLeft from './useCloseWhenLeft'

// It hears Android's back gesture as well as Escape. Safari has none, and no such gesture either.
const { CloseWatcher } = window

/** In a browser Modal keeps the keyboard's focus inside, and gives it back. */
export default function Overlay({ label, onClose, children }) {
  const close = useEffectEvent(() => onClose())
  useCloseWhenLeft(onClose)

  useEffect(() => {
    if (!CloseWatcher) return
    const watcher = new CloseWatcher()
    watcher.onclose = () => close()
    return () => watcher.destroy()
  }, [])

  return (
    <Modal transparent aria-label={label} onRequestClose={CloseWatcher ? undefined : onClose}>
      {children}
    </Modal>
  )
}
