import { buildList } from './buildList.js'
import { groupByRow, needsOf, totalOf, unplannedAdditions } from './needs.js'
import { isBought } from './tickState.js'

/**
 * The manual and directly added items that `lastWeek` (as buildList takes it) left unticked, shaped as manual items for
 * the week that has `manualItems` and `recipeIds` so far. What was needed for last week's planned meals stays behind,
 * and so does a recipe that the new week buys anyway.
 */
export function leftoversOf(lastWeek, { manualItems, recipeIds }) {
  const { entries, list, recipes } = lastWeek
  const additions = unplannedAdditions(entries, list).filter(({ recipeId }) => !recipeIds.includes(recipeId))
  const added = needsOf(additions, recipes)
  const needsByRow = groupByRow([...added, ...list.manualItems.filter(item => !item.clearedAt)])
  const broughtOver = new Set(manualItems.map(item => item.carriedFrom))

  return buildList(lastWeek)
    .filter(row => needsByRow.has(row.key) && !isBought(row) && !broughtOver.has(row.id))
    .map(row => {
      const total = totalOf(needsByRow.get(row.key))
      const quantity = total === null ? null : Math.min(total, row.moreToBuy ?? total)
      return { name: row.name, quantity, unit: row.unit, carriedFrom: row.id }
    })
}
