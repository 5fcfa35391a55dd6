import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import sharp from 'sharp'

import { LIMITS } from '../../domain/limits.js'
import { fetchPendingPictures } from '../../server/recipes/pictures.js'
import { addRecipe, befriend, PICTURE, uploadPicture } from '../support/actions.js'
import { assertRefused } from '../support/client.js'
import { startWith } from '../support/server.js'

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'tomato' } })

test('an upload is turned upright, shrunk, stripped of its location, and served to anyone for ever', async t => {
  const { server, ada } = await startWith(t, ['Ada'])
  const photo = await blank(3000, 1500)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  const { url } = await ada.post('/images', photo, { 'content-type': 'image/jpeg' })

  const large = await server.guest.try.get(url)
  const { width, height, exif, orientation } = await sharp(large.body).metadata()
  assert.deepEqual([width, height, exif, orientation], [600, 1200, undefined, undefined])
  assert.deepEqual(
    [large.headers['content-type'], large.headers['cache-control']],
    ['image/jpeg', 'public, max-age=31536000, immutable'],
  )
  assert.equal((await sharp(await server.guest.get(`${url}?size=small`)).metadata()).width, 240)
})

test('the usual formats are read, and anything else is refused', async t => {
  const { ada } = await startWith(t, ['Ada'])
  for (const format of ['png', 'webp', 'gif', 'avif'])
    await ada.post('/images', await blank(64, 64).toFormat(format).toBuffer())

  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
  for (const bytes of [Buffer.from('Dear diary'), Buffer.from(drawing), PICTURE.subarray(0, 100), Buffer.alloc(0)]) {
    await assertRefused(ada.try.post('/images', bytes), 422, /not a picture/)
  }
})

test('a picture may have 20 MB and 60 megapixels, and no more', async t => {
  const { ada } = await startWith(t, ['Ada'], { listen: true })
  const padded = size => Buffer.concat([PICTURE], size)

  await ada.post('/images', padded(LIMITS.pictureBytes))
  await assertRefused(ada.try.post('/images', padded(LIMITS.pictureBytes + 1)), 413, /20 MB/)
  await ada.post('/images', await blank(10_000, 6000).jpeg({ optimiseCoding: false }).toBuffer())
  await assertRefused(
    ada.try.post('/images', await blank(10_000, 6001).jpeg({ optimiseCoding: false }).toBuffer()),
    413,
    /60 megapixels/,
  )
})

test('a picture that cannot be had never fails the save', async t => {
  const { ada } = await startWith(t, ['Ada'])

  for (const imageUrl of ['https://not-allowed.example/soup.jpg', `/images/${randomUUID()}`, 'javascript:alert(1)']) {
    assert.equal((await addRecipe(ada, 'Soup', [], { imageUrl })).imageUrl, null)
  }
})

test('a slow picture lands after the save and is synced, unless another was chosen meanwhile', async t => {
  let deliver
  const picture = new Promise(resolve => (deliver = resolve))
  const { server, ada } = await startWith(t, ['Ada'], { fetcher: { fetchPicture: () => picture } })
  const save = title => addRecipe(ada, title, [], { imageUrl: 'https://slow.example/soup.jpg' })

  const [patient, impatient, deleted] = await Promise.all(['Patient', 'Impatient', 'Deleted'].map(save))
  assert.equal(patient.imageUrl, null)
  const chosen = await uploadPicture(ada)
  await ada.patch(`/recipes/${impatient.id}`, { imageUrl: chosen })
  await ada.delete(`/recipes/${deleted.id}`)
  const { cursor } = await ada.get('/sync')
  deliver(PICTURE)
  await server.settled()

  const { recipes } = await ada.get(`/sync?cursor=${cursor}`)
  assert.deepEqual(
    recipes.map(recipe => recipe.id),
    [patient.id],
  )
  assert.match(recipes[0].imageUrl, /^\/images\//)
  assert.equal((await ada.get(`/recipes/${impatient.id}`)).imageUrl, chosen)
  assert.deepEqual(server.logLines, [])
})

test('a picture that a stopped server was fetching is fetched later, also for a copy made meanwhile', async t => {
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'], { fetcher: { fetchPicture: async () => PICTURE } })
  await befriend(ada, ben)
  const { id } = await addRecipe(ada, 'Soup')
  await server.db.updateTable('recipes').set({ pendingImageUrl: 'https://slow.example/soup.jpg' }).execute()
  await ben.post(`/recipes/${id}/save`, {})
  const { cursor } = await ada.get('/sync')

  await Promise.all([fetchPendingPictures(server.app.context), fetchPendingPictures(server.app.context)])

  assert.match((await ada.get(`/sync?cursor=${cursor}`)).recipes[0].imageUrl, /^\/images\//)
  assert.match((await ben.list('/recipes'))[0].imageUrl, /^\/images\//)
  assert.equal((await server.db.selectFrom('images').select('id').execute()).length, 2)
})
