import { createRequire } from 'node:module'
import swagger from '@fastify/swagger'
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod'

import { isPublicRoute } from './publicRoutes.js'
import { errorReply } from './schemas.js'

const { version, description } = createRequire(import.meta.url)('../../package.json')

/** Describes the routes that are added after it. The document is built when it is first asked for. */
export async function serveOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tablemates', version, description },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
    transformObject: jsonSchemaTransformObject,
  })

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger())
}

function describeRoute(document) {
  const { schema, url, route } = document

  return jsonSchemaTransform({
    ...document,
    schema: {
      ...schema,
      tags: [url.split('/')[1]],
      security: isPublicRoute(route) ? [] : [{ session: [] }],
      response: { ...schema?.response, default: errorReply },
    },
  })
}
