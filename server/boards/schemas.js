import * as z from 'zod'

import { LIMITS } from '../../domain/limits.js'
import { requiredText } from '../../domain/schemas/fields.js'
import { clientId, id, instant, uuid } from '../http/schemas.js'

export const signInQuery = z.object({
  app: z.enum(['web', 'phone'], 'The app to come back to is "web" or "phone"').default('web'),
})

export const callbackQuery = z.object({ code: z.string(), state: z.string(), error: z.string() }).partial()

export const signInAnswer = z.object({
  code: requiredText("Pinterest's code", LIMITS.url),
  state: requiredText("the sign-in's state", LIMITS.shortText),
})

export const newLink = z.object({
  id: clientId,
  externalBoardId: requiredText("the board's id as text", LIMITS.shortText),
  collectionId: id,
})

export const board = z
  .object({ id: z.string(), name: z.string(), pinCount: z.number().nullable() })
  .meta({ id: 'Board' })

export const boardLink = z
  .object({
    id: uuid,
    userId: uuid,
    externalBoardId: z.string(),
    boardName: z.string(),
    collectionId: uuid.nullable().describe('Null once the collection is deleted'),
    lastSyncedAt: instant.nullable(),
    status: z.enum(['active', 'paused', 'error']),
    problem: z.object({ code: z.string(), message: z.string() }).nullable(),
    isSyncing: z.boolean(),
    pinsFound: z.number().describe('New pins in the import under way'),
    pinsWaiting: z.number().describe('Those of them that are still to do'),
  })
  .meta({ id: 'BoardLink' })

export const overview = z.object({ isSetUp: z.boolean(), isConnected: z.boolean(), items: z.array(boardLink) })
