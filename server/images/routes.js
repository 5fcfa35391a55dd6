import * as z from 'zod'

import { LIMITS } from '../../domain/limits.js'
import { writeAs } from '../db/writeAs.js'
import { megabytes, notFound } from '../http/errors.js'
import { route } from '../http/route.js'
import { idParams } from '../http/schemas.js'
import { CACHE_FOR_EVER } from '../http/webApp.js'
import { imagePath, storePicture } from './images.js'
import { preparePicture } from './preparePicture.js'

const upload = {
  bodyLimit: LIMITS.pictureBytes,
  config: { tooLarge: `A picture can be ${megabytes(LIMITS.pictureBytes)} at most` },
  summary: "Upload a picture: the body is the file's bytes",
  returns: z.object({ url: z.string() }),
}

const download = {
  schema: {
    summary: 'A picture, as a JPEG',
    params: idParams,
    querystring: z.object({ size: z.enum(['small', 'large']).default('large') }),
  },
}

export function imageRoutes(app, context) {
  const { db, rates } = context

  app.register(async rawBodies => {
    rawBodies.removeAllContentTypeParsers()
    rawBodies.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes)

    route(rawBodies, 'POST /images', upload, async ({ userId, body }) => {
      await rates.count(db, 'pictures', userId)
      const picture = await preparePicture(body ?? Buffer.alloc(0))
      return { url: imagePath(await writeAs(context, userId, write => storePicture(write, picture))) }
    })
  })

  app.get('/images/:id', download, async ({ params, query }, reply) => {
    const image = await db.selectFrom('images').select(query.size).where('id', '=', params.id).executeTakeFirst()
    if (!image) throw notFound('There is no such picture')
    return reply.type('image/jpeg').header('cache-control', CACHE_FOR_EVER).send(image[query.size])
  })
}
