import { parsePage } from './parsePage.js'
import { tidy } from './text.js'

const MARKUP = /<\/?[a-z][^<>]*>|&#?\w+;/i
const MOST_ESCAPINGS = 3

/** The lines of a text from a page's data, which may hold tags and entities, often escaped more than once. */
export function linesOfMarkup(markup) {
  let text = markup
  for (let round = 0; round < MOST_ESCAPINGS && MARKUP.test(text); round += 1) {
    const { lines } = parsePage(text.replace(/<(?![/!]?[a-z-][^<>]*>)/gi, '&lt;').replace(/\r?\n/g, '<br>'))
    text = lines.map(line => line.text).join('\n')
  }
  return text
    .split(/[\r\n]+|\\n/)
    .map(tidy)
    .filter(Boolean)
}

export function textOfMarkup(markup) {
  return linesOfMarkup(markup).join(' ')
}
