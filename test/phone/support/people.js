import { randomUUID } from 'node:crypto'

import { signUp } from '../../support/client'

export const { SERVER_URL, SITE_URL } = process.env

export const MONDAY = '2027-03-08'

/** A new account on the server that all phone tests share: a client for the API, with the user's fields. */
export function newUser(displayName) {
  return signUp(SERVER_URL, displayName, `${randomUUID()}@example.com`)
}

export function addRecipe(user, title, lines, fields) {
  const ingredients = lines.map(rawText => ({ rawText }))
  return user.post('/recipes', { title, baseServings: 4, ingredients, steps: ['Cook it.'], ...fields })
}
