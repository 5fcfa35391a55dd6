import { findLink } from '../../../domain/links'
import { readRecipeText } from '../../../domain/recipeText/readRecipeText'

/**
 * What another app handed over, as `{link, recipeText}`; either may be null. Apps put a link in `url` or anywhere in
 * `text`, and a caption or a message may hold the recipe itself.
 */
export function readShared({ url = '', text = '' }) {
  const shared = `${url}\n${text}`.trim()
  const { ingredients } = readRecipeText(shared)
  const isRecipe = ingredients.filter(line => line.quantity !== null).length > 1
  // In a recipe, "tbsp.oil" is no address.
  const link = isRecipe && !/https?:\/\//i.test(shared) ? null : findLink(shared)
  return { link, recipeText: isRecipe ? shared.replace(link ?? '', '') : null }
}
