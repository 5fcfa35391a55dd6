import { createApp } from '../server/app.js'
import { listenUntilSignalled } from '../server/listen.js'
import { readSettings } from '../server/settings.js'
import { exitWith } from '../server/SetupError.js'
import { seedDemo } from './demo/seedDemo.js'

const DATA_DIR = 'tablemates-demo-data'

async function main() {
  // No other setting is read, so the demo cannot reach a real database, folder or mail server.
  const { HOST, PORT, PUBLIC_URL, WEB_APP_DIR } = process.env
  const settings = readSettings({ HOST, PORT, PUBLIC_URL, WEB_APP_DIR, DATA_DIR })
  let clockOffset = 0
  const app = await createApp(settings, { clock: () => new Date(Date.now() + clockOffset) })
  await listenUntilSignalled(app, settings)

  console.log('Cooking up the samples…')
  const people = await seedDemo(app.listeningOrigin, { passTime: milliseconds => (clockOffset += milliseconds) })
  const [first, ...others] = Object.values(people)

  console.log(`
The Tablemates demo is running at ${app.context.publicUrl()}

  E-mail    ${first.email}
  Password  ${first.password}

The other sample accounts have the same password: ${others.map(person => person.email).join(', ')}
They are all made afresh at each start. The demo keeps its data in ${settings.dataDir}`)
}

main().catch(exitWith)
