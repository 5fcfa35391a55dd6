import { PostgresDialect, sql } from 'kysely'
import pg from 'pg'

import { SECOND } from '../time.js'

const MIGRATION_LOCK = 7_461_626

export function postgresEngine(connectionString) {
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.INT8, Number)
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10 * SECOND })

  // A lost connection fails its own query and leaves the pool. Unheard, its event would also end the process.
  const ignore = () => {}
  pool.on('error', ignore).on('connect', client => client.on('error', ignore))

  return {
    description: 'the PostgreSQL database in DATABASE_URL',
    dialect: new PostgresDialect({ pool }),
    // Keys sort by their bytes, as on SQLite, whatever the database's locale.
    types: { key: 'text collate "C"', bytes: 'bytea', compact: '', carrying: () => '' },
    lockForMigration: trx => sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx),
  }
}
