/** Work that may outlast the request that began it. Shutdown waits for it, and a failure is logged. */
export function createBackground(log) {
  const running = new Set()

  return {
    /** Resolves when the work ends, well or badly. */
    run(description, work) {
      const task = work()
        .catch(err => log.error({ err }, `${description} failed`))
        .finally(() => running.delete(task))
      running.add(task)
      return task
    },

    async settled() {
      while (running.size > 0) await Promise.all(running)
    },
  }
}
