import { execFile, execFileSync, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'

const DEBIAN_VERSIONS = '/usr/lib/postgresql'

export const NO_POSTGRES =
  "PostgreSQL's server programs (initdb and pg_ctl) were not found. Install them, for example with " +
  '`apt install postgresql` or `brew install postgresql`, or put their folder on PATH.'

/** The folder with PostgreSQL's server programs, or undefined. */
export function findPostgres() {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : []

  return [
    ...process.env.PATH.split(path.delimiter),
    spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
    ...debian.map(version => path.join(DEBIAN_VERSIONS, version, 'bin')),
  ].find(folder => folder && ['initdb', 'pg_ctl'].every(program => existsSync(path.join(folder, program))))
}

/**
 * A throwaway cluster on loopback, which is removed by `close()` or when this process exits. `settings` are
 * PostgreSQL's own. `crash()` stops it without a checkpoint, and `start()` brings it back on the same port.
 */
export async function startCluster(settings = {}) {
  const programs = findPostgres()
  if (!programs) throw new Error(NO_POSTGRES)

  const folder = mkdtempSync(path.join(tmpdir(), 'tablemates-postgres-'))
  const options = { cwd: folder, ...accountToRunAs() }
  if (options.uid) chownSync(folder, options.uid, options.gid)
  const command = (program, ...args) => [realpathSync(path.join(programs, program)), ['-D', 'data', ...args], options]
  const run = (...args) => promisify(execFile)(...command(...args))

  const port = await freePort()
  const flags = Object.entries({ listen_addresses: '127.0.0.1', unix_socket_directories: "''", port, ...settings })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ')
  const start = () => run('pg_ctl', 'start', '--wait', '--log=log', '-o', flags)
  const stopAtOnce = ['pg_ctl', 'stop', '--wait', '--mode=immediate']

  function close() {
    process.off('exit', close)
    spawnSync(...command(...stopAtOnce))
    rmSync(folder, { recursive: true, force: true })
  }
  process.on('exit', close)

  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync')
  await start()
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, crash: () => run(...stopAtOnce), close }
}

// PostgreSQL refuses to run as root.
function accountToRunAs() {
  if (process.getuid?.() !== 0) return {}
  const [uid, gid] = ['-u', '-g'].map(flag => Number(execFileSync('id', [flag, 'postgres'])))
  return { uid, gid }
}

async function freePort() {
  const probe = createServer()
  await once(probe.listen(0, '127.0.0.1'), 'listening')
  const { port } = probe.address()
  await once(probe.close(), 'close')
  return port
}
