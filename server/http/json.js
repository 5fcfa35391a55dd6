import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import * as z from 'zod'

import { messagesByField } from '../../domain/schemas/fields.js'
import { notFound, Refusal, refused } from './errors.js'

const compress = promisify(gzip)

// Below this, compressing takes longer than sending on most networks.
const WORTH_COMPRESSING = 32_000
const MOST_FIELD_MESSAGES = 50
const UNSTORABLE_ESCAPE = /\\u(0000|d[89a-f])/i

/** Each route's zod schemas guard both directions. Given these from the start, Fastify does not load its own. */
export const ZOD_COMPILERS = { buildValidator: () => validatorFor, buildSerializer: () => serializerFor }

/** Bodies are JSON whatever their content type says. */
export function speakJson(app) {
  app.removeAllContentTypeParsers()
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, body) => parseJson(body.toString()))
  app.addHook('onSend', compressLargeReply)
}

/** PostgreSQL refuses a NUL, and UTF-8 cannot hold half of a surrogate pair. */
export function storableText(text) {
  return text.replaceAll('\0', '').toWellFormed()
}

/** All text in the result is storable. */
export function parseJson(text) {
  if (text.trim() === '') return undefined

  const cleanText = (key, value) => (typeof value === 'string' ? storableText(value) : value)
  try {
    return JSON.parse(text, UNSTORABLE_ESCAPE.test(text) ? cleanText : undefined)
  } catch {
    throw refused('invalid', 'The request is not valid JSON')
  }
}

function validatorFor({ schema, httpPart }) {
  return input => {
    const { data, error } = schema.safeParse(input ?? {})
    if (!error) return { value: data }
    if (httpPart === 'params') return { error: notFound('There is nothing with that id') }

    const issues = error.issues.slice(0, MOST_FIELD_MESSAGES)
    if (issues[0].path.length === 0) return { error: refused('invalid', 'The request must be a JSON object') }
    return { error: new Refusal(422, 'invalid', issues[0].message, { fields: messagesByField(issues) }) }
  }
}

// Parsing drops every field that the schema does not name, which keeps private ones out of replies.
function serializerFor({ schema }) {
  // Compiling waits for the route's first reply, so that the server starts quickly.
  let compiled
  return data => JSON.stringify((compiled ??= z.compile(schema)).parse(data))
}

function compressLargeReply(request, reply, payload, done) {
  const isLarge = typeof payload === 'string' && payload.length > WORTH_COMPRESSING
  if (!isLarge || !/\bgzip\b(?!;\s*q=0(,|$))/.test(request.headers['accept-encoding'])) return done()

  reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding')
  compress(payload, { level: 3 }).then(bytes => done(null, bytes), done)
}
