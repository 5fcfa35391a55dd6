import assert from 'node:assert/strict'
import { EventEmitter, once } from 'node:events'
import { test } from 'node:test'

import { MINUTE } from '../../server/time.js'
import { createClient, signUp } from '../support/client.js'
import { createDatabase, isPostgres } from '../support/database.js'
import { eventually } from '../support/eventually.js'
import { connect, linkBoard, sendRecipe, startOutsideWorld, titlesIn } from '../support/pinterestUser.js'
import { makeFolder, spawnServer } from '../support/processes.js'
import { startServer } from '../support/server.js'

const PINS = 2000
const PINS_AT_ONCE = 4

/** Settings under which several servers share one database. Call `drop` once they have all closed. */
async function sharedDatabase(t) {
  const { url, drop } = await createDatabase()
  return { drop, env: { DATA_DIR: await makeFolder(t), DATABASE_URL: isPostgres ? url : '', SECRET_KEY: 'shared' } }
}

test('a board of 2,000 pins is imported once, although the server is killed half-way', async t => {
  const progress = new EventEmitter()
  let fetched = 0
  const world = await startOutsideWorld(t, {
    '/small': sendRecipe,
    '/recipe': (request, response) =>
      ++fetched === PINS / 2 ? progress.emit('half-way') : sendRecipe(request, response),
  })
  const { pinterest, site } = world
  const database = await sharedDatabase(t)
  const env = { ...world.env, ...database.env }
  const [large, small] = [pinterest.addBoard('Everything'), pinterest.addBoard('Soups')]
  for (let n = 0; n < PINS; n++) large.pin(site.pageOf(`Dish ${n}`))
  small.pin(`${site.url}/small?id=Soup`)

  const first = await spawnServer(t, env)
  const ada = await signUp(first.url, 'Ada')
  await connect(ada)
  const halfWay = once(progress, 'half-way')
  const { collectionId } = await linkBoard(ada, large)
  const smallLink = await linkBoard(ada, small, 'Soups')
  await halfWay

  const [underWay] = await ada.list('/boards/links')
  assert.deepEqual([underWay.isSyncing, underWay.pinsFound, underWay.lastSyncedAt], [true, PINS, null])
  assert.ok(Math.abs(underWay.pinsWaiting - PINS / 2) <= PINS_AT_ONCE)
  assert.deepEqual(await titlesIn(ada, smallLink), ['Soup'], 'a small board does not wait for a large one')
  await first.stop('SIGKILL')

  // By this clock the dead server's lease has run out.
  const second = await startServer(null, { env, now: Date.now() + MINUTE })
  try {
    second.app.boardSyncer.wake()
    await second.settled()

    const collections = await createClient(second.app, ada.token).list('/collections')
    const titles = await second.db.selectFrom('recipes').select('title').execute()
    assert.equal(collections.find(({ id }) => id === collectionId).recipeCount, PINS)
    assert.equal(new Set(titles.map(row => row.title)).size, PINS + 1)
    assert.equal(titles.length, PINS + 1)
    assert.ok(fetched <= PINS + PINS_AT_ONCE, 'only the pages that were under way are fetched again')
    assert.deepEqual([first.log(), ...second.logLines], [''])
  } finally {
    await second.close()
    await database.drop()
  }
})

test('two servers share the work: each pin is fetched once, and the token is refreshed once', async t => {
  const { pinterest, site, ...world } = await startOutsideWorld(t)
  const database = await sharedDatabase(t)
  const env = { ...world.env, ...database.env }
  const servers = [await spawnServer(t, env), await spawnServer(t, env)]
  t.after(database.drop)
  const ada = await signUp(servers[0].url, 'Ada')
  await connect(ada)
  const links = []
  for (const name of ['Soups', 'Cakes', 'Breads']) links.push(await linkBoard(ada, pinterest.addBoard(name), name))
  for (const board of pinterest.boards) for (let n = 0; n < 20; n++) board.pin(site.pageOf(`${board.name} ${n}`))
  pinterest.expireAccess()

  await Promise.all(servers.map(server => createClient(server.url, ada.token).post('/boards/sync')))

  for (const link of links) await eventually(async () => assert.equal((await titlesIn(ada, link)).length, 20))
  assert.equal(site.requests.length, 60)
  assert.equal(pinterest.calls.filter(call => call.grant_type === 'refresh_token').length, 1)
})
