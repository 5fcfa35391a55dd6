import { moveToPostgres } from '../backup/moveToPostgres.js'
import { secretFileOf } from '../dataDir.js'
import { isPostgresUrl, readSettings } from '../settings.js'
import { command } from './command.js'
import { counted, progressPrinter } from './output.js'

const help = `Usage: tablemates move-to-postgres [postgres://…] [--replace]

Copies the SQLite database in DATA_DIR to PostgreSQL, all or nothing, and leaves
the SQLite files as they are. The address defaults to DATABASE_URL. Stop the
server first. Everyone stays signed in.

  --replace   Replace the accounts that the PostgreSQL database already has.`

const options = { replace: { type: 'boolean' } }

export const run = command({ help, options, mostArguments: 1 }, async ({ positionals, values, misuse }) => {
  const databaseUrl = (positionals[0] ?? process.env.DATABASE_URL)?.trim()
  if (!isPostgresUrl(databaseUrl)) throw misuse('Give the address of a PostgreSQL database')

  const settings = readSettings({ ...process.env, DATABASE_URL: undefined })
  const accounts = await moveToPostgres(settings, databaseUrl, { ...values, onProgress: progressPrinter() })
  const key = settings.secretKey ? 'the same SECRET_KEY' : `SECRET_KEY set to what ${secretFileOf(settings)} holds`
  console.log(`Copied ${counted(accounts, 'account')} to PostgreSQL.`)
  console.log(`Start the server with DATABASE_URL set to that address, and ${key}.`)
})
