import { removeRecipe } from '../../../../domain/list/changes'
import { editRecipe, editWeek, ownIdOf, withCopy } from './edits'

function weeksUsing(state, recipeId) {
  const uses = row => row.recipeId === recipeId
  return [...state.weeks.values()].filter(week => week.entries.some(uses) || week.list.additions.some(uses))
}

function withoutRecipe(state, { recipeId }) {
  const recipes = new Map(state.recipes)
  recipes.delete(recipeId)
  return weeksUsing(state, recipeId).reduce(
    (next, { weekStart }) =>
      editWeek(next, weekStart, ({ entries, list }) => ({
        entries: entries.filter(entry => entry.recipeId !== recipeId),
        list: removeRecipe(list, { recipeId }),
      })),
    { ...state, recipes },
  )
}

function isInUse(state, recipeId) {
  const recipe = state.recipes.get(recipeId)
  return recipe?.favourite || recipe?.collectionIds.length > 0 || weeksUsing(state, recipeId).length > 0
}

function withFavourite(state, recipeId, favourite) {
  return editRecipe(state, recipeId, recipe => ({
    favourite,
    recommendCount: recipe.recommendCount + Number(favourite) - Number(recipe.favourite),
  }))
}

export default {
  copyRecipe: {
    failed: "Couldn't save that recipe",
    apply: (state, { target }) => withCopy(state, target),
    send: (client, { target }) => client.post(`/recipes/${target.recipeId}/save`, { id: target.copy.id }),
  },

  discardCopy: {
    failed: "Couldn't take back that recipe",
    isRemoval: true,
    apply: (state, change) => (isInUse(state, change.recipeId) ? state : withoutRecipe(state, change)),
    send: (client, { recipeId }) => client.delete(`/recipes/${recipeId}`, { params: { ifUnused: true } }),
  },

  deleteRecipe: {
    failed: "Couldn't delete that recipe",
    isRemoval: true,
    apply: withoutRecipe,
    send: (client, { recipeId }) => client.delete(`/recipes/${recipeId}`),
  },

  favourite: {
    failed: "Couldn't add that favourite",
    apply: (state, { target }) => withFavourite(withCopy(state, target), ownIdOf(target), true),
    send: (client, { target }) => client.put(`/recipes/${target.recipeId}/favourite`, { copyId: target.copy?.id }),
  },

  unfavourite: {
    failed: "Couldn't remove that favourite",
    isRemoval: true,
    apply: (state, { recipeId }) => withFavourite(state, recipeId, false),
    send: (client, { recipeId }) => client.delete(`/recipes/${recipeId}/favourite`),
  },
}
