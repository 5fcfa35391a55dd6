import { leftoversOf } from '../../domain/list/leftovers'
import { isBought, seenOn } from '../../domain/list/tickState'
import { compareText } from '../../domain/text'
import { addWeeks } from '../../domain/weeks'
import newId from '../platform/newId'
import makeStore from './makeStore'
import { ownIdOf } from './sync/changes/edits'
import WeekList from './WeekList'

/** The shopping lists, a WeekList for each week, and the changes to them. Each change returns `{undo}`. */
export default class ListStore {
  #sync
  #recipes
  #calendar
  #weeks = new Map()

  constructor({ sync, recipes, calendar }) {
    this.#sync = sync
    this.#recipes = recipes
    this.#calendar = calendar
    makeStore(this)
  }

  week(weekStart = this.#calendar.thisWeek) {
    if (!this.#weeks.has(weekStart)) this.#weeks.set(weekStart, new WeekList({ sync: this.#sync, weekStart }))
    return this.#weeks.get(weekStart)
  }

  /** What last week left unticked, ready for addItems. */
  get leftovers() {
    return leftoversOf(this.week(addWeeks(this.#calendar.thisWeek, -1)).input, this.week())
  }

  sourcesOf(row) {
    return row.sourceRecipeIds
      .flatMap(id => this.#recipes.byId.get(id) ?? [])
      .sort((a, b) => compareText(a.title, b.title))
  }

  /** Puts the recipe on this week's list. */
  addRecipe(recipe, { servings } = {}) {
    const weekStart = this.#calendar.thisWeek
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
    const { servings } = this.week(weekStart).additionOf(recipeId)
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
    const items = this.week(weekStart)
      .manualItems.filter(item => manualItemIds.includes(item.id))
      .map(({ name, quantity, unit, carriedFrom }) => ({ name, quantity, unit, carriedFrom }))
    for (const id of manualItemIds) this.#sync.change('removeItem', { weekStart, id })
    return { undo: () => this.addItems(weekStart, items) }
  }

  /** On a ticked row with more to buy, this ticks the rest. */
  toggle(row) {
    const { id, key, weekStart, checked } = row
    const tick = state => this.#sync.change('tick', { weekStart, row: { id, key }, ...state })
    const { quantity, sourceIds } = checked ? this.week(weekStart).input.list.marks[key] : seenOn(row)
    tick({ checked: !isBought(row), seen: seenOn(row) })
    return { undo: () => tick({ checked, seen: { quantity, sourceIds } }) }
  }

  clearChecked(weekStart) {
    const { changedAt } = this.#sync.change('clearChecked', { weekStart })
    return { undo: () => this.#sync.change('undoClear', { weekStart, clearedAt: changedAt }) }
  }

  moveToAisle({ name, foldedName, category: before }, category) {
    this.#sync.change('chooseAisle', { name, foldedName, category })
    return { undo: () => this.#sync.change('chooseAisle', { name, foldedName, category: before }) }
  }
}
