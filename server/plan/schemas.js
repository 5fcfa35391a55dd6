import * as z from 'zod'

import { date, servings, weekStart } from '../../domain/schemas/fields.js'
import { MEALS } from '../../domain/vocabulary.js'
import { clientId, day, id, instant, uuid } from '../http/schemas.js'
import { copyId, recipeSummary } from '../recipes/schemas.js'

const meal = z.enum(MEALS, 'The meal is breakfast, lunch or dinner')

export const newEntry = z.object({ id: clientId, recipeId: id, copyId, date, meal, servings: servings.nullish() })

export const entryChanges = z.object({ date, meal, servings }).partial()

export const weekToFill = z.object({
  id: clientId,
  weekStart,
  from: date.nullish().describe('The first date that may be filled'),
})

export const planEntry = z
  .object({ id: uuid, userId: uuid, recipeId: uuid, date: day, meal, servings: z.number(), createdAt: instant })
  .meta({ id: 'PlanEntry' })

export const plannedMeal = planEntry.extend({ recipe: recipeSummary })

export const filledWeek = z.object({ items: z.array(plannedMeal), needsMoreRecipes: z.boolean() })
