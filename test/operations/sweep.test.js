import assert from 'node:assert/strict'
import { test } from 'node:test'

import { countOf } from '../../server/db/queries.js'
import { sweep, sweepHourly } from '../../server/sweeping/sweep.js'
import { DAY } from '../../server/time.js'
import { addRecipe, invite, uploadPicture } from '../support/actions.js'
import { startWith } from '../support/server.js'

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

  const job = sweepHourly(server.app.context)
  t.after(() => job.stop())
  await job.trigger()

  const replies = await Promise.all([unused, onRecipe, avatar, inDraft].map(path => ada.try.get(path)))
  assert.deepEqual(
    replies.map(reply => reply.status),
    [404, 200, 200, 200],
  )
})
