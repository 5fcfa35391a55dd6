import { secretFileOf } from '../dataDir.js'
import { requireStoredDatabase } from '../db/openDatabase.js'
import { SetupError } from '../SetupError.js'
import { loadIntoPostgres, readKeyFile } from './restoreBackup.js'
import { requireNoServer } from './workspace.js'

/** Copies the SQLite database of `settings`, which stays as it is. Resolves to the number of accounts. */
export async function moveToPostgres(settings, databaseUrl, options) {
  requireStoredDatabase(settings)
  // What a running server wrote after the copy would be left behind.
  requireNoServer(settings)

  const generatedKey = await readKeyFile(settings)
  if (settings.secretKey && generatedKey && settings.secretKey !== generatedKey) {
    throw new SetupError(
      `SECRET_KEY differs from ${secretFileOf(settings)}, and pin-board connections can be read only with the key ` +
        'that the server has been using. Set SECRET_KEY to what that file holds, or delete the file if it is out of date.',
    )
  }

  return loadIntoPostgres(settings, { databaseUrl }, options)
}
