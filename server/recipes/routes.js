import * as z from 'zod'

import { writeAs } from '../db/writeAs.js'
import { route } from '../http/route.js'
import { clientId, flag, idParams, listOf } from '../http/schemas.js'
import { deleteRecipe } from './deleteRecipe.js'
import { addFavourite, removeFavourite } from './favourites.js'
import { listRecipes, searchFriendsRecipes } from './listRecipes.js'
import { withPictureIfQuick } from './pictures.js'
import { findOwnRecipe, readRecipeDetail } from './readRecipes.js'
import {
  copyInput,
  friendsRecipe,
  newRecipe,
  recipe,
  recipeChanges,
  recipeDetail,
  recipesQuery,
  recipeSummary,
  savedRecipe,
  searchRecipesQuery,
} from './schemas.js'
import { createRecipe, ownMemberOf, updateRecipe } from './writeRecipes.js'

export function recipeRoutes(app, context) {
  const { db } = context

  route(
    app,
    'GET /recipes',
    { summary: 'My recipes', query: recipesQuery, returns: listOf(recipeSummary) },
    ({ userId, query }) => listRecipes(db, userId, userId, query),
  )

  route(
    app,
    'GET /users/:id/recipes',
    { summary: "A friend's recipes", params: idParams, query: recipesQuery, returns: listOf(recipeSummary) },
    ({ userId, params, query }) => listRecipes(db, userId, params.id, query),
  )

  route(
    app,
    'GET /friends/recipes',
    { summary: "Search friends' recipes that I lack", query: searchRecipesQuery, returns: listOf(friendsRecipe) },
    ({ userId, query }) => searchFriendsRecipes(db, userId, query),
  )

  route(
    app,
    'POST /recipes',
    { summary: 'Save a recipe', body: newRecipe, returns: savedRecipe },
    async ({ userId, body }) =>
      withPictureIfQuick(context, await writeAs(context, userId, write => createRecipe(write, body))),
  )

  route(
    app,
    'GET /recipes/:id',
    { summary: "A recipe, mine or a friend's", params: idParams, returns: recipeDetail },
    ({ userId, params }) => readRecipeDetail(db, userId, params.id),
  )

  route(
    app,
    'PATCH /recipes/:id',
    { summary: 'Edit my recipe', params: idParams, body: recipeChanges, returns: recipe },
    async ({ userId, params, body }) =>
      withPictureIfQuick(context, await writeAs(context, userId, write => updateRecipe(write, params.id, body))),
  )

  route(
    app,
    'DELETE /recipes/:id',
    {
      summary: 'Delete my recipe. With ifUnused, one that is in use stays and the reply is 204',
      params: idParams,
      query: z.object({ ifUnused: flag }),
      returns: recipe,
    },
    ({ userId, params, query }) => writeAs(context, userId, write => deleteRecipe(write, params.id, query)),
  )

  route(
    app,
    'POST /recipes/:id/save',
    { summary: "Copy a friend's recipe", params: idParams, body: z.object({ id: clientId }), returns: recipe },
    ({ userId, params, body }) =>
      writeAs(context, userId, async write => findOwnRecipe(write, (await ownMemberOf(write, params.id, body.id)).id)),
  )

  route(
    app,
    'PUT /recipes/:id/favourite',
    { summary: 'Favourite a recipe', params: idParams, body: copyInput, returns: recipe },
    ({ userId, params, body }) => writeAs(context, userId, write => addFavourite(write, params.id, body.copyId)),
  )

  route(
    app,
    'DELETE /recipes/:id/favourite',
    { summary: 'Stop favouring a recipe', params: idParams },
    ({ userId, params }) => writeAs(context, userId, write => removeFavourite(write, params.id)),
  )
}
