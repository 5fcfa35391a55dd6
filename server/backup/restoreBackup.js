import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { chmod, copyFile, mkdtemp, readFile, rename, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { makePrivateFolder, secretFileOf, sqliteFileOf } from '../dataDir.js'
import { withDatabase } from '../db/openDatabase.js'
import { countOf } from '../db/queries.js'
import { isOnPostgres } from '../settings.js'
import { SetupError } from '../SetupError.js'
import { digestOf } from '../tokens.js'
import { copyTables } from './copyTables.js'
import { takeLabel } from './label.js'
import { requireNoServer, withDraft } from './workspace.js'

/**
 * Puts a backup into the database that the settings name. All checks run on a working copy first. Resolves to the
 * backup's label, with `keptIn`: the folder that a replaced SQLite database was moved to.
 */
export async function restoreBackup(settings, file, { replace, newKey, onProgress } = {}) {
  if (settings.databaseUrl === ':memory:') throw new SetupError('A backup cannot be restored into memory.')
  makePrivateFolder(settings.dataDir)

  return withDraft(settings.dataDir, async draft => {
    await copyFile(file, sqliteFileOf(draft)).catch(error => {
      throw new SetupError(`Cannot copy ${file} (${error.code}). Nothing was changed.`)
    })
    await chmod(sqliteFileOf(draft), 0o600)
    const label = takeLabel(sqliteFileOf(draft), file)
    const secretKey = settings.secretKey ?? label.generatedKey ?? (await readKeyFile(settings))
    if (!newKey && digestOf(secretKey ?? '') !== label.keyDigest) throw otherKey(label)

    // Devices may hold changes that the backup lacks. A new epoch makes each of them sync afresh.
    await withDatabase(draft, db => db.updateTable('instance').set({ epoch: randomUUID() }).execute())

    if (isOnPostgres(settings)) {
      await loadIntoPostgres(draft, settings, { replace, onProgress })
      return label
    }
    if (!settings.secretKey && secretKey) {
      await writeFile(secretFileOf(draft), `${secretKey}\n`, { mode: 0o600, flush: true })
    }
    return { ...label, keptIn: await swapFiles(draft, settings, replace) }
  })
}

/** Copies the SQLite database of `source` into the PostgreSQL one of `target`. Resolves to the number of accounts. */
export function loadIntoPostgres(source, target, { replace, onProgress }) {
  return withDatabase(source, from =>
    withDatabase(target, async to => {
      if (!replace && (await countAccounts(to)) > 0) throw occupied('The PostgreSQL database already has accounts')
      await copyTables({ from, to, sqlite: from, onProgress })
      return countAccounts(to)
    }),
  )
}

export async function readKeyFile(settings) {
  return existsSync(secretFileOf(settings)) ? (await readFile(secretFileOf(settings), 'utf8')).trim() : null
}

// The old files are moved aside unread, so that this also works when they are damaged.
async function swapFiles(draft, settings, replace) {
  const database = sqliteFileOf(settings)
  const moveAll = async (files, folder) => {
    for (const file of files.filter(existsSync)) await rename(file, path.join(folder, path.basename(file)))
  }

  if (existsSync(database)) {
    if (!replace) throw occupied(`There is already a database in ${settings.dataDir}`)
    requireNoServer(settings)
  }
  const old = [database, `${database}-wal`, `${database}-shm`, secretFileOf(settings)]
  const keptIn = old.some(existsSync) ? await mkdtemp(path.join(settings.dataDir, 'before-restore-')) : undefined
  await moveAll(old, keptIn)
  await moveAll([secretFileOf(draft), sqliteFileOf(draft)], settings.dataDir)
  return keptIn
}

const countAccounts = db => countOf(db.selectFrom('users'))

const occupied = finding => new SetupError(`${finding}. Add --replace to replace it. Nothing was changed.`)

function otherKey({ generatedKey }) {
  const remedy = generatedKey
    ? 'It holds its own generated key: restore it to SQLite with SECRET_KEY unset, and the key will be in secret.key.'
    : 'Set SECRET_KEY as it was when the backup was made.'

  return new SetupError(
    `This backup was made with another secret key, without which its pin-board connections cannot be read. ${remedy} ` +
      'Or add --new-key, and people will connect their boards again. Nothing was changed.',
  )
}
