// Each change takes a week's list state and returns the next. Applying one twice is the same as applying it once, so
// a retry after a lost reply is harmless.
import { foldUnit } from '../ingredients/units.js'
import { isCleared } from './listState.js'
import { rowKeyOf } from './rowIdentity.js'
import { isBought } from './tickState.js'

export function addRecipe(list, { recipeId, servings }) {
  return { ...list, additions: [...removeRecipe(list, { recipeId }).additions, { recipeId, servings }] }
}

export function removeRecipe(list, { recipeId }) {
  return { ...list, additions: list.additions.filter(addition => addition.recipeId !== recipeId) }
}

export function addManualItem(list, { id, name, quantity = null, unit, changedAt, carriedFrom = null }) {
  if (list.manualItems.some(item => item.id === id)) return list

  const foldedUnit = unit ? (foldUnit(unit) ?? unit.toLowerCase()) : null
  const item = { id, name, quantity, unit: foldedUnit, addedAt: changedAt, clearedAt: null, carriedFrom }
  return { ...list, manualItems: [...list.manualItems, item] }
}

export function removeManualItem(list, { id }) {
  return { ...list, manualItems: list.manualItems.filter(item => item.id !== id) }
}

/** The latest tap wins, whatever order the taps arrive in. `quantity` is the amount that the user saw. */
export function tickRow(list, { key, checked, quantity, changedAt }) {
  const mark = list.marks[key]
  if (mark && mark.changedAt > changedAt) return list

  // Only a device that had not heard of the clearing can untick a cleared row, and its user still needs the item.
  const base = !checked && isCleared(mark) ? unclear(list, mark.clearedAt, rowKey => rowKey === key) : list
  const clearedAt = base.marks[key]?.clearedAt ?? null
  return { ...base, marks: { ...base.marks, [key]: { checked, quantity, changedAt, clearedAt } } }
}

/** Clears those of `rows`, the list as built from this state, that were fully ticked by `changedAt`. */
export function clearChecked(list, rows, { changedAt }) {
  const bought = rows.filter(row => isBought(row) && list.marks[row.key].changedAt <= changedAt)
  const clearing = new Set(bought.flatMap(row => [row.key, ...row.manualItemIds]))
  return withClearedAt(list, changedAt, (key, { id }) => clearing.has(id ?? key))
}

export function undoClear(list, { changedAt }) {
  return unclear(list, changedAt, () => true)
}

function unclear(list, clearedAt, isWanted) {
  return withClearedAt(list, null, (key, clearable) => clearable.clearedAt === clearedAt && isWanted(key))
}

// `isAffected` is asked about every mark and every manual item, with its row's key.
function withClearedAt(list, clearedAt, isAffected) {
  const update = (key, clearable) => (isAffected(key, clearable) ? { ...clearable, clearedAt } : clearable)
  return {
    ...list,
    manualItems: list.manualItems.map(item => update(rowKeyOf(item), item)),
    marks: Object.fromEntries(Object.entries(list.marks).map(([key, mark]) => [key, update(key, mark)])),
  }
}
