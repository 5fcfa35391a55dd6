import * as z from 'zod'

import { writeAs } from '../db/writeAs.js'
import { route } from '../http/route.js'
import { id, listOf } from '../http/schemas.js'
import { addBlock, listBlocked, removeBlock } from './blocks.js'
import { fileReport } from './reports.js'
import { newReport, person } from './schemas.js'

const userParams = z.object({ userId: id })

export function safetyRoutes(app, context) {
  route(app, 'GET /blocks', { summary: 'The people whom I blocked', returns: listOf(person) }, async ({ userId }) => ({
    items: await listBlocked(context.db, userId),
  }))

  route(app, 'PUT /blocks/:userId', { summary: 'Block someone', params: userParams }, ({ userId, params }) =>
    writeAs(context, userId, write => addBlock(write, params.userId), { alongside: params.userId }),
  )

  route(app, 'DELETE /blocks/:userId', { summary: 'Unblock someone', params: userParams }, ({ userId, params }) =>
    writeAs(context, userId, write => removeBlock(write, params.userId)),
  )

  route(app, 'POST /reports', { summary: 'Report someone to the operator', body: newReport }, ({ userId, body }) =>
    writeAs(context, userId, write => fileReport(context, write, body)),
  )
}
