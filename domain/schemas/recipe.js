import * as z from 'zod'

import { LIMITS } from '../limits.js'
import { findLink } from '../links.js'
import { CATEGORIES, SOURCE_KINDS } from '../vocabulary.js'
import { optionalText, quantity, requiredText, servings, wholeNumber } from './fields.js'

const NOT_A_LINK = 'Enter a web address that starts with http:// or https://'
const LONG_LINK = `Keep the address to ${LIMITS.url} characters or fewer`
const LONG_LINE = `Keep an ingredient line to ${LIMITS.ingredientLineLength} characters or fewer`

/** Takes a link as people paste it: inside other text, or without its scheme. */
const webAddress = z
  .string(NOT_A_LINK)
  .max(LIMITS.stepLength, { error: LONG_LINK, abort: true })
  .refine(text => findLink(text) !== null, { error: NOT_A_LINK, abort: true })
  .overwrite(findLink)
  .max(LIMITS.url, LONG_LINK)

const ingredientInput = z
  .object({
    rawText: z.string('Enter the ingredient as text').max(LIMITS.ingredientLineLength, LONG_LINE).nullish(),
    quantity: quantity.nullish(),
    quantityMax: quantity.nullish(),
    unit: optionalText('the unit', LIMITS.unit),
    name: optionalText('the name', LIMITS.ingredientLineLength),
    note: optionalText('the note', LIMITS.ingredientLineLength),
    section: optionalText('the heading', LIMITS.shortText),
    category: z.enum(CATEGORIES).nullish(),
  })
  .refine(({ rawText, name, quantity, unit }) => rawText?.trim() || name || !(quantity || unit), {
    error: 'Name the ingredient',
    path: ['name'],
  })

/** A line with nothing on it is dropped, not refused. */
const hasWords = ({ rawText, name }) => Boolean(rawText?.trim() || name)

const stepSection = z.object({
  title: requiredText('a heading', LIMITS.shortText),
  start: z.number().int().min(0).max(LIMITS.steps),
})

export const recipeInput = z.object({
  title: requiredText('a title', LIMITS.title),
  baseServings: servings,
  totalMinutes: wholeNumber('Enter the time as a whole number of minutes', {
    min: 0,
    max: LIMITS.totalMinutes,
  }).nullish(),
  yieldText: optionalText('the yield', LIMITS.shortText),
  author: optionalText('the author', LIMITS.shortText),
  imageUrl: optionalText("the picture's address", LIMITS.url),
  sourceUrl: webAddress.nullish(),
  sourceKind: z.enum(SOURCE_KINDS).nullish(),
  dietTags: z
    .array(requiredText('a diet tag', LIMITS.unit))
    .max(LIMITS.dietTags, `Use ${LIMITS.dietTags} diet tags or fewer`)
    .nullish(),
  ingredients: z
    .array(ingredientInput, 'Give the ingredients as a list')
    .overwrite(lines => lines.filter(hasWords))
    .max(LIMITS.ingredientLines, `A recipe can have ${LIMITS.ingredientLines} ingredient lines at most`)
    .nullish(),
  steps: z
    .array(
      z
        .string('Enter the step as text')
        .trim()
        .max(LIMITS.stepLength, `Keep a step to ${LIMITS.stepLength} characters or fewer`),
      'Give the steps as a list',
    )
    .refine(steps => steps.filter(Boolean).length <= LIMITS.steps, `A recipe can have ${LIMITS.steps} steps at most`)
    .nullish(),
  stepSections: z.array(stepSection).max(LIMITS.steps).nullish(),
})

export const linkInput = z.object({ url: webAddress })

export const collectionInput = z.object({ name: requiredText('a name', LIMITS.collectionName) })
