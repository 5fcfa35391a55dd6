import { SetupError } from './SetupError.js'
import { SECOND } from './time.js'

const SHUTDOWN_DEADLINE = 20 * SECOND

/** Serves until SIGINT or SIGTERM. Requests under way are then answered, and a second signal ends the process at once. */
export async function listenUntilSignalled(app, { host, port }) {
  try {
    await app.listen({ host, port })
  } catch (error) {
    await app.close()
    throw new SetupError(`Cannot listen on ${host}:${port} (${error.code}). Set another HOST or PORT.`)
  }

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE).unref()
      app.close()
    })
  }
}
