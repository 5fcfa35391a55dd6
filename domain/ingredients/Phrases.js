import { tokenize } from './tokens.js'

export const splitList = list => list.trim().split(/\s*,\s*/)

/** Words and phrases, each with a meaning, to be looked for in a line's tokens. */
export class Phrases {
  root = { branches: new Map() }

  static of(list) {
    return Phrases.withMeanings([[true, list]])
  }

  static withMeanings(listsByMeaning) {
    const phrases = new Phrases()
    for (const [meaning, list] of listsByMeaning) phrases.addAll(list, meaning)
    return phrases
  }

  addAll(list, meaning) {
    for (const phrase of splitList(list)) this.add(phrase, meaning)
  }

  add(phrase, meaning) {
    let node = this.root
    for (const { key } of tokenize(phrase)) {
      if (!node.branches.has(key)) node.branches.set(key, { branches: new Map() })
      node = node.branches.get(key)
    }
    node.meaning = meaning
  }

  /** The longest phrase that starts at a token, as its `meaning` and the index of the `next` token; or null. */
  find(tokens, at) {
    let found = null
    let node = this.root.branches.get(tokens[at]?.key)
    for (let next = at + 1; node; next += 1) {
      if (node.meaning !== undefined) found = { meaning: node.meaning, next }
      node = node.branches.get(tokens[next]?.key)
    }
    return found
  }

  has(tokens, at) {
    return this.find(tokens, at) !== null
  }

  /** The index after any run of these phrases. */
  skip(tokens, at) {
    for (let found = this.find(tokens, at); found; found = this.find(tokens, at)) at = found.next
    return at
  }
}
