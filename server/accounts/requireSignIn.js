import { notSignedIn } from '../http/errors.js'
import { isPublicRoute } from '../http/publicRoutes.js'
import { resumeSession } from './sessions.js'

export function bearerTokenOf(request) {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
}

/** Sets `request.userId`, or refuses before the body is read. */
export function requireSignIn(app, { db, now }) {
  app.decorateRequest('userId', null)

  app.addHook('onRequest', async request => {
    if (request.is404 || isPublicRoute(request.routeOptions)) return

    const token = bearerTokenOf(request)
    request.userId = token && (await resumeSession(db, token, now()))
    if (!request.userId) throw notSignedIn()
  })
}
