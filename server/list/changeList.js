import { LIMITS } from '../../domain/limits.js'
import { buildList, findRow } from '../../domain/list/buildList.js'
import * as changes from '../../domain/list/changes.js'
import { rowIdOf, rowKeyOf } from '../../domain/list/rowIdentity.js'
import { seenOn } from '../../domain/list/tickState.js'
import { LIST_IS_FULL } from '../../domain/schemas/list.js'
import { createOnce } from '../db/createOnce.js'
import { notFound, overLimit } from '../http/errors.js'
import { ownMemberOf } from '../recipes/writeRecipes.js'
import { loadListState, saveListState } from '../weeks/listStates.js'
import { loadEntries } from '../weeks/planEntries.js'
import { loadWeek } from './week.js'

export async function addRecipeToList(write, { weekStart, recipeId, servings, copyId }) {
  const recipe = await ownMemberOf(write, recipeId, copyId)
  const addition = { recipeId: recipe.id, servings: servings ?? recipe.baseServings }
  const entries = await loadEntries(write.db, write.userId, weekStart)
  await changeState(write, weekStart, list => changes.addRecipe(list, addition, entries))
  return { ...addition, weekStart, recipe }
}

export function removeRecipeFromList(write, weekStart, recipeId) {
  return changeState(write, weekStart, list => changes.removeRecipe(list, { recipeId }))
}

/** Resolves to the row that the item joins. */
export async function addManualItem(write, { id: clientId, weekStart, changedAt, ...item }) {
  const week = await loadWeek(write.db, write.userId, weekStart)
  const rowOfItem = (list, id) => {
    const added = list.manualItems.find(manualItem => manualItem.id === id)
    return added && findRow({ ...week, list }, rowIdOf(write.userId, weekStart, rowKeyOf(added)))
  }

  return createOnce(write, clientId, {
    find: id => rowOfItem(week.list, id),
    async create(id) {
      if (week.list.manualItems.length >= LIMITS.manualItemsPerWeek) throw overLimit(LIST_IS_FULL)

      const list = changes.addManualItem(week.list, { ...item, id, changedAt: momentOf(write, changedAt) })
      await saveListState(write, weekStart, list)
      return rowOfItem(list, id)
    },
  })
}

export function removeManualItem(write, weekStart, id) {
  return changeState(write, weekStart, list => changes.removeManualItem(list, { id }))
}

export async function tickItem(write, rowId, { weekStart, checked, changedAt, ...seen }) {
  const week = await loadWeek(write.db, write.userId, weekStart)
  const row = findRow(week, rowId)
  if (!row) throw notFound("That item is not on this week's list")

  const list = changes.tickRow(week.list, {
    key: row.key,
    checked,
    ...seenOn(row),
    ...seen,
    changedAt: momentOf(write, changedAt),
  })
  await saveListState(write, weekStart, list)
  return findRow({ ...week, list }, rowId)
}

export async function clearList(write, { weekStart, changedAt }) {
  const week = await loadWeek(write.db, write.userId, weekStart)
  const clearedAt = momentOf(write, changedAt)
  const list = changes.clearChecked(week.list, buildList(week), { changedAt: clearedAt })

  // Undo names a clearing by the instant that the device sent, which is not the one used if its clock runs ahead.
  await saveListState(write, weekStart, { ...list, lastClearing: { sentAs: changedAt, clearedAt } })
  return { changedAt: clearedAt }
}

export function unclearList(write, { weekStart, changedAt }) {
  return changeState(write, weekStart, list => {
    const clearedAt = list.lastClearing?.sentAs === changedAt ? list.lastClearing.clearedAt : changedAt
    return changes.undoClear(list, { changedAt: clearedAt })
  })
}

async function changeState(write, weekStart, change) {
  await saveListState(write, weekStart, change(await loadListState(write.db, write.userId, weekStart)))
}

/** When the tap was made. A clock that runs ahead must not let it beat later taps. */
const momentOf = ({ now }, changedAt) => (changedAt && changedAt < now ? changedAt : now)
