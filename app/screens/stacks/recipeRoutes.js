export const recipeRoutes = []
