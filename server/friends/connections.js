import { LIMITS } from '../../domain/limits.js'
import { compareText, foldText } from '../../domain/text.js'
import { countOf } from '../db/queries.js'
import { overLimit } from '../http/errors.js'
import { findPerson, loadPeople } from './people.js'
import { friendsOf } from './visibility.js'

export function pairOf(userId, otherId) {
  return [userId, otherId].sort().join(' ')
}

export function otherIdOf({ requesterId, addresseeId }, userId) {
  return requesterId === userId ? addresseeId : requesterId
}

export function findConnection(db, id) {
  return db.selectFrom('connections').selectAll().where('id', '=', id).executeTakeFirst()
}

export function findConnectionBetween(db, userId, otherId) {
  return db.selectFrom('connections').selectAll().where('pair', '=', pairOf(userId, otherId)).executeTakeFirst()
}

/** A declined request is kept only to make its sender wait. Nobody is shown it. */
export function shownConnections(db) {
  return db.selectFrom('connections').selectAll().where('status', '!=', 'declined')
}

export async function withOtherUser({ db, userId }, connection) {
  return { ...connection, user: await findPerson(db, otherIdOf(connection, userId)) }
}

export async function listConnections(db, userId) {
  const connections = await shownConnections(db)
    .where(eb => eb.or([eb('requesterId', '=', userId), eb('addresseeId', '=', userId)]))
    .execute()
  const people = await loadPeople(
    db,
    connections.map(connection => otherIdOf(connection, userId)),
  )

  return connections
    .map(connection => ({ ...connection, user: people.get(otherIdOf(connection, userId)) }))
    .filter(({ user }) => user)
    .sort((a, b) => compareText(foldText(a.user.displayName), foldText(b.user.displayName)) || compareText(a.id, b.id))
}

/** Starts a request between the two, in place of any declined one. */
export async function insertRequest({ db, now }, { id, requesterId, addresseeId }) {
  const pair = pairOf(requesterId, addresseeId)
  const request = { id, pair, requesterId, addresseeId, status: 'pending', createdAt: now, respondedAt: null }
  await db.deleteFrom('connections').where('pair', '=', pair).execute()
  await db.insertInto('connections').values(request).execute()
  return request
}

export async function answerRequest({ db, userId, now }, request, status) {
  if (status === 'accepted') {
    await requireRoomForFriend(db, userId, 'You have')
    await requireRoomForFriend(db, otherIdOf(request, userId), 'They have')
  }

  await db.updateTable('connections').set({ status, respondedAt: now }).where('id', '=', request.id).execute()
  return { ...request, status, respondedAt: now }
}

export async function reopenRequest({ db }, request) {
  const waiting = { status: 'pending', respondedAt: null }
  await db.updateTable('connections').set(waiting).where('id', '=', request.id).execute()
  return { ...request, ...waiting }
}

export async function requireRoomForFriend(db, userId, whoHas) {
  if ((await countOf(db.selectFrom(friendsOf(userId).as('friends')))) >= LIMITS.friendsPerUser) {
    throw overLimit(`${whoHas} ${LIMITS.friendsPerUser} friends, which is the most that an account can have`)
  }
}

/** A decline outlasts this, or blocking and unblocking would be a way round the wait. */
export async function endConnection({ db, userId }, otherId) {
  await db
    .deleteFrom('connections')
    .where('pair', '=', pairOf(userId, otherId))
    .where('status', '!=', 'declined')
    .execute()
}
