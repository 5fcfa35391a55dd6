import Fastify from 'fastify'

import { LIMITS } from '../domain/limits.js'
import { requireSignIn } from './accounts/requireSignIn.js'
import { accountRoutes } from './accounts/routes.js'
import { boardRoutes } from './boards/routes.js'
import { collectionRoutes } from './collections/routes.js'
import { openContext } from './context.js'
import { feedRoutes } from './feed/routes.js'
import { inviteRoutes } from './friends/inviteRoutes.js'
import { friendRoutes } from './friends/routes.js'
import { safetyRoutes } from './friends/safetyRoutes.js'
import { answerErrors, sendError } from './http/errorReplies.js'
import { healthRoute } from './http/health.js'
import { speakJson, ZOD_COMPILERS } from './http/json.js'
import { loggerOptions } from './http/logging.js'
import { serveOpenApi } from './http/openApi.js'
import { sendSecurityHeaders } from './http/securityHeaders.js'
import { takeTurns } from './http/takeTurns.js'
import { serveWebApp } from './http/webApp.js'
import { imageRoutes } from './images/routes.js'
import { importRoutes } from './imports/routes.js'
import { listRoutes } from './list/routes.js'
import { planRoutes } from './plan/routes.js'
import { recipeRoutes } from './recipes/routes.js'
import { syncRoutes } from './sync/routes.js'
import { MINUTE } from './time.js'

const FEATURES = [
  healthRoute,
  accountRoutes,
  friendRoutes,
  inviteRoutes,
  safetyRoutes,
  feedRoutes,
  recipeRoutes,
  collectionRoutes,
  imageRoutes,
  importRoutes,
  boardRoutes,
  planRoutes,
  listRoutes,
  syncRoutes,
]

/** The whole server, ready but not listening. `clock` returns a Date, and `logStream` takes the log's JSON lines. */
export async function createApp(settings, { clock, fetcher, logStream } = {}) {
  const app = Fastify({
    logger: loggerOptions(logStream),
    trustProxy: settings.trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 2 * MINUTE,
    return503OnClosing: false,
    frameworkErrors: sendError,
    schemaController: { compilersFactory: ZOD_COMPILERS },
  })

  const publicUrl = () => settings.publicUrl ?? ownUrl(settings.host, app.server.address()?.port ?? settings.port)
  const context = await openContext(settings, { clock, fetcher, log: app.log, publicUrl })
  app.decorate('context', context)
  app.addHook('onClose', () => context.close())
  // A connection that is busy when closing begins would otherwise be kept alive, and hold the shutdown up.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1
  })

  takeTurns(app)
  speakJson(app)
  answerErrors(app)
  sendSecurityHeaders(app, settings)
  requireSignIn(app, context)
  await serveOpenApi(app)
  await serveWebApp(app, settings)
  for (const addRoutes of FEATURES) addRoutes(app, context)

  return app.ready()
}

function ownUrl(host, port) {
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${port}`
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`
}
