import * as z from 'zod'

import { LIMITS } from '../../domain/limits.js'
import { requiredText, servings, weekStart } from '../../domain/schemas/fields.js'
import { manualItemInput } from '../../domain/schemas/list.js'
import { CATEGORIES } from '../../domain/vocabulary.js'
import { clientId, day, id, instant, uuid } from '../http/schemas.js'
import { copyId, recipeSummary } from '../recipes/schemas.js'

const NOT_AN_AMOUNT = 'Give the amount seen as a number'

const category = z.enum(CATEGORIES, `The aisle is one of ${CATEGORIES.join(', ')}`)
const amount = z.number().nullable()

// Rewritten in UTC with milliseconds, since instants are compared as text.
const changedAt = z.iso
  .datetime({ offset: true, abort: true, error: 'Give changedAt as an ISO instant, such as 2027-03-10T18:30:00Z' })
  .transform(text => new Date(text).toISOString())

export const newAddition = z.object({ weekStart, recipeId: id, servings: servings.nullish(), copyId })

export const newManualItem = manualItemInput.extend({
  id: clientId,
  weekStart,
  changedAt: changedAt.nullish(),
  carriedFrom: id.nullish().describe("The row of last week's list that this was brought over from"),
})

export const tick = z.object({
  weekStart,
  checked: z.boolean('Give checked as true or false'),
  changedAt: changedAt.nullish(),
  quantity: z.number(NOT_AN_AMOUNT).min(0, NOT_AN_AMOUNT).nullish().describe('The amount that the user saw'),
  sourceIds: z
    .array(id)
    .max(LIMITS.entriesPerWeek + LIMITS.manualItemsPerWeek)
    .optional()
    .describe("The row's sourceRecipeIds, then its manualItemIds, as the user saw them"),
})

export const clearing = z.object({ weekStart, changedAt: changedAt.nullish() })

export const unclearing = z.object({ weekStart, changedAt })

export const aisleChoice = z.object({ name: requiredText('an item', LIMITS.itemName), category })

export const aisleChoices = z.record(z.string(), category)

export const addition = z.object({ weekStart: day, recipeId: uuid, servings: z.number(), recipe: recipeSummary })

export const listItem = z
  .object({
    id: uuid,
    userId: uuid,
    weekStart: day,
    name: z.string(),
    quantity: amount,
    unit: z.string().nullable(),
    sizes: z.array(z.string()).describe('The sizes of its packs, where recipes state them'),
    category,
    checked: z.boolean(),
    moreToBuy: amount,
    manual: z.boolean(),
    manualItemIds: z.array(uuid),
    sourceRecipeIds: z.array(uuid),
  })
  .meta({ id: 'ListItem' })

export const listState = z
  .object({
    additions: z.array(z.looseObject({ recipeId: uuid, servings: z.number() })),
    manualItems: z.array(z.looseObject({ id: uuid, name: z.string(), quantity: amount, addedAt: instant })),
    marks: z.record(z.string(), z.looseObject({ checked: z.boolean(), quantity: amount, changedAt: instant })),
  })
  .meta({ id: 'ListState' })
