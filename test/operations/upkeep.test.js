import assert from 'node:assert/strict'
import { test } from 'node:test'

import { countOf } from '../../server/db/queries.js'
import { DAY } from '../../server/time.js'
import { startUpkeep } from '../../server/upkeep/startUpkeep.js'
import { sweep } from '../../server/upkeep/sweep.js'
import { addRecipe, invite, uploadPicture } from '../support/actions.js'
import { createClient, signUp } from '../support/client.js'
import { eventually } from '../support/eventually.js'
import { makeFolder, spawnServer } from '../support/processes.js'
import { startWith } from '../support/server.js'
import { startSite } from '../support/site.js'

test('tokens and counters go when they expire, and not before', async t => {
  const { server, ada } = await startWith(t, ['Ada'])
  await invite(ada)
  await ada.post('/auth/reset', { email: ada.email })
  await server.settled()

  async function leftAfter(days) {
    server.passTime(days * DAY)
    await sweep(server.app.context)
    const tables = ['sessions', 'invites', 'passwordResets', 'rateCounters']
    const counts = await Promise.all(tables.map(table => countOf(server.db.selectFrom(table))))
    return tables.filter((table, index) => counts[index] > 0)
  }

  assert.deepEqual(await leftAfter(0), ['sessions', 'invites', 'passwordResets', 'rateCounters'])
  assert.deepEqual(await leftAfter(2), ['sessions', 'invites'])
  assert.deepEqual(await leftAfter(6), ['sessions'])
  assert.deepEqual(await leftAfter(180), [])
})

test('the hourly job removes an old picture that nothing shows, and spares the rest', async t => {
  const { server, ada } = await startWith(t, ['Ada'])
  const [unused, onRecipe, avatar] = [await uploadPicture(ada), await uploadPicture(ada), await uploadPicture(ada)]
  await addRecipe(ada, 'Soup', [], { imageUrl: onRecipe })
  await ada.patch('/account', { avatarUrl: avatar })
  server.passTime(2 * DAY)
  const inDraft = await uploadPicture(ada)
  server.passTime(6 * DAY)

  const job = startUpkeep(server.app.context)
  t.after(() => job.stop())
  await job.trigger()

  const replies = await Promise.all([unused, onRecipe, avatar, inDraft].map(path => ada.try.get(path)))
  assert.deepEqual(
    replies.map(reply => reply.status),
    [404, 200, 200, 200],
  )
})

test('a picture that was on its way when the server was killed arrives after the next start', async t => {
  let isStalling = true
  const site = await startSite({
    '/slow.jpg': (request, reply) => isStalling || reply.writeHead(302, { location: '/lentil-soup.jpg' }).end(),
  })
  t.after(site.close)
  const env = { DATA_DIR: await makeFolder(t), IMPORT_HOSTS: site.host }
  const first = await spawnServer(t, env)
  const ada = await signUp(first.url, 'Ada')
  const { id } = await addRecipe(ada, 'Soup', [], { imageUrl: `${site.url}/slow.jpg` })
  await first.stop('SIGKILL')

  isStalling = false
  const device = createClient((await spawnServer(t, env)).url, ada.token)
  await eventually(async () => assert.match((await device.get(`/recipes/${id}`)).imageUrl, /^\/images\//))
})
