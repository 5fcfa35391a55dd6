import { statSync } from 'node:fs'
import path from 'node:path'

import { makeBackup } from '../backup/makeBackup.js'
import { readSettings } from '../settings.js'
import { command } from './command.js'
import { counted, progressPrinter } from './output.js'

const help = `Usage: tablemates backup [file or folder]

Writes every account, recipe and picture to one file, from SQLite or PostgreSQL.
It is safe while the server runs. In a folder (by default this one), the file is
named after the time. An existing file is never overwritten.

Set DATA_DIR, DATABASE_URL and SECRET_KEY as they are set for the server.`

export const run = command({ help, mostArguments: 1 }, async ({ positionals: [place = '.'] }) => {
  const isFolder = place.endsWith(path.sep) || statSync(place, { throwIfNoEntry: false })?.isDirectory()
  const timedName = `tablemates-${new Date().toISOString().replace(/:|\.\d+/g, '')}.backup`
  const file = path.resolve(place, isFolder ? timedName : '')

  const label = await makeBackup(readSettings(process.env), file, { onProgress: progressPrinter() })
  console.log(`Backed up ${counted(label.accounts, 'account')} to ${file}`)
  console.log(
    label.generatedKey
      ? 'It holds the secret key too, so keep it private.'
      : 'SECRET_KEY is not in it. Keep that too: restoring asks for it.',
  )
})
