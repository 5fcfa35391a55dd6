import { randomBytes } from 'node:crypto'
import { sql } from 'kysely'
import pg from 'pg'

const { TEST_DATABASE_URL } = process.env

export const isPostgres = Boolean(TEST_DATABASE_URL)

/** An empty database: a schema of its own under TEST_DATABASE_URL if that is set, and otherwise SQLite in memory. */
export async function createDatabase() {
  if (!isPostgres) return { url: ':memory:', drop: async () => {} }

  const schema = `test_${randomBytes(8).toString('hex')}`
  const url = new URL(TEST_DATABASE_URL)
  url.searchParams.set('options', `-c search_path=${schema}`)
  await administer(`create schema ${schema}`)
  return { url: url.href, drop: () => administer(`drop schema ${schema} cascade`) }
}

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** Every row of every table, by the table's name. */
export async function dumpTables(db) {
  const { rows } = await (
    isPostgres
      ? sql`select tablename as name from pg_tables where schemaname = current_schema() order by 1`
      : sql`select name from sqlite_schema where type = 'table' order by 1`
  ).execute(db)

  const tables = {}
  for (const { name } of rows) tables[name] = await db.selectFrom(name).selectAll().execute()
  return tables
}
