import Database from 'better-sqlite3'
import { CompiledQuery, SqliteDialect } from 'kysely'

const REMEMBERED_STATEMENTS = 500

export function sqliteEngine(file) {
  return {
    description: `the database ${file}`,
    dialect: new WriteLockingDialect({ database: () => connect(file) }),
    types: { key: 'text', bytes: 'blob', compact: 'without rowid' },
    // A transaction here already shuts out every other writer.
    lockForMigration: async () => {},
  }
}

/** Takes the write lock up front, so that a transaction waits for another process instead of failing half way. */
class WriteLockingDialect extends SqliteDialect {
  createDriver() {
    const driver = super.createDriver()
    driver.beginTransaction = connection => connection.executeQuery(CompiledQuery.raw('begin immediate'))
    return driver
  }
}

function connect(file) {
  const database = new Database(file)
  database.pragma('journal_mode = WAL')
  database.pragma('synchronous = FULL')
  database.pragma('foreign_keys = ON')
  rememberStatements(database)
  return database
}

// Kysely prepares a query anew each time, which costs more than running most of ours.
function rememberStatements(database) {
  const prepare = database.prepare.bind(database)
  const statements = new Map()

  database.prepare = text => {
    if (!statements.has(text)) {
      if (statements.size >= REMEMBERED_STATEMENTS) statements.clear()
      statements.set(text, prepare(text))
    }
    return statements.get(text)
  }
}
