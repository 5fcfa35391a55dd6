import * as z from 'zod'

import { buildList } from '../../domain/list/buildList.js'
import { writeAs } from '../db/writeAs.js'
import { route } from '../http/route.js'
import { id, idParams, instant, listOf, weekInput } from '../http/schemas.js'
import { chooseAisle } from './aisleChoices.js'
import {
  addManualItem,
  addRecipeToList,
  clearList,
  removeManualItem,
  removeRecipeFromList,
  tickItem,
  unclearList,
} from './changeList.js'
import { addition, aisleChoice, clearing, listItem, newAddition, newManualItem, tick, unclearing } from './schemas.js'
import { loadWeek } from './week.js'

export function listRoutes(app, context) {
  const readList = async (userId, { weekStart }) => ({
    items: buildList(await loadWeek(context.db, userId, weekStart)),
  })

  route(
    app,
    'GET /list',
    { summary: "A week's shopping list", query: weekInput, returns: listOf(listItem) },
    ({ userId, query }) => readList(userId, query),
  )

  route(
    app,
    'POST /list/build',
    {
      summary: 'The same as GET /list, since the list is always up to date',
      body: weekInput,
      returns: listOf(listItem),
    },
    ({ userId, body }) => readList(userId, body),
  )

  route(
    app,
    'POST /list/recipes',
    { summary: "Put a recipe's ingredients on the list", body: newAddition, returns: addition },
    ({ userId, body }) => writeAs(context, userId, write => addRecipeToList(write, body)),
  )

  route(
    app,
    'DELETE /list/recipes/:recipeId',
    { summary: 'Take a directly added recipe off the list', params: z.object({ recipeId: id }), query: weekInput },
    ({ userId, params, query }) =>
      writeAs(context, userId, write => removeRecipeFromList(write, query.weekStart, params.recipeId)),
  )

  route(
    app,
    'POST /list/items',
    { summary: 'Add an item, and get the row that it joins', body: newManualItem, returns: listItem },
    ({ userId, body }) => writeAs(context, userId, write => addManualItem(write, body)),
  )

  route(
    app,
    'DELETE /list/manual-items/:id',
    { summary: "Remove an added item, by its own id and not its row's", params: idParams, query: weekInput },
    ({ userId, params, query }) =>
      writeAs(context, userId, write => removeManualItem(write, query.weekStart, params.id)),
  )

  route(
    app,
    'PATCH /list/items/:id',
    { summary: 'Tick or untick a row. The latest tap wins', params: idParams, body: tick, returns: listItem },
    ({ userId, params, body }) => writeAs(context, userId, write => tickItem(write, params.id, body)),
  )

  route(
    app,
    'POST /list/clear',
    { summary: 'Clear what was ticked by changedAt', body: clearing, returns: z.object({ changedAt: instant }) },
    ({ userId, body }) => writeAs(context, userId, write => clearList(write, body)),
  )

  route(
    app,
    'POST /list/unclear',
    { summary: 'Undo the clearing made at changedAt', body: unclearing },
    ({ userId, body }) => writeAs(context, userId, write => unclearList(write, body)),
  )

  route(app, 'PUT /list/aisles', { summary: 'Remember my aisle for a name', body: aisleChoice }, ({ userId, body }) =>
    writeAs(context, userId, write => chooseAisle(write, body)),
  )
}
