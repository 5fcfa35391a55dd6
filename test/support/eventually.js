import { setTimeout as sleep } from 'node:timers/promises'

const PATIENCE_MS = 30_000

/** Repeats `check` until it stops throwing, for what the app does in the background. Resolves to its result. */
export async function eventually(check) {
  const deadline = performance.now() + PATIENCE_MS
  for (;;) {
    try {
      return await check()
    } catch (error) {
      if (performance.now() > deadline) throw error
      await sleep(50)
    }
  }
}
