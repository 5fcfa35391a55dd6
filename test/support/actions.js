import { readFile } from 'node:fs/promises'

import { MONDAY } from './samples.js'

export { addRecipe } from './samples.js'

export function planDinner(user, recipe, date = MONDAY, fields = {}) {
  return user.post('/plan', { recipeId: recipe.id, date, meal: 'dinner', ...fields })
}

/** Resolves to the accepted connection. */
export async function befriend(requester, addressee) {
  const request = await requester.post('/friends', { userId: addressee.id })
  return addressee.post(`/friends/${request.id}/accept`)
}

/** Resolves to the invite with its `token`. */
export async function invite(user) {
  const created = await user.post('/invites')
  return { ...created, token: created.url.split('/').at(-1) }
}

export const PICTURE = await readFile(new URL('../pages/lentil-soup.jpg', import.meta.url))

/** Resolves to the stored picture's path. */
export async function uploadPicture(user) {
  return (await user.post('/images', PICTURE)).url
}

/** A week's list, with each row as it reads: "300 g flour". */
export async function listLines(user, weekStart = MONDAY) {
  const rows = await user.list(`/list?weekStart=${weekStart}`)
  return rows.map(({ quantity, unit, name }) => [quantity, unit, name].filter(Boolean).join(' '))
}

export const titlesOf = recipes => recipes.map(recipe => recipe.title)

export const namesOf = people => people.map(person => person.displayName)
