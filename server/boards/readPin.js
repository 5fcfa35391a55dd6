import { LIMITS } from '../../domain/limits.js'
import { siteName } from '../../domain/links.js'
import { recipeInput } from '../../domain/schemas/recipe.js'
import { parseJson, storableText } from '../http/json.js'
import { preparePicture } from '../images/preparePicture.js'
import { ImportFailure } from '../imports/ImportFailure.js'
import { shorten } from '../imports/reader/page/text.js'

// A recipe must have servings, and there is nobody to ask.
const GUESSED_SERVINGS = { baseServings: 4, areServingsGuessed: true }

/**
 * What the page behind a pin gives: `{recipe, picture}`. Where it cannot be read, the recipe is a title and a link, and
 * `isPassing` says whether a later try might do better.
 */
export async function readPin({ importer, fetcher, log }, pin) {
  try {
    const { imageUrl, ...preview } = parseJson(JSON.stringify(await importer.readUrl(pin.url)))
    const guess = preview.baseServings === null ? GUESSED_SERVINGS : {}
    const recipe = { ...recipeInput.parse({ ...preview, ...guess }), ...guess }
    const picture =
      imageUrl &&
      (await fetcher
        .fetchPicture(imageUrl)
        .then(preparePicture)
        .catch(() => null))
    return { recipe, picture }
  } catch (error) {
    // One odd page must not hold up the rest of its board.
    if (!(error instanceof ImportFailure)) log.error({ err: error }, "Reading a pin's page failed")

    const sourceUrl = error.url?.length <= LIMITS.url ? error.url : pin.url
    const title = storableText(pin.title?.trim() || error.title || siteName(sourceUrl))
    const recipe = { title: shorten(title, LIMITS.title), sourceUrl, ...GUESSED_SERVINGS }
    return { recipe, isPassing: error.isPassing }
  }
}
