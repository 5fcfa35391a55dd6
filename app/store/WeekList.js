import { compareShallow, compareStructural, computed, computedStruct } from 'mobx'

import { LIMITS } from '../../domain/limits'
import { buildList, shareOf } from '../../domain/list/buildList'
import { isBought } from '../../domain/list/tickState'
import makeStore from './makeStore'
import { listInputOf } from './sync/changes/edits'

const computedShallow = computed({ equals: compareShallow })

/** One week's shopping list as screens read it. Each part changes only when it must, so that a tick redraws one row. */
export default class WeekList {
  #sync
  #weekStart
  #lastRows = new Map()

  constructor({ sync, weekStart }) {
    this.#sync = sync
    this.#weekStart = weekStart
    makeStore(this, {
      input: computedShallow,
      rows: computedShallow,
      manualItems: computedStruct,
      additions: computedStruct,
      recipeIds: computedShallow,
    })
  }

  /** What buildList takes. */
  get input() {
    return listInputOf(this.#sync.state, this.#weekStart)
  }

  /** A row is the same object until it changes. */
  get rows() {
    const last = this.#lastRows
    const rows = buildList(this.input).map(row => (compareStructural(last.get(row.id), row) ? last.get(row.id) : row))
    this.#lastRows = new Map(rows.map(row => [row.id, row]))
    return rows
  }

  get boughtRows() {
    return this.rows.filter(isBought)
  }

  get countToBuy() {
    return this.rows.length - this.boughtRows.length
  }

  /** Whether the list has had any rows, counting those that were cleared. */
  get isStarted() {
    return this.rows.length > 0 || Object.values(this.input.list.marks).some(mark => mark.clearedAt)
  }

  get manualItems() {
    return this.input.list.manualItems
  }

  get roomForItems() {
    return LIMITS.manualItemsPerWeek - this.manualItems.length
  }

  /** The recipes that were added directly, as `{recipeId, servings, isPlanned}`. */
  get additions() {
    return this.input.list.additions.map(addition => ({ ...addition, isPlanned: this.isPlanned(addition.recipeId) }))
  }

  /** The recipes that it shops for, planned or added. */
  get recipeIds() {
    return [...new Set([...this.input.entries, ...this.additions].map(meal => meal.recipeId))]
  }

  additionOf(recipeId) {
    return this.additions.find(addition => addition.recipeId === recipeId) ?? null
  }

  isPlanned(recipeId) {
    return this.input.entries.some(entry => entry.recipeId === recipeId)
  }

  findRow(id) {
    return this.rows.find(row => row.id === id) ?? null
  }

  shareOf(row, recipeId) {
    return shareOf(this.input, row, recipeId)
  }

  /** The parameters that open a recipe at the servings for which this list has it. */
  linkTo({ id }) {
    const meal = [...this.input.entries, ...this.additions].find(({ recipeId }) => recipeId === id)
    return { id, servings: meal && String(meal.servings) }
  }
}
