import * as z from 'zod'

import { reportInput } from '../../domain/schemas/report.js'
import { cursorNumber, pageQuery } from '../http/paging.js'
import { clientId, id, instant, searchQuery, uuid } from '../http/schemas.js'

export const peopleQuery = z.object({ q: searchQuery, ...pageQuery(30, cursorNumber) })

export const newRequest = z.object({ id: clientId, userId: id })

export const newReport = reportInput.extend({ id: clientId, userId: id, recipeId: id.nullish() })

export const person = z
  .object({ id: uuid, displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'Person' })

export const connection = z
  .object({
    id: uuid,
    requesterId: uuid,
    addresseeId: uuid,
    status: z.enum(['pending', 'accepted', 'declined']),
    createdAt: instant,
    respondedAt: instant.nullable(),
    user: person,
  })
  .meta({ id: 'Connection' })

export const listedConnection = connection.extend({
  mutualFriends: z.number().optional().describe('Only while the request waits'),
})

export const foundPerson = person.extend({
  mutualFriends: z.number(),
  connection: connection.pick({ id: true, status: true, requesterId: true }).nullable(),
})

export const profile = foundPerson.extend({ planVisible: z.boolean() })

export const invite = z.object({ id: uuid, createdAt: instant, expiresAt: instant })
