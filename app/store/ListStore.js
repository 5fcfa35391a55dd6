import { computed } from 'mobx'

import { buildList } from '../../domain/list/buildList'
import { leftoversOf } from '../../domain/list/leftovers'
import { isBought } from '../../domain/list/tickState'
import { addWeeks } from '../../domain/weeks'
import newId from '../platform/newId'
import makeStore from './makeStore'
import { listInputOf, ownIdOf, weekIn } from './sync/changes/edits'

export default class ListStore {
  #sync
  #recipes
  #calendar
  #rowsByWeek = new Map()

  constructor({ sync, recipes, calendar }) {
    this.#sync = sync
    this.#recipes = recipes
    this.#calendar = calendar
    makeStore(this)
  }

  rowsOf(weekStart) {
    if (!this.#rowsByWeek.has(weekStart)) {
      this.#rowsByWeek.set(
        weekStart,
        computed(() => buildList(listInputOf(this.#sync.state, weekStart))),
      )
    }
    return this.#rowsByWeek.get(weekStart).get()
  }

  /** The recipes added to the week directly, as `{recipeId, servings}`. */
  additionsOf(weekStart) {
    return weekIn(this.#sync.state, weekStart).list.additions
  }

  /** Whether this week's list covers the recipe: 'planned', 'added', or null. */
  coverageOf(recipe) {
    const recipeId = this.#recipes.mine(recipe)?.id
    const { entries, list } = weekIn(this.#sync.state, this.#calendar.thisWeek)
    if (entries.some(entry => entry.recipeId === recipeId)) return 'planned'
    return list.additions.some(addition => addition.recipeId === recipeId) ? 'added' : null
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
    const { id, key, quantity, weekStart } = row
    this.#sync.change('tick', { weekStart, row: { id, key, quantity }, checked: !isBought(row) })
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
