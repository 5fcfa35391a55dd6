import { existsSync } from 'node:fs'
import path from 'node:path'
import serveStatic from '@fastify/static'

import { notFound } from './errors.js'

const HASHED_FILE = /^(_expo|assets)\//
const UNDOCUMENTED = { schema: { hide: true } }

export const CACHE_FOR_EVER = 'public, max-age=31536000, immutable'

export async function serveWebApp(app, { webAppDir }) {
  await app.register(serveStatic, { serve: false, preCompressed: true, cacheControl: false })

  for (const url of ['/', '/app']) app.get(url, UNDOCUMENTED, (request, reply) => reply.redirect('/app/'))

  app.get('/app/*', UNDOCUMENTED, (request, reply) => {
    // An address without a file extension is one of the app's own screens.
    const file = path.extname(request.params['*']) ? request.params['*'] : 'index.html'
    if (!existsSync(path.join(webAppDir, file))) {
      throw notFound(file === 'index.html' ? 'The web app is not built. Run npm start.' : 'There is no such file')
    }

    reply.header('cache-control', HASHED_FILE.test(file) ? CACHE_FOR_EVER : 'no-cache')
    return reply.header('vary', 'accept-encoding').sendFile(file, webAppDir)
  })
}
