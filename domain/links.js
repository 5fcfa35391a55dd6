import { LIMITS } from './limits.js'

const WEB_ADDRESS = /https?:\/\/[^\s<>"“”«»]+/i
const BARE_ADDRESS = /^(?:[\p{L}\d-]{1,63}\.){1,8}(?:[a-z]{2,24}|[A-Z]{2,24})(?::\d{1,5})?(?:[/?#]|$)/u
const ADDRESS_PARTS =
  /^(https?):\/\/(?:[^/?#]*@)?([^/?#:@[\]]+|\[[\da-f:.]+\])(?::(\d*))?(\/[^?#]*)?(?:\?([^#]*))?(#.*)?$/i
const SENTENCE_MARKS = `.,;:!?'’*…。`
const OPENING_BRACKETS = { ')': '(', ']': '[', '}': '{' }
const DEFAULT_PORTS = { http: '80', https: '443' }

const TRACKING_PREFIXES = /^(?:utm|mc|pk|mtm|hsa|ga|vero|oly|sc|at|ns)_|^_(?:ga|gl|hs|bhlid|branch)/
const TRACKING_PARAMETERS = new Set(
  `fbclid gclid gclsrc dclid gbraid wbraid gad_source gad_campaignid srsltid msclkid yclid twclid ttclid igshid igsh
  mibextid epik pp si ref_src referrer ck_subscriber_id mkt_tok adt_ei sh_kit smid cmpid ito ncid ocid xtor wt_mc
  share amp _kx __s lctg nic_v3 sfnsn li_fat_id rdt_cid unlocked_article_code`.split(/\s+/),
)
// These names choose the page on some sites, so their values decide.
const TRACKING_PAIRS = /^(?:m=[01]|ref(?:=(?!\d+$).*)?|source=(?:newsletter|e-?mail|rss|share|facebook|pinterest).*)$/
const EMAIL_ADDRESS = /(?:@|%(?:25)?40)[\w-]+(?:\.|%2e)[a-z]/
// Sites that are one app name their pages in the fragment: #/recipe/1.
const ROUTE_FRAGMENT = /^#(?:\/|!\/?)[^/?]/

/** The first web address in a text, or null. One typed without its scheme gets https. */
export function findLink(text) {
  const link = findFullAddress(text ?? '') ?? findBareAddress(text ?? '')
  return link && ADDRESS_PARTS.test(link) ? link : null
}

/** The same string for every address of the same page. */
export function sourceKey(url) {
  const address = splitAddress(url)
  if (!address) return url.trim()
  const path = decodeSafely(address.path).split('/').filter(Boolean).join('/')
  const query = queryOf(pageParameters(address.query).map(decodeSafely).sort())
  const route = routeIn(address.fragment).replace(/\/$/, '')
  return `${address.site}${address.port && `:${address.port}`}/${path}${query}${route}`
}

/** An address that is safe to show to friends: no sign-in, no tracking and no e-mail address in it. */
export function cleanLink(url) {
  const address = splitAddress(url)
  if (!address) return url
  const route = routeIn(address.fragment)
  return `${address.origin}${address.path}${queryOf(pageParameters(address.query))}${route}`
}

export function siteName(url) {
  return splitAddress(url)?.site ?? ''
}

function findFullAddress(text) {
  const found = text.match(WEB_ADDRESS)?.[0]
  if (!found || found.length > LIMITS.url) return null
  return withoutClosingMarks(found).replace(/^https?/i, scheme => scheme.toLowerCase())
}

function findBareAddress(text) {
  const addresses = text
    .split(/[\s<>"“”«»]+/)
    .filter(word => word.length <= LIMITS.url)
    .map(word => withoutClosingMarks(word.replace(/^[(['‘*]+/, '')))
    .filter(word => BARE_ADDRESS.test(word))
  const best = addresses.find(address => address.includes('/')) ?? addresses[0]
  return best ? `https://${best}` : null
}

// A closing bracket belongs to the address only if the address opened it: /wiki/Dal_(dish).
function withoutClosingMarks(word) {
  let kept = word
  while (kept && closesSentence(kept.slice(-1), kept)) kept = kept.slice(0, -1)
  return kept
}

function closesSentence(mark, word) {
  const count = character => word.split(character).length
  return SENTENCE_MARKS.includes(mark) || (mark in OPENING_BRACKETS && count(mark) > count(OPENING_BRACKETS[mark]))
}

// The phone's URL class is incomplete, so addresses are split by hand.
function splitAddress(url) {
  const parts = url?.trim().match(ADDRESS_PARTS)
  if (!parts) return null
  const [, scheme, host, port = '', path = '', query = '', fragment = ''] = parts
  const site = host.toLowerCase().replace(/^www\.|\.$/g, '')
  const origin = `${scheme}://${host}${port && `:${port}`}`
  return { origin, site, port: port === DEFAULT_PORTS[scheme.toLowerCase()] ? '' : port, path, query, fragment }
}

function pageParameters(query) {
  return query.split('&').filter(parameter => choosesThePage(parameter.toLowerCase()))
}

function choosesThePage(parameter) {
  const [name] = parameter.split('=')
  const tracks = TRACKING_PARAMETERS.has(name) || TRACKING_PREFIXES.test(name) || TRACKING_PAIRS.test(parameter)
  return name !== '' && !tracks && !EMAIL_ADDRESS.test(parameter)
}

function queryOf(parameters) {
  return parameters.length > 0 ? `?${parameters.join('&')}` : ''
}

function routeIn(fragment) {
  const [path, query = ''] = fragment.split('?')
  return ROUTE_FRAGMENT.test(path) ? path + queryOf(pageParameters(query)) : ''
}

function decodeSafely(text) {
  try {
    return decodeURI(text)
  } catch {
    return text
  }
}
