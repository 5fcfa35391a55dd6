import { v7 as timeOrderedId } from 'uuid'

import { createOnce } from '../db/createOnce.js'
import { writeAs } from '../db/writeAs.js'
import { notFound, refused } from '../http/errors.js'
import { DAY, instantAfter } from '../time.js'
import { derivedToken, digestOf } from '../tokens.js'
import { answerRequest, findConnectionBetween, insertRequest, withOtherUser } from './connections.js'
import { findPerson } from './people.js'
import { cannotConnect } from './requests.js'
import { isHidden, requireOwn } from './visibility.js'

const LIFETIME = 7 * DAY

const noLongerOpen = cause => notFound(`This invite ${cause}. Ask for a new one.`)

const whyClosed = invite => (invite.usedById === null ? 'has expired' : 'was already used')

const isOpen = (invite, now) => invite.usedById === null && invite.expiresAt > now

const findInvite = (db, column, value) =>
  db.selectFrom('invites').selectAll().where(column, '=', value).executeTakeFirst()

export function createInvite(context, userId, clientId) {
  // Derived, so that a repeated call can give the same link although only its digest is stored.
  const tokenOf = id => derivedToken(context.secretKey, `invite ${userId} ${id}`)

  return writeAs(context, userId, async write => {
    const { db, now } = write
    const invite = await createOnce(write, clientId, {
      find: id => findInvite(db, 'id', id),
      async create(id) {
        await context.rates.count(db, 'friendRequests', userId)
        const tokenHash = digestOf(tokenOf(id))
        const row = { id, tokenHash, inviterId: userId, createdAt: now, expiresAt: instantAfter(now, LIFETIME) }
        await db.insertInto('invites').values(row).execute()
        return row
      },
    })
    return { ...invite, url: `${context.publicUrl()}/app/invite/${tokenOf(invite.id)}` }
  })
}

export async function listOpenInvites({ db, now }, userId) {
  const invites = await db
    .selectFrom('invites')
    .selectAll()
    .where('inviterId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute()
  return invites.filter(invite => isOpen(invite, now()))
}

export async function readOwnInvite(db, userId, inviteId) {
  const invite = requireOwn(await findInvite(db, 'id', inviteId), 'inviterId', userId, 'invite')
  return { ...invite, usedBy: invite.usedById && (await findPerson(db, invite.usedById)) }
}

export async function revokeInvite({ db, userId }, inviteId) {
  const { usedBy } = await readOwnInvite(db, userId, inviteId)
  // Saying that it was revoked would hide that someone has got in by it.
  if (usedBy) throw refused('invite_used', `${usedBy.displayName} has already used this invite`)
  await db.deleteFrom('invites').where('id', '=', inviteId).execute()
}

export async function findInviter({ db, now }, token) {
  const invite = await requireInvite(db, token)
  if (!isOpen(invite, now())) throw noLongerOpen(whyClosed(invite))
  return findPerson(db, invite.inviterId)
}

export async function acceptInvite(context, userId, token) {
  const { inviterId } = await requireInvite(context.db, token)
  if (inviterId === userId) throw refused('own_account', 'This is your own invite. Send it to a friend.')

  const accept = async write => withOtherUser(write, await redeem(write, await requireInvite(write.db, token)))
  return writeAs(context, userId, accept, { alongside: inviterId })
}

async function redeem(write, invite) {
  const { db, userId, now } = write
  const earlier = await findConnectionBetween(db, userId, invite.inviterId)

  // A second tap is harmless, and someone who is a friend already leaves the invite open for whoever it was meant for.
  if (earlier?.status === 'accepted' && (invite.usedById === userId || isOpen(invite, now))) return earlier
  if (!isOpen(invite, now)) throw noLongerOpen(whyClosed(invite))
  if (await isHidden(db, userId, invite.inviterId)) throw cannotConnect()

  await db.updateTable('invites').set({ usedById: userId }).where('id', '=', invite.id).execute()
  const request =
    earlier?.status === 'pending'
      ? earlier
      : await insertRequest(write, { id: timeOrderedId(), requesterId: invite.inviterId, addresseeId: userId })
  return answerRequest(write, request, 'accepted')
}

async function requireInvite(db, token) {
  const invite = await findInvite(db, 'tokenHash', digestOf(token))
  // Expired invites are swept away in time, and then look like revoked ones.
  if (!invite) throw noLongerOpen('has expired or was revoked')
  return invite
}
