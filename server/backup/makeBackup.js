import { existsSync } from 'node:fs'
import { chmod, rename } from 'node:fs/promises'
import path from 'node:path'

import { loadSecretKey, sqliteFileOf } from '../dataDir.js'
import { requireStoredDatabase, withDatabase } from '../db/openDatabase.js'
import { isOnPostgres } from '../settings.js'
import { SetupError } from '../SetupError.js'
import { copyTables } from './copyTables.js'
import { writeLabel } from './label.js'
import { isDamage, withDraft, withSqliteFile } from './workspace.js'

/** Writes the database as it is at one instant to `file`, which appears only when whole. Resolves to its label. */
export async function makeBackup(settings, file, { onProgress } = {}) {
  requireStoredDatabase(settings)
  if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`)

  return withDraft(path.dirname(file), async draft => {
    const draftFile = sqliteFileOf(draft)
    if (isOnPostgres(settings)) {
      await withDatabase(settings, from => withDatabase(draft, to => copyTables({ from, to, sqlite: to, onProgress })))
    } else {
      copySqlite(sqliteFileOf(settings), draftFile)
    }

    const label = writeLabel(draftFile, { secretKey: loadSecretKey(settings), isGenerated: !settings.secretKey })
    await chmod(draftFile, 0o600)
    await rename(draftFile, file)
    return label
  })
}

// The source is not migrated, so a newer version can back up what an older one still serves.
function copySqlite(source, target) {
  try {
    withSqliteFile(source, database => database.prepare('vacuum into ?').run(target))
  } catch (error) {
    throw new SetupError(isDamage(error) ? `${source} is damaged.` : `The backup failed: ${error.message}.`)
  }
}
