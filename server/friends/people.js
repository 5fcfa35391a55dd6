import { prepared } from '../db/prepared.js'
import { byId, rowsWhereIn } from '../db/queries.js'
import { imagePath } from '../images/images.js'

/** All that one user ever sees of another. */
export const PERSON_COLUMNS = ['users.id', 'users.displayName', 'users.avatarId']

const personRows = db => db.selectFrom('users').select(PERSON_COLUMNS)
const findRow = prepared((db, { userId }) => personRows(db).where('id', '=', userId))

export function personOf({ id, displayName, avatarId }) {
  return { id, displayName, avatarUrl: imagePath(avatarId) }
}

export async function loadPeople(db, userIds) {
  return byId((await rowsWhereIn(personRows(db), 'id', userIds)).map(personOf))
}

export async function findPerson(db, userId) {
  const [row] = await findRow(db, { userId })
  return row && personOf(row)
}
