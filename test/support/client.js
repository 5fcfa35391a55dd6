import assert from 'node:assert/strict'

const METHODS = ['get', 'post', 'put', 'patch', 'delete']

const byMethod = call => Object.fromEntries(METHODS.map(name => [name, (...args) => call(name.toUpperCase(), ...args)]))

/**
 * Calls the API as the holder of `token`. `client.post(url, body)` resolves to the reply's body and fails the test on a
 * refusal; `client.try.post(url, body)` resolves to `{status, body, headers}` whatever happens. `target` is an app, or
 * the address of a server that is listening.
 */
export function createClient(target, token) {
  async function attempt(method, url, body, extraHeaders) {
    const isRaw = Buffer.isBuffer(body)
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': isRaw ? 'application/octet-stream' : 'application/json' }),
      ...extraHeaders,
    }
    const { bytes, ...reply } = await send(target, { method, url, headers, body: isRaw ? body : JSON.stringify(body) })
    const isJson = reply.headers['content-type']?.includes('json') && bytes[0] === '{'.charCodeAt(0)
    return { ...reply, body: isJson ? JSON.parse(bytes) : bytes }
  }

  async function succeed(method, url, ...rest) {
    const { status, body } = await attempt(method, url, ...rest)
    if (status >= 300) assert.fail(`${method} ${url} answered ${status} ${JSON.stringify(body)}`)
    return body
  }

  return { ...byMethod(succeed), try: byMethod(attempt), list: async url => (await succeed('GET', url)).items }
}

async function send(target, { url, ...request }) {
  if (typeof target !== 'string') {
    const { statusCode, headers, rawPayload } = await target.inject({ url, ...request })
    return { status: statusCode, headers, bytes: rawPayload }
  }

  const reply = await fetch(target + url, { ...request, redirect: 'manual' })
  return {
    status: reply.status,
    headers: Object.fromEntries(reply.headers),
    bytes: Buffer.from(await reply.arrayBuffer()),
  }
}

/** Signs up through the API. Resolves to a client that also has the user's fields, `token` and `password`. */
export async function signUp(
  target,
  displayName,
  email = `${displayName.toLowerCase().replace(/\s/g, '.')}@example.com`,
) {
  const password = 'a good long password'
  const { token, user } = await createClient(target).post('/auth/signup', { displayName, email, password })
  return { ...user, token, password, ...createClient(target, token) }
}

/** Asserts a refusal's status, and its message if one is given. Resolves to its body. */
export async function assertRefused(attempt, status, message = /./) {
  const reply = await attempt
  assert.equal(reply.status, status, JSON.stringify(reply.body))
  assert.match(reply.body.message, message)
  return reply.body
}
