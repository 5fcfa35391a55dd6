import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'

import { encodeCursor } from '../../server/http/paging.js'
import { befriend } from '../support/actions.js'
import { furnish } from '../support/belongings.js'
import { connect, startOutsideWorld } from '../support/pinterestUser.js'
import { routesOf } from '../support/routes.js'
import { MONDAY, startWith } from '../support/server.js'

const SEED = 20270308
const MIXED_RUNS = 12
const AN_ID = '00000000-0000-4000-8000-000000000000'
const AN_INSTANT = '2027-03-08T09:00:00.000Z'

const BAD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'ab\udfff',
  "'; --",
  '%_\\',
  '__proto__',
  'ﷺ'.repeat(200),
  'x'.repeat(3000),
]
const BAD_NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324]
const BAD_DATES = ['0000-00-00', '2027-02-29', '9999-12-31', '9999-12-31T23:59:59-23:59', '0000-01-01T00:00:00+23:59']
const BAD_VALUES = [...BAD_TEXTS, ...BAD_NUMBERS, ...BAD_DATES, null, true, [], [null], ['\0'], {}, { length: 1e9 }]
const BAD_CURSORS = [
  -1,
  2 ** 53,
  {},
  [2 ** 53, AN_INSTANT, AN_ID],
  [0, '\0', AN_ID],
  [AN_INSTANT, '\0'],
  [1, AN_INSTANT, AN_ID],
].map(encodeCursor)
const BAD_IN_ADDRESS = [
  ...[...BAD_TEXTS, ...BAD_NUMBERS, ...BAD_DATES].map(value => encodeURIComponent(String(value).toWellFormed())),
  ...BAD_CURSORS,
  '%',
  '%ED%A0%80',
]
const BAD_BODIES = [
  '{',
  'null',
  '[]',
  '"text"',
  '1e999',
  '{"__proto__":{"a":1}}',
  `${'['.repeat(50_000)}"\\u0000"`,
  '\0',
]

/** A good value for each name that a route takes, so that a request fails only where it is spoilt. */
function goodValues({ recipe, collection, entry, row, invite }, friend, path) {
  const idsByPath = { recipes: recipe.id, collections: collection.id, plan: entry.id, list: row.id, invites: invite.id }
  return {
    inPath: { id: idsByPath[path.split('/')[1]] ?? friend.id, recipeId: recipe.id, userId: AN_ID, token: invite.token },
    ...{ email: 'new@example.com', password: 'not the password', displayName: 'New', token: 'unknown' },
    ...{ title: 'Soup', baseServings: 4, name: 'leek', category: 'other', reason: 'Rude', code: 'x', state: 'x' },
    ...{ recipeId: recipe.id, userId: friend.id, collectionId: collection.id, externalBoardId: '1' },
    ...{
      weekStart: MONDAY,
      date: MONDAY,
      meal: 'dinner',
      checked: true,
      changedAt: AN_INSTANT,
      url: 'https://example.com/',
    },
  }
}

/** The places in a body's schema, as functions that put a value there. Lists are entered once. */
function slotsOf(properties = {}) {
  return Object.entries(properties).flatMap(([name, schema]) => {
    const items = (schema.anyOf?.[0] ?? schema).items
    const inner = Object.keys(items?.properties ?? {}).map(field => value => ({
      [name]: [{ rawText: '1 leek', title: 'A', start: 0, [field]: value }],
    }))
    return [value => ({ [name]: value }), ...(items ? [value => ({ [name]: [value] })] : []), ...inner]
  })
}

function spoiltRequests({ path, operation }, good) {
  const { parameters = [], requestBody } = operation
  const { properties, required = [] } = requestBody?.content['application/json'].schema ?? {}
  const goodBody = Object.fromEntries(required.map(name => [name, good[name]]))

  const request = ({ address = {}, body }) => {
    const query = parameters
      .filter(parameter => parameter.in === 'query' && (parameter.required || parameter.name in address))
      .map(({ name }) => `${name}=${address[name] ?? good[name]}`)
    const url = `${path.replace(/:(\w+)/g, (match, name) => address[name] ?? good.inPath[name])}?${query.join('&')}`
    return [url, requestBody && { ...goodBody, ...body }]
  }

  const addresses = parameters.flatMap(({ name }) =>
    [...BAD_IN_ADDRESS, `1&${name}=2`].map(value => ({ [name]: value })),
  )
  const bodies = slotsOf(properties).flatMap(slot => BAD_VALUES.map(slot))
  const anyOf = parts =>
    fc.array(fc.constantFrom({}, ...parts), { maxLength: 3 }).map(some => Object.assign({}, ...some))
  const mixed = fc.sample(fc.record({ address: anyOf(addresses), body: anyOf(bodies) }), {
    seed: SEED,
    numRuns: MIXED_RUNS,
  })

  return [
    ...[...addresses.map(address => ({ address })), ...bodies.map(body => ({ body })), ...mixed].map(request),
    ...(requestBody ? BAD_BODIES.map(text => [request({})[0], Buffer.from(text)]) : []),
  ]
}

test('malformed bodies, ids and cursors get a clear refusal from every route, never a failure', async t => {
  const { env } = await startOutsideWorld(t)
  const { server, ada, ben } = await startWith(t, ['Ada', 'Ben'], { env: { ...env, RATE_LIMITS: 'off' } })
  await befriend(ada, ben)
  await connect(ada)
  const things = await furnish(ada)
  const routes = routesOf(server.app).filter(route => route.operation.parameters || route.operation.requestBody)
  const deletingLast = [
    ...routes.filter(route => route.method !== 'delete'),
    ...routes.filter(route => route.method === 'delete'),
  ]

  for (const route of deletingLast) {
    for (const [url, body] of spoiltRequests(route, goodValues(things, ben, route.path))) {
      const reply = await ada.try[route.method](url, body)
      const what = `${route.method} ${url.slice(0, 200)} ${JSON.stringify(body)?.slice(0, 200)} ${server.logLines}`
      assert.ok([200, 204, 302, 401, 403, 404, 422].includes(reply.status), `${reply.status} from ${what}`)
      if (reply.status >= 400)
        assert.deepEqual([typeof reply.body.code, typeof reply.body.message], ['string', 'string'], what)
    }

    // What was accepted must not spoil later reads.
    for (const url of ['/sync', `/list?weekStart=${MONDAY}`, '/account/export']) await ada.get(url)
    await ben.get('/feed')
  }
  await server.settled()
  assert.deepEqual(server.logLines, [])
})

test('text that a database cannot hold is mended the same way on both', async t => {
  const { ada } = await startWith(t, ['Ada'])
  const { id } = await ada.post('/recipes', { title: 'So\0up \ud83e 🥣', baseServings: 1 })

  assert.equal((await ada.get(`/recipes/${id}`)).title, 'Soup � 🥣')
})
