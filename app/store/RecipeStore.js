import { sourceKey } from '../../domain/links'
import { searchTextOf, searchWordsOf } from '../../domain/recipeSearch'
import { compareText, foldText } from '../../domain/text'
import loadPage from '../platform/loadPage'
import newId from '../platform/newId'
import makeStore from './makeStore'
import { ownIdOf } from './sync/changes/edits'

// Sites say these things to servers that they would not say to a phone.
const WORTH_A_TRY_FROM_HERE = ['refused', 'rate_limited']

// A recipe object is replaced when it changes, so what search reads of it can hang from it.
const searchTexts = new WeakMap()

function searchTextsOf(recipe) {
  if (!searchTexts.has(recipe)) searchTexts.set(recipe, { title: foldText(recipe.title), whole: searchTextOf(recipe) })
  return searchTexts.get(recipe)
}

/** The user's own recipes. Methods that take a recipe accept a friend's too, and act on the user's copy. */
export default class RecipeStore {
  #client
  #sync

  constructor({ client, sync }) {
    this.#client = client
    this.#sync = sync
    makeStore(this)
  }

  get byId() {
    return this.#sync.state.recipes
  }

  get byFamily() {
    return new Map([...this.byId.values()].map(recipe => [recipe.familyId, recipe]))
  }

  /** Newest first. */
  get all() {
    return [...this.byId.values()].sort((a, b) => compareText(b.createdAt, a.createdAt))
  }

  get favourites() {
    return this.all.filter(recipe => recipe.favourite)
  }

  /** Matches by title come before matches by ingredient. */
  search(query, among = this.all) {
    const words = searchWordsOf(query)
    if (words.length === 0) return among

    const holdsAll = text => words.every(word => text.includes(word))
    const [byTitle, byIngredient] = [[], []]
    for (const recipe of among) {
      const { title, whole } = searchTextsOf(recipe)
      if (holdsAll(title)) byTitle.push(recipe)
      else if (holdsAll(whole)) byIngredient.push(recipe)
    }
    return [...byTitle, ...byIngredient]
  }

  /** The user's member of the recipe's family, if they hold one. */
  mine(recipe) {
    return this.byId.get(recipe.id) ?? this.byFamily.get(recipe.familyId) ?? null
  }

  savedFrom(url) {
    const key = sourceKey(url)
    return this.all.find(recipe => recipe.sourceUrl && sourceKey(recipe.sourceUrl) === key) ?? null
  }

  /** Resolves to `{preview}`, or to `{existingRecipeId}` for a page that is saved. It saves nothing. */
  async readLink(url) {
    const saved = this.savedFrom(url)
    if (saved) return { existingRecipeId: saved.id }
    // The server must not offer a recipe whose deletion is still on its way.
    if (this.#sync.unsentCount > 0) await this.#sync.refresh()
    return this.#readPage({ url })
  }

  /** Resolves to a preview of the recipe's page as it is now. It saves nothing. */
  async readSourceOf({ sourceUrl }) {
    return (await this.#readPage({ url: sourceUrl, evenIfSaved: true })).preview
  }

  /** Needs a connection. Pass the same `id` on a retry. Resolves to the recipe, with `alreadySaved` if it was. */
  async create(input) {
    return this.#take(await this.#client.post('/recipes', input))
  }

  async update(id, input) {
    return this.#take(await this.#client.patch(`/recipes/${id}`, input))
  }

  delete(recipeId) {
    this.#sync.change('deleteRecipe', { recipeId })
  }

  /** Returns the copy's id, and how to undo. Only for a recipe whose family the user does not hold. */
  copy(recipe) {
    const target = this.targetOf(recipe)
    this.#sync.change('copyRecipe', { target })
    return { recipeId: target.copy.id, undo: () => this.discardCopyOf(target) }
  }

  toggleFavourite(recipe) {
    const target = this.targetOf(recipe)
    const favourite = () => this.#sync.change('favourite', { target })
    const unfavourite = () => {
      this.#sync.change('unfavourite', { recipeId: ownIdOf(target) })
      this.discardCopyOf(target)
    }

    const isFavourite = !this.mine(recipe)?.favourite
    const [change, undo] = isFavourite ? [favourite, unfavourite] : [unfavourite, favourite]
    change()
    return { isFavourite, undo }
  }

  /** What a queued change should act on: the user's member of the family, or a copy that the change will make. */
  targetOf(recipe) {
    const mine = this.mine(recipe)
    if (mine) return { recipeId: mine.id }

    const copy = {
      ingredients: [],
      steps: [],
      stepSections: [],
      dietTags: [],
      ...recipe,
      id: newId(),
      ownerId: this.#sync.me.id,
      // A card holds only a summary. The rest of the copy comes from the server.
      isPartial: !recipe.ingredients,
      favourite: false,
      collectionIds: [],
      createdAt: new Date().toISOString(),
    }
    return { recipeId: recipe.id, copy }
  }

  /** Takes back the copy that acting on `target` made, if it made one and nothing has come to use it. */
  discardCopyOf({ copy }) {
    if (copy) this.#sync.change('discardCopy', { recipeId: copy.id })
  }

  async #readPage(request) {
    try {
      return await this.#client.post('/imports/url', request)
    } catch (failure) {
      const page = WORTH_A_TRY_FROM_HERE.includes(failure.details?.reason) && (await loadPage(request.url))
      if (!page) throw failure
      return this.#client.post('/imports/url', { ...request, ...page })
    }
  }

  #take({ alreadySaved = false, ...recipe }) {
    this.#sync.takeRecipe(recipe)
    return { ...recipe, alreadySaved }
  }
}
