import assert from 'node:assert/strict'

import { createDatabase, isPostgres } from './database.js'
import { makeFolder } from './processes.js'

/** Settings for any number of servers on one empty PostgreSQL database, which is dropped when test `t` ends. */
export async function postgresSettings(t, SECRET_KEY = 'a key for tests') {
  assert.ok(isPostgres, 'Run these tests with npm run test:postgres')
  const { url, drop } = await createDatabase()
  t.after(drop)
  return { DATABASE_URL: url, DATA_DIR: await makeFolder(t), SECRET_KEY }
}
