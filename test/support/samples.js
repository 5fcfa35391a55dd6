// Shared with the phone tests, so it imports nothing that Jest cannot load.

/** The Monday on which a test server's clock starts. */
export const MONDAY = '2027-03-08'

export function addRecipe(user, title = 'Pancakes', lines = ['200 g flour'], fields = {}) {
  const ingredients = lines.map(rawText => ({ rawText }))
  return user.post('/recipes', { title, baseServings: 4, ingredients, steps: ['Cook it.'], ...fields })
}
