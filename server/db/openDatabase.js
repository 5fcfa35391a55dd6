import { existsSync } from 'node:fs'
import { Kysely } from 'kysely'

import { makePrivateFolder, sqliteFileOf } from '../dataDir.js'
import { isOnPostgres } from '../settings.js'
import { SetupError } from '../SetupError.js'
import { migrate } from './migrate.js'

/** Connects to the database that the settings name, and brings its tables up to date, or to `lastMigration`. */
export async function openDatabase(settings, { lastMigration } = {}) {
  const engine = await engineFor(settings)
  const db = new Kysely({ dialect: engine.dialect })

  try {
    await migrate(db, engine, lastMigration)
    return db
  } catch (error) {
    await db.destroy()
    if (error instanceof SetupError) throw error
    throw new SetupError(`Cannot open ${engine.description}: ${error.message || error.code}`, { cause: error })
  }
}

/** Opening a database creates it, which would hide a mistyped DATA_DIR. */
export function requireStoredDatabase(settings) {
  if (settings.databaseUrl === ':memory:') throw new SetupError('A database in memory is out of reach of this command.')
  if (!isOnPostgres(settings) && !existsSync(sqliteFileOf(settings))) {
    throw new SetupError(
      `There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as it is set for the server.`,
    )
  }
}

export async function withDatabase(settings, work) {
  const db = await openDatabase(settings)
  return work(db).finally(() => db.destroy())
}

async function engineFor(settings) {
  if (isOnPostgres(settings)) {
    const { postgresEngine } = await import('./postgres.js')
    return postgresEngine(settings.databaseUrl)
  }

  const { sqliteEngine } = await import('./sqlite.js')
  if (settings.databaseUrl === ':memory:') return sqliteEngine(':memory:')
  makePrivateFolder(settings.dataDir)
  return sqliteEngine(sqliteFileOf(settings))
}
