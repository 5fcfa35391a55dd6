import { readShared } from '../../store/draft/readShared'
import Collection from '../recipes/Collection'
import CollectionPicker from '../recipes/CollectionPicker'
import Cooking from '../recipes/Cooking'
import Import from '../recipes/Import'
import RecipeDetail from '../recipes/RecipeDetail'
import RecipeEditor from '../recipes/RecipeEditor'

// A second link never replaces a preview that is being edited, and the link on show does not open twice.
const byLink = params => readShared(params).link ?? params.text ?? params.url

export const recipeRoutes = [
  { name: 'Recipe', component: RecipeDetail, title: 'Recipe', path: 'recipes/:id', waits: true },
  { name: 'Cooking', component: Cooking, title: 'Cooking', path: 'recipes/:id/cook', rises: true },
  { name: 'RecipeEditor', component: RecipeEditor, title: 'Recipe editor', path: 'write', rises: true },
  {
    name: 'Import',
    component: Import,
    title: 'Save from the web',
    path: 'import',
    rises: true,
    waits: true,
    identify: byLink,
  },
  { name: 'Collection', component: Collection, title: 'Collection', path: 'collections/:id' },
  {
    name: 'CollectionPicker',
    component: CollectionPicker,
    title: 'Add recipes',
    path: 'collections/:id/add',
    rises: true,
  },
]
