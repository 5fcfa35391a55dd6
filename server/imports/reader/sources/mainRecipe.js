import { sourceKey } from '../../../../domain/links.js'
import { shareAmong, wordsOf } from '../page/text.js'
import { pageTitles } from '../details/title.js'
import { findJsonLdRecipes } from './jsonLd.js'
import { findMicrodataRecipes } from './microdata.js'
import { readSchemaRecipe } from './schemaRecipe.js'

const MOST_RECIPES = 50
const FEWEST_IN_ROUND_UP = 3

/** What the page's data states about its main recipe. Fields that one statement lacks come from another of the same. */
export function readStatedRecipe(page, url) {
  const titleWords = new Set(wordsOf(pageTitles(page).join(' ')))
  const recipes = [...findJsonLdRecipes(page), ...findMicrodataRecipes(page)]
    .slice(0, MOST_RECIPES)
    .map(readSchemaRecipe)
    .map(recipe => ({ ...recipe, fit: shareAmong(wordsOf(recipe.title), titleWords) }))
  const [main] = recipes.sort((a, b) => rank(b, url) - rank(a, url))
  if (!main || isRoundUp(recipes, url)) return readSchemaRecipe({})
  return recipes.filter(recipe => !recipe.title || sameTitle(recipe, main)).reduce(fillGaps, main)
}

function rank(recipe, url) {
  const isElsewhere = ![null, sourceKey(url)].includes(homeOf(recipe, url))
  return (recipe.ingredients.length > 0 ? 2 : 0) + recipe.fit - (isElsewhere ? 0.5 : 0)
}

// Several recipes that each name another page as their home.
function isRoundUp(recipes, url) {
  const homes = new Set(recipes.map(recipe => homeOf(recipe, url)))
  return homes.size >= FEWEST_IN_ROUND_UP && !homes.has(null) && !homes.has(sourceKey(url))
}

function homeOf(recipe, url) {
  return recipe.url && URL.canParse(recipe.url, url) ? sourceKey(new URL(recipe.url, url).href) : null
}

function sameTitle(a, b) {
  return wordsOf(a.title).join() === wordsOf(b.title).join()
}

function fillGaps(recipe, other) {
  const isGap = value => value === undefined || value.length === 0
  return Object.fromEntries(
    Object.entries(recipe).map(([field, value]) => [field, isGap(value) ? other[field] : value]),
  )
}
