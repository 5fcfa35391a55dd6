import assert from 'node:assert/strict'
import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'

const OWN_CLI = [process.execPath, fileURLToPath(new URL('../../server/cli.js', import.meta.url))]

// None of the caller's own settings reach a process, so it can never find their real data.
const environmentWith = env => ({ PATH: process.env.PATH, PORT: '0', IMPORT_HOSTS: 'nowhere.invalid:80', ...env })

/** An empty folder, which is removed when test `t` ends. */
export async function makeFolder(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'tablemates-test-'))
  t.after(() => rm(folder, { recursive: true, force: true, maxRetries: 5 }))
  return folder
}

function runCommand(args, env, { cli: [program, ...script] = OWN_CLI, cwd } = {}) {
  return new Promise(resolve => {
    execFile(program, [...script, ...args], { env: environmentWith(env), cwd }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    )
  })
}

/** Runs `tablemates` with these arguments and settings, which must succeed. Resolves to what it printed. */
export async function assertRuns(args, env, output = /./, options) {
  const { status, stdout, stderr } = await runCommand(args, env, options)
  assert.equal(status, 0, stderr)
  assert.match(stdout, output)
  return stdout
}

/** As `assertRuns`, for a command that must fail with a message and no stack. */
export async function assertFails(args, env, message) {
  const { status, stdout, stderr } = await runCommand(args, env)
  assert.equal(status, 1, stdout)
  assert.match(stderr, message)
  assert.doesNotMatch(stderr, /^ +at /m)
}

/**
 * `tablemates serve` as a process of its own, once it listens. It ends with test `t` (pass null to stop it yourself).
 * `stop(signal)` resolves to its exit code.
 */
export async function spawnServer(t, env, { cli: [program, ...script] = OWN_CLI, cwd } = {}) {
  const child = spawn(program, [...script, 'serve'], { env: environmentWith(env), cwd })
  const ended = once(child, 'close')
  const kill = () => child.kill('SIGKILL')
  process.on('exit', kill)
  ended.then(() => process.off('exit', kill))

  let log = ''
  child.stderr.setEncoding('utf8').on('data', text => (log += text))

  async function stop(signal = 'SIGTERM') {
    child.kill(signal)
    const [code] = await ended
    return code
  }
  t?.after(() => stop('SIGKILL'))

  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/(?:Listening on|running at) (\S+)/)?.[1]
    if (!url) continue
    child.stdout.resume()
    return { url, pid: child.pid, stop, log: () => log }
  }
  await ended
  throw new Error(`The server did not start: ${log}`)
}
