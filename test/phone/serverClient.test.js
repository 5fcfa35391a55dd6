import { createServer } from 'node:http'
import { once } from 'node:events'

import ServerClient from '../../app/api/ServerClient'

async function clientOf(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const listeners = { onReach: jest.fn(), onUnauthorised: jest.fn() }
  const client = new ServerClient({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    token: 'secret',
    ...listeners,
  })
  const close = () => server.close().closeAllConnections()
  closers.push(close)
  return { client, close, ...listeners }
}

const closers = []
const answering = (status, body) => (request, reply) => reply.writeHead(status).end(JSON.stringify(body))

afterEach(() => {
  jest.useRealTimers()
  closers.splice(0).forEach(close => close())
})

test('the token goes with every call as a bearer header', async () => {
  const { client } = await clientOf((request, reply) => reply.end(JSON.stringify(request.headers)))
  expect((await client.get('/recipes')).authorization).toBe('Bearer secret')
})

test.each([403, 422])("a %i is a refusal that carries the server's message", async status => {
  const { client } = await clientOf(answering(status, { code: 'refused', message: 'Not this time' }))
  await expect(client.post('/friends')).rejects.toMatchObject({ message: 'Not this time', isRefusal: true })
})

test('a 401 is reported, so that the user returns to sign-in', async () => {
  const { client, onUnauthorised } = await clientOf(answering(401, { code: 'not_signed_in', message: 'Sign in' }))
  await expect(client.get('/sync')).rejects.toMatchObject({ isRefusal: false })
  expect(onUnauthorised).toHaveBeenCalledTimes(1)
})

test.each([200, 404, 502])(
  "a page from a proxy or a café's network (%i) is neither success nor refusal",
  async status => {
    const { client } = await clientOf((request, reply) => reply.writeHead(status).end('<h1>Welcome to our Wi-Fi</h1>'))
    await expect(client.post('/plan')).rejects.toMatchObject({ message: 'The server had a problem', isRefusal: false })
  },
)

test('an unreachable server is "You\'re offline"', async () => {
  const { client, close, onReach } = await clientOf(answering(200, {}))
  close()
  await expect(client.get('/feed')).rejects.toMatchObject({ message: "You're offline", isOffline: true })
  expect(onReach).toHaveBeenCalledWith(false)
})

test('a call is cancelled at 15 seconds, and may be retried', async () => {
  let arrive
  const arrived = new Promise(resolve => (arrive = resolve))
  const { client } = await clientOf(arrive)
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
  const onFailure = jest.fn()
  const call = client.get('/feed').catch(onFailure)
  await arrived

  await jest.advanceTimersByTimeAsync(14_999)
  expect(onFailure).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  await call
  expect(onFailure.mock.calls[0][0]).toMatchObject({ message: 'That took too long', isRefusal: false })
})
