import { mkdtemp, rm } from 'node:fs/promises'
import path from 'node:path'
import Database from 'better-sqlite3'

import { sqliteFileOf } from '../dataDir.js'
import { SetupError } from '../SetupError.js'

/** Opens a SQLite file as it is, without migrating it. */
export function withSqliteFile(file, work) {
  const database = new Database(file, { fileMustExist: true })
  try {
    return work(database)
  } finally {
    database.close()
  }
}

/** Lends `work` the settings of a SQLite database in a private folder under `parent`, which is then removed. */
export async function withDraft(parent, work) {
  const dataDir = await mkdtemp(path.join(parent, '.tablemates-draft-')).catch(error => {
    throw new SetupError(
      error.code === 'ENOENT' ? `There is no folder ${parent}.` : `Cannot write to ${parent} (${error.code}).`,
    )
  })
  return work({ dataDir }).finally(() => rm(dataDir, { recursive: true, force: true }))
}

/** A server keeps its SQLite file open, which denies anyone else an exclusive lock. */
export function requireNoServer(settings) {
  try {
    withSqliteFile(sqliteFileOf(settings), database =>
      database.exec('pragma busy_timeout = 0; pragma locking_mode = exclusive; begin exclusive; commit'),
    )
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') throw new SetupError(`A server is using ${settings.dataDir}. Stop it first.`)
    // A damaged database is one that no server can be using, and the usual reason to restore.
    if (!isDamage(error)) throw error
  }
}

export const isDamage = error => /^SQLITE_(NOTADB|CORRUPT)/.test(error.code)
