import { compareStructural, computed, computedStruct } from 'mobx'

import { LIMITS } from '../../domain/limits'
import { buildList } from '../../domain/list/buildList'
import { leftoversOf } from '../../domain/list/leftovers'
import { isBought, seenOn } from '../../domain/list/tickState'
import { compareText } from '../../domain/text'
import { addWeeks } from '../../domain/weeks'
import newId from '../platform/newId'
import makeStore from './makeStore'
import { listInputOf, ownIdOf, weekIn } from './sync/changes/edits'

/** A week's rows, each of which keeps its identity until it changes. So a tick redraws one row. */
function liveRows(build) {
  let known = new Map()
  return computed(
    () => {
      const rows = build().map(row => (compareStructural(known.get(row.id), row) ? known.get(row.id) : row))
      known = new Map(rows.map(row => [row.id, row]))
      return rows
    },
    { equals: compareStructural },
  )
}

export default class ListStore {
  hidesChecked = false

  #sync
  #recipes
  #calendar
  #rowsByWeek = new Map()

  constructor({ sync, recipes, calendar }) {
    this.#sync = sync
    this.#recipes = recipes
    this.#calendar = calendar
    makeStore(this, { coverage: computedStruct })
  }

  rowsOf(weekStart) {
    if (!this.#rowsByWeek.has(weekStart)) {
      this.#rowsByWeek.set(
        weekStart,
        liveRows(() => buildList(listInputOf(this.#sync.state, weekStart))),
      )
    }
    return this.#rowsByWeek.get(weekStart).get()
  }

  boughtRowsOf(weekStart) {
    return this.rowsOf(weekStart).filter(isBought)
  }

  sourcesOf(row) {
    return row.sourceRecipeIds
      .flatMap(id => this.#recipes.byId.get(id) ?? [])
      .sort((a, b) => compareText(a.title, b.title))
  }

  /** The parameters that open a recipe at the servings for which the week's list has it. */
  linkTo({ id }, weekStart) {
    const { entries, list } = weekIn(this.#sync.state, weekStart)
    const meal = [...entries, ...list.additions].find(({ recipeId }) => recipeId === id)
    return { id, servings: meal && String(meal.servings) }
  }

  isPlannedIn(weekStart, recipeId) {
    return weekIn(this.#sync.state, weekStart).entries.some(entry => entry.recipeId === recipeId)
  }

  /** How many more manual items the week can take. */
  roomIn(weekStart) {
    return LIMITS.manualItemsPerWeek - weekIn(this.#sync.state, weekStart).list.manualItems.length
  }

  /** The recipes added to the week directly, as `{recipeId, servings}`. */
  additionsOf(weekStart) {
    return weekIn(this.#sync.state, weekStart).list.additions
  }

  get coverage() {
    const { entries, list } = weekIn(this.#sync.state, this.#calendar.thisWeek)
    return Object.fromEntries([
      ...list.additions.map(({ recipeId }) => [recipeId, 'added']),
      ...entries.map(({ recipeId }) => [recipeId, 'planned']),
    ])
  }

  /** Whether this week's list covers the recipe: 'planned', 'added', or null. */
  coverageOf(recipe) {
    return this.coverage[this.#recipes.mine(recipe)?.id] ?? null
  }

  addRecipe(recipe, { servings, weekStart = this.#calendar.thisWeek } = {}) {
    const target = this.#recipes.targetOf(recipe)
    const chosen = servings ?? (this.#recipes.mine(recipe) ?? recipe).baseServings
    this.#sync.change('listRecipe', { weekStart, target, servings: chosen })
    return {
      undo: () => {
        this.#sync.change('unlistRecipe', { weekStart, recipeId: ownIdOf(target) })
        this.#recipes.discardCopyOf(target)
      },
    }
  }

  removeRecipe(recipeId, weekStart = this.#calendar.thisWeek) {
    const { servings } = this.additionsOf(weekStart).find(addition => addition.recipeId === recipeId)
    this.#sync.change('unlistRecipe', { weekStart, recipeId })
    return { undo: () => this.#sync.change('listRecipe', { weekStart, target: { recipeId }, servings }) }
  }

  /** Each item is `{name, quantity?, unit?}`. */
  addItems(weekStart, items) {
    const added = items.map(item => ({ ...item, id: newId() }))
    for (const item of added) this.#sync.change('addItem', { weekStart, item })
    return { undo: () => added.forEach(({ id }) => this.#sync.change('removeItem', { weekStart, id })) }
  }

  /** Takes away the row's manual share. */
  removeItems({ weekStart, manualItemIds }) {
    const items = weekIn(this.#sync.state, weekStart)
      .list.manualItems.filter(item => manualItemIds.includes(item.id))
      .map(({ name, quantity, unit, carriedFrom }) => ({ name, quantity, unit, carriedFrom }))
    for (const id of manualItemIds) this.#sync.change('removeItem', { weekStart, id })
    return { undo: () => this.addItems(weekStart, items) }
  }

  /** On a ticked row with more to buy, this ticks the rest. */
  toggle(row) {
    const { id, key, weekStart } = row
    this.#sync.change('tick', { weekStart, row: { id, key }, seen: seenOn(row), checked: !isBought(row) })
  }

  toggleHidingChecked() {
    this.hidesChecked = !this.hidesChecked
  }

  clearChecked(weekStart) {
    const { changedAt } = this.#sync.change('clearChecked', { weekStart })
    return { undo: () => this.#sync.change('undoClear', { weekStart, clearedAt: changedAt }) }
  }

  moveToAisle({ name, foldedName, category: before }, category) {
    this.#sync.change('chooseAisle', { name, foldedName, category })
    return { undo: () => this.#sync.change('chooseAisle', { name, foldedName, category: before }) }
  }

  /** What the week before left unticked, ready for addItems. */
  leftoversFor(weekStart) {
    const { state } = this.#sync
    return leftoversOf(listInputOf(state, addWeeks(weekStart, -1)), weekIn(state, weekStart).list)
  }
}
