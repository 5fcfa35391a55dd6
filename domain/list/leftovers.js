import { buildList } from './buildList.js'
import { groupByRow, needsOf, totalOf, unplannedAdditions } from './needs.js'
import { isBought } from './tickState.js'

/**
 * The manual and directly added items that `lastWeek` (as buildList takes it) left unticked, shaped as manual items for
 * the week that has `manualItems` so far. What was needed for last week's planned meals stays behind.
 */
export function leftoversOf(lastWeek, manualItems) {
  const { entries, list, recipes } = lastWeek
  const added = needsOf(unplannedAdditions(entries, list), recipes)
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
