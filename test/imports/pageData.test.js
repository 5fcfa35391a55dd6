import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import {
  each,
  INGREDIENTS,
  jsonLd,
  list,
  read,
  recipeData,
  script,
  SHOWN_INGREDIENTS,
  SHOWN_STEPS,
  STEPS,
} from './pages.js'

const json = value => script(JSON.stringify(value))
const TEXT = JSON.stringify(recipeData())
const step = text => ({ '@type': 'HowToStep', text })

function readsAsPancakes(pages) {
  for (const [name, html] of Object.entries(pages)) {
    it(name, () => {
      const { title, lines, steps } = read(html)
      assert.deepEqual({ title, lines, steps }, { title: 'Pancakes', lines: INGREDIENTS, steps: STEPS })
    })
  }
}

describe('JSON-LD', () => {
  readsAsPancakes({
    'on its own': jsonLd(),
    'in a graph': json({ '@graph': [{ '@type': 'WebSite', name: 'Sample Kitchen' }, recipeData()] }),
    'deep in another item': json([{ '@type': 'WebPage', mainEntity: { about: recipeData() } }]),
    'with several types': jsonLd({ '@type': ['NewsArticle', 'http://schema.org/Recipe'] }),
    'with references': json([
      recipeData({ recipeInstructions: [{ '@id': '#1' }, { '@id': '#2' }] }),
      ...STEPS.map((text, at) => ({ '@id': `#${at + 1}`, ...step(text) })),
    ]),
    'with keys in another case': json({
      '@type': 'recipe',
      Name: 'Pancakes',
      RecipeIngredient: INGREDIENTS,
      RecipeInstructions: STEPS,
    }),
    'with a trailing comma': script(TEXT.replace(/}$/, ',}')),
    'with a raw line break in a text': script(TEXT.replace('Fry thin', 'Fry\nthin')),
    'with bare quotes in a text': script(TEXT.replace('{', '{"description":"The "best" ones",')),
    'with its quotes escaped': script(TEXT.replaceAll('"', '&quot;')),
    'with its type escaped': jsonLd().replace('ld+json', 'ld&#x2B;json'),
    'in a CDATA comment': script(`//<![CDATA[\n${TEXT};\n//]]>`),
    'after a block that is beyond repair': script('{{{"recipe": ]') + jsonLd(),
    'with all ingredients in one text': jsonLd({ recipeIngredient: INGREDIENTS.join('\r\n') }),
    'with ingredients as values': jsonLd({
      recipeIngredient: [{ value: 200, unitText: 'g', name: 'flour' }, ...INGREDIENTS.slice(1)],
    }),
    'with the list given twice': jsonLd({ recipeIngredient: [...INGREDIENTS, ...INGREDIENTS] }),
    'with empty lines': jsonLd({ recipeIngredient: ['', ...INGREDIENTS, ' ', null] }),
    'with steps as markup': jsonLd({ recipeInstructions: list(STEPS, 'ol') }),
    'with steps as escaped markup': jsonLd({ recipeInstructions: list(STEPS, 'ol').replaceAll('<', '&lt;') }),
    'with numbered steps in one text': jsonLd({ recipeInstructions: `1. ${STEPS[0]} 2. ${STEPS[1]}` }),
    'with step labels': jsonLd({ recipeInstructions: ['Step 1', STEPS[0], `Step 2: ${STEPS[1]}`] }),
    'with the steps given twice': jsonLd({ recipeInstructions: [...STEPS, ...STEPS] }),
    'with commas for steps': jsonLd({ recipeInstructions: [STEPS[0], ',', STEPS[1]] }),
    'with the servings as an ingredient': jsonLd({ recipeIngredient: ['for 2 to 3 people', ...INGREDIENTS] }),
    'with invisible marks': jsonLd({ recipeIngredient: INGREDIENTS.map(line => `\u200d${line}\u2063`) }),
    'beside a related recipe': jsonLd({ name: 'Lemon curd', recipeIngredient: ['4 lemons', '2 eggs'] }) + jsonLd(),
    'split over two blocks': jsonLd({ recipeInstructions: [] }) + jsonLd({ recipeIngredient: [] }),
  })

  it('keeps a section as one heading over its two steps', () => {
    const section = { '@type': 'HowToSection', name: 'Sauce', itemListElement: STEPS.map(step) }
    const { steps, stepSections } = read(jsonLd({ recipeInstructions: [section] }))
    assert.deepEqual({ steps, stepSections }, { steps: STEPS, stepSections: [{ title: 'Sauce', start: 0 }] })
  })

  it('takes a line that ends in a colon for a heading', () => {
    const { ingredients } = read(jsonLd({ recipeIngredient: ['2 eggs', 'To serve:', 'lemon'] }))
    assert.deepEqual(
      ingredients.map(({ name, section }) => [name, section]),
      [
        ['eggs', null],
        ['lemon', 'To serve'],
      ],
    )
  })

  it('drops a title that stands as the first step', () => {
    const { steps, stepSections } = read(jsonLd({ recipeInstructions: ['Pancakes', ...STEPS] }))
    assert.deepEqual({ steps, stepSections }, { steps: STEPS, stepSections: [] })
  })

  it('takes numbered titles between the steps for headings', () => {
    const { steps, stepSections } = read(jsonLd({ recipeInstructions: ['1 Mix', STEPS[0], '2 Fry', STEPS[1]] }))
    assert.deepEqual([steps, stepSections.map(section => section.title)], [STEPS, ['Mix', 'Fry']])
  })

  it('knows a group by its words or its capitals', () => {
    const recipeIngredient = ['For the batter', '2 eggs', 'SYRUP', '50 g sugar', 'MSG', 'salt']
    const sections = read(jsonLd({ recipeIngredient })).ingredients.map(ingredient => ingredient.section)
    assert.deepEqual(sections, ['For the batter', 'SYRUP', 'SYRUP', 'SYRUP'])
  })

  it("mends what a site's own software broke", () => {
    const { lines } = read(
      jsonLd({ recipeIngredient: ['1Â½ cups milk', 'salt u0026 pepper', '2 eggs (large', 'cold)'] }),
    )
    assert.deepEqual(lines, ['1½ cups milk', 'salt & pepper', '2 eggs (large, cold)'])
  })

  it('undoes entities, however often they were escaped', () => {
    assert.equal(read(jsonLd({ name: 'Mac &amp;amp; peas' })).title, 'Mac & peas')
  })

  it('keeps a less-than sign and numbers that only look like step numbers', () => {
    const steps = ['Cool to <b>< 40 °C</b>.', '1.5 hours later, bake.', '2-3 minutes will do.']
    assert.deepEqual(read(jsonLd({ recipeInstructions: steps })).steps, ['Cool to < 40 °C.', ...steps.slice(1)])
  })

  it("undoes a plugin's doubled brackets", () => {
    const { lines } = read(jsonLd({ recipeIngredient: ['2 eggs ((large))', '1 leek (, sliced)'] }))
    assert.deepEqual(lines, ['2 eggs (large)', '1 leek (sliced)'])
  })
})

describe('microdata', () => {
  const recipe = (attribute, scope, steps) => `<div ${scope}>
    <p ${attribute}="author" itemscope itemtype="https://schema.org/Person"><span ${attribute}="name">A cook</span></p>
    <meta ${attribute}="name" content="Pancakes">
    <p>${INGREDIENTS.map(line => `<span ${attribute}="recipeIngredient">${line}</span>`).join(', ')}</p>${steps}</div>`
  const SCOPE = 'itemscope itemtype="https://schema.org/Recipe"'
  readsAsPancakes({
    'with steps in one element': recipe('itemprop', SCOPE, `<div itemprop="recipeInstructions">${list(STEPS)}</div>`),
    'with steps as items': recipe(
      'itemprop',
      SCOPE,
      each(STEPS, text => `<p itemprop="recipeInstructions" itemscope>${text}</p>`),
    ),
    'as RDFa': recipe(
      'property',
      'typeof="schema:Recipe"',
      each(STEPS, text => `<p property="schema:recipeInstructions">${text}</p>`),
    ),
  })
})

describe('data checked against the page', () => {
  const withPage = fields => jsonLd(fields) + SHOWN_INGREDIENTS + SHOWN_STEPS
  readsAsPancakes({
    'a stub': withPage({ recipeIngredient: [], recipeInstructions: [] }),
    'no steps': withPage({ recipeInstructions: undefined }),
    'keywords for ingredients': withPage({ recipeIngredient: ['Eggs, Dairy'] }),
    'no amounts': withPage({ recipeIngredient: ['flour', 'eggs', 'milk', 'salt'] }),
    'no units': withPage({ recipeIngredient: ['200 flour', '2 eggs', '300 milk', 'salt'] }),
    'ingredients run together': withPage({ recipeIngredient: ['200 g flour 2 eggs', '300 ml milk salt'] }),
    'ingredients cut short': withPage({ recipeIngredient: ['2 eggs', 'salt'] }),
    'garbled letters': withPage({ recipeIngredient: ['200Â g flour', ...INGREDIENTS.slice(1)] }),
    'steps in one block': withPage({ recipeInstructions: STEPS.join(' ') }),
    'steps cut short': withPage({ recipeInstructions: [STEPS[1]] }),
    'an introduction for steps': withPage({ recipeInstructions: 'Nothing says Sunday morning quite like these.' }),
    'a page that shows less than the data': jsonLd() + `<h2>Ingredients</h2>${list(INGREDIENTS.slice(0, 2))}`,
  })

  it('divides one block of steps where the page does, though the page shows only a part as its method', () => {
    const steps = [...STEPS, 'Keep them warm under a cloth. Serve with lemon and some sugar.']
    const html = `${jsonLd({ recipeInstructions: steps.join('') }) + SHOWN_INGREDIENTS + SHOWN_STEPS}<h2>Last</h2><p>${steps[2]}</p>`
    assert.deepEqual(read(html).steps, steps)
  })

  it('takes the notes and second measures that only the page has', () => {
    const shown = ['200 g (1½ cups) flour', '2 eggs, lightly beaten', '300 ml milk', 'salt']
    assert.deepEqual(read(`${jsonLd()}<h2>Ingredients</h2>${list(shown)}`).lines, shown)
  })

  it('keeps the amounts that go with the stated servings', () => {
    const halved = ['100 g (¾ cup) flour', '1 eggs, lightly beaten', '150 ml milk', 'salt']
    assert.deepEqual(read(`${jsonLd()}<h2>Ingredients</h2>${list(halved)}`).lines, INGREDIENTS)
  })

  it('takes the groups that only the page has', () => {
    const groups = `<h3>Dry</h3>${list(INGREDIENTS.slice(0, 1))}<h3>Wet</h3>${list(INGREDIENTS.slice(1))}`
    const { ingredients } = read(`${jsonLd()}<h2>Ingredients</h2>${groups}`)
    assert.deepEqual(
      ingredients.map(ingredient => ingredient.section),
      ['Dry', 'Wet', 'Wet', 'Wet'],
    )
  })

  it('never takes an ingredient for a heading because the page sets it apart', () => {
    const recipeIngredient = ['200 g flour', 'salt', '2 eggs']
    const shown = '<h2>Ingredients</h2><p>200 g flour</p><div>salt</div><p>2 eggs</p>'
    assert.deepEqual(read(jsonLd({ recipeIngredient }) + shown).lines, recipeIngredient)
  })
})
