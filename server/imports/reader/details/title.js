import { headingRank, metaContent, textsOf } from '../page/elements.js'
import { textOfMarkup } from '../page/markupText.js'
import { shareAmong, wordsOf } from '../page/text.js'
import { partOpenedBy } from '../shown/lineKinds.js'

const SITE_SEPARATOR = / [|–—·•»-] | :: /

/** The titles that a page gives itself for sharing and for the browser's tab. */
export function pageTitles(page) {
  const tabTitle = page.elements.find(element => element.tag === 'title')?.source
  return [metaContent(page, 'og:title'), tabTitle].filter(Boolean).map(textOfMarkup).filter(Boolean)
}

export function chooseTitle(page, stated) {
  // Careless microdata names a recipe after its author or its rating.
  const isDoubtful = stated.ingredients.length === 0 && stated.fit === 0
  return (isDoubtful ? findTitle(page) : stated.title) || findTitle(page) || stated.title
}

// The heading that best agrees with the page's own title, or else that title without the site's name.
function findTitle(page) {
  const ownTitle = withoutSiteName(pageTitles(page)[0] ?? '', metaContent(page, 'og:site_name'))
  const ownWords = wordsOf(ownTitle)
  const ownSet = new Set(ownWords)
  const headings = page.lines.filter(line => headingRank(line) <= 2 && !partOpenedBy(line))
  const rated = headings.slice(0, 50).map(line => {
    const words = wordsOf(line.text)
    const agreement = (shareAmong(words, ownSet) + shareAmong(ownWords, new Set(words))) / 2
    return { text: line.text, rating: agreement + (headingRank(line) === 1 ? 0.35 : 0) }
  })
  const [best] = rated.sort((a, b) => b.rating - a.rating)
  return (best?.rating > 0.7 ? best.text : ownTitle || best?.text) || undefined
}

function withoutSiteName(title, site = '') {
  const parts = title.split(SITE_SEPARATOR)
  return parts.find(part => part.toLowerCase() !== site.toLowerCase()) ?? title
}
