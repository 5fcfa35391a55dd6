const SLOT = '\0'

/**
 * For queries that nearly every request makes, where building one costs more than running it. `build(db, values)` is
 * compiled once per database, so it may only pass its values on as they are. Returns `run(db, values)`, which resolves
 * to the rows. Every call must give the same keys.
 */
export function prepared(build) {
  const compiledByAdapter = new WeakMap()

  return async (db, values) => {
    const { adapter } = db.getExecutor()
    if (!compiledByAdapter.has(adapter)) {
      const slots = Object.fromEntries(Object.keys(values).map(key => [key, SLOT + key]))
      compiledByAdapter.set(adapter, build(db, slots).compile())
    }

    const query = compiledByAdapter.get(adapter)
    const parameters = query.parameters.map(value => (value?.[0] === SLOT ? values[value.slice(1)] : value))
    return (await db.executeQuery({ ...query, parameters })).rows
  }
}
