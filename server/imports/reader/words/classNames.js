// What recipe plugins, microformats and hand-made themes call the parts of a page, in class names and ids.

export const INGREDIENT_NAMES = /ingredi|zutat|skladnik|ainekset|hozzaval|malzeme/i

export const STEP_NAMES =
  /instructi|direction|method|prepara[tczi]|(?<![a-z])steps?(?![a-z])|recipe-?steps?|procedure|zubereitung|bereiding|etape/i

export const PLUGIN_NAMES = /wprm-|tasty-recipes|mv-create|wpzoom|wpurp|easyrecipe|zlrecipe/

export const HEADING_NAMES = /(?:title|head(?:er|ing|line)?|group-?name|subtitle)(?:\s|$)/i

export const AMOUNT_NAMES = /amount|quantit|qty|measure|menge|unit(?:\s|$)/i

export const COMMENT_NAMES = /(?:^|\s)(?:comments?|comment-?(?:list|body|content|s-area)|reviews)(?:\s|$)/i

export const ASIDE_NAMES = new RegExp(
  `(?<![a-z])(?:${[
    'ads?',
    'advert\\w*',
    'affiliate',
    'banner',
    'btn',
    'buttons?',
    'caption',
    'comments?',
    'cook-?mode',
    'credits?',
    'equipment',
    'newsletter',
    'nutrition\\w*',
    'prevent-sleep',
    'promo\\w*',
    'ratings?',
    'related',
    'shar(?:e|ing)',
    'social',
    'substitutes?',
    'tags',
    'tips?',
    'toggle',
    'tooltip',
    'video',
  ].join('|')})(?![a-z])`,
  'i',
)
