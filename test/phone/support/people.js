import { randomUUID } from 'node:crypto'

import { signUp } from '../../support/client'

export { addRecipe, MONDAY } from '../../support/samples'

export const { SERVER_URL, SITE_URL } = process.env

/** A new account on the server that all phone tests share: a client for the API, with the user's fields. */
export function newUser(displayName) {
  return signUp(SERVER_URL, displayName, `${randomUUID()}@example.com`)
}
