import { useRef } from 'react'

const DOUBLE_TAP_MS = 500

/**
 * For a button that its own tap turns into another. Wrap the first button's handler in `first` and the other's in
 * `second`, and the second half of a double tap is ignored.
 */
export default function useDoubleTapGuard() {
  const firstTapAt = useRef(-Infinity)

  return {
    first(handle) {
      firstTapAt.current = performance.now()
      handle()
    },
    second(handle) {
      if (performance.now() - firstTapAt.current > DOUBLE_TAP_MS) handle()
    },
  }
}
