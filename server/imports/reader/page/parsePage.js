import { Parser } from 'htmlparser2'
import { tidy } from './text.js'

const MAX_DEPTH = 500

const tagSet = names => new Set(names.split(/\s+/))
const BLOCKS = tagSet(`address article aside blockquote body br caption dd details div dl dt fieldset figcaption figure
  footer form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section summary table tbody td th thead tr ul`)
const UNSHOWN = tagSet('audio canvas iframe noscript script select style svg textarea title video')
const UNSHOWN_CLASS = /sr-only|screen-?reader|visually-?hidden|tooltip-(?:content|text)|material-(?:icons|symbols)/i
const STACKED_CLASS = /(?:ingredient|instruction|step|item|block)(?:\s|$)/i
const BOLD = tagSet('b strong u')

/**
 * A page as the reader needs it: `lines` of text as a browser would break them, and `elements` in document order.
 * Each line knows its block element; each element knows its parent and the lines and text that it spans.
 */
export function parsePage(html) {
  const builder = new PageBuilder()
  new Parser(builder).end(html)
  return builder.finish()
}

export class TooDeep extends Error {}

class PageBuilder {
  root = { tag: 'root', attributes: {}, names: '', parent: null, depth: 0, firstLine: 0, firstPiece: 0, isShown: true }
  page = { elements: [], lines: [], pieces: [] }
  current = Object.assign(this.root, { block: this.root })
  justClosed = null
  line = null

  onopentag(tag, attributes) {
    const parent = this.current
    if (parent.depth >= MAX_DEPTH) throw new TooDeep()
    const isBlock = BLOCKS.has(tag)
    const names = `${attributes.class ?? ''} ${attributes.id ?? ''} ${attributes['data-testid'] ?? ''}`
    const isHidden =
      'hidden' in attributes || /display: ?none/.test(attributes.style ?? '') || UNSHOWN_CLASS.test(names)
    if (isBlock || this.startsNextItem(tag, attributes)) this.breakLine()
    else if (this.standsApart(tag, attributes)) this.write(' ')
    const element = {
      tag,
      attributes,
      names,
      parent,
      depth: parent.depth + 1,
      block: parent.block,
      isShown: parent.isShown && !UNSHOWN.has(tag) && (isBlock || !isHidden),
      isHidden: parent.isHidden || isHidden,
      isBold: parent.isBold || BOLD.has(tag),
      isLink: parent.isLink || (tag === 'a' && 'href' in attributes),
      isControl: parent.isControl || tag === 'button',
      firstLine: this.page.lines.length,
      endLine: 0,
      firstPiece: this.page.pieces.length,
      endPiece: 0,
      source: '',
    }
    if (isBlock) element.block = element
    this.page.elements.push(element)
    this.current = element
    this.justClosed = null
  }

  ontext(text) {
    const element = this.current
    if (!element.isShown) {
      element.source += text
    } else if (element.block.tag === 'pre') {
      for (const part of text.split(/(\n)/)) part === '\n' ? this.breakLine() : this.write(part)
    } else {
      this.write(text)
    }
  }

  onclosetag() {
    const element = this.current
    if (element === this.root) return
    if (element.block === element) this.breakLine()
    element.endLine = this.page.lines.length + (this.line ? 1 : 0)
    element.endPiece = this.page.pieces.length
    this.current = element.parent
    this.justClosed = element
  }

  // Some lists are nothing but a row of like <span>s or <label>s, which a style sheet stacks.
  startsNextItem(tag, attributes) {
    const last = this.justClosed
    if (last?.tag !== tag || last.attributes.class !== attributes.class) return false
    return tag === 'label' || STACKED_CLASS.test(attributes.class ?? attributes.itemprop ?? '')
  }

  // Styles, not spaces, separate <span class="amount">2</span><span class="unit">cups</span>, and 1<sup>1</sup>/2.
  standsApart(tag, attributes) {
    return (
      this.line &&
      (tag === 'sup' ||
        (this.justClosed &&
          (attributes.class || this.justClosed.attributes.class || /\d/.test(this.page.pieces.at(-1)?.at(-1)))))
    )
  }

  write(text) {
    if (this.justClosed && /\d/.test(this.page.pieces.at(-1)?.at(-1)) && /^\p{L}/u.test(text)) this.write(' ')
    if (/\S/.test(text)) this.justClosed = null
    else if (!this.line) return
    const { block, isBold, isLink, isControl } = this.current
    this.line ??= { text: '', index: this.page.lines.length, element: this.current, block, isBold, isLink, isControl }
    this.line.text += text
    this.page.pieces.push(text)
    if (!/[\p{L}\d]/u.test(text)) return
    while (this.line.element.endPiece > 0) this.line.element = this.line.element.parent
    this.line.isBold &&= isBold
    this.line.isLink &&= isLink
    this.line.isControl &&= isControl
  }

  breakLine() {
    if (!this.line) return
    this.line.text = tidy(this.line.text)
    this.page.lines.push(this.line)
    this.page.pieces.push(null)
    this.line = null
  }

  finish() {
    this.breakLine()
    Object.assign(this.root, { endLine: this.page.lines.length, endPiece: this.page.pieces.length })
    return this.page
  }
}
