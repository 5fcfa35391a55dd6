import { isUnit } from '../ingredients/units.js'
import { headingKind } from '../recipeWords/headings.js'
import { foldText } from '../text.js'

const BULLET = /^(?:[-–—*+>]\s|[•·▪▫◦‣▢□☐✓✔●○■]\ufe0f?|-(?=\S))\s?(?:\[[ x]?\]\s)?/
const NUMBERING =
  /^(?:(?:step|schritt|stap|[ée]tape|paso|passo) ?\d{1,3}\b ?[.:)–-]?|\(?\d{1,3}(?:\)|\ufe0f?\u20e3|[.:](?=\s|$|\p{Lu}\p{Ll})))/iu
const EMPHASIS = /^#{1,6} ?|^(?:\*\*|__)(?=[^*_]+(?:\*\*|__):?$)/
// What a chat app puts before each copied message: "[08/03, 18:02] Mum: ".
const CHAT_STAMP = /^\u200e?\[[\d/., ]{0,14}\d:\d\d[\d/.,: apm]{0,20}\] [^:]{1,40}:/i
const TABLE_ROW = /^\|.*\|$/
const TABLE_RULE = /^\s*\| ?:?-[ :|-]+$/
const LABEL_AND_REST = /^([^:]{3,40}): (.+)$/

/**
 * The lines of a pasted text that say something, each as `{text, folded, marker, heading, afterGap, isIndented}`.
 * `marker` is 'bullet', 'number', 'emphasis' or null, and is taken off the text; `heading` is a headingKind.
 */
export function linesOf(pasted) {
  const lines = []
  let afterGap = false
  let waitingMarker = null
  for (const written of withoutColumnTitles(pasted.split(/\r\n|[\n\r\u2028\u2029]/))) {
    const { text, marker } = withoutMarker(wordsOn(written))
    if (!/[\p{L}\p{N}]/u.test(text)) {
      // A marker on a line of its own belongs to the next one.
      if (marker) waitingMarker = marker
      else afterGap = true
      continue
    }
    const layout = { marker: marker ?? waitingMarker, afterGap, isIndented: /^\s/.test(written) }
    for (const part of splitOffHeading(text)) {
      lines.push({ text: part, folded: foldText(part), heading: headingKind(part), ...layout })
    }
    afterGap = false
    waitingMarker = null
  }
  // Where every line is followed by an empty one, the gaps mean nothing.
  return lines.slice(1).every(line => line.afterGap) ? lines.map(line => ({ ...line, afterGap: false })) : lines
}

const withoutColumnTitles = lines => lines.filter((_, at) => !TABLE_RULE.test(lines[at + 1] ?? ''))

function wordsOn(written) {
  const line = written
    .replace(/[\s\p{Cc}\u200b\u2060-\u2064]+/gu, ' ')
    .replace(CHAT_STAMP, '')
    .trim()
  if (!TABLE_ROW.test(line)) return line
  const cells = line.split(/ ?\| ?/).filter(Boolean)
  const amountAt = cells.findIndex(cell => /^[\d¼-¾⅐-⅞]/.test(cell))
  const amount = amountAt === -1 ? [] : cells.splice(amountAt, isUnit(cells[amountAt + 1] ?? '') ? 2 : 1)
  return [...amount, cells.join(', ')].join(' ').trim()
}

function withoutMarker(line) {
  const plain = line.replace(EMPHASIS, '').replace(/\*\*|__/g, '')
  const unbulleted = plain.replace(BULLET, '')
  const text = unbulleted.replace(NUMBERING, '')
  if (text !== unbulleted) return { text: text.trim(), marker: 'number' }
  if (text !== plain) return { text: text.trim(), marker: 'bullet' }
  return { text, marker: EMPHASIS.test(line) ? 'emphasis' : null }
}

/** "Ingredients: 2 eggs, 100 g flour" is a heading and its list. */
function splitOffHeading(text) {
  const [, label, rest] = LABEL_AND_REST.exec(text) ?? []
  const kind = label && headingKind(label)
  if (kind === 'ingredients') return [label, ...rest.split(/; |, (?![^()]{0,80}\))/)]
  return kind === 'steps' && !/^\d/.test(rest) ? [label, rest] : [text]
}
