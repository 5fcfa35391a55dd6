import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { cleanLink, findLink, siteName, sourceKey } from '../../domain/links.js'

const SOUP = 'https://example.com/soup'

describe('findLink', () => {
  const cases = [
    [`  ${SOUP}\n`, SOUP],
    [`Try this: ${SOUP}. So good!`, SOUP],
    [`Soup (${SOUP})`, SOUP],
    [`“${SOUP}”`, SOUP],
    [`[Soup](${SOUP})`, SOUP],
    ['HTTPS://example.com/soup', SOUP],
    ['example.com/soup', SOUP],
    ['Seen on Kitchen.com: example.com/soup!', SOUP],
    ['www.example.com', 'https://www.example.com'],
    ['https://example.com/wiki/Dal_(dish)', 'https://example.com/wiki/Dal_(dish)'],
    ['(https://example.com/wiki/Dal_(dish))', 'https://example.com/wiki/Dal_(dish)'],
    ['http://127.0.0.1:4000/x?id=7', 'http://127.0.0.1:4000/x?id=7'],
    ['ftp://example.com/soup', null],
    ['javascript:alert(1)', null],
    ['cook@example.com', null],
    ['Mix well.Then bake 1.5kg', null],
    ['https://', null],
    ['', null],
  ]
  for (const [text, link] of cases) it(JSON.stringify(text), () => assert.equal(findLink(text), link))
})

describe('sourceKey', () => {
  const samePage = [
    'http://example.com/soup',
    'https://WWW.Example.com/soup/',
    'https://example.com:443/soup#recipe',
    'https://example.com/s%6Fup?',
    `${SOUP}?m=1&_kx=a&ref=home&source=newsletter&to=cook%40example.com`,
    `${SOUP}#/`,
    `${SOUP}?utm_source=mail&fbclid=1&UTM_Medium=x`,
  ]
  for (const url of samePage) it(`${url} is the same page`, () => assert.equal(sourceKey(url), sourceKey(SOUP)))

  const otherPages = [
    `${SOUP}?id=7`,
    `${SOUP}?ref=12`,
    `${SOUP}?m=12`,
    `${SOUP}#/recipe/1`,
    `${SOUP}#!leek`,
    `${SOUP}/2`,
    'https://example.com/Soup',
    'https://example.com:8080/soup',
    `${SOUP}%`,
  ]
  for (const url of otherPages) it(`${url} is another`, () => assert.notEqual(sourceKey(url), sourceKey(SOUP)))

  it('ignores the order of parameters', () => assert.equal(sourceKey(`${SOUP}?a=1&b=2`), sourceKey(`${SOUP}?b=2&a=1`)))
})

describe('cleanLink', () => {
  const cases = [
    ['https://cook:secret@example.com/soup', SOUP],
    [`${SOUP}?adt_ei=cook@example.com&ck_subscriber_id=1#mail=cook@example.com`, SOUP],
    [`${SOUP}?b=2&who=Cook%40Example.com&a=1`, `${SOUP}?b=2&a=1`],
    [`${SOUP}#/recipe/1?utm_source=mail`, `${SOUP}#/recipe/1`],
    ['http://www.example.com:8080/@cook/Soup/', 'http://www.example.com:8080/@cook/Soup/'],
  ]
  for (const [url, clean] of cases) {
    it(url, () => assert.deepEqual([cleanLink(url), sourceKey(url)], [clean, sourceKey(clean)]))
  }
})

it('siteName is the host without www', () => {
  assert.deepEqual(['https://www.Example.com:8080/soup', 'soup', null].map(siteName), ['example.com', '', ''])
})
