import { createApp } from '../app.js'
import { describeMailRoute } from '../mail/mailer.js'
import { readSettings } from '../settings.js'
import { SetupError } from '../SetupError.js'
import { sweepHourly } from '../sweeping/sweep.js'
import { command } from './command.js'

const SHUTDOWN_DEADLINE_MS = 20_000

const help = `Usage: tablemates serve

Serves the API, and the web app under /app/. Its settings are environment
variables, such as HOST, PORT, PUBLIC_URL, DATA_DIR and DATABASE_URL. All of them
are in docs/running.md.`

export const run = command({ help }, async () => {
  const settings = readSettings(process.env)
  const app = await createApp(settings)

  try {
    await app.listen({ host: settings.host, port: settings.port })
  } catch (error) {
    await app.close()
    throw new SetupError(
      `Cannot listen on ${settings.host}:${settings.port} (${error.code}). Set another HOST or PORT.`,
    )
  }

  const sweeping = sweepHourly(app.context)

  // Requests under way are answered first. A second signal ends the process at once.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE_MS).unref()
      sweeping.stop()
      app.close()
    })
  }

  console.log(describeMailRoute(settings))
  if (settings.databaseUrl === ':memory:') console.log('The database is in memory, so nothing outlives this process.')
  if (settings.publicUrl) console.log(`Listening on ${app.listeningOrigin}`)
  console.log(`Tablemates is running at ${app.context.publicUrl()}`)
})
