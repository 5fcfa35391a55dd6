import { collectionInput } from '../../domain/schemas/recipe.js'
import { writeAs } from '../db/writeAs.js'
import { requireVisible } from '../friends/visibility.js'
import { route } from '../http/route.js'
import { idParams, listOf } from '../http/schemas.js'
import { findOwnRecipe } from '../recipes/readRecipes.js'
import { copyInput, recipe } from '../recipes/schemas.js'
import {
  addToCollection,
  createCollection,
  deleteCollection,
  listCollections,
  removeFromCollection,
  renameCollection,
} from './collections.js'
import { collection, memberParams, newCollection } from './schemas.js'

export function collectionRoutes(app, context) {
  const { db } = context

  route(app, 'GET /collections', { summary: 'My collections', returns: listOf(collection) }, async ({ userId }) => ({
    items: await listCollections(db, userId),
  }))

  route(
    app,
    'GET /users/:id/collections',
    { summary: "A friend's collections", params: idParams, returns: listOf(collection) },
    async ({ userId, params }) => {
      await requireVisible(db, userId, params.id, 'recipes')
      return { items: await listCollections(db, params.id) }
    },
  )

  route(
    app,
    'POST /collections',
    { summary: 'Create a collection', body: newCollection, returns: collection },
    ({ userId, body }) => writeAs(context, userId, write => createCollection(write, body)),
  )

  route(
    app,
    'PATCH /collections/:id',
    { summary: 'Rename a collection', params: idParams, body: collectionInput, returns: collection },
    ({ userId, params, body }) => writeAs(context, userId, write => renameCollection(write, params.id, body.name)),
  )

  route(
    app,
    'DELETE /collections/:id',
    { summary: 'Delete a collection and keep its recipes', params: idParams, returns: collection },
    ({ userId, params }) => writeAs(context, userId, write => deleteCollection(write, params.id)),
  )

  route(
    app,
    'PUT /collections/:id/recipes/:recipeId',
    { summary: 'Add a recipe to a collection', params: memberParams, body: copyInput, returns: recipe },
    ({ userId, params, body }) =>
      writeAs(context, userId, async write =>
        findOwnRecipe(write, await addToCollection(write, params.id, params.recipeId, body)),
      ),
  )

  route(
    app,
    'DELETE /collections/:id/recipes/:recipeId',
    { summary: 'Take a recipe out of a collection', params: memberParams },
    ({ userId, params }) => writeAs(context, userId, write => removeFromCollection(write, params.id, params.recipeId)),
  )
}
