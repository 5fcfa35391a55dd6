import { wholeWords } from '../../../../domain/recipeWords/wordList.js'

// What recipe plugins, microformats and hand-made themes call the parts of a page, in class names and ids.

export const INGREDIENT_NAMES = /ingredi|zutat|skladnik|ainekset|hozzaval|malzeme/i

export const STEP_NAMES =
  /instructi|direction|method|prepara[tczi]|(?<![a-z])steps?(?![a-z])|recipe-?steps?|procedure|zubereitung|bereiding|etape/i

export const PLUGIN_NAMES = /wprm-|tasty-recipes|mv-create|wpzoom|wpurp|easyrecipe|zlrecipe/

export const HEADING_NAMES = /(?:title|head(?:er|ing|line)?|group-?name|subtitle)(?:\s|$)/i

export const AMOUNT_NAMES = /amount|quantit|qty|measure|menge|unit(?:\s|$)/i

export const COMMENT_NAMES = /(?:^|\s)(?:comments?|comment-?(?:list|body|content|s-area)|reviews)(?:\s|$)/i

export const ASIDE_NAMES = new RegExp(
  wholeWords(`
    ad, ads, advert, adverts, advertisement, advertising, affiliate, banner, btn, button, buttons, caption, comment,
    comments, cook-mode, cookmode, credit, credits, equipment, newsletter, nutrition, nutritional, prevent-sleep, promo,
    promotion, rating, ratings, related, share, sharing, social, substitute, substitutes, tags, tip, tips, tooltip, video`),
  'i',
)
