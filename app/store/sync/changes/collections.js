import { editRecipe, ownIdOf, withCopy } from './edits'

const without = (ids, unwanted) => ids.filter(id => id !== unwanted)

export default {
  createCollection: {
    failed: "Couldn't create that collection",
    apply: (state, { id, name, changedAt }) =>
      state.collections.some(collection => collection.id === id)
        ? state
        : { ...state, collections: [...state.collections, { id, name, createdAt: changedAt }] },
    send: (client, { id, name }) => client.post('/collections', { id, name }),
  },

  renameCollection: {
    failed: "Couldn't rename that collection",
    apply: (state, { id, name }) => ({
      ...state,
      collections: state.collections.map(collection => (collection.id === id ? { ...collection, name } : collection)),
    }),
    send: (client, { id, name }) => client.patch(`/collections/${id}`, { name }),
  },

  deleteCollection: {
    failed: "Couldn't delete that collection",
    isRemoval: true,
    apply: (state, { id }) => ({ ...state, collections: state.collections.filter(collection => collection.id !== id) }),
    send: (client, { id }) => client.delete(`/collections/${id}`),
  },

  collect: {
    failed: "Couldn't add that to the collection",
    apply: (state, { collectionId, target }) =>
      editRecipe(withCopy(state, target), ownIdOf(target), ({ collectionIds }) => ({
        collectionIds: [...without(collectionIds, collectionId), collectionId],
      })),
    send: (client, { collectionId, target }) =>
      client.put(`/collections/${collectionId}/recipes/${target.recipeId}`, { copyId: target.copy?.id }),
  },

  uncollect: {
    failed: "Couldn't remove that from the collection",
    isRemoval: true,
    apply: (state, { collectionId, recipeId }) =>
      editRecipe(state, recipeId, ({ collectionIds }) => ({ collectionIds: without(collectionIds, collectionId) })),
    send: (client, { collectionId, recipeId }) => client.delete(`/collections/${collectionId}/recipes/${recipeId}`),
  },
}
