/** A map from each value of `column` to the rows that have it, in their order. */
export function groupBy(rows, column) {
  const groups = new Map()
  for (const row of rows) {
    if (!groups.has(row[column])) groups.set(row[column], [])
    groups.get(row[column]).push(row)
  }
  return groups
}
