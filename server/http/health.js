import * as z from 'zod'

import { route } from './route.js'

export function healthRoute(app, { db }) {
  const returns = z.object({ status: z.literal('ok') })

  route(app, 'GET /health', { summary: 'Answers once the database does', returns }, async () => {
    await db.selectFrom('instance').select('epoch').execute()
    return { status: 'ok' }
  })
}
