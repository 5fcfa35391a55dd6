import { actionBound, compareStructural, makeObservable, observableRef } from 'mobx'

// The number in the prefix is the stored format's. A release that changes the format migrates from the old prefix.
const prefixOf = userId => `cache.1/${userId}/`

const withPairs = (map, pairs) => (pairs.length > 0 ? new Map([...map, ...pairs]) : map)

function withoutKeys(map, keys) {
  if (keys.length === 0) return map
  const rest = new Map(map)
  for (const key of keys) rest.delete(key)
  return rest
}

const emptyState = user => ({ user, recipes: new Map(), weeks: new Map(), collections: [], aisleChoices: {} })

/**
 * The user's data as the server last confirmed it, kept on the device under one key per recipe and per week.
 * `state` is never changed in place, so that a part which did not change keeps its identity and redraws nothing.
 */
export default class Cache {
  state
  /** `{cursor, serverTime, clockOffset, isComplete}` of the last page taken in; null before the first. */
  position = null

  #storage
  #prefix
  #isStoredWhole = true
  #isClosed = false

  constructor({ user, storage }) {
    this.state = emptyState(user)
    this.#storage = storage
    this.#prefix = prefixOf(user.id)
    makeObservable(this, { state: observableRef, position: observableRef, show: actionBound })
  }

  async restore() {
    const pairs = await this.#storage.read(this.#prefix)
    const valuesUnder = path => pairs.filter(([key]) => key.startsWith(path)).map(pair => pair[1])
    const [account] = valuesUnder(`${this.#prefix}account`)
    if (!account) return

    const { position, ...parts } = account
    const recipes = new Map(valuesUnder(`${this.#prefix}recipes/`).map(recipe => [recipe.id, recipe]))
    const weeks = new Map(valuesUnder(`${this.#prefix}weeks/`).map(week => [week.weekStart, week]))
    this.show({ ...parts, recipes, weeks }, position)
  }

  /** Takes in one page of `GET /sync`. */
  async takePage(page) {
    const before = page.reset ? emptyState(page.user) : this.state
    const recounted = Object.entries(page.recommendCounts)
      .filter(([id, count]) => before.recipes.has(id) && before.recipes.get(id).recommendCount !== count)
      .map(([id, recommendCount]) => ({ ...before.recipes.get(id), recommendCount }))
    const recipes = [...recounted, ...page.recipes].map(recipe => [recipe.id, recipe])
    const weeks = page.weeks.map(week => [week.weekStart, week])
    const parts = {
      user: compareStructural(page.user, before.user) ? before.user : page.user,
      collections: page.collections ?? before.collections,
      aisleChoices: page.aisleChoices ?? before.aisleChoices,
    }
    const position = {
      cursor: page.cursor,
      serverTime: page.serverTime,
      clockOffset: Date.parse(page.serverTime) - Date.now(),
      isComplete: !page.hasMore || (!page.reset && this.position.isComplete),
    }

    this.show(
      {
        ...parts,
        recipes: withoutKeys(withPairs(before.recipes, recipes), page.deletedRecipeIds),
        weeks: withPairs(before.weeks, weeks),
      },
      position,
    )

    await this.#store(page, new Map(recipes).keys(), { ...parts, position })
  }

  /** Shows a direct call's result at once. The next page brings it again, and stores it. */
  takeRecipe(recipe) {
    this.show({ ...this.state, recipes: withPairs(this.state.recipes, [[recipe.id, recipe]]) }, this.position)
  }

  show(state, position) {
    this.state = state
    this.position = position
  }

  /** For good: a page that is still being stored must not come back after a sign-out. */
  wipe() {
    this.#isClosed = true
    return this.#storage.clear(this.#prefix)
  }

  // The cursor is stored last, and never past a page that failed to store, so the next start fetches what is missing.
  async #store(page, recipeIds, account) {
    const recipeKey = id => `${this.#prefix}recipes/${id}`
    const recipes = [...recipeIds].map(id => this.state.recipes.get(id)).filter(Boolean)
    const wasWhole = page.reset || this.#isStoredWhole

    this.#isStoredWhole = false
    if (page.reset) await this.#storage.clear(this.#prefix)
    await this.#storage.remove(page.deletedRecipeIds.map(recipeKey))
    if (this.#isClosed || !wasWhole) return
    await this.#storage.write([
      ...recipes.map(recipe => [recipeKey(recipe.id), recipe]),
      ...page.weeks.map(week => [`${this.#prefix}weeks/${week.weekStart}`, week]),
      [`${this.#prefix}account`, account],
    ])
    this.#isStoredWhole = true
  }
}
