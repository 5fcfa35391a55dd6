import Home from '../Home'
import ShoppingList from '../list/ShoppingList'
import MealPlan from '../plan/MealPlan'
import Recipes from '../recipes/Recipes'
import { accountRoutes, signedOutRoutes } from './accountRoutes'
import { boardRoutes } from './boardRoutes'
import { friendRoutes } from './friendRoutes'
import { planRoutes } from './planRoutes'
import { recipeRoutes } from './recipeRoutes'

// A route is `{name, component, title, path}`. `rises` makes it come up from below, as editors and pickers do. A link
// to a route that `waits` is kept while nobody is signed in. The screen on top is not opened again for the same `id`
// parameter, or the same result of its route's `identify(params)`.

export const TAB_ROUTES = [
  { name: 'Home', component: Home, title: 'Home', path: '', icon: 'home-variant-outline' },
  { name: 'Recipes', component: Recipes, title: 'Recipes', path: 'recipes', icon: 'book-open-page-variant-outline' },
  { name: 'Plan', component: MealPlan, title: 'Plan', path: 'plan', icon: 'calendar-blank-outline' },
  { name: 'List', component: ShoppingList, title: 'List', path: 'list', icon: 'cart-outline' },
]

export const SIGNED_IN_ROUTES = [...recipeRoutes, ...planRoutes, ...friendRoutes, ...boardRoutes, ...accountRoutes]

export const SIGNED_OUT_ROUTES = signedOutRoutes
