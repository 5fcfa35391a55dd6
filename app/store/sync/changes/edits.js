import { EMPTY_LIST } from '../../../../domain/list/listState'

const EMPTY_WEEK = { entries: [], list: EMPTY_LIST }

function weekIn({ weeks }, weekStart) {
  return weeks.get(weekStart) ?? { ...EMPTY_WEEK, weekStart }
}

/** A week in the form that buildList takes. */
export function listInputOf(state, weekStart) {
  const { user, recipes, aisleChoices } = state
  return { ...weekIn(state, weekStart), userId: user.id, recipes, aisleChoices }
}

export function editWeek(state, weekStart, edit) {
  const week = weekIn(state, weekStart)
  return { ...state, weeks: new Map(state.weeks).set(weekStart, { ...week, ...edit(week) }) }
}

export function editRecipe(state, id, edit) {
  const recipe = state.recipes.get(id)
  return recipe ? { ...state, recipes: new Map(state.recipes).set(id, { ...recipe, ...edit(recipe) }) } : state
}

// A change's `target` is `{recipeId, copy?}`: the recipe that was tapped and, if that is a friend's, the copy to show
// until the server's own arrives.

export function ownIdOf({ recipeId, copy }) {
  return copy?.id ?? recipeId
}

export function withCopy(state, { copy }) {
  if (!copy || [...state.recipes.values()].some(recipe => recipe.familyId === copy.familyId)) return state
  return { ...state, recipes: new Map(state.recipes).set(copy.id, copy) }
}
