import { randomUUID } from 'node:crypto'
import { rename, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { makePrivateFolder, outboxOf } from '../dataDir.js'
import { SECOND } from '../time.js'

const SMTP_TIMEOUTS = { connectionTimeout: 10 * SECOND, greetingTimeout: 10 * SECOND, socketTimeout: 15 * SECOND }

export function describeMailRoute(settings) {
  return settings.smtpUrl
    ? `Mail is sent through ${new URL(settings.smtpUrl).host}`
    : `SMTP_URL is not set, so password-reset mail is written to ${outboxOf(settings)}`
}

export async function sendMail({ settings, publicUrl, now }, { to, subject, text }) {
  const from = settings.mailFrom ?? `Tablemates <no-reply@${new URL(publicUrl()).hostname}>`

  if (settings.smtpUrl) {
    const { createTransport } = await import('nodemailer')
    await createTransport({ url: settings.smtpUrl, ...SMTP_TIMEOUTS }).sendMail({ from, to, subject, text })
    return
  }

  // Plain text rather than MIME, so that the operator can copy a link straight out of the file.
  const name = `${now().replace(/[:.]/g, '-')}-${randomUUID().slice(0, 8)}.txt`
  const draft = path.join(settings.dataDir, name)
  makePrivateFolder(outboxOf(settings))
  await writeFile(draft, `From: ${from}\nTo: ${to}\nSubject: ${subject}\n\n${text}`, { mode: 0o600 })
  await rename(draft, path.join(outboxOf(settings), name))
}
