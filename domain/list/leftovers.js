import { buildList } from './buildList.js'
import { needsOf, totalOf, unplannedAdditions, groupBy } from './needs.js'
import { rowKeyOf } from './rowIdentity.js'
import { isBought } from './tickState.js'

/**
 * The manual and directly added items that `lastWeek` (as buildList takes it) left unticked, shaped as manual items for
 * the week whose state is `list`. What was needed for last week's planned meals stays behind.
 */
export function leftoversOf(lastWeek, list) {
  const { entries, recipes } = lastWeek
  const added = needsOf(unplannedAdditions(entries, lastWeek.list), recipes)
  const needsByRow = groupBy([...added, ...lastWeek.list.manualItems.filter(item => !item.clearedAt)], rowKeyOf)
  const broughtOver = new Set(list.manualItems.map(item => item.carriedFrom))

  return buildList(lastWeek)
    .filter(row => needsByRow.has(row.key) && !isBought(row) && !broughtOver.has(row.id))
    .map(row => {
      const total = totalOf(needsByRow.get(row.key))
      const quantity = total === null ? null : Math.min(total, row.moreToBuy ?? total)
      return { name: row.name, quantity, unit: row.unit, carriedFrom: row.id }
    })
}
