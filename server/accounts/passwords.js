import { hash, verify } from '@node-rs/argon2'

// Keyboards differ in how they compose an accented letter.
const canonical = password => password.normalize('NFC')

export function hashPassword(password) {
  return hash(canonical(password))
}

/**
 * Whether `password` is the account's. Wrong guesses count against the e-mail address and the network address, and an
 * unknown account (no `passwordHash`) takes as long and counts the same.
 */
export async function tryPassword({ db, rates }, { email, passwordHash, password, ip }) {
  const applyRates = async action => {
    await rates[action](db, 'addressSignInFailures', ip)
    await rates[action](db, 'accountSignInFailures', email)
  }

  await applyRates('check')
  const isRight = passwordHash
    ? await verify(passwordHash, canonical(password))
    : await hashPassword(password).then(() => false)
  // Checked again, since guesses sent all at once pass the first check together.
  await applyRates(isRight ? 'check' : 'count')
  return isRight
}
