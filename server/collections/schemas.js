import * as z from 'zod'

import { collectionInput } from '../../domain/schemas/recipe.js'
import { clientId, id, instant, uuid } from '../http/schemas.js'

export const newCollection = collectionInput.extend({ id: clientId })

export const memberParams = z.object({ id, recipeId: id })

export const collection = z
  .object({
    id: uuid,
    ownerId: uuid,
    name: z.string(),
    coverUrl: z.string().nullable(),
    recipeCount: z.number(),
    createdAt: instant,
  })
  .meta({ id: 'Collection' })
