import { compareStructural } from 'mobx'

import { linesOf } from '../../../domain/recipeText/lines'
import { readRecipeText } from '../../../domain/recipeText/readRecipeText'
import { ingredientRowsOf, ingredientsOf, readIngredientRows } from './ingredientRows'
import { readStepRows, stepRowsOf, stepsOf } from './stepRows'

const USUAL_SERVINGS = '4'

const STEP_FIELDS = ['steps', 'stepSections']

const BLANK = { ingredients: [], steps: [], stepSections: [], dietTags: [] }

/**
 * What the recipe form holds, made from a recipe, a preview or any few of their fields. `recipeText`, `newIngredients`
 * and `newSteps` are boxes whose text has not been turned into fields and rows yet.
 */
export function draftOf(known = {}) {
  const recipe = { ...BLANK, ...known }
  return {
    title: recipe.title ?? '',
    isTitleGuessed: false,
    baseServings: String(recipe.baseServings ?? USUAL_SERVINGS),
    areServingsGuessed: recipe.baseServings === null || recipe.areServingsGuessed === true,
    totalMinutes: String(recipe.totalMinutes ?? ''),
    yieldText: recipe.yieldText ?? '',
    author: recipe.author ?? '',
    sourceUrl: recipe.sourceUrl ?? '',
    imageUrl: recipe.imageUrl ?? null,
    dietTags: recipe.dietTags.join(', '),
    ingredients: ingredientRowsOf(recipe),
    steps: stepRowsOf(recipe),
    recipeText: '',
    newIngredients: '',
    newSteps: '',
  }
}

export const hasRows = ({ ingredients, steps }) => ingredients.length + steps.length > 0

/** Whether one change brought several lines, which typing cannot. */
export const isPaste = (before, after) => linesOf(after).length - linesOf(before).length > 1

/** Whether a text has a recipe's steps under their own heading, below something else. */
export const isWholeRecipe = text => linesOf(text).findIndex(line => line.heading === 'steps') > 0

export const withRecipeText = (draft, text) => ({ ...filledFrom(draft, readRecipeText(text)), recipeText: '' })

/** Fills the draft from a recipe that was `read`. What the user entered stays, but for servings that the recipe states. */
export function filledFrom(draft, read) {
  const filled = draftOf(read)
  const keepsServings = read.baseServings === null && draft.baseServings !== USUAL_SERVINGS
  const { baseServings, areServingsGuessed } = keepsServings ? draft : filled

  return {
    ...draft,
    baseServings,
    areServingsGuessed,
    title: draft.title.trim() && !draft.isTitleGuessed ? draft.title : filled.title || draft.title,
    totalMinutes: draft.totalMinutes || filled.totalMinutes,
    yieldText: draft.yieldText || filled.yieldText,
    author: draft.author || filled.author,
    imageUrl: draft.imageUrl ?? filled.imageUrl,
    dietTags: draft.dietTags || filled.dietTags,
    ingredients: [...draft.ingredients, ...filled.ingredients],
    steps: [...draft.steps, ...filled.steps],
  }
}

/** The draft with whatever still stands in its boxes taken in, as saving must. */
export function settled(draft) {
  const filled = draft.recipeText.trim() ? withRecipeText(draft, draft.recipeText) : draft
  return {
    ...filled,
    ingredients: [...filled.ingredients, ...readIngredientRows(draft.newIngredients)],
    steps: [...filled.steps, ...readStepRows(draft.newSteps)],
    newIngredients: '',
    newSteps: '',
  }
}

const numberIn = text => (/^\d+$/.test(text.trim()) ? Number(text) : NaN)

/** The draft in the shape that `recipeInput` checks. */
export function inputOf(unsettled) {
  const draft = settled(unsettled)
  return {
    title: draft.title,
    baseServings: numberIn(draft.baseServings),
    totalMinutes: draft.totalMinutes.trim() ? numberIn(draft.totalMinutes) : null,
    yieldText: draft.yieldText,
    author: draft.author,
    sourceUrl: draft.sourceUrl.trim() || null,
    imageUrl: draft.imageUrl,
    dietTags: draft.dietTags.split(',').filter(tag => tag.trim()),
    ingredients: ingredientsOf(draft.ingredients),
    ...stepsOf(draft.steps),
  }
}

/**
 * The fields of the checked `input` in which the draft differs from the `initial` one. Sending the others too would undo
 * what another device has changed meanwhile, and call off a picture that is still being fetched.
 */
export function changesTo(initial, draft, input) {
  const [before, after] = [initial, draft].map(inputOf)
  // Saving the form confirms guessed servings, as saving a preview does.
  if (initial.areServingsGuessed) before.baseServings = null
  const differs = name => !compareStructural(before[name], after[name])
  const isChanged = name => (STEP_FIELDS.includes(name) ? STEP_FIELDS.some(differs) : differs(name))
  return Object.fromEntries(Object.entries(input).filter(([name]) => isChanged(name)))
}
