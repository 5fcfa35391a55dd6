import { LIMITS } from '../../../domain/limits.js'
import { chooseIngredients } from './choices/ingredients.js'
import { isRecipe } from './choices/isRecipe.js'
import { chooseSteps } from './choices/steps.js'
import { findDietTags } from './details/diets.js'
import { factsAround, findAuthor, findMinutes, findYield } from './details/facts.js'
import { findPicture } from './details/picture.js'
import { chooseTitle } from './details/title.js'
import { parsePage } from './page/parsePage.js'
import { readShown } from './shown/readShown.js'
import { readStatedRecipe } from './sources/mainRecipe.js'
import { shorten, toPreview } from './toPreview.js'

/** Reads a page into `{recipe}`, or into `{title}` alone where it holds none. */
export function readPage(html, url) {
  const page = parsePage(html)
  const stated = readStatedRecipe(page, url)
  const shown = readShown(page, stated)
  const ingredients = chooseIngredients(stated.ingredients, shown.ingredients)
  const steps = chooseSteps(stated.steps, shown.steps)
  const title = chooseTitle(page, stated)
  if (!title || !isRecipe({ stated, shown, ingredients, steps }))
    return { title: title && shorten(title, LIMITS.title) }

  const facts = factsAround(page, shown.ingredients)
  const recipe = toPreview({
    title,
    imageUrl: findPicture(page, stated, url),
    author: findAuthor(page, stated),
    ...findYield(stated, facts),
    totalMinutes: findMinutes(stated, facts),
    dietTags: findDietTags(stated),
    ingredients,
    steps,
  })
  return { recipe }
}
