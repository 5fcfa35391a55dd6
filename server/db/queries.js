import { sql } from 'kysely'

// Far below either database's limit on parameters in one statement.
const BATCH_SIZE = 500

export function* batchesOf(items) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) yield items.slice(start, start + BATCH_SIZE)
}

/** The rows of `query` whose `column` is one of `values`, however many or few those are. */
export async function rowsWhereIn(query, column, values) {
  const rows = []
  for (const batch of batchesOf([...new Set(values)])) rows.push(await query.where(column, 'in', batch).execute())
  return rows.flat()
}

export function byId(rows) {
  return new Map(rows.map(row => [row.id, row]))
}

export async function countOf(query) {
  const { count } = await query.select(sql`count(*)`.as('count')).executeTakeFirst()
  return count
}

const literally = text => text.replace(/[\\%_]/g, '\\$&')

// SQLite plans a statement anew on each call if a whole pattern is a parameter, so the wildcards are joined on in SQL.
export function contains(column, text) {
  return sql`${sql.ref(column)} like '%' || ${literally(text)} || '%' escape '\\'`
}

export function startsWith(column, text) {
  return sql`${sql.ref(column)} like ${literally(text)} || '%' escape '\\'`
}

/** 1 where the condition holds and 0 elsewhere, to sort by. */
export function oneIf(condition) {
  return sql`case when ${condition} then 1 else 0 end`
}
