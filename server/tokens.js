import { createHash, createHmac, randomBytes } from 'node:crypto'

// 128 bits cannot be guessed, and keep a link on one line of a mail and a QR code coarse.
const TOKEN_BYTES = 16

export function newToken() {
  return randomBytes(TOKEN_BYTES).toString('base64url')
}

/** A token that only the holder of the key can work out again from `seed`. */
export function derivedToken(secretKey, seed) {
  return createHmac('sha256', secretKey).update(seed).digest().subarray(0, TOKEN_BYTES).toString('base64url')
}

/** What the database keeps in place of a secret. */
export function digestOf(text) {
  return createHash('sha256').update(text).digest('base64url')
}
