// Each change takes a week's list state and returns the next. Applying one twice is the same as applying it once, so
// a retry after a lost reply is harmless.
import { foldUnit } from '../ingredients/units.js'
import { rowKeyOf } from './rowIdentity.js'
import { isBought } from './tickState.js'

/** A recipe that was not on the list, by the week's `entries` or directly, needs again what was cleared for it before. */
export function addRecipe(list, { recipeId, servings }, entries) {
  const wasListed = [...entries, ...list.additions].some(meal => meal.recipeId === recipeId)
  const isNeededAgain = mark => !wasListed && mark.clearedAt && mark.sourceIds.includes(recipeId)
  return {
    ...list,
    additions: [...removeRecipe(list, { recipeId }).additions, { recipeId, servings }],
    marks: mapMarks(list, mark => (isNeededAgain(mark) ? { ...mark, checked: false, clearedAt: null } : mark)),
  }
}

export function removeRecipe(list, { recipeId }) {
  return { ...list, additions: list.additions.filter(addition => addition.recipeId !== recipeId) }
}

export function addManualItem(list, { id, name, quantity, unit, changedAt, carriedFrom = null }) {
  if (list.manualItems.some(item => item.id === id)) return list

  const foldedUnit = unit ? (foldUnit(unit) ?? unit.toLowerCase()) : null
  const item = {
    id,
    name,
    quantity: quantity || null,
    unit: foldedUnit,
    addedAt: changedAt,
    clearedAt: null,
    carriedFrom,
  }
  return { ...list, manualItems: [...list.manualItems, item] }
}

export function removeManualItem(list, { id }) {
  return { ...list, manualItems: list.manualItems.filter(item => item.id !== id) }
}

/** The latest tap wins, whatever order the taps arrive in. `quantity` and `sourceIds` are what the user saw. */
export function tickRow(list, { key, checked, quantity, sourceIds, changedAt }) {
  const mark = list.marks[key]
  if (mark && mark.changedAt > changedAt) return list

  const tap = { checked, quantity, sourceIds, changedAt, clearedAt: null }
  const withMark = (base, next) => ({ ...base, marks: { ...base.marks, [key]: next } })
  if (!mark?.clearedAt) return withMark(list, tap)

  // A device that had not heard of the clearing may still untick the row, or tick it again.
  if (!checked)
    return withMark(
      unclear(list, mark.clearedAt, rowKey => rowKey === key),
      tap,
    )
  const isSameTick = quantity === mark.quantity && String(sourceIds) === String(mark.sourceIds)
  return withMark(list, isSameTick || changedAt < mark.clearedAt ? { ...tap, clearedAt: mark.clearedAt } : tap)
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
    marks: mapMarks(list, (mark, key) => update(key, mark)),
  }
}

function mapMarks({ marks }, change) {
  return Object.fromEntries(Object.entries(marks).map(([key, mark]) => [key, change(mark, key)]))
}
