// Generates android/ and ios/ afresh from app.config.js. Its arguments go to `expo prebuild`.
import { readFileSync, writeFileSync } from 'node:fs'

import { EXPO_CLI, fromRoot, QUIET_EXPO, runNode } from './project.js'

// Expo adds itself and React Native to `dependencies`, which would then be installed with every server.
const packageFile = fromRoot('package.json')
const original = readFileSync(packageFile)
process.on('exit', () => writeFileSync(packageFile, original))

runNode([EXPO_CLI, 'prebuild', '--clean', '--no-install', ...process.argv.slice(2)], { env: QUIET_EXPO })
