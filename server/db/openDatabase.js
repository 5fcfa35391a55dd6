import { Kysely } from 'kysely'

import { makePrivateFolder, sqliteFileOf } from '../dataDir.js'
import { SetupError } from '../SetupError.js'
import { migrate } from './migrate.js'

/** Connects to the database that the settings name, and brings its tables up to date. */
export async function openDatabase(settings) {
  const engine = await engineFor(settings)
  const db = new Kysely({ dialect: engine.dialect })

  try {
    await migrate(db, engine)
    return db
  } catch (error) {
    await db.destroy()
    if (error instanceof SetupError) throw error
    throw new SetupError(`Cannot open ${engine.description}: ${error.message || error.code}`, { cause: error })
  }
}

async function engineFor(settings) {
  if (settings.databaseUrl?.startsWith('postgres')) {
    const { postgresEngine } = await import('./postgres.js')
    return postgresEngine(settings.databaseUrl)
  }

  const { sqliteEngine } = await import('./sqlite.js')
  if (settings.databaseUrl === ':memory:') return sqliteEngine(':memory:')
  makePrivateFolder(settings.dataDir)
  return sqliteEngine(sqliteFileOf(settings))
}
