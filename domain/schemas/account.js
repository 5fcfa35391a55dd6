import * as z from 'zod'

import { LIMITS } from '../limits.js'

const NOT_AN_EMAIL = 'Enter an e-mail address such as name@example.com'
const NAME_LENGTH = `Use ${LIMITS.displayName.min} to ${LIMITS.displayName.max} characters for your name`
const SHORT_PASSWORD = `Use at least ${LIMITS.password.min} characters for the password`
const LONG_PASSWORD = `Use at most ${LIMITS.password.max} characters for the password`

export const email = z
  .string(NOT_AN_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, { error: NOT_AN_EMAIL, abort: true })
  .regex(/^[^\s@<>(),;:"\\]+@[^\s@<>(),;:"\\.]+(\.[^\s@<>(),;:"\\.]+)+$/, NOT_AN_EMAIL)

export const displayName = z
  .string(NAME_LENGTH)
  .overwrite(name => name.replace(/\s+/g, ' ').trim())
  .min(LIMITS.displayName.min, NAME_LENGTH)
  .max(LIMITS.displayName.max, NAME_LENGTH)

const newPassword = z
  .string(SHORT_PASSWORD)
  .min(LIMITS.password.min, SHORT_PASSWORD)
  .max(LIMITS.password.max, LONG_PASSWORD)

const currentPassword = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(LIMITS.password.max, LONG_PASSWORD)

export const signUpInput = z.object({ displayName, email, password: newPassword })

export const signInInput = z.object({ email, password: currentPassword })

export const resetRequestInput = z.object({ email })

export const newPasswordInput = z.object({ password: newPassword })

export const deleteAccountInput = z.object({ password: currentPassword })

export const displayNameInput = z.object({ displayName })
