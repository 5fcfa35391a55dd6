import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import fc from 'fast-check'
import { recipeInput } from '../../domain/schemas/recipe.js'
import { ImportFailure } from '../../server/imports/ImportFailure.js'
import { readPage } from '../../server/imports/reader/readPage.js'
import { INGREDIENTS, jsonLd, PAGE_URL, read, SHOWN_INGREDIENTS, SHOWN_STEPS } from './pages.js'

const LISTS = SHOWN_INGREDIENTS + SHOWN_STEPS
const meta = (name, content) => `<meta property="${name}" content="${content}">`

describe('details', () => {
  const cases = {
    'nothing is invented': [
      jsonLd(),
      { imageUrl: null, author: null, baseServings: null, yieldText: null, totalMinutes: null, dietTags: [] },
    ],
    'a yield in words': [jsonLd({ recipeYield: 'Serves 6' }), { baseServings: 6, yieldText: null }],
    'a yield given twice': [jsonLd({ recipeYield: ['6', '6 bowls'] }), { baseServings: 6, yieldText: '6 bowls' }],
    'a range of servings': [jsonLd({ recipeYield: '4-6' }), { baseServings: 4 }],
    'servings on the page': [`<p>Serves 6 | Easy</p>${LISTS}`, { baseServings: 6 }],
    'servings under a label': [`<dl><dt>Servings</dt><dd>3</dd></dl>${LISTS}`, { baseServings: 3 }],
    'servings in the heading': [
      LISTS.replace('Ingredients', 'Ingredients for 2 people'),
      { baseServings: 2, yieldText: null },
    ],
    'servings at the head of the list': [
      LISTS.replace('<li>', '<li>3 servings<li>'),
      { baseServings: 3, lines: INGREDIENTS },
    ],
    'a yield at the head of the list': [
      LISTS.replace('<li>', '<li>Makes 12 pieces<li>'),
      { yieldText: '12 pieces', lines: INGREDIENTS },
    ],
    'energy is no yield': [`<p>Per serving: 95 kcal</p>${LISTS}`, { baseServings: null }],
    'a total time': [jsonLd({ totalTime: 'PT1H10M', prepTime: 'PT5M' }), { totalMinutes: 70 }],
    'two times added': [jsonLd({ totalTime: 'PT0S', prepTime: 'PT5M', cookTime: 'PT20M' }), { totalMinutes: 25 }],
    'times on the page': [`<p>Prep time: 10 min, cook time: 1 hour</p>${LISTS}`, { totalMinutes: 70 }],
    'an author among several': [jsonLd({ author: [{ name: 'A cook' }, { name: 'Another' }] }), { author: 'A cook' }],
    'an address is no author': [jsonLd({ author: 'https://kitchen.example/me' }), { author: null }],
    'diets that the page claims': [
      jsonLd({ suitableForDiet: 'https://schema.org/GlutenFreeDiet', keywords: 'quick, Vegetarian, not vegan' }),
      { dietTags: ['gluten-free', 'vegetarian'] },
    ],
    'a relative picture': [
      jsonLd({ image: { url: '/p.jpg?a=1&amp;b=2' } }),
      { imageUrl: 'https://kitchen.example/p.jpg?a=1&b=2' },
    ],
    'the full picture, not its thumbnail': [
      jsonLd({ image: ['/p-225x225.jpg', '/p.jpg'] }),
      { imageUrl: 'https://kitchen.example/p.jpg' },
    ],
    'the picture for sharing': [
      jsonLd() + meta('og:image', '//cdn.example/p.jpg'),
      { imageUrl: 'https://cdn.example/p.jpg' },
    ],
    'the first photo': [
      `<img src="/logo.png"><img src="data:," data-src="/p.jpg">${LISTS}`,
      { imageUrl: 'https://kitchen.example/p.jpg' },
    ],
    'a picture that is not on the web': [jsonLd({ image: 'file:///p.jpg' }), { imageUrl: null }],
  }
  for (const [name, [html, expected]] of Object.entries(cases)) {
    it(name, () => {
      const recipe = read(html)
      assert.deepEqual(Object.fromEntries(Object.keys(expected).map(field => [field, recipe[field]])), expected)
    })
  }
})

describe('the title of a page without data', () => {
  const cases = {
    'the main heading': '<title>The best pancakes - Kitchen</title><h1>Pancakes</h1>',
    "not the site's heading": '<title>Pancakes | Kitchen</title><h1>Kitchen</h1><h2>Pancakes</h2>',
    "the tab's, without the site": `${meta('og:site_name', 'Kitchen')}<title>Kitchen | Pancakes</title>`,
  }
  for (const [name, html] of Object.entries(cases)) {
    it(name, () => assert.equal(readPage(html + LISTS, PAGE_URL).title, 'Pancakes'))
  }
})

describe("a title with its site's suffix", () => {
  const titles = {
    'Pancakes - Sample Kitchen': 'Pancakes',
    'Pancakes - the thin kind – kitchen.example': 'Pancakes - the thin kind',
    'Pancakes | Recipes': 'Pancakes',
    'Pancakes - the thin kind': 'Pancakes - the thin kind',
    'Crêpes | Thin pancakes': 'Crêpes | Thin pancakes',
  }
  for (const [name, title] of Object.entries(titles)) {
    it(name, () => assert.equal(read(jsonLd({ name }), meta('og:site_name', 'Sample Kitchen')).title, title))
  }
})

describe('limits', () => {
  it('shortens a long title at a word', () => {
    assert.equal(read(jsonLd({ name: 'Pancakes '.repeat(20) })).title, `${'Pancakes '.repeat(13).trim()}…`)
  })

  it('divides a step that is too long, and loses no words', () => {
    const text = 'Stir the batter. '.repeat(700).trim()
    const { steps } = read(jsonLd({ recipeInstructions: text }))
    assert.deepEqual([steps.length, steps.join(' ')], [2, text])
  })

  it('refuses more lines than a recipe holds, and does not drop some in silence', () => {
    const recipeIngredient = Array.from({ length: 201 }, (_, at) => `${at + 1} g flour`)
    assert.throws(() => read(jsonLd({ recipeIngredient })), { reason: 'too_large', message: /200/, title: 'Pancakes' })
  })
})

describe('odd input', () => {
  const FRAGMENTS =
    `<div> </div> <li> </li> <ul> <ol> </ol> <p> <br> <h1> <h2> </h2> <b> </b> <td> <tr> <pre> <sup> <label> </label> <svg> <button> </body> <!-- &amp; &#0; 1. ½ : \ud83d`.split(
      ' ',
    )
  const PHRASES = [
    '<div class="ingredients">',
    '<p class="steps">',
    '<i itemscope itemtype="Recipe">',
    '<i itemprop="recipeIngredient __proto__">',
    'Ingredients',
    'Method',
    'Notes',
    '200 g',
    ' flour',
    '2 eggs',
    '9999999 kg salt',
    'Step 1',
    'Serves 4',
    'Whisk the flour and the eggs well.',
    SHOWN_INGREDIENTS,
    SHOWN_STEPS,
  ]
  const FIELDS =
    'name image author url recipeYield totalTime keywords suitableForDiet recipeIngredient recipeInstructions'.split(
      ' ',
    )
  const KEYS = ['@id', '@type', 'name', 'text', 'url', 'value', 'itemListElement', 'toString']
  const soup = fc
    .array(fc.constantFrom(...FRAGMENTS, ...PHRASES), { maxLength: 60, size: 'max' })
    .map(parts => parts.join(''))
  const { value } = fc.letrec(tie => ({
    value: fc.oneof(
      { maxDepth: 3 },
      soup,
      fc.jsonValue({ maxDepth: 1 }),
      fc.array(tie('value'), { maxLength: 4 }),
      fc.dictionary(fc.constantFrom(...KEYS), tie('value'), { maxKeys: 3 }),
    ),
  }))
  const data = fc.dictionary(fc.constantFrom(...FIELDS), value).map(jsonLd)

  function givesValidRecipeOrFailure(html) {
    try {
      recipeInput.parse({ ...readPage(html, PAGE_URL), baseServings: 4 })
    } catch (error) {
      if (!(error instanceof ImportFailure)) throw error
    }
  }

  const pages = {
    markup: soup,
    data,
    'data and markup': fc.tuple(data, soup).map(parts => parts.join('')),
    text: fc.string({ unit: 'binary' }),
  }
  for (const [name, page] of Object.entries(pages)) {
    it(`any ${name} gives a recipe that can be saved, or a plain failure`, () => {
      fc.assert(fc.property(page, givesValidRecipeOrFailure), { seed: 4, numRuns: 500 })
    })
  }
})
