import assert from 'node:assert/strict'
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { test } from 'node:test'
import { gzipSync } from 'node:zlib'

import { readSettings } from '../../server/settings.js'
import { addRecipe, invite, PICTURE } from '../support/actions.js'
import { assertRefused } from '../support/client.js'
import { eventually } from '../support/eventually.js'
import { routesOf } from '../support/routes.js'
import { startServer, startWith } from '../support/server.js'

async function startWithWebApp(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'tablemates-web-'))
  t.after(() => rm(folder, { recursive: true }))
  await mkdir(path.join(folder, 'web/_expo'), { recursive: true })
  const files = {
    'web/index.html': 'The app',
    'web/_expo/a1.js': 'run()',
    'web/_expo/a1.js.gz': gzipSync('run()'),
    'outside.txt': 'Private',
  }
  for (const [name, content] of Object.entries(files)) await writeFile(path.join(folder, name), content)
  return startServer(t, { env: { WEB_APP_DIR: path.join(folder, 'web') } })
}

test('the web app is served under /app/, with its screens falling back to its page', async t => {
  const { guest } = await startWithWebApp(t)
  for (const url of ['/', '/app']) assert.equal((await guest.try.get(url)).headers.location, '/app/')

  for (const url of ['/app/', '/app/invite/abc', '/app/import?url=https://example.com/a.html']) {
    const { body, headers } = await guest.try.get(url)
    assert.deepEqual([String(body), headers['cache-control']], ['The app', 'no-cache'])
  }

  const { headers } = await guest.try.get('/app/_expo/a1.js', undefined, { 'accept-encoding': 'br, gzip' })
  assert.deepEqual(
    [headers['content-encoding'], headers['cache-control']],
    ['gzip', 'public, max-age=31536000, immutable'],
  )
  assert.match(headers['content-type'], /javascript/)

  for (const url of ['/app/_expo/gone.js', '/app/..%2Foutside.txt', '/app/%00.js']) {
    const reply = await guest.try.get(url)
    assert.deepEqual([reply.status, reply.headers['cache-control']], [404, 'no-store'])
  }
})

test('without a built web app, the page says so and the API works', async t => {
  const { guest } = await startServer(t, { env: { WEB_APP_DIR: 'no-such-folder' } })

  await assertRefused(guest.try.get('/app/'), 404, /not built/)
  assert.deepEqual(await guest.get('/health'), { status: 'ok' })
  await assertRefused(guest.try.get('/nothing'), 404)
})

test('pages allow only our own scripts, and https is insisted on only where it exists', async t => {
  const { headers } = await (await startWithWebApp(t)).guest.try.get('/app/')
  assert.match(headers['content-security-policy'], /^default-src 'self';.*frame-ancestors 'none'/)
  assert.doesNotMatch(headers['content-security-policy'], /script-src|upgrade-insecure/)
  assert.deepEqual([headers['referrer-policy'], headers['strict-transport-security']], ['no-referrer', undefined])

  const secure = await startServer(t, { env: { PUBLIC_URL: 'https://cook.example' } })
  assert.match((await secure.guest.try.get('/health')).headers['strict-transport-security'], /max-age/)
})

test('an empty body is no body, and a broken one is named', async t => {
  const { ada } = await startWith(t, ['Ada'], { listen: true })
  const { id } = await addRecipe(ada)
  const json = { 'content-type': 'application/json' }

  await ada.put(`/recipes/${id}/favourite`, Buffer.alloc(0), json)
  await ada.delete(`/recipes/${id}/favourite`, undefined, json)
  await ada.post(`/recipes/${id}/save`, undefined, { 'content-type': 'application/x-www-form-urlencoded' })
  await assertRefused(ada.try.post('/recipes', Buffer.from('{"title": '), json), 422, /not valid JSON/)
  await assertRefused(ada.try.post('/recipes', ['Soup']), 422, /JSON object/)
  await assertRefused(ada.try.get('/recipes/7'), 404)
})

test('a failure is logged by its route, without tokens, and its details stay out of the reply', async t => {
  const { server, ada } = await startWith(t, ['Ada'])
  const { token } = await invite(ada)
  await server.db.schema.dropTable('invites').execute()

  const failure = await assertRefused(ada.try.post(`/invites/by-token/${token}/accept`), 500)
  assert.deepEqual(failure, { code: 'server_error', message: 'Something went wrong on the server. Try again.' })
  const [line] = server.logLines
  assert.equal(JSON.parse(line).route, 'POST /invites/by-token/:token/accept')
  for (const secret of [token, ada.token]) assert.equal(line.includes(secret), false)
})

test('closing answers a request under way, then lets its connection go', { timeout: 60_000 }, async () => {
  let closed
  const fetcher = {
    async fetchPicture() {
      closed = server.close()
      await eventually(() => assert.equal(server.app.server.listening, false))
      return PICTURE
    },
  }
  const { server, ada } = await startWith(null, ['Ada'], { listen: true, fetcher })

  assert.equal((await addRecipe(ada, 'Soup', [], { imageUrl: 'https://slow.example/soup.jpg' })).title, 'Soup')
  await closed
})

test('the OpenAPI document describes every route, and its references resolve', async t => {
  const { app, guest } = await startServer(t)
  const document = await guest.get('/openapi.json')

  for (const { name, operation } of routesOf(app)) assert.ok(operation.summary, name)
  for (const [, name] of JSON.stringify(document).matchAll(/#\/components\/schemas\/(\w+)/g))
    assert.ok(document.components.schemas[name], name)
  const { requestBody, security } = document.paths['/plan'].post
  assert.deepEqual(requestBody.content['application/json'].schema.required, ['recipeId', 'date', 'meal'])
  assert.deepEqual([security, document.paths['/auth/login'].post.security], [[{ session: [] }], []])
})

test('settings have safe defaults, and a wrong one is named', () => {
  const { host, port, databaseUrl, importHosts, rateLimits, trustProxy } = readSettings({ PORT: ' ' })
  assert.deepEqual(
    [host, port, databaseUrl, importHosts, rateLimits, trustProxy],
    ['127.0.0.1', 3000, null, null, true, false],
  )
  assert.deepEqual(readSettings({ IMPORT_HOSTS: 'A.example:80 , [::1]:4000' }).importHosts, [
    'a.example:80',
    '[::1]:4000',
  ])

  const wrong = {
    PORT: '70000',
    PUBLIC_URL: 'cook.example',
    DATABASE_URL: 'mysql://db',
    SMTP_URL: 'mail.example',
    IMPORT_HOSTS: 'example.com',
    RATE_LIMITS: 'maybe',
    TRUST_PROXY: 'true',
    PINTEREST_CLIENT_ID: 'alone',
  }
  for (const [name, value] of Object.entries(wrong))
    assert.throws(() => readSettings({ [name]: value }), { message: new RegExp(`^${name} `) })
  assert.throws(() => readSettings({ DATABASE_URL: 'postgres://db' }), /SECRET_KEY is required/)
})
