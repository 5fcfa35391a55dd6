import { sql } from 'kysely'

import { foldText } from '../../domain/text.js'
import { byId, contains, oneIf, rowsWhereIn, startsWith } from '../db/queries.js'
import { pageOf, withOneToSpare } from '../http/paging.js'
import { pairOf, shownConnections } from './connections.js'
import { loadPeople } from './people.js'
import { friendsOf, friendsOfAny, hiddenFrom, maySee, noSuchPerson } from './visibility.js'

const SHORTEST_SEARCH = 2

/** The exact name comes first, then those with the most friends in common, then names that begin with the search. */
export async function searchPeople(db, viewerId, { q, limit, cursor }) {
  const name = foldText(q)
  if (name.length < SHORTEST_SEARCH) return { items: [] }

  const skipped = cursor ?? 0
  const rows = await findablePeople(db, viewerId)
    .where(contains('searchName', name))
    .where('users.id', '!=', viewerId)
    .orderBy(oneIf(sql`"searchName" = ${name}`), 'desc')
    .orderBy('mutualFriends', 'desc')
    .orderBy(oneIf(startsWith('searchName', name)), 'desc')
    .orderBy('searchName')
    .orderBy('users.id')
    .limit(withOneToSpare(limit))
    .offset(skipped)
    .execute()

  const { items, nextCursor } = pageOf(rows, limit, () => skipped + limit)
  return { items: await describePeople(db, viewerId, items), nextCursor }
}

export async function readProfile(db, viewerId, userId) {
  const rows = await findablePeople(db, viewerId).where('users.id', '=', userId).execute()
  const [profile] = await describePeople(db, viewerId, rows)
  if (!profile) throw noSuchPerson()

  const mutualFriends = userId === viewerId ? 0 : profile.mutualFriends
  return { ...profile, mutualFriends, planVisible: await maySee(db, viewerId, userId, 'plan') }
}

/** Adds `mutualFriends` to each waiting request, since that is how one judges a stranger's. */
export async function withMutualFriends(db, viewerId, connections) {
  const waitingIds = connections.filter(({ status }) => status === 'pending').map(({ user }) => user.id)
  const people = byId(await rowsWhereIn(findablePeople(db, viewerId), 'users.id', waitingIds))
  return connections.map(connection => ({
    ...connection,
    mutualFriends: people.get(connection.user.id)?.mutualFriends,
  }))
}

// Mutual friends are counted outwards from the viewer, so the cost does not grow with the number of matches.
function findablePeople(db, viewerId) {
  const mutual = sql`(select id, count(*) as friends from ${friendsOfAny(friendsOf(viewerId))} as reached group by id)`

  return db
    .selectFrom('users')
    .leftJoin(mutual.as('mutual'), 'mutual.id', 'users.id')
    .select(['users.id', sql`coalesce(mutual.friends, 0)`.as('mutualFriends')])
    .where('users.id', 'not in', hiddenFrom(viewerId))
}

async function describePeople(db, viewerId, rows) {
  const people = await loadPeople(
    db,
    rows.map(row => row.id),
  )
  const connections = await rowsWhereIn(
    shownConnections(db),
    'pair',
    rows.map(row => pairOf(viewerId, row.id)),
  )
  const connectionsByPair = new Map(connections.map(connection => [connection.pair, connection]))

  return rows
    .filter(({ id }) => people.has(id))
    .map(({ id, mutualFriends }) => ({
      ...people.get(id),
      mutualFriends,
      connection: connectionsByPair.get(pairOf(viewerId, id)) ?? null,
    }))
}
