import { LIMITS } from '../../domain/limits.js'
import { megabytes, notFound, Refusal, refused, tooLarge } from './errors.js'

const STORAGE_FULL = /^(SQLITE_FULL|53100)$/

// Network errors, and PostgreSQL's classes for a lost connection, too many of them, and a shutdown.
const DATABASE_AWAY = /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|SQLITE_BUSY\w*|08\w{3}|53300|57P0\d)$/
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a conn)/

export function answerErrors(app) {
  app.setErrorHandler(sendError)
  app.setNotFoundHandler(() => {
    throw notFound('There is no such route')
  })
}

export function sendError(error, request, reply) {
  const { status, code, message, details } = refusalFor(error, request)

  // The route's pattern is logged, never its address, which may hold a token.
  if (status >= 500) request.log.error({ err: error, route: `${request.method} ${request.routeOptions.url}` }, code)
  if (status === 429) reply.header('retry-after', details.retryAfter)
  // Hanging up on a client that is still sending would hide the message from it.
  if (status === 413) reply.removeHeader('connection')

  reply
    .code(status)
    .header('cache-control', 'no-store')
    .send({ code, message, ...details })
}

function refusalFor(error, request) {
  if (error instanceof Refusal) return error
  if (error.statusCode === 413) {
    return tooLarge(request.routeOptions.config.tooLarge ?? `A request can be ${megabytes(LIMITS.jsonBytes)} at most`)
  }
  if ([403, 404, 414].includes(error.statusCode)) return notFound('There is nothing at that address')
  if (error.statusCode < 500) return refused('invalid', 'The request could not be read')

  if (STORAGE_FULL.test(error.code)) {
    return new Refusal(507, 'storage_full', 'The server has run out of space, so this was not saved')
  }
  if (DATABASE_AWAY.test(error.code) || CONNECTION_LOST.test(error.message)) {
    return new Refusal(503, 'unavailable', 'The server cannot reach its database. Try again in a moment.')
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.')
}
