import assert from 'node:assert/strict'
import { test } from 'node:test'

import { LIMITS } from '../../domain/limits.js'
import { assertRefused } from '../support/client.js'
import { startWith } from '../support/server.js'
import { startSite } from '../support/site.js'

const pageOf = name =>
  `<script type="application/ld+json">${JSON.stringify({
    '@type': 'Recipe',
    name,
    recipeIngredient: ['2 slices bread'],
    recipeInstructions: ['Toast the bread.'],
  })}</script>`

async function startWithSite(t) {
  const site = await startSite({
    '/short': (request, response) => response.writeHead(302, { location: '/lentil-soup.html' }).end(),
    '/guarded': (request, response) => response.writeHead(403).end('Prove that you are human'),
    '/essay': '<title>On toast</title><p>Some thoughts.</p>',
  })
  t.after(site.close)
  return { site, ...(await startWith(t, ['Ada', 'Ben'], { env: { IMPORT_HOSTS: site.host } })) }
}

test('a preview saves nothing, and is itself the body that saves the recipe with our own copy of its picture', async t => {
  const { server, site, ada } = await startWithSite(t)
  const url = `${site.url}/lentil-soup.html`
  const { preview } = await ada.post('/imports/url', { url: `Try this: ${url}` })

  assert.deepEqual([preview.title, preview.sourceUrl, preview.baseServings], ['Red lentil soup', url, 4])
  assert.deepEqual(await ada.list('/recipes'), [])

  const { id } = await ada.post('/recipes', preview)
  await server.settled()
  const recipe = await ada.get(`/recipes/${id}`)
  const { rawText, quantity, unit } = recipe.ingredients[0]
  assert.deepEqual([recipe.sourceKind, rawText, quantity, unit], ['web', '250 g red lentils', 250, 'g'])
  assert.match(recipe.imageUrl, /^\/images\//)
})

test('a saved page is previewed again when that is asked for', async t => {
  const { site, ada } = await startWithSite(t)
  const url = `${site.url}/lentil-soup.html`
  await ada.post('/recipes', { title: 'Soup', baseServings: 4, sourceUrl: url })

  assert.equal((await ada.post('/imports/url', { url, evenIfSaved: true })).preview.title, 'Red lentil soup')
})

test('a saved page opens its recipe, without a fetch or after a redirect, for its owner alone', async t => {
  const { site, ada, ben } = await startWithSite(t)
  const url = `${site.url}/lentil-soup.html`
  const { id } = await ada.post('/recipes', { title: 'Soup', baseServings: 4, sourceUrl: url })

  assert.deepEqual(await ada.post('/imports/url', { url: `${url}?utm_medium=x#top` }), { existingRecipeId: id })
  assert.deepEqual(site.requests, [])
  assert.deepEqual(await ada.post('/imports/url', { url: `${site.url}/short` }), { existingRecipeId: id })
  assert.equal((await ben.post('/imports/url', { url })).preview.title, 'Red lentil soup')
})

test('a page that cannot be read is parse_failed, with its cause and any title', async t => {
  const { site, ada } = await startWithSite(t)
  const failureOf = async path => {
    const { code, reason, title } = await assertRefused(ada.try.post('/imports/url', { url: site.url + path }), 422)
    return [code, reason, title]
  }

  assert.deepEqual(await failureOf('/essay'), ['parse_failed', 'no_recipe', 'On toast'])
  assert.deepEqual(await failureOf('/guarded'), ['parse_failed', 'refused', undefined])
  assert.deepEqual(await failureOf('/missing'), ['parse_failed', 'not_found', undefined])
  for (const url of ['ftp://example.com/soup', 'javascript:alert(1)', '']) {
    assert.match((await assertRefused(ada.try.post('/imports/url', { url }), 422)).fields.url, /http/)
  }
})

test('a posted page is read without a fetch, and kept for nobody else', async t => {
  const { site, ada, ben } = await startWithSite(t)
  const url = `${site.url}/guarded`
  const { preview } = await ada.post('/imports/url', { url, html: pageOf('Toast') })

  assert.deepEqual([preview.title, preview.baseServings, preview.imageUrl, site.requests], ['Toast', null, null, []])
  await ada.post('/recipes', { ...preview, baseServings: 1 })
  await assertRefused(ben.try.post('/imports/url', { url }), 422, /refused/)
})

test("a posted page does not stand in for its address, in another user's import or their saved recipe", async t => {
  const { site, ada, ben } = await startWithSite(t)
  const url = `${site.url}/lentil-soup.html`
  const posted = await ada.post('/imports/url', { url, html: pageOf('Toast') })
  await ada.post('/recipes', { ...posted.preview, baseServings: 1 })

  const { preview } = await ben.post('/imports/url', { url })
  const saved = await ben.post('/recipes', preview)

  assert.deepEqual([saved.title, saved.ingredients[0].rawText], ['Red lentil soup', '250 g red lentils'])
})

test('a posted page may have 10 MB and no more', async t => {
  const { site, ada } = await startWithSite(t)
  const post = size => ada.try.post('/imports/url', { url: site.url, html: pageOf('Toast').padEnd(size) })

  assert.equal((await post(LIMITS.pageBytes)).body.preview.title, 'Toast')
  await assertRefused(post(LIMITS.pageBytes + 1), 413, /10 MB/)
  await assertRefused(post(3 * LIMITS.pageBytes), 413, /10 MB/)
})
