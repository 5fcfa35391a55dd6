// A backup is a SQLite database with one table more, whose one row says when and with which key it was made.
import { SetupError } from '../SetupError.js'
import { digestOf } from '../tokens.js'
import { isDamage, withSqliteFile } from './workspace.js'

/** A generated key travels with the backup, as it does with the database. Of SECRET_KEY, only a digest does. */
export function writeLabel(file, { secretKey, isGenerated }) {
  return withSqliteFile(file, database => {
    const label = {
      madeAt: new Date().toISOString(),
      accounts: database.prepare('select count(*) from users').pluck().get(),
      keyDigest: digestOf(secretKey),
      generatedKey: isGenerated ? secretKey : null,
    }

    // Out of WAL mode the backup is one file, and this last commit flushes all of it to the disk.
    database.exec('pragma journal_mode = delete; pragma synchronous = full; create table backup (label text)')
    database.prepare('insert into backup values (?)').run(JSON.stringify(label))
    return label
  })
}

/** Checks a working copy of the backup called `name`, and takes its label off, which leaves a plain database. */
export function takeLabel(file, name) {
  const unusable = () => new SetupError(`${name} is damaged, or is not a Tablemates backup. Nothing was changed.`)

  try {
    return withSqliteFile(file, database => {
      const isLabelled = database.pragma('table_info(backup)').some(column => column.name === 'label')
      if (!isLabelled || database.pragma('quick_check', { simple: true }) !== 'ok') throw unusable()

      const label = JSON.parse(database.prepare('select label from backup').pluck().get())
      database.exec('drop table backup')
      return label
    })
  } catch (error) {
    throw isDamage(error) ? unusable() : error
  }
}
