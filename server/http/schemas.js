import * as z from 'zod'

import { LIMITS } from '../../domain/limits.js'
import { weekStart } from '../../domain/schemas/fields.js'
import { storableText } from './json.js'

export const id = z.guid('An id must be a UUID').toLowerCase()

export const clientId = id.nullish().describe('Made by the client, so that repeating the call creates nothing more')

export const idParams = z.object({ id })

export const weekInput = z.object({ weekStart })

export const searchQuery = z
  .string('Give the search as text')
  .max(LIMITS.shortText, `Keep the search to ${LIMITS.shortText} characters or fewer`)
  .overwrite(storableText)
  .default('')

export const flag = z.stringbool('Give true or false').default(false)

// Replies are checked for shape alone. Their formats are only documented, since checking them would slow every list.
export const uuid = z.string().meta({ format: 'uuid' })
export const instant = z.string().meta({ format: 'date-time' })
export const day = z.string().meta({ format: 'date' })

export const listOf = item => z.object({ items: z.array(item), nextCursor: z.string().optional() })

export const errorReply = z
  .looseObject({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .meta({ id: 'Error', description: 'A refusal or a failure' })
