import { LIMITS } from '../../../../domain/limits.js'
import { headingRank, metaContent } from '../page/elements.js'
import { textOfMarkup } from '../page/markupText.js'
import { likeness, shorten, wordsOf } from '../page/text.js'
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

export function chooseTitle(page, stated) {
  // Careless microdata names a recipe after its author or its rating.
  const isDoubtful = stated.ingredients.length === 0 && stated.fit === 0
  const title = (!isDoubtful && stated.title) || findTitle(page) || stated.title
  return title ? shorten(title, LIMITS.title) : undefined
}

// The heading that best agrees with the page's own title, or else that title without the site's name.
function findTitle(page) {
  const site = metaContent(page, 'og:site_name')
  const ownTitles = pageTitles(page).map(title => withoutSiteName(title, site))
  const ownWords = ownTitles.map(wordsOf)
  const headings = page.lines.filter(line => headingRank(line) <= 2 && !partOpenedBy(line) && line.text !== site)
  const rated = headings.slice(0, MOST_HEADINGS).map(line => {
    const agreement = Math.max(0, ...ownWords.map(words => likeness(words, wordsOf(line.text))))
    return { text: line.text, rating: agreement + (headingRank(line) === 1 ? 0.35 : 0) }
  })
  const [best] = rated.sort((a, b) => b.rating - a.rating)
  return best?.rating > 0.7 ? best.text : (ownTitles[0] ?? best?.text)
}

function withoutSiteName(title, site) {
  const parts = title.split(SITE_SEPARATOR)
  return parts.find(part => part.toLowerCase() !== site.toLowerCase()) ?? title
}
