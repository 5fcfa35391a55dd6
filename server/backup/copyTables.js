import { sql } from 'kysely'

import { countOf } from '../db/queries.js'

const ROWS_AT_ONCE = 500
const PICTURES_AT_ONCE = 50

/**
 * Replaces every row of `to` with those of `from`, all or none. Both are migrated databases, and `sqlite` is whichever
 * of them is SQLite: the tables are read from its catalogue, so that a new one cannot be forgotten.
 */
export async function copyTables({ from, to, sqlite, onProgress }) {
  const tables = await describeTables(sqlite)

  await to.transaction().execute(async target => {
    for (const { name } of tables.toReversed()) await target.deleteFrom(name).execute()
    await withSnapshot(from, from === sqlite, async source => {
      for (const table of tables) await copyTable(source, target, table, onProgress)
    })
    // Without fresh statistics, PostgreSQL would plan its first queries for empty tables.
    if (to !== sqlite) for (const { name } of tables) await sql`analyze ${sql.table(name)}`.execute(target)
  })
}

/** Each table's name and primary key, with every table after those that it points at. */
async function describeTables(db) {
  const namesFrom = async query => (await query.execute(db)).rows.map(row => row.name)
  const tables = new Map()

  async function describe(name) {
    if (tables.has(name)) return
    const parents = await namesFrom(sql`select "table" as name from pragma_foreign_key_list(${name})`)
    for (const parent of parents) await describe(parent)

    const key = await namesFrom(sql`select name from pragma_table_info(${name}) where pk > 0 order by pk`)
    const blobs = await namesFrom(sql`select name from pragma_table_info(${name}) where lower(type) = 'blob'`)
    tables.set(name, { name, key, batchSize: blobs.length > 0 ? PICTURES_AT_ONCE : ROWS_AT_ONCE })
  }

  const ours = sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite%' order by name`
  for (const name of await namesFrom(ours)) await describe(name)
  return [...tables.values()]
}

// Begun by hand, since our SQLite transactions take the write lock, and a snapshot must hold up nobody.
function withSnapshot(db, isSqlite, read) {
  return db.connection().execute(async connection => {
    await sql.raw(isSqlite ? 'begin' : 'begin isolation level repeatable read, read only').execute(connection)
    await read(connection).finally(() => sql`rollback`.execute(connection))
  })
}

async function copyTable(source, target, { name, key, batchSize }, onProgress) {
  const total = await countOf(source.selectFrom(name))
  const keyColumns = sql.join(key.map(column => sql.ref(column)))
  const inOrder = source.selectFrom(name).selectAll().orderBy(keyColumns).limit(batchSize)
  const after = row => inOrder.where(sql`(${keyColumns}) > (${sql.join(key.map(column => row[column]))})`)

  let copied = 0
  for (let rows = await inOrder.execute(); rows.length > 0; rows = await after(rows.at(-1)).execute()) {
    await target.insertInto(name).values(rows).execute()
    copied += rows.length
    await onProgress?.({ table: name, copied, total })
  }
}
