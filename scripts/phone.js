// Runs the server and Expo's development server where a phone on the same network can reach both.
import { spawn } from 'node:child_process'
import { networkInterfaces } from 'node:os'

import { EXPO_CLI, QUIET_EXPO, ROOT } from './project.js'

const isLanAddress = ({ family, internal }) => family === 'IPv4' && !internal
const lanAddress = Object.values(networkInterfaces()).flat().find(isLanAddress)?.address

const { HOST = '0.0.0.0', PORT = '3000' } = process.env
const serverUrl = process.env.PUBLIC_URL ?? (lanAddress && `http://${lanAddress}:${PORT}`)
if (!serverUrl) {
  console.error('This computer is on no network. Join the one that the phone is on, or set PUBLIC_URL.')
  process.exit(1)
}

const launch = (args, env, stdin) =>
  spawn(process.execPath, args, { cwd: ROOT, env: { ...process.env, ...env }, stdio: [stdin, 'inherit', 'inherit'] })

const programs = [
  launch(['server/cli.js', 'serve'], { HOST, PORT, PUBLIC_URL: serverUrl }, 'ignore'),
  launch(
    [EXPO_CLI, 'start', '--clear', process.argv.includes('--dev-client') ? '--dev-client' : '--go'],
    { ...QUIET_EXPO, EXPO_PUBLIC_SERVER_URL: serverUrl },
    'inherit',
  ),
]

const stopAll = () => programs.forEach(program => program.kill())
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll)
for (const program of programs) {
  program.on('exit', code => {
    process.exitCode ||= code
    stopAll()
  })
}
