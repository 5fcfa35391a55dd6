import * as z from 'zod'

import { LIMITS } from '../../domain/limits.js'
import { displayName, newPasswordInput } from '../../domain/schemas/account.js'
import { optionalText } from '../../domain/schemas/fields.js'
import { PLAN_VISIBILITIES } from '../../domain/vocabulary.js'
import { boardLink } from '../boards/schemas.js'
import { collection } from '../collections/schemas.js'
import { connection, person } from '../friends/schemas.js'
import { day, instant, uuid } from '../http/schemas.js'
import { aisleChoices, listItem } from '../list/schemas.js'
import { planEntry } from '../plan/schemas.js'

const planVisibility = z.enum(PLAN_VISIBILITIES, 'A plan is visible to "friends" or "private"')

export const accountChanges = z.object({
  displayName: displayName.optional(),
  planVisibility: planVisibility.optional(),
  avatarUrl: optionalText("the picture's address", LIMITS.url),
})

export const resetConfirmation = newPasswordInput.extend({
  token: z.string('Open the link in the mail again').trim(),
})

export const user = person.extend({ email: z.string(), planVisibility, createdAt: instant }).meta({ id: 'User' })

export const signedIn = z.object({ token: z.string(), user })

export const accountExport = z.object({
  exportedAt: instant,
  user,
  recipes: z.array(z.looseObject({}).describe('A schema.org Recipe, whose identifier is its id')),
  favouriteRecipeIds: z.array(uuid),
  collections: z.array(collection.extend({ recipeIds: z.array(uuid) })),
  plan: z.array(planEntry),
  lists: z.array(z.object({ weekStart: day, items: z.array(listItem) })),
  aisleChoices,
  boardLinks: z.array(boardLink),
  friends: z.array(connection),
  blocked: z.array(person),
})
