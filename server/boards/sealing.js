import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto'

const CIPHER = 'aes-256-gcm'

// Each user has a key of their own, so a sealed value opens in no other row.
const keyFor = (secretKey, userId) => Buffer.from(hkdfSync('sha256', secretKey, userId, 'pin-board tokens', 32))

export function seal(secretKey, userId, value) {
  const nonce = randomBytes(12)
  const cipher = createCipheriv(CIPHER, keyFor(secretKey, userId), nonce)
  const content = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()])
  return [nonce, content, cipher.getAuthTag()].map(part => part.toString('base64url')).join('.')
}

/** Null if it was sealed with another key. */
export function unseal(secretKey, userId, sealed) {
  const [nonce, content, tag] = sealed.split('.').map(part => Buffer.from(part, 'base64url'))
  try {
    const decipher = createDecipheriv(CIPHER, keyFor(secretKey, userId), nonce).setAuthTag(tag)
    return JSON.parse(Buffer.concat([decipher.update(content), decipher.final()]))
  } catch {
    return null
  }
}
