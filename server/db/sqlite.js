import { existsSync, writeFileSync } from 'node:fs'
import Database from 'better-sqlite3'
import { CompiledQuery, SqliteDialect } from 'kysely'

const REMEMBERED_STATEMENTS = 500

export function sqliteEngine(file) {
  return {
    description: `the database ${file}`,
    dialect: new WriteLockingDialect({ database: () => connect(file) }),
    types: { key: 'text', bytes: 'blob', compact: 'without rowid', carrying: columns => `, ${columns}` },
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
  // SQLite would let every user of the machine read a new file, and DATA_DIR may be an existing, open folder.
  if (file !== ':memory:' && !existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 })

  const database = new Database(file)
  database.pragma('journal_mode = WAL')
  database.pragma('synchronous = FULL')
  database.pragma('foreign_keys = ON')
  database.pragma('temp_store = MEMORY')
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
      statements.set(text, withQuickRows(prepare(text)))
    }
    return statements.get(text)
  }
}

// Rows come out of the addon as arrays and get their names here, in half the time that it takes to name them itself.
function withQuickRows(statement) {
  if (!statement.reader) return statement

  statement.raw()
  let names = []

  function rowOf(values) {
    // Read again if a migration has widened a table since the last call.
    if (names.length !== values.length) names = statement.columns().map(column => column.name)
    const row = {}
    for (let index = 0; index < names.length; index++) row[names[index]] = values[index]
    return row
  }
  return { reader: true, all: parameters => statement.all(parameters).map(rowOf) }
}
