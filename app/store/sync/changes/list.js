import { buildList } from '../../../../domain/list/buildList'
import {
  addManualItem,
  addRecipe,
  clearChecked,
  removeManualItem,
  removeRecipe,
  tickRow,
  undoClear,
} from '../../../../domain/list/changes'
import { editWeek, listInputOf, ownIdOf, withCopy } from './edits'

const editList = (state, weekStart, edit) => editWeek(state, weekStart, ({ list }) => ({ list: edit(list) }))

export default {
  listRecipe: {
    failed: "Couldn't add that recipe to your list",
    apply: (state, { weekStart, target, servings }) =>
      editWeek(withCopy(state, target), weekStart, ({ list, entries }) => ({
        list: addRecipe(list, { recipeId: ownIdOf(target), servings }, entries),
      })),
    send: (client, { weekStart, target, servings }) =>
      client.post('/list/recipes', { weekStart, servings, recipeId: target.recipeId, copyId: target.copy?.id }),
  },

  unlistRecipe: {
    failed: "Couldn't take that recipe off your list",
    isRemoval: true,
    apply: (state, { weekStart, recipeId }) => editList(state, weekStart, list => removeRecipe(list, { recipeId })),
    send: (client, { weekStart, recipeId }) => client.delete(`/list/recipes/${recipeId}`, { params: { weekStart } }),
  },

  addItem: {
    failed: "Couldn't add that item",
    apply: (state, { weekStart, item, changedAt }) =>
      editList(state, weekStart, list => addManualItem(list, { ...item, changedAt })),
    send: (client, { weekStart, item, changedAt }) => client.post('/list/items', { ...item, weekStart, changedAt }),
  },

  removeItem: {
    failed: "Couldn't remove that item",
    isRemoval: true,
    apply: (state, { weekStart, id }) => editList(state, weekStart, list => removeManualItem(list, { id })),
    send: (client, { weekStart, id }) => client.delete(`/list/manual-items/${id}`, { params: { weekStart } }),
  },

  tick: {
    failed: "Couldn't check that item",
    apply: (state, { weekStart, row, seen, checked, changedAt }) =>
      editList(state, weekStart, list => tickRow(list, { key: row.key, ...seen, checked, changedAt })),
    send: (client, { weekStart, row, seen, checked, changedAt }) =>
      client.patch(`/list/items/${row.id}`, { weekStart, checked, changedAt, ...seen }),
  },

  clearChecked: {
    failed: "Couldn't clear the checked items",
    apply: (state, { weekStart, changedAt }) =>
      editList(state, weekStart, list => clearChecked(list, buildList(listInputOf(state, weekStart)), { changedAt })),
    send: (client, { weekStart, changedAt }) => client.post('/list/clear', { weekStart, changedAt }),
  },

  undoClear: {
    failed: "Couldn't bring the cleared items back",
    apply: (state, { weekStart, clearedAt }) =>
      editList(state, weekStart, list => undoClear(list, { changedAt: clearedAt })),
    send: (client, { weekStart, clearedAt }) => client.post('/list/unclear', { weekStart, changedAt: clearedAt }),
  },

  chooseAisle: {
    failed: "Couldn't move that item",
    apply: (state, { foldedName, category }) => ({
      ...state,
      aisleChoices: { ...state.aisleChoices, [foldedName]: category },
    }),
    send: (client, { name, category }) => client.put('/list/aisles', { name, category }),
  },
}
