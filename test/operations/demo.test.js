import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, readdir, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { test } from 'node:test'

import { seedDemo } from '../../scripts/demo/seedDemo.js'
import { fromRoot } from '../../scripts/project.js'
import { namesOf } from '../support/actions.js'
import { createClient } from '../support/client.js'
import { startServer } from '../support/server.js'

test('the demo prints a sign-in that works, and keeps to its own folder whatever the settings say', async t => {
  const cwd = await mkdtemp(path.join(tmpdir(), 'tablemates-demo-'))
  const env = { PORT: '0', DATA_DIR: 'real-data', DATABASE_URL: 'not even an address' }
  const demo = spawn(process.execPath, [fromRoot('scripts/demo.js')], {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const ended = once(demo, 'exit')
  t.after(async () => {
    demo.kill()
    await ended
    await rm(cwd, { recursive: true })
  })

  let printed = ''
  for await (const chunk of demo.stdout) {
    printed += chunk
    if (printed.includes('keeps its data')) break
  }
  const [, url, email, password] = printed.match(/running at (\S+)\s+E-mail +(\S+)\s+Password +(.+)/)
  const { token, user } = await createClient(url).post('/auth/login', { email, password })

  assert.equal(user.displayName, 'Sam (sample)')
  assert.equal((await createClient(url, token).list('/friends')).length, 4)
  assert.deepEqual(await readdir(cwd), ['tablemates-demo-data'])
})

test("seeding again weeks later gives that week's activity once, and leaves other accounts alone", async t => {
  const server = await startServer(t, { listen: true })
  const ada = await server.signUp('Ada')
  await seedDemo(server.url, { today: '2027-03-08' })
  const { sam } = await seedDemo(server.url, { today: '2027-04-04', passTime: server.passTime })
  const client = server.clientWith(sam.token)

  const feed = await client.list('/feed?weekStart=2027-03-29&limit=100')
  assert.deepEqual(new Set(feed.map(event => event.kind)), new Set(['favourited', 'planned', 'collected']))
  assert.deepEqual(
    new Set(namesOf(feed.map(event => event.actor))),
    new Set(['Maya (sample)', 'Theo (sample)', 'Inês (sample)']),
  )
  assert.ok(feed.every(event => event.recipe.imageUrl.startsWith('/images/')))
  assert.equal((await client.list('/plan?weekStart=2027-03-29')).length, 2)
  assert.equal((await ada.list('/users?q=sample')).length, 5)
})
