// Runs before anything is installed, so it uses only what Node brings.
import { spawnSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs'
import { join, relative } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

export const fromRoot = (...parts) => join(ROOT, ...parts)

export const EXPO_CLI = fromRoot('node_modules/expo/bin/cli')

export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

/** Runs a command in the project's folder, and ends this process if it fails. */
export function run(command, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  })
  if (error) console.error(error.message)
  if (status !== 0) process.exit(status ?? 1)
}

export const runNode = (args, options) => run(process.execPath, args, options)

/** The file at the path, or every file beneath the folder. */
export function filesAt(path) {
  if (!statSync(path).isDirectory()) return [path]
  return readdirSync(path, { recursive: true })
    .map(name => join(path, name))
    .filter(file => statSync(file).isFile())
    .sort()
}

export function fingerprintOf(paths) {
  const hash = createHash('sha256')
  for (const file of paths.flatMap(path => filesAt(fromRoot(path)))) {
    hash.update(relative(ROOT, file)).update(readFileSync(file))
  }
  return hash.digest('hex').slice(0, 16)
}

export function isStamped(stampFile, fingerprint) {
  return existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint
}
