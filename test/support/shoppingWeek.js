import { formatAmount } from '../../domain/ingredients/amounts.js'
import { parseIngredientLine } from '../../domain/ingredients/parseLine.js'
import { buildList, findRow } from '../../domain/list/buildList.js'
import { addManualItem, addRecipe, clearChecked, tickRow } from '../../domain/list/changes.js'
import { EMPTY_LIST } from '../../domain/list/listState.js'
import { seenOn } from '../../domain/list/tickState.js'

export const atMinute = minute => new Date(Date.UTC(2027, 2, 8, 9, minute)).toISOString()

function describeRow(row) {
  const amountOf = quantity => formatAmount({ quantity, unit: row.unit }, 'en')
  const more = row.moreToBuy !== null && `(${amountOf(row.moreToBuy)} more)`
  return [row.checked && '✓', amountOf(row.quantity), row.name, more].filter(Boolean).join(' ')
}

/** A week to act on in list tests. Each action happens a minute after the last, unless it is given its minute. */
export function shoppingWeek() {
  const week = {
    userId: 'ada',
    weekStart: '2027-03-08',
    entries: [],
    list: EMPTY_LIST,
    recipes: new Map(),
    aisleChoices: {},
  }
  const tappedIds = new Map()
  let lastMinute = 0

  function recipeOf(lines) {
    const id = `recipe ${week.recipes.size + 1}`
    week.recipes.set(id, { baseServings: 4, ingredients: lines.map(parseIngredientLine) })
    return id
  }

  function tick(name, checked, minute = ++lastMinute) {
    // A row that was cleared can still be tapped on a device that has not heard of that.
    const row = buildList(week).find(listed => listed.name === name) ?? findRow(week, tappedIds.get(name))
    tappedIds.set(name, row.id)
    week.list = tickRow(week.list, { key: row.key, ...seenOn(row), checked, changedAt: atMinute(minute) })
  }

  return Object.assign(week, {
    plan(lines, servings = 4) {
      week.entries.push({ recipeId: recipeOf(lines), servings })
      return week.entries.at(-1)
    },
    unplan(entry) {
      week.entries = week.entries.filter(planned => planned !== entry)
    },
    addDirectly(lines) {
      week.list = addRecipe(week.list, { recipeId: recipeOf(lines), servings: 4 }, week.entries)
    },
    type(line) {
      const item = { ...parseIngredientLine(line), id: `item ${++lastMinute}`, changedAt: atMinute(lastMinute) }
      week.list = addManualItem(week.list, item)
    },
    tick: (name, minute) => tick(name, true, minute),
    untick: (name, minute) => tick(name, false, minute),
    clear(minute = ++lastMinute) {
      week.list = clearChecked(week.list, buildList(week), { changedAt: atMinute(minute) })
      return atMinute(minute)
    },
    rows: () => buildList(week),
    lines: () => buildList(week).map(describeRow),
  })
}
