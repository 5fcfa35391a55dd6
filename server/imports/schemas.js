import * as z from 'zod'

import { linkInput } from '../../domain/schemas/recipe.js'
import { uuid } from '../http/schemas.js'
import { ingredient, recipe } from '../recipes/schemas.js'

const { title, sourceUrl, sourceKind, imageUrl, totalMinutes, author, yieldText, dietTags, steps, stepSections } =
  recipe.shape

export const pageToImport = linkInput.extend({
  html: z
    .string('Give the page as text')
    .nullish()
    .describe('The page as the client loaded it. Nothing is fetched then'),
  evenIfSaved: z.boolean('Give evenIfSaved as true or false').nullish().describe('Preview a page that is saved'),
})

const preview = z
  .object({
    title,
    sourceUrl,
    sourceKind,
    imageUrl,
    baseServings: z.number().nullable(),
    totalMinutes,
    author,
    yieldText,
    dietTags,
    steps,
    stepSections,
    ingredients: z.array(ingredient.omit({ id: true, recipeId: true, position: true })),
  })
  .meta({ id: 'Preview' })

export const importResult = z.union([z.object({ preview }), z.object({ existingRecipeId: uuid })])
