import { byId, rowsWhereIn } from '../db/queries.js'
import { imagePath } from '../images/images.js'

/** All that one user ever sees of another. */
export const PERSON_COLUMNS = ['users.id', 'users.displayName', 'users.avatarId']

export function personOf({ id, displayName, avatarId }) {
  return { id, displayName, avatarUrl: imagePath(avatarId) }
}

export async function loadPeople(db, userIds) {
  const rows = await rowsWhereIn(db.selectFrom('users').select(PERSON_COLUMNS), 'id', userIds)
  return byId(rows.map(personOf))
}

export async function findPerson(db, userId) {
  return (await loadPeople(db, [userId])).get(userId)
}
