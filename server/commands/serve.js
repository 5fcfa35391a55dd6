import { createApp } from '../app.js'
import { listenUntilSignalled } from '../listen.js'
import { describeMailRoute } from '../mail/mailer.js'
import { readSettings } from '../settings.js'
import { startUpkeep } from '../upkeep/startUpkeep.js'
import { command } from './command.js'

const help = `Usage: tablemates serve

Serves the API, and the web app under /app/. Its settings are environment
variables, such as HOST, PORT, PUBLIC_URL, DATA_DIR and DATABASE_URL. All of them
are in docs/running.md.`

export const run = command({ help }, async () => {
  const settings = readSettings(process.env)
  const app = await createApp(settings)
  await listenUntilSignalled(app, settings)
  const upkeep = startUpkeep(app.context)
  app.server.once('close', () => upkeep.stop())

  console.log(describeMailRoute(settings))
  if (settings.databaseUrl === ':memory:') console.log('The database is in memory, so nothing outlives this process.')
  if (settings.publicUrl) console.log(`Listening on ${app.listeningOrigin}`)
  console.log(`Tablemates is running at ${app.context.publicUrl()}`)
})
