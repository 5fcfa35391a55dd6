import assert from 'node:assert/strict'
import { once } from 'node:events'
import { readdir, readFile } from 'node:fs/promises'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { test } from 'node:test'
import { SMTPServer } from 'smtp-server'

import { HOUR, MINUTE } from '../../server/time.js'
import { assertRefused } from '../support/client.js'
import { startWith } from '../support/server.js'

const PUBLIC_URL = 'https://cook.example'
const LINK = /^https:\/\/cook\.example\/app\/reset-password\?token=([\w-]+)\r?$/m
const password = 'a brand new password'

async function startWithSmtp(t, smtpOptions) {
  const mails = []
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), text: await text(stream) })
      done()
    },
    ...smtpOptions,
  })
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  t.after(() => smtp.close())

  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`
  const { server, ada } = await startWith(t, ['Ada'], { env: { SMTP_URL, PUBLIC_URL } })

  async function ask(email = ada.email) {
    const reply = await server.guest.post('/auth/reset', { email }, { host: 'elsewhere.example' })
    await server.settled()
    return { reply, token: mails.at(-1)?.text.match(LINK)[1] }
  }
  const confirm = token => server.guest.try.post('/auth/reset/confirm', { token, password })
  return { server, ada, mails, ask, confirm }
}

test('the mailed link sets a new password, signs in, and signs out every other device', async t => {
  const { server, ada, mails, ask, confirm } = await startWithSmtp(t)
  const { token } = await ask(' ADA@example.com')
  assert.deepEqual(
    mails.map(mail => mail.to),
    [[ada.email]],
  )
  await ada.get('/account')

  const { body } = await confirm(token)
  assert.equal((await server.clientWith(body.token).get('/account')).id, ada.id)
  await assertRefused(ada.try.get('/account'), 401)
  await assertRefused(server.guest.try.post('/auth/login', { email: ada.email, password: ada.password }), 401)
  await server.guest.post('/auth/login', { email: ada.email, password })
})

test('a link works once, even when opened twice at once, and takes its siblings with it', async t => {
  const { ask, confirm } = await startWithSmtp(t)
  const [first, second] = [await ask(), await ask()]

  const replies = await Promise.all([confirm(first.token), confirm(first.token)])
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 422])
  await assertRefused(confirm(second.token), 422, /expired or was already used/)
})

test('a link lasts an hour, and survives a password that is too short', async t => {
  const { server, ask, confirm } = await startWithSmtp(t)
  const expired = await ask()
  server.passTime(2 * MINUTE)
  const { token } = await ask()
  server.passTime(HOUR - MINUTE)

  await assertRefused(confirm(expired.token), 422, /expired/)
  await assertRefused(server.guest.try.post('/auth/reset/confirm', { token, password: 'short' }), 422, /at least 8/)
  assert.equal((await confirm(token)).status, 200)
})

test('an unknown address gets the same reply and no mail', async t => {
  const { mails, ask } = await startWithSmtp(t)
  const unknown = await ask('nobody@example.com')

  assert.deepEqual(mails, [])
  assert.deepEqual(unknown.reply, (await ask()).reply)
})

test('a refusal by the mail server is logged without the address', async t => {
  const onRcptTo = ({ address }, session, done) => done(new Error(`<${address}> is not welcome`))
  const { server, ada, ask } = await startWithSmtp(t, { onRcptTo })
  await ask()

  assert.match(server.logLines.join(), /password-reset mail failed/)
  assert.equal(server.logLines.join().includes(ada.email), false)
})

test('without SMTP_URL the mail is a file in the outbox', async t => {
  const { server, ada } = await startWith(t, ['Ada'], { env: { PUBLIC_URL } })
  await server.guest.post('/auth/reset', { email: ada.email })
  await server.settled()

  const outbox = path.join(server.settings.dataDir, 'outbox')
  const mail = await readFile(path.join(outbox, ...(await readdir(outbox))), 'utf8')
  assert.match(mail, /^To: ada@example.com$/m)
  await server.guest.post('/auth/reset/confirm', { token: mail.match(LINK)[1], password })
})
