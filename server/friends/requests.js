import { createOnce } from '../db/createOnce.js'
import { writeAs } from '../db/writeAs.js'
import { forbidden, notFound, refused } from '../http/errors.js'
import { DAY, instantAfter, MINUTE } from '../time.js'
import {
  answerRequest,
  endConnection,
  findConnection,
  findConnectionBetween,
  insertRequest,
  otherIdOf,
  pairOf,
  reopenRequest,
  requireRoomForFriend,
  shownConnections,
  withOtherUser,
} from './connections.js'
import { findPerson } from './people.js'
import { isHidden, noSuchPerson } from './visibility.js'

const WAIT_AFTER_DECLINE = 30 * DAY

// The sender cannot cancel a declined request, so it must not come back long after they have stopped meaning it.
const TIME_TO_UNDO_DECLINE = 5 * MINUTE

// One wording for a block and a decline, so that the sender learns of neither.
export const cannotConnect = () => refused('cannot_connect', "You can't connect with this person right now")

const noSuchConnection = () => notFound('That request or connection is no longer there')

export function sendRequest(context, userId, { id, userId: otherId }) {
  if (otherId === userId) throw refused('own_account', "You can't send a request to yourself")

  const send = async write => {
    const connection = await createOnce(write, id, {
      create: newId => ask(context, write, newId, otherId),
      find: () => shownConnections(write.db).where('pair', '=', pairOf(userId, otherId)).executeTakeFirst(),
    })
    return withOtherUser(write, connection)
  }
  return writeAs(context, userId, send, { alongside: otherId })
}

async function ask({ rates }, write, id, otherId) {
  const { db, userId, now } = write
  if (!(await findPerson(db, otherId))) throw noSuchPerson()
  if (await isHidden(db, userId, otherId)) throw cannotConnect()

  const earlier = await findConnectionBetween(db, userId, otherId)
  const { status, requesterId, respondedAt } = earlier ?? {}
  const wasMine = requesterId === userId
  if (status === 'accepted') throw refused('already_friends', 'You are already friends')
  if (status === 'pending' && wasMine) throw refused('already_requested', 'Your request is still waiting for an answer')
  if (status === 'pending') return answerRequest(write, earlier, 'accepted')
  if (status === 'declined' && wasMine && now < instantAfter(respondedAt, WAIT_AFTER_DECLINE)) throw cannotConnect()

  await requireRoomForFriend(db, userId, 'You have')
  await rates.count(db, 'friendRequests', userId)
  return insertRequest(write, { id, requesterId: userId, addresseeId: otherId })
}

/** `status` is 'accepted' or 'declined'. Giving the same answer again changes nothing. */
export function respondToRequest(context, userId, connectionId, status) {
  return changeConnection(context, userId, connectionId, async (write, connection) => {
    if (connection.status === 'declined' && (status !== 'declined' || connection.addresseeId !== userId)) {
      throw noSuchConnection()
    }
    if (connection.addresseeId !== userId) throw forbidden('Only the person who was asked can answer a request')
    if (connection.status === status) return withOtherUser(write, connection)
    if (connection.status === 'accepted') throw refused('already_friends', 'You are already friends')

    return withOtherUser(write, await answerRequest(write, connection, status))
  })
}

export function undoDecline(context, userId, connectionId) {
  return changeConnection(context, userId, connectionId, async (write, connection) => {
    const { status, requesterId, respondedAt } = connection
    if (requesterId === userId || status === 'accepted') throw noSuchConnection()
    if (status === 'pending') return withOtherUser(write, connection)

    const isTooLate = write.now > instantAfter(respondedAt, TIME_TO_UNDO_DECLINE)
    if (isTooLate || (await isHidden(write.db, userId, requesterId))) throw noSuchConnection()
    return withOtherUser(write, await reopenRequest(write, connection))
  })
}

/** Removes a friend, or cancels my request. */
export function removeConnection(context, userId, connectionId) {
  return changeConnection(context, userId, connectionId, async (write, connection) => {
    if (connection.status === 'declined') throw noSuchConnection()
    if (connection.status === 'pending' && connection.requesterId !== userId) {
      throw forbidden('Only its sender can cancel a request. You can decline it.')
    }
    await endConnection(write, otherIdOf(connection, userId))
  })
}

// The first read only learns whom to hold still. The second is the one to act on.
async function changeConnection(context, userId, connectionId, change) {
  const requireMine = async db => {
    const connection = await findConnection(db, connectionId)
    if (!connection) throw noSuchConnection()
    if (![connection.requesterId, connection.addresseeId].includes(userId)) {
      throw forbidden('That is between two other people')
    }
    return connection
  }

  const alongside = otherIdOf(await requireMine(context.db), userId)
  return writeAs(context, userId, async write => change(write, await requireMine(write.db)), { alongside })
}
