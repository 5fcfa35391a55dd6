import * as z from 'zod'

import { recipeInput } from '../../domain/schemas/recipe.js'
import { CATEGORIES, SOURCE_KINDS } from '../../domain/vocabulary.js'
import { person } from '../friends/schemas.js'
import { cursorNumber, pageQuery, placeAfter } from '../http/paging.js'
import { clientId, flag, id, instant, searchQuery, uuid } from '../http/schemas.js'

const text = z.string().nullable()
const number = z.number().nullable()

export const newRecipe = recipeInput.extend({ id: clientId })

export const recipeChanges = recipeInput.partial()

export const copyId = id.nullish().describe("The id to give my copy, if this is a friend's recipe and one is made")

export const copyInput = z.object({ copyId })

export const searchRecipesQuery = z.object({ q: searchQuery, ...pageQuery(50, placeAfter(cursorNumber)) })

export const recipesQuery = searchRecipesQuery.extend({ collectionId: id.optional(), favourites: flag })

export const ingredient = z.object({
  id: uuid,
  recipeId: uuid,
  position: z.number(),
  rawText: z.string(),
  quantity: number,
  quantityMax: number,
  unit: text,
  name: z.string(),
  note: text,
  section: text,
  category: z.enum(CATEGORIES),
})

export const recipeSummary = z
  .object({
    id: uuid,
    ownerId: uuid,
    familyId: uuid,
    title: z.string(),
    imageUrl: text,
    sourceUrl: text,
    sourceKind: z.enum(SOURCE_KINDS),
    baseServings: z.number(),
    totalMinutes: number,
    recommendCount: z.number(),
    linkOnly: z.boolean(),
    contentKey: z.string(),
    createdAt: instant,
    updatedAt: instant,
  })
  .meta({ id: 'RecipeSummary' })

export const recipe = recipeSummary
  .extend({
    externalPinId: text,
    areServingsGuessed: z.boolean().describe("A pin's page stated none. Sending baseServings in an edit clears it"),
    author: text,
    yieldText: text,
    dietTags: z.array(z.string()),
    steps: z.array(z.string()),
    stepSections: z.array(z.object({ title: z.string(), start: z.number() })),
    ingredients: z.array(ingredient),
    favourite: z.boolean(),
    collectionIds: z.array(uuid),
  })
  .meta({ id: 'Recipe' })

export const savedRecipe = recipe.extend({ alreadySaved: z.boolean() })

export const friendsRecipe = recipeSummary.extend({ owner: person })

export const recipeDetail = recipe.extend({
  owner: person,
  recommenders: z.array(person),
  copiedFrom: person.nullable(),
  myRecipeId: uuid.nullable(),
})
