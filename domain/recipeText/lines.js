import { headingKind } from '../recipeWords/headings.js'
import { foldText } from '../text.js'

const BULLET = /^(?:[-–—*+>]\s|[•·▪▫◦‣▢□☐✓✔●○■]\ufe0f?|-(?=\S))\s?(?:\[[ x]?\]\s)?/
const NUMBERING =
  /^(?:(?:step|schritt|stap|[ée]tape|paso|passo) ?\d{1,3}\b ?[.:)–-]?|\(?\d{1,3}(?:\)|\ufe0f?\u20e3|[.:](?=\s|$|\p{Lu}\p{Ll})))/iu
const EMPHASIS = /^#{1,6} ?|^(?:\*\*|__)(?=[^*_]+(?:\*\*|__):?$)/
const LABEL_AND_REST = /^([^:]{3,40}): (.+)$/

/**
 * The lines of a pasted text that say something, each as `{text, folded, marker, heading, afterGap, isIndented}`.
 * `marker` is 'bullet', 'number', 'emphasis' or null, and is taken off the text; `heading` is a headingKind.
 */
export function linesOf(pasted) {
  const lines = []
  let afterGap = false
  let waitingMarker = null
  for (const written of pasted.split(/\r\n|[\n\r\u2028\u2029]/)) {
    const { text, marker } = withoutMarker(written.replace(/[\s\p{Cc}\u200b\u2060-\u2064]+/gu, ' ').trim())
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
