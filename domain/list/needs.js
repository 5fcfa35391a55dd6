import { groupBy } from '../groupBy.js'
import { isTapWater } from '../ingredients/names.js'
import { purchasesOf } from '../ingredients/purchases.js'
import { scaleQuantity } from '../ingredients/scaling.js'
import { rowKeyOf } from './rowIdentity.js'

/** The direct additions that count: while a recipe is also planned, only the plan does. */
export function unplannedAdditions(entries, list) {
  const plannedIds = new Set(entries.map(entry => entry.recipeId))
  return list.additions.filter(addition => !plannedIds.has(addition.recipeId))
}

/** What cooking each `{recipeId, servings}` takes from the shop. */
export function needsOf(meals, recipes) {
  return meals.flatMap(({ recipeId, servings }) => {
    const recipe = recipes.get(recipeId)
    if (!recipe) return []

    return recipe.ingredients
      .flatMap(purchasesOf)
      .filter(purchase => !isTapWater(purchase.name))
      .map(({ name, quantity, unit, size, category }) => ({
        recipeId,
        name,
        unit,
        size,
        category,
        quantity: scaleQuantity(quantity, servings, recipe.baseServings),
      }))
  })
}

/** A need comes from a recipe, or is a manual item. */
export const originOf = need => need.recipeId ?? need.id

/** Null when none of them states an amount. Sorted, so that every device adds up to the same last digit. */
export function totalOf(needs) {
  const amounts = needs.map(need => need.quantity).filter(quantity => quantity !== null)
  if (amounts.length === 0) return null
  return Number(
    amounts
      .sort((a, b) => a - b)
      .reduce((sum, amount) => sum + amount)
      .toPrecision(12),
  )
}

/** The needs by the key of the row that they share. */
export const groupByRow = needs => groupBy(needs, rowKeyOf)
