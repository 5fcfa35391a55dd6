import { refused } from '../http/errors.js'
import { endConnection } from './connections.js'
import { findPerson, PERSON_COLUMNS, personOf } from './people.js'
import { noSuchPerson } from './visibility.js'

export async function addBlock(write, blockedId) {
  const { db, userId, now } = write
  if (blockedId === userId) throw refused('own_account', "You can't block yourself")
  if (!(await findPerson(db, blockedId))) throw noSuchPerson()

  await endConnection(write, blockedId)
  await db
    .insertInto('blocks')
    .values({ blockerId: userId, blockedId, createdAt: now })
    .onConflict(clash => clash.doNothing())
    .execute()
}

export async function removeBlock({ db, userId }, blockedId) {
  await db.deleteFrom('blocks').where('blockerId', '=', userId).where('blockedId', '=', blockedId).execute()
}

export async function listBlocked(db, userId) {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(PERSON_COLUMNS)
    .where('blockerId', '=', userId)
    .orderBy('searchName')
    .orderBy('users.id')
    .execute()
  return rows.map(personOf)
}
