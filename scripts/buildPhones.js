// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { EXPO_CLI, QUIET_EXPO, runNode } from './project.js'

// Hermes's compiler ships for x64 and for macOS only.
const canCompile = process.arch === 'x64' || process.platform === 'darwin'
const platforms = ['--platform', 'ios', '--platform', 'android']

runNode([EXPO_CLI, 'export', ...platforms, '--output-dir', 'dist/phones', ...(canCompile ? [] : ['--no-bytecode'])], {
  env: QUIET_EXPO,
})
