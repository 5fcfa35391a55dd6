const tagSet = names => new Set(names.split(/\s+/))

export const BLOCK_TAGS =
  tagSet(`address article aside blockquote body br caption dd details div dl dt fieldset figcaption
  figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section summary table tbody td th thead tr ul`)

export const UNSHOWN_TAGS = tagSet('audio canvas iframe noscript script select style svg textarea title video')

export const BOLD_TAGS = tagSet('b strong u')

const HIDDEN_NAMES = /sr-only|screen-?reader|visually-?hidden|tooltip-(?:content|text)|material-(?:icons|symbols)/i
const STACKED_NAMES = /(?:ingredient|instruction|step|item|block)(?:\s|$)/i

/** The attributes that the reader uses. Leaving out the rest, and giving every element the same set, saves much time. */
export const createAttributes = () => ({
  class: '',
  id: '',
  'data-testid': '',
  style: '',
  hidden: null,
  href: null,
  type: null,
  name: null,
  content: null,
  datetime: null,
  src: null,
  'data-src': null,
  'data-lazy-src': null,
  width: null,
  itemscope: null,
  itemtype: null,
  itemprop: null,
  typeof: null,
  property: null,
})

export const USED_ATTRIBUTES = new Set(Object.keys(createAttributes()))

/** Everything that an author has called an element. */
export function namesOf({ class: classes, id, 'data-testid': testId }) {
  return id || testId ? `${classes} ${id} ${testId}` : classes
}

export function hidesItself({ hidden, style }, names) {
  return hidden !== null || /display: ?none/.test(style) || HIDDEN_NAMES.test(names)
}

export function leadsAway(tag, { href }) {
  return tag === 'a' && href !== null && !href.startsWith('#')
}

/** Some lists are nothing but a row of like <span>s or <label>s, which a style sheet stacks. */
export function stacksUnder(previous, tag, attributes) {
  if (previous.tag !== tag || previous.attributes.class !== attributes.class) return false
  return tag === 'label' || STACKED_NAMES.test(attributes.class || attributes.itemprop)
}
