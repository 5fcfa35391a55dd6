import { aisleOf } from '../aisles/aisleOf.js'
import { foldName, nameForCount } from '../ingredients/names.js'
import { compareText } from '../text.js'
import { CATEGORIES } from '../vocabulary.js'
import { groupByRow, needsOf, totalOf, unplannedAdditions } from './needs.js'
import { rowIdOf } from './rowIdentity.js'
import { tickStateOf } from './tickState.js'

// Of several spellings, every device must pick the same. The last in order is in lower case if any is.
const spellingOf = needs => needs.map(need => need.name).reduce((a, b) => (a > b ? a : b))

const shelvedAs = needs => CATEGORIES.find(category => needs.some(need => need.category === category))

const nameFor = (spelling, quantity, unit) =>
  unit === null && quantity !== null ? nameForCount(spelling, quantity) : spelling

const distinct = values => [...new Set(values.filter(Boolean))].sort()

function buildRow({ userId, weekStart, list, aisleChoices }, key, needs) {
  const open = needs.filter(need => !need.clearedAt)
  const manualItemIds = open.filter(need => !need.recipeId).map(item => item.id)
  const spelling = spellingOf(open.length > 0 ? open : needs)
  const foldedName = foldName(spelling)
  const { unit } = needs[0]
  const quantity = totalOf(open)
  const tick = tickStateOf(list.marks[key], needs)

  return {
    id: rowIdOf(userId, weekStart, key),
    key,
    foldedName,
    userId,
    weekStart,
    name: nameFor(spelling, quantity, unit),
    quantity,
    unit,
    sizes: distinct(open.map(need => need.size)),
    category: Object.hasOwn(aisleChoices, foldedName)
      ? aisleChoices[foldedName]
      : (shelvedAs(needs) ?? aisleOf(spelling)),
    manual: manualItemIds.length > 0,
    manualItemIds,
    sourceRecipeIds: distinct(needs.map(need => need.recipeId)),
    checked: tick.checked,
    moreToBuy: tick.moreToBuy,
    cleared: tick.cleared || open.length === 0,
  }
}

function inShopOrder(a, b) {
  return (
    CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category) ||
    compareText(a.foldedName, b.foldedName) ||
    compareText(a.key, b.key)
  )
}

function needsByRow({ entries, list, recipes }) {
  return groupByRow([...needsOf([...entries, ...unplannedAdditions(entries, list)], recipes), ...list.manualItems])
}

/**
 * The shopping list as the user sees it. `week` is `{userId, weekStart, entries, list, recipes, aisleChoices}`:
 * `recipes` maps an id to `{baseServings, ingredients}`, and `aisleChoices` is an object from folded name to category.
 */
export function buildList(week) {
  return [...needsByRow(week)]
    .map(([key, needs]) => buildRow(week, key, needs))
    .filter(row => !row.cleared)
    .sort(inShopOrder)
}

/** One row of the week, even if it is cleared, or null. */
export function findRow(week, rowId) {
  const found = [...needsByRow(week)].find(([key]) => rowIdOf(week.userId, week.weekStart, key) === rowId)
  return found ? buildRow(week, ...found) : null
}

/** The part of a row that one recipe needs, or that the user typed if `recipeId` is left out. */
export function shareOf(week, { key, name, unit }, recipeId) {
  const needs = (needsByRow(week).get(key) ?? []).filter(need => need.recipeId === recipeId && !need.clearedAt)
  const quantity = totalOf(needs)
  return { name: nameFor(name, quantity, unit), quantity, unit, sizes: distinct(needs.map(need => need.size)) }
}
