import { randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { SetupError } from './SetupError.js'

export const sqliteFileOf = ({ dataDir }) => path.join(dataDir, 'tablemates.sqlite')
export const secretFileOf = ({ dataDir }) => path.join(dataDir, 'secret.key')
export const outboxOf = ({ dataDir }) => path.join(dataDir, 'outbox')

export function makePrivateFolder(folder) {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 })
  } catch (error) {
    throw new SetupError(`Cannot create ${folder} (${error.code}). Set DATA_DIR to a folder that you can write to.`)
  }
}

/** SECRET_KEY, or else the key kept beside the database, which is made on first use. */
export function loadSecretKey(settings) {
  if (settings.secretKey) return settings.secretKey

  const newKey = randomBytes(32).toString('hex')
  if (settings.databaseUrl === ':memory:') return newKey

  const file = secretFileOf(settings)
  if (!existsSync(file)) writeFileSync(file, `${newKey}\n`, { mode: 0o600, flush: true })
  return readFileSync(file, 'utf8').trim()
}
