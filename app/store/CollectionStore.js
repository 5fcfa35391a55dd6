import { searchWordsOf } from '../../domain/recipeSearch'
import { compareText, foldText } from '../../domain/text'
import newId from '../platform/newId'
import makeStore from './makeStore'
import { ownIdOf } from './sync/changes/edits'

export default class CollectionStore {
  #sync
  #recipes

  constructor({ sync, recipes }) {
    this.#sync = sync
    this.#recipes = recipes
    makeStore(this)
  }

  get stored() {
    return this.#sync.state.collections
  }

  /** By name, each with its `recipes` (most recommended first), `recipeCount` and `coverUrl`. */
  get all() {
    return this.stored
      .map(collection => {
        const recipes = this.#recipes.all
          .filter(recipe => recipe.collectionIds.includes(collection.id))
          .sort((a, b) => b.recommendCount - a.recommendCount)
        const coverUrl = recipes.find(recipe => recipe.imageUrl)?.imageUrl ?? null
        return { ...collection, recipes, recipeCount: recipes.length, coverUrl }
      })
      .sort((a, b) => compareText(foldText(a.name), foldText(b.name)))
  }

  find(id) {
    return this.all.find(collection => collection.id === id) ?? null
  }

  /** Those that match by name, or hold a recipe that does. */
  search(query) {
    const words = searchWordsOf(query)
    return this.all.filter(
      ({ name, recipes }) =>
        words.every(word => foldText(name).includes(word)) || this.#recipes.search(query, recipes).length > 0,
    )
  }

  holding(recipe) {
    const ids = this.#recipes.mine(recipe)?.collectionIds ?? []
    return this.all.filter(collection => ids.includes(collection.id))
  }

  /** Returns the new collection's id. */
  create(name) {
    return this.#sync.change('createCollection', { id: newId(), name }).id
  }

  rename(id, name) {
    this.#sync.change('renameCollection', { id, name })
  }

  delete(id) {
    this.#sync.change('deleteCollection', { id })
  }

  add(collectionId, recipe) {
    const target = this.#recipes.targetOf(recipe)
    this.#sync.change('collect', { collectionId, target })
    return {
      undo: () => {
        this.#sync.change('uncollect', { collectionId, recipeId: ownIdOf(target) })
        this.#recipes.discardCopyOf(target)
      },
    }
  }

  remove(collectionId, recipe) {
    this.#sync.change('uncollect', { collectionId, recipeId: this.#recipes.mine(recipe).id })
    return { undo: () => this.add(collectionId, recipe) }
  }
}
