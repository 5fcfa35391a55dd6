import { action, computedStruct, observableRef } from 'mobx'

import { inEatingOrder } from '../../domain/plan/inEatingOrder'
import { nextEmptyDinner } from '../../domain/plan/nextEmptyDinner'
import { weekToPlan } from '../../domain/plan/planMyWeek'
import { addWeeks, formatDate } from '../../domain/weeks'
import newId from '../platform/newId'
import makeStore from './makeStore'

export default class PlanStore {
  /** What the Add to plan sheet is open for: `{recipe, entryId?, servings?}`, or null. */
  sheet = null

  #client
  #sync
  #recipes
  #calendar

  constructor({ client, sync, recipes, calendar }) {
    this.#client = client
    this.#sync = sync
    this.#recipes = recipes
    this.#calendar = calendar
    // Compared by value, so that a tick, or the server's echo of a change, redraws no recipe's button.
    makeStore(this, { sheet: observableRef, entries: computedStruct, upcoming: computedStruct })
  }

  get entries() {
    return [...this.#sync.state.weeks.values()].flatMap(week => week.entries).sort(inEatingOrder)
  }

  get upcoming() {
    return this.entries.filter(entry => entry.date >= this.#calendar.today)
  }

  get nextEmptyDinner() {
    return nextEmptyDinner(this.upcoming, this.#calendar.firstPlannableDate)
  }

  /** As a button names it: "Thu". */
  get nextEmptyDay() {
    return this.#calendar.nameDay(this.nextEmptyDinner)
  }

  entriesOfWeek(weekStart) {
    const weekEnd = addWeeks(weekStart, 1)
    return this.entries.filter(({ date }) => date >= weekStart && date < weekEnd)
  }

  find(entryId) {
    return this.entries.find(entry => entry.id === entryId) ?? null
  }

  /** When the user next cooks this recipe, or their version of it. */
  nextEntryOf(recipe) {
    const recipeId = this.#recipes.mine(recipe)?.id
    return this.upcoming.find(entry => entry.recipeId === recipeId) ?? null
  }

  /** "Thursday dinner", or "dinner on Thu 18 Mar". */
  nameSlot({ date, meal }) {
    const calendar = this.#calendar
    return calendar.isNear(date) ? `${formatDate(date, 'dddd')} ${meal}` : `${meal} on ${calendar.nameDay(date)}`
  }

  add(recipe, { date = this.nextEmptyDinner, meal = 'dinner', servings } = {}) {
    const target = this.#recipes.targetOf(recipe)
    const entry = { id: newId(), date, meal, servings: servings ?? (this.#recipes.mine(recipe) ?? recipe).baseServings }
    this.#sync.change('addEntry', { entry, target })
    return {
      entry,
      undo: () => {
        this.#sync.change('removeEntry', { id: entry.id })
        this.#recipes.discardCopyOf(target)
      },
    }
  }

  /** `fields` holds any of date, meal and servings. */
  change(entry, fields) {
    const before = Object.fromEntries(Object.keys(fields).map(field => [field, entry[field]]))
    this.#sync.change('changeEntry', { id: entry.id, fields })
    return { undo: () => this.#sync.change('changeEntry', { id: entry.id, fields: before }) }
  }

  remove({ id, recipeId, date, meal, servings }) {
    this.#sync.change('removeEntry', { id })
    // A removed id stays removed on the server, so the meal comes back as a new entry.
    const entry = { id: newId(), date, meal, servings }
    return { undo: () => this.#sync.change('addEntry', { entry, target: { recipeId } }) }
  }

  /** Needs a connection. Pass the same `id` on a retry. Resolves to the week, its new entries, and how to undo. */
  async planMyWeek(shownWeekStart, id) {
    const weekStart = weekToPlan(shownWeekStart, this.#calendar.today)
    // The server must know of unsent favourites and meals before it picks.
    const failure = await this.#sync.refresh()
    if (failure) throw failure

    const from = this.#calendar.firstPlannableDate
    const { items: entries, needsMoreRecipes } = await this.#client.post('/plan/auto', { id, weekStart, from })
    await this.#sync.refresh()
    const undo = action(() => entries.forEach(entry => this.#sync.change('removeEntry', { id: entry.id })))
    return { weekStart, entries, needsMoreRecipes, undo }
  }

  openSheet(sheet) {
    this.sheet = sheet
  }

  closeSheet() {
    this.sheet = null
  }
}
