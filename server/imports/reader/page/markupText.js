import { parsePage } from './parsePage.js'
import { tidy } from './text.js'

const MARKUP = /<\/?[a-z][^<>]*>|&#?\w+;/i
// WordPress drops the backslash of a JSON escape: "salt u0026 pepper".
const BARE_ESCAPE = /\\?u00(2[267]|3[ce])/g
const MOST_ESCAPINGS = 3

/** The lines of a text from a page's data, which may hold tags and entities, often escaped more than once. */
export function linesOfMarkup(markup) {
  let text = markup.replace(BARE_ESCAPE, (_, code) => String.fromCharCode(parseInt(code, 16)))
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
