import { addRecipe, invite, planDinner, uploadPicture } from './actions.js'
import { MONDAY } from './server.js'

/** Gives the user one of everything that has an id, each with "Secret" in its name. */
export async function furnish(user) {
  const imageUrl = await uploadPicture(user)
  const recipe = await addRecipe(user, 'Secret stew', ['200 g flour'], { imageUrl })
  const collection = await user.post('/collections', { name: 'Secret shelf' })
  await user.put(`/collections/${collection.id}/recipes/${recipe.id}`)
  await user.put(`/recipes/${recipe.id}/favourite`)
  await user.post('/list/recipes', { weekStart: MONDAY, recipeId: recipe.id })
  await user.put('/list/aisles', { name: 'Secret sauce', category: 'dairy' })

  return {
    imageUrl,
    recipe,
    collection,
    entry: await planDinner(user, recipe),
    row: await user.post('/list/items', { weekStart: MONDAY, name: 'Secret sauce' }),
    invite: await invite(user),
  }
}
