// Builds the web app into WEB_APP_DIR (dist/web), unless what is there was built from these very sources.
import { readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join, relative, resolve, sep } from 'node:path'
import { brotliCompressSync, constants, gzipSync } from 'node:zlib'

import { EXPO_CLI, filesAt, fingerprintOf, fromRoot, isStamped, QUIET_EXPO, runNode } from './project.js'

const SOURCES = [
  ...['app', 'assets', 'domain', 'public', 'App.js', 'index.js'],
  ...['app.config.js', 'babel.config.js', 'metro.config.js', 'package.json', 'scripts/buildWeb.js'],
]
const COMPRESSIBLE = /\.(js|html|json|ttf|css)$/
const NEEDED_OFFLINE =
  /(^index\.html|^manifest\.json|^register-service-worker\.js|^favicon\.ico|^icon-192\.png|^_expo\/.*|^assets\/.*)$/

function listFilesForServiceWorker(folder, id) {
  const files = filesAt(folder)
    .map(file => relative(folder, file).replaceAll(sep, '/'))
    .filter(name => NEEDED_OFFLINE.test(name))
    .map(name => `/app/${name}`)
  const worker = join(folder, 'service-worker.js')
  writeFileSync(worker, `self.BUILD = ${JSON.stringify({ id, files })}\n${readFileSync(worker, 'utf8')}`)
}

function compress(file) {
  const bytes = readFileSync(file)
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }))
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }))
}

const folder = resolve(process.env.WEB_APP_DIR ?? fromRoot('dist/web'))
const stampFile = join(folder, '.built-from')
const fingerprint = fingerprintOf(SOURCES)

// install.js sets this, so that `npm test` does not wait for a build that it has no use for.
if (!process.env.TABLEMATES_SKIP_BUILD && !isStamped(stampFile, fingerprint)) {
  console.error('Building the web app. This takes about a minute.')
  // Output goes to stderr, since `npm pack` runs this and prints the tarball's name on stdout.
  runNode([EXPO_CLI, 'export', '--platform', 'web', '--output-dir', folder], {
    env: { ...QUIET_EXPO, TABLEMATES_WEB_BUILD: '1' },
    stdio: ['ignore', 2, 2],
  })
  rmSync(join(folder, 'metadata.json'), { force: true })
  listFilesForServiceWorker(folder, fingerprint)
  filesAt(folder)
    .filter(file => COMPRESSIBLE.test(file))
    .forEach(compress)
  writeFileSync(stampFile, fingerprint)
}
