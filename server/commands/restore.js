import { restoreBackup } from '../backup/restoreBackup.js'
import { readSettings } from '../settings.js'
import { command } from './command.js'
import { counted, progressPrinter } from './output.js'

const help = `Usage: tablemates restore <file> [--replace] [--new-key]

Puts a backup into the database that DATA_DIR or DATABASE_URL names. A backup of
either kind of database fits both. Stop every server first.

  --replace   Replace the data that is there. SQLite's old files are kept in a
              folder in DATA_DIR; PostgreSQL's old rows are gone for good.
  --new-key   Go on without the backup's secret key. People will have to connect
              their pin boards again.`

const options = { replace: { type: 'boolean' }, 'new-key': { type: 'boolean' } }

export const run = command({ help, options, mostArguments: 1 }, async ({ positionals: [file], values, misuse }) => {
  if (!file) throw misuse('Name the backup to restore')

  const { accounts, madeAt, keptIn } = await restoreBackup(readSettings(process.env), file, {
    replace: values.replace,
    newKey: values['new-key'],
    onProgress: progressPrinter(),
  })
  console.log(`Restored ${counted(accounts, 'account')} as of ${madeAt}`)
  if (keptIn) console.log(`What was there before is in ${keptIn}. Delete that folder when you are satisfied.`)
})
