import assert from 'node:assert/strict'
import { test } from 'node:test'

import { HOUR, MINUTE } from '../../server/time.js'
import { addRecipe, befriend } from '../support/actions.js'
import { eventually } from '../support/eventually.js'
import { connect, sendRecipe, startConnected, titlesIn } from '../support/pinterestUser.js'

const refuseWith = status => (request, response) => response.writeHead(status).end()

test('a pin becomes the whole recipe on its page, with its picture and its exact id', async t => {
  const { ada, site, board, importBoard } = await startConnected(t)
  const pin = board.pin(`${site.url}/lentil-soup.html`, { title: 'SO good!!' })

  const link = await importBoard()

  const [{ id }] = await ada.list('/recipes')
  const recipe = await ada.get(`/recipes/${id}`)
  assert.equal(recipe.title, 'Red lentil soup')
  assert.equal(recipe.ingredients[0].rawText, '250 g red lentils')
  assert.deepEqual([recipe.sourceKind, recipe.collectionIds], ['pin', [link.collectionId]])
  assert.match(recipe.imageUrl, /^\/images\//)
  assert.equal(recipe.externalPinId, pin.id)
  assert.notEqual(String(Number(pin.id)), pin.id)
})

test('servings that the page does not state are marked as a guess, in copies too, until they are edited', async t => {
  const { server, ada, site, board, importBoard } = await startConnected(t)
  const ben = await server.signUp('Ben')
  await befriend(ada, ben)
  board.pin(site.pageOf('Scones'))
  board.pin(`${site.url}/lentil-soup.html`)
  await importBoard()
  const [[scones], [soup]] = [await ada.list('/recipes?q=scones'), await ada.list('/recipes?q=lentil')]
  const servingsOf = ({ baseServings, areServingsGuessed }) => [baseServings, areServingsGuessed]

  assert.equal((await ada.get(`/recipes/${soup.id}`)).areServingsGuessed, false)
  assert.deepEqual(servingsOf(await ben.post(`/recipes/${scones.id}/save`)), [4, true])
  assert.deepEqual(servingsOf(await ada.patch(`/recipes/${scones.id}`, { title: 'Buns' })), [4, true])
  assert.deepEqual(servingsOf(await ada.patch(`/recipes/${scones.id}`, { baseServings: 4 })), [4, false])
})

test('a new pin arrives once, and a known one is not fetched again', async t => {
  const { ada, site, board, importBoard, refresh } = await startConnected(t)
  board.pin(site.pageOf('Soup'))
  const link = await importBoard()

  board.pin(site.pageOf('Stew'))
  await refresh()
  const [synced] = await refresh()

  assert.deepEqual(await titlesIn(ada, link), ['Soup', 'Stew'])
  assert.equal(site.requests.length, 2)
  assert.deepEqual([synced.status, synced.problem, synced.isSyncing], ['active', null, false])
  assert.match(synced.lastSyncedAt, /^2027-03-08T09/)
})

test('every page is read, past an empty one that has a bookmark', async t => {
  const { ada, site, board, pinterest, importBoard } = await startConnected(t)
  for (const title of ['A1', 'B2', 'C3', 'D4', 'E5']) board.pin(site.pageOf(title))
  pinterest.pageSize = 2
  pinterest.intercept = call => (call.boardId && !call.bookmark ? { body: { items: [], bookmark: 'from+0&=' } } : null)

  assert.deepEqual(await titlesIn(ada, await importBoard()), ['A1', 'B2', 'C3', 'D4', 'E5'])
})

test('a pin without a link is skipped, and one without a recipe is a title and a link', async t => {
  const { ada, site, board, importBoard } = await startConnected(t, { '/refusing': refuseWith(403) })
  for (const link of [null, undefined, '', 'javascript:alert(1)']) board.pin(link, { title: 'Just a picture' })
  board.pin(`${site.url}/no-recipe.html`, { title: ' Nan\u0000’s pie ' })
  board.pin(`${site.url}/refusing`, { title: 'Behind a wall' })
  board.pin(`${site.url}/missing`, { title: '' })

  await importBoard()

  const recipes = (await ada.list('/recipes')).map(({ title, sourceUrl, linkOnly }) => [title, sourceUrl, linkOnly])
  assert.deepEqual(recipes.sort(), [
    ['127.0.0.1', `${site.url}/missing`, true],
    ['Behind a wall', `${site.url}/refusing`, true],
    ['Nan’s pie', `${site.url}/no-recipe.html`, true],
  ])
})

test('a pin whose address is known joins the saved recipe, edits intact', async t => {
  const { ada, site, board, importBoard } = await startConnected(t, {
    '/short': (request, response) => response.writeHead(302, { location: '/recipe?id=Soup' }).end(),
  })
  await addRecipe(ada, 'My own soup', ['1 leek'], { sourceUrl: site.pageOf('Soup') })
  board.pin(`${site.pageOf('Soup')}&utm_source=pinterest`)
  board.pin(`${site.url}/short`)
  board.pin(site.pageOf('Stew'))
  board.pin(site.pageOf('Stew'))

  assert.deepEqual(await titlesIn(ada, await importBoard()), ['My own soup', 'Stew'])
  assert.equal((await ada.list('/recipes')).length, 2)
})

test('what the user deleted or took out does not come back, even after reconnecting', async t => {
  const { ada, site, board, importBoard, refresh } = await startConnected(t)
  for (const title of ['Soup', 'Stew']) board.pin(site.pageOf(title))
  const link = await importBoard()
  const idOf = async title => (await ada.list(`/recipes?q=${title}`))[0].id
  await ada.delete(`/recipes/${await idOf('Soup')}`)
  await ada.delete(`/collections/${link.collectionId}/recipes/${await idOf('Stew')}`)

  await refresh()
  assert.deepEqual(await titlesIn(ada, link), [])

  await ada.delete('/boards/connection')
  await connect(ada)
  assert.deepEqual(await titlesIn(ada, await importBoard(board, 'Suppers')), ['Stew'])
})

test('deleting the collection pauses its link, and another collection resumes it', async t => {
  const { ada, site, board, importBoard, refresh } = await startConnected(t)
  board.pin(site.pageOf('Soup'))
  await ada.delete(`/collections/${(await importBoard()).collectionId}`)
  board.pin(site.pageOf('Stew'))

  const [paused] = await refresh()
  assert.deepEqual([paused.status, paused.problem.code, paused.collectionId], ['paused', 'no_collection', null])
  assert.equal((await ada.list('/recipes')).length, 1)

  assert.deepEqual(await titlesIn(ada, await importBoard(board, 'Suppers')), ['Soup', 'Stew'])
  assert.deepEqual(
    (await refresh()).map(link => link.status),
    ['active'],
  )
})

test('a passing failure is tried again, and a third leaves a title and a link', async t => {
  let isDown = true
  const { server, ada, site, board, importBoard, runDueWork } = await startConnected(t, {
    '/flaky': (...call) => (isDown ? refuseWith(429) : sendRecipe)(...call),
    '/down': refuseWith(503),
  })
  board.pin(`${site.url}/flaky?id=Soup`)
  board.pin(`${site.url}/down`, { title: 'Stew' })
  const link = await importBoard()
  assert.deepEqual(await titlesIn(ada, link), [])
  assert.equal((await ada.list('/boards/links'))[0].pinsWaiting, 2)

  isDown = false
  server.passTime(5 * MINUTE)
  await runDueWork()
  assert.deepEqual(await titlesIn(ada, link), ['Soup'])

  server.passTime(HOUR)
  await runDueWork()
  assert.equal((await ada.list('/recipes?q=Stew'))[0].linkOnly, true)
  assert.equal(site.requests.filter(path => path === '/down').length, 3)
})

test('two syncs at once fetch and save each pin once', async t => {
  const { ada, site, board, pinterest, importBoard, refresh } = await startConnected(t)
  const link = await importBoard()
  pinterest.pageSize = 5
  for (let n = 0; n < 20; n++) board.pin(site.pageOf(`Dish ${n}`))

  await Promise.all([refresh(), refresh()])

  assert.equal((await titlesIn(ada, link)).length, 20)
  assert.equal(site.requests.length, 20)
})

test('a refresh during a reading also finds what was pinned behind it', async t => {
  const { ada, site, board, pinterest, importBoard, refresh } = await startConnected(t)
  for (const title of ['Soup', 'Stew']) board.pin(site.pageOf(title))
  const link = await importBoard()
  pinterest.pageSize = 1
  let second
  pinterest.intercept = async call => {
    if (!call.bookmark || second) return
    board.pin(site.pageOf('Pie'))
    board.pins.unshift(board.pins.pop())
    second = refresh()
  }

  await refresh()
  await second

  assert.deepEqual(await titlesIn(ada, link), ['Pie', 'Soup', 'Stew'])
})

test('a board is read every six hours by the timer, and no sooner', async t => {
  const { server, ada, site, board, importBoard, runDueWork } = await startConnected(t)
  const link = await importBoard()
  board.pin(site.pageOf('Soup'))

  server.passTime(6 * HOUR - 10 * MINUTE)
  await runDueWork()
  assert.deepEqual(await titlesIn(ada, link), [])

  server.passTime(10 * MINUTE)
  await eventually(async () => assert.deepEqual(await titlesIn(ada, link), ['Soup']))
})

test('a first import tells no friend, and each later sync is one batch in their feed', async t => {
  const { server, ada, site, board, importBoard, refresh } = await startConnected(t)
  const ben = await server.signUp('Ben')
  await befriend(ada, ben)
  board.pin(site.pageOf('Soup'))
  await importBoard()
  assert.deepEqual(await ben.list('/feed'), [])

  for (const title of ['Stew', 'Pie']) board.pin(site.pageOf(title))
  await refresh()
  board.pin(site.pageOf('Tart'))
  await refresh()

  const [tart, ...earlier] = await ben.list('/feed')
  assert.deepEqual([tart.kind, tart.recipe.title, earlier.length], ['collected', 'Tart', 2])
  assert.ok(earlier[0].batchId)
  assert.equal(earlier[0].batchId, earlier[1].batchId)
  assert.notEqual(earlier[0].batchId, tart.batchId)
})
