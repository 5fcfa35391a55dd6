// Needs the npm registry, and some minutes: the git install builds the web app, and better-sqlite3 may be compiled.
import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'

import { ROOT } from '../../scripts/project.js'
import { listLines, planDinner } from '../support/actions.js'
import { createClient, signUp } from '../support/client.js'
import { eventually } from '../support/eventually.js'
import { assertRuns, makeFolder, spawnServer } from '../support/processes.js'
import { startSite } from '../support/site.js'

const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, maxBuffer: Infinity })

test('installed from a tarball, it serves the web app and does its main job', async t => {
  const folder = await makeFolder(t)
  const { stdout } = await npm(ROOT, 'pack', '--silent', '--pack-destination', folder)
  await installAndUse(t, path.join(folder, stdout.trim()))
})

// This one sees what is committed, not the working tree.
test('installed from a git URL, it does the same', t => installAndUse(t, `git+${pathToFileURL(path.resolve(ROOT))}`))

async function installAndUse(t, source) {
  const cwd = await makeFolder(t)
  await writeFile(path.join(cwd, 'package.json'), '{}')
  await npm(cwd, 'install', '--no-audit', '--no-fund', source)

  const site = await startSite()
  t.after(site.close)
  const installed = { cli: [path.join(cwd, 'node_modules/.bin/tablemates')], cwd }
  const { url } = await spawnServer(t, { IMPORT_HOSTS: site.host }, installed)

  await assertWebAppIsWhole(createClient(url))
  await saveAndPlan(await signUp(url, 'Ada'), site)
  await assertRuns(['backup'], {}, /Backed up 1 account/, installed)
}

async function assertWebAppIsWhole(browser) {
  assert.match(String(await browser.get('/app/plan')), /<script src="\/app\/_expo\/[^"]+\.js"/)

  // The build lists its files in the service worker. Fonts lie under a node_modules folder, which packing could drop.
  const worker = String(await browser.get('/app/service-worker.js'))
  const { files } = JSON.parse(worker.match(/^self\.BUILD = (.+)/)[1])
  assert.ok(files.some(file => file.endsWith('.ttf')))
  for (const file of files) await browser.get(file)
}

async function saveAndPlan(ada, site) {
  const { preview } = await ada.post('/imports/url', { url: `${site.url}/lentil-soup.html` })
  const recipe = await ada.post('/recipes', preview)
  assert.equal(recipe.title, 'Red lentil soup')

  await planDinner(ada, recipe)
  assert.ok((await listLines(ada)).includes('250 g red lentils'))
  await eventually(async () => ada.get((await ada.get(`/recipes/${recipe.id}`)).imageUrl))
}
