import Collection from '../recipes/Collection'
import Cooking from '../recipes/Cooking'
import RecipeDetail from '../recipes/RecipeDetail'

export const recipeRoutes = [
  { name: 'Recipe', component: RecipeDetail, title: 'Recipe', path: 'recipes/:id', waits: true },
  { name: 'Cooking', component: Cooking, title: 'Cooking', path: 'recipes/:id/cook', rises: true },
  { name: 'Collection', component: Collection, title: 'Collection', path: 'collections/:id' },
]
