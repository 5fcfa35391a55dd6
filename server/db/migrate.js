import { readdir } from 'node:fs/promises'
import { sql } from 'kysely'

import { SetupError } from '../SetupError.js'

const MIGRATIONS = new URL('./migrations/', import.meta.url)

/**
 * Runs the numbered files of migrations/ that this database has not seen, up to the number `upTo`, all or none. Each
 * exports `up({db, run, types})`. Kysely's own migrator is not used, since on SQLite it runs outside a transaction.
 */
export async function migrate(db, { types, lockForMigration }, upTo = Infinity) {
  const known = (await readdir(MIGRATIONS)).filter(name => name.match(/^(\d+)-.*\.js$/)?.[1] <= upTo).sort()

  await db.transaction().execute(async trx => {
    const run = script => runScript(trx, script)
    await lockForMigration(trx)
    await run('create table if not exists migrations (name text primary key)')
    const applied = (await trx.selectFrom('migrations').select('name').execute()).map(row => row.name)

    const unknown = applied.find(name => !known.includes(name))
    if (unknown) {
      throw new SetupError(
        `This database was written by a newer version of Tablemates (it has migration ${unknown}). ` +
          'Update Tablemates, or restore a backup made by this version. Nothing was changed.',
      )
    }

    for (const name of known.filter(name => !applied.includes(name))) {
      const { up } = await import(new URL(name, MIGRATIONS))
      await up({ db: trx, run, types })
      await trx.insertInto('migrations').values({ name }).execute()
    }
  })
}

async function runScript(db, script) {
  for (const statement of script.split(/;$/m).filter(text => text.trim())) await sql.raw(statement).execute(db)
}
