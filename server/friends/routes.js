import { route } from '../http/route.js'
import { idParams, listOf } from '../http/schemas.js'
import { listConnections } from './connections.js'
import { readProfile, searchPeople, withMutualFriends } from './profiles.js'
import { removeConnection, respondToRequest, sendRequest, undoDecline } from './requests.js'
import { connection, foundPerson, listedConnection, newRequest, peopleQuery, profile } from './schemas.js'

export function friendRoutes(app, context) {
  const { db } = context

  route(
    app,
    'GET /users',
    { summary: 'Find people by name', query: peopleQuery, returns: listOf(foundPerson) },
    ({ userId, query }) => searchPeople(db, userId, query),
  )

  route(
    app,
    'GET /users/:id',
    { summary: "Someone's profile", params: idParams, returns: profile },
    ({ userId, params }) => readProfile(db, userId, params.id),
  )

  route(
    app,
    'GET /friends',
    { summary: 'My friends, and waiting requests both ways', returns: listOf(listedConnection) },
    async ({ userId }) => ({ items: await withMutualFriends(db, userId, await listConnections(db, userId)) }),
  )

  route(
    app,
    'POST /friends',
    { summary: 'Send a request, or accept theirs if one is waiting', body: newRequest, returns: connection },
    ({ userId, body }) => sendRequest(context, userId, body),
  )

  route(
    app,
    'POST /friends/:id/accept',
    { summary: 'Accept a request', params: idParams, returns: connection },
    ({ userId, params }) => respondToRequest(context, userId, params.id, 'accepted'),
  )

  route(
    app,
    'POST /friends/:id/decline',
    { summary: 'Decline a request', params: idParams, returns: connection },
    ({ userId, params }) => respondToRequest(context, userId, params.id, 'declined'),
  )

  route(
    app,
    'DELETE /friends/:id/decline',
    { summary: 'Take back a decline, within five minutes', params: idParams, returns: connection },
    ({ userId, params }) => undoDecline(context, userId, params.id),
  )

  route(
    app,
    'DELETE /friends/:id',
    { summary: 'Remove a friend, or cancel my request', params: idParams },
    ({ userId, params }) => removeConnection(context, userId, params.id),
  )
}
