import { decodeHTML, decodeHTMLAttribute } from 'entities'
import { Parser } from 'htmlparser2'
import { ImportFailure } from '../../ImportFailure.js'
import {
  BLOCK_TAGS,
  BOLD_TAGS,
  createAttributes,
  hidesItself,
  leadsAway,
  namesOf,
  stacksUnder,
  UNSHOWN_TAGS,
  USED_ATTRIBUTES,
} from './markup.js'
import { tidy } from './text.js'

// Browsers stop nesting at about this depth too.
const MAX_DEPTH = 512
const MAX_ELEMENTS = 200_000

/**
 * A page as the reader needs it: `lines` of text as a browser would break them, and `elements` in document order.
 * A line knows its `block` and the smallest `element` that holds its words. An element knows its `parent`, and which
 * lines and `pieces` of text it spans. What is not shown, such as a script, is kept as its `source`.
 */
export function parsePage(html) {
  const builder = new PageBuilder()
  // Entities are decoded later, and only where they matter, which lets the parser skip through long runs of text.
  new Parser(builder, { decodeEntities: false, detachStrings: false }).end(html)
  return builder.page
}

class PageBuilder {
  page = { elements: [], lines: [], pieces: [] }
  current = createRoot()
  opening = null
  justClosed = null
  line = null

  onopentagname(tag) {
    this.openElement()
    this.opening = { tag, attributes: createAttributes() }
  }

  onattribute(name, value) {
    if (USED_ATTRIBUTES.has(name)) this.opening.attributes[name] = decodeHTMLAttribute(value)
  }

  // The parser does not say when a tag's attributes end, so whatever comes next opens its element.
  openElement() {
    if (!this.opening) return
    const { tag, attributes } = this.opening
    this.opening = null
    if (this.current.depth >= MAX_DEPTH || this.page.elements.length >= MAX_ELEMENTS) {
      throw new ImportFailure('too_large', { message: 'The page is too complex to read.' })
    }
    if (BLOCK_TAGS.has(tag)) this.breakLine()
    else if (this.line) this.separateInline(tag, attributes)
    this.current = createElement(tag, attributes, this.current, this.page)
    this.page.elements.push(this.current)
    this.justClosed = null
  }

  ontext(source) {
    this.openElement()
    if (!this.current.isShown) {
      this.current.source += source
    } else if (this.current.block.tag === 'pre') {
      for (const row of source.split('\n')) this.writeRow(decodeHTML(row))
    } else {
      this.write(decodeHTML(source))
    }
  }

  onclosetag() {
    this.openElement()
    const element = this.current
    if (element.block === element) this.breakLine()
    element.endLine = this.page.lines.length + (this.line ? 1 : 0)
    element.endPiece = this.page.pieces.length
    this.current = element.parent ?? element
    this.justClosed = element
  }

  onend() {
    this.opening = null
    this.onclosetag()
  }

  // Styles, not spaces, separate <span class="amount">2</span><span class="unit">cups</span>, and 1<sup>1</sup>/2.
  separateInline(tag, attributes) {
    const previous = this.justClosed
    if (previous && stacksUnder(previous, tag, attributes)) return this.breakLine()
    const isStyled = previous && (attributes.class || previous.attributes.class)
    if (isStyled || ((previous || tag === 'sup') && this.endsInDigit())) this.append(' ')
  }

  write(text) {
    if (!/\S/.test(text)) return this.line && this.append(' ')
    if (this.justClosed && this.line && this.endsInDigit() && /^\p{L}/u.test(text)) this.append(' ')
    this.justClosed = null
    this.line ??= createLine(this.page.lines.length, this.current)
    this.append(text)
    if (this.line.element !== this.current && /[\p{L}\d]/u.test(text)) widenLine(this.line, this.current)
  }

  writeRow(text) {
    this.write(text)
    this.breakLine()
  }

  append(text) {
    this.line.text += text
    this.page.pieces.push(text)
  }

  endsInDigit() {
    return /\d/.test(this.page.pieces.at(-1).at(-1))
  }

  breakLine() {
    if (!this.line) return
    this.line.text = tidy(this.line.text)
    this.page.lines.push(this.line)
    this.page.pieces.push(null)
    this.line = null
  }
}

function createRoot() {
  const root = createElement('body', createAttributes(), { depth: -1, isShown: true }, { lines: [], pieces: [] })
  root.parent = null
  return root
}

function createElement(tag, attributes, parent, page) {
  const names = namesOf(attributes)
  const isBlock = BLOCK_TAGS.has(tag)
  const isHidden = hidesItself(attributes, names)
  const element = {
    tag,
    attributes,
    names,
    parent,
    depth: parent.depth + 1,
    block: parent.block,
    // A hidden block is often a closed tab, so it is read; hidden words within a line are not.
    isShown: parent.isShown && !UNSHOWN_TAGS.has(tag) && (isBlock || !isHidden),
    isHidden: parent.isHidden || isHidden,
    isBold: parent.isBold || BOLD_TAGS.has(tag),
    isLink: parent.isLink || leadsAway(tag, attributes),
    isControl: parent.isControl || tag === 'button',
    firstLine: page.lines.length,
    endLine: 0,
    firstPiece: page.pieces.length,
    endPiece: 0,
    source: '',
  }
  if (isBlock) element.block = element
  return element
}

function createLine(index, element) {
  const { block, isBold, isLink, isControl } = element
  return { text: '', index, element, block, isBold, isLink, isControl }
}

// A line is bold, a link or a control only if all of its words are.
function widenLine(line, element) {
  while (line.element.endPiece > 0) line.element = line.element.parent
  line.isBold &&= element.isBold
  line.isLink &&= element.isLink
  line.isControl &&= element.isControl
}
