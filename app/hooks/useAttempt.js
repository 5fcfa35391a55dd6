import { useRef, useState } from 'react'

import RequestFailure from '../api/RequestFailure'
import { useApp } from '../context/AppContext'

/** For a button whose work needs the server: `attempt(work)` runs it once at a time, and a failure becomes a toast. */
export default function useAttempt() {
  const { toasts } = useApp()
  const [isBusy, setIsBusy] = useState(false)
  const isRunning = useRef(false)

  async function attempt(work) {
    if (isRunning.current) return
    isRunning.current = true
    setIsBusy(true)
    try {
      await work()
    } catch (error) {
      if (!(error instanceof RequestFailure)) throw error
      toasts.showFailure(error, () => attempt(work))
    } finally {
      isRunning.current = false
      setIsBusy(false)
    }
  }

  return { attempt, isBusy }
}
