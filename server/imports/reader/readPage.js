import { ImportFailure } from '../ImportFailure.js'
import { chooseIngredients } from './choices/ingredients.js'
import { isRecipe } from './choices/isRecipe.js'
import { chooseSteps } from './choices/steps.js'
import { findDietTags } from './details/diets.js'
import { findAuthor, findMinutes, findYield } from './details/facts.js'
import { findPicture } from './details/picture.js'
import { chooseTitle } from './details/title.js'
import { parsePage } from './page/parsePage.js'
import { readShown } from './shown/readShown.js'
import { readStatedRecipe } from './sources/mainRecipe.js'
import { toPreview } from './toPreview.js'

/** The recipe on a page: what its data states, checked against what it shows. Throws an ImportFailure without one. */
export function readPage(html, url) {
  const page = parsePage(html)
  const stated = readStatedRecipe(page, url)
  const shown = readShown(page, stated)
  const title = chooseTitle(page, stated, url)
  const ingredients = chooseIngredients(stated.ingredients, shown.ingredients)
  const steps = chooseSteps(stated.steps, shown.steps, { page, title })
  if (!title || !isRecipe({ stated, shown, ingredients, steps })) throw new ImportFailure('no_recipe', { title })

  return toPreview({
    title,
    imageUrl: findPicture(page, stated, url),
    author: findAuthor(page, stated),
    ...findYield(page, stated, shown.ingredients),
    totalMinutes: findMinutes(page, stated, shown.ingredients),
    dietTags: findDietTags(stated),
    ingredients,
    steps,
  })
}
