import { v7 as timeOrderedId } from 'uuid'

import { forbidden, notFound } from '../http/errors.js'
import { prepared } from './prepared.js'

const claimId = prepared((db, claim) =>
  db
    .insertInto('claimedIds')
    .values(claim)
    .onConflict(clash => clash.doNothing())
    .returning('id'),
)

/**
 * Makes a creating call safe to repeat. The first call with an id runs `create(id)`, and later ones return `find(id)`.
 * An id stays claimed after its thing is deleted, so that a late retry cannot bring it back.
 */
export async function createOnce({ db, userId }, clientId, { create, find }) {
  const id = clientId ?? timeOrderedId()
  const [isClaimed] = await claimId(db, { id, userId })
  if (isClaimed) return create(id)

  const holder = await db.selectFrom('claimedIds').select('userId').where('id', '=', id).executeTakeFirst()
  if (holder?.userId !== userId) throw forbidden('That id belongs to someone else')

  const created = await find(id)
  if (!created) throw notFound('That was deleted after it was added')
  return created
}
