import { LIMITS } from '../../../../domain/limits.js'
import { headingRank, metaContent } from '../page/elements.js'
import { textOfMarkup } from '../page/markupText.js'
import { keyOf, likeness, shorten, wordsOf } from '../page/text.js'
import { partOpenedBy } from '../shown/landmarks.js'

const MOST_HEADINGS = 50
const SITE_SEPARATOR = / [|–—·•»-] | :: /

/** The titles that a page gives itself for sharing and for the browser's tab. */
export function pageTitles(page) {
  const tabTitle = page.elements.find(element => element.tag === 'title')?.source
  return [metaContent(page, 'og:title'), tabTitle]
    .filter(Boolean)
    .map(textOfMarkup)
    .filter(title => /\p{L}/u.test(title))
}

export function chooseTitle(page, stated, url) {
  // Careless microdata names a recipe after its author or its rating.
  const isDoubtful = stated.ingredients.length === 0 && stated.fit === 0
  const isSite = siteTest(page, url)
  const headings = mainHeadings(page).filter(line => !isSite(line.text))
  const title = (!isDoubtful && stated.title) || findTitle(page, headings, isSite) || stated.title
  return title ? shorten(withoutSuffix(title, headings, isSite), LIMITS.title) : undefined
}

function mainHeadings(page) {
  return page.lines.filter(line => headingRank(line) <= 2 && !partOpenedBy(line)).slice(0, MOST_HEADINGS)
}

// A site goes by its stated name, or by its address with or without the ending.
function siteTest(page, url) {
  const host = new URL(url).hostname.replace(/^www\./, '')
  const names = [metaContent(page, 'og:site_name'), host, host.split('.')[0]].map(keyOf)
  return text => names.includes(keyOf(text))
}

// "Pancakes - Sample Kitchen", and "Pancakes | Recipes" on a page that is headed "Pancakes".
function withoutSuffix(title, headings, isSite) {
  const parts = title.split(SITE_SEPARATOR)
  if (parts.length === 1) return title
  if (title.includes(' | ') && headings.some(line => keyOf(line.text) === keyOf(parts[0]))) return parts[0]
  return isSite(parts.at(-1)) ? title.slice(0, -parts.at(-1).length).replace(/ \S+ $/, '') : title
}

// The heading that best agrees with the page's own title, or else that title without the site's name.
function findTitle(page, headings, isSite) {
  const ownTitles = pageTitles(page).map(title => title.split(SITE_SEPARATOR).find(part => !isSite(part)) ?? title)
  const ownWords = ownTitles.map(wordsOf)
  const rated = headings.map(line => {
    const agreement = Math.max(0, ...ownWords.map(words => likeness(words, wordsOf(line.text))))
    return { text: line.text, rating: agreement + (headingRank(line) === 1 ? 0.35 : 0) }
  })
  const [best] = rated.sort((a, b) => b.rating - a.rating)
  return best?.rating > 0.7 ? best.text : (ownTitles[0] ?? best?.text)
}
