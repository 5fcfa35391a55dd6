import { useRef } from 'react'

/** When the finger lifts, a browser would click whatever the long press has brought under it. */
export default function useLongPress(onLongPress) {
  const wasHeld = useRef(false)

  return {
    onTouchStart: () => (wasHeld.current = false),
    onLongPress() {
      wasHeld.current = true
      onLongPress()
    },
    onTouchEnd: event => wasHeld.current && event.cancelable && event.preventDefault(),
  }
}
