import * as z from 'zod'

const NO_CONTENT = { 204: z.undefined().describe('Done') }

/**
 * Adds a route, named as in `'GET /recipes/:id'`. `params`, `query`, `body` and `returns` are zod schemas, and any other
 * option is Fastify's. A handler that returns nothing answers 204.
 */
export function route(app, name, { summary, params, query, body, returns, ...options }, handler) {
  const [method, url] = name.split(' ')
  const response = returns ? { 200: returns } : NO_CONTENT
  const parts = Object.entries({ summary, params, querystring: query, body, response }).filter(([, part]) => part)

  app.route({
    ...options,
    method,
    url,
    schema: Object.fromEntries(parts),
    async handler(request, reply) {
      const result = await handler(request, reply)
      return returns && result ? result : reply.code(204).send()
    },
  })
}
