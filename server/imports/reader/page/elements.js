import { tidy } from './text.js'

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6']
export const NO_HEADING = 7

/** An element's own text, line by line, even where it covers only part of a line. */
export function textsOf(page, element) {
  const pieces = page.pieces.slice(element.firstPiece, element.endPiece)
  const text = pieces.map(piece => piece ?? '\0').join('')
  return text.split('\0').map(tidy).filter(Boolean)
}

/** The element itself or its nearest ancestor that passes the test. */
export function closest(element, test) {
  let candidate = element
  while (candidate && !test(candidate)) candidate = candidate.parent
  return candidate
}

export function lineCount(element) {
  return element.endLine - element.firstLine
}

export function metaContent(page, name) {
  const isNamed = ({ tag, attributes }) => tag === 'meta' && (attributes.property ?? attributes.name) === name
  return page.elements.find(isNamed)?.attributes.content ?? ''
}

export function spans(element, line) {
  return element.firstLine <= line.index && line.index < element.endLine
}

/** 1 for a line in an <h1> to 6 for one in an <h6>; NO_HEADING ranks below them all. */
export function headingRank(line) {
  return HEADING_TAGS.indexOf(line.block.tag) + 1 || NO_HEADING
}

export function listItemOf(line) {
  return closest(line.block, element => element.tag === 'li')
}

/** Elements that a template made for the same purpose have the same shape. */
export function shapeOf(element) {
  const firstClass = element.attributes.class.trim().split(/\s/, 1)[0]
  return `${element.tag}.${firstClass.replace(/\d+/g, '')}`
}
