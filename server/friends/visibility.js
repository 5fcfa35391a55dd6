import { sql } from 'kysely'

import { forbidden, notFound } from '../http/errors.js'
import { findPerson } from './people.js'

const NOT_SHARED = {
  recipes: 'Only their friends can see that',
  plan: 'Their plan is not shared with you',
}

export const noSuchPerson = () => notFound('There is no such person')

/** A subquery with an `id` for each accepted connection of the users in `userIds`, which is SQL too. */
export function friendsOfAny(userIds) {
  return sql`(
    select "addresseeId" as id from connections where "requesterId" in ${userIds} and status = 'accepted'
    union all
    select "requesterId" as id from connections where "addresseeId" in ${userIds} and status = 'accepted'
  )`
}

export function friendsOf(userId) {
  return friendsOfAny(sql`(${userId})`)
}

/**
 * Who may see what is decided here alone: a subquery with the `id` of everyone else whose `part` the viewer may see now.
 * `part` is 'plan', or 'recipes', which takes in favourites and collections. Blocking ends a connection, so it needs no
 * clause of its own.
 */
export function sharingWith(viewerId, part) {
  return part === 'plan'
    ? sql`(select id from users where id in ${friendsOf(viewerId)} and "planVisibility" = 'friends')`
    : friendsOf(viewerId)
}

export async function maySee(db, viewerId, ownerId, part) {
  if (viewerId === ownerId) return true
  const { rows } = await sql`select id from ${sharingWith(viewerId, part)} as sharing where id = ${ownerId}`.execute(db)
  return rows.length > 0
}

export async function requireVisible(db, viewerId, ownerId, part) {
  if (await maySee(db, viewerId, ownerId, part)) return
  throw (await findPerson(db, ownerId)) ? forbidden(NOT_SHARED[part]) : noSuchPerson()
}

/** Lets a row through only to its owner. `what` names it for the message. */
export function requireOwn(row, ownerColumn, userId, what) {
  if (!row) throw notFound(`There is no such ${what}`)
  if (row[ownerColumn] !== userId) throw forbidden(`That ${what} is not yours to change`)
  return row
}

/** A subquery of those who blocked the viewer or whom the viewer blocked. Not even their names are shown. */
export function hiddenFrom(viewerId) {
  return sql`(
    select "blockedId" as id from blocks where "blockerId" = ${viewerId}
    union all
    select "blockerId" as id from blocks where "blockedId" = ${viewerId}
  )`
}

export async function isHidden(db, viewerId, otherId) {
  const { rows } = await sql`select id from ${hiddenFrom(viewerId)} as hidden where id = ${otherId}`.execute(db)
  return rows.length > 0
}
