import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { describe, it } from 'node:test'
import { readPage } from '../../server/imports/reader/readPage.js'
import { each, INGREDIENTS, list, PAGE_URL, read, SHOWN_INGREDIENTS, SHOWN_STEPS, STEPS } from './pages.js'

const CELLS = [
  ['200 g', 'flour'],
  ['2', 'eggs'],
  ['300 ml', 'milk'],
  ['', 'salt'],
]
const cells = toHtml => each(CELLS, ([amount, food]) => toHtml(amount, food))
const paragraphs = texts => each(texts, text => `<p>${text}</p>`)
const HEADING = '<h2>Ingredients</h2>'

describe('ingredients on a page without data', () => {
  const layouts = {
    'a list under a heading': SHOWN_INGREDIENTS,
    'a list with no heading': list(INGREDIENTS),
    'a list that only a class names': `<div class="recipe-ingredients">${list(INGREDIENTS)}</div>`,
    paragraphs: HEADING + paragraphs(INGREDIENTS),
    'one paragraph with line breaks': `<p><b>Ingredients:</b><br>${INGREDIENTS.join('<br>')}</p>`,
    'preformatted text': `${HEADING}<pre>${INGREDIENTS.join('\n')}</pre>`,
    'typed bullets': HEADING + paragraphs(INGREDIENTS.map(line => `• ${line}`)),
    'a table': `${HEADING}<table>${cells((amount, food) => `<tr><td>${amount}</td><td>${food}</td></tr>`)}</table>`,
    'a table with column titles': `${HEADING}<table><tr><th>Amount</th><th>Food</th></tr>${cells((amount, food) => `<tr><td>${amount}</td><td>${food}</td></tr>`)}</table>`,
    'a definition list': `${HEADING}<dl>${cells((amount, food) => `<dt>${amount}</dt><dd>${food}</dd>`)}</dl>`,
    'rows of boxes': HEADING + cells((amount, food) => `<div class="row"><div>${amount}</div><div>${food}</div></div>`),
    'a flat grid': `${HEADING}<div>${cells((amount, food) => `<span>${amount}</span><p class="food">${food}</p>`)}</div>`,
    'spans without spaces':
      HEADING + list(CELLS.map(([amount, food]) => `<span class="a">${amount}</span><span class="b">${food}</span>`)),
    'stacked labels': `${HEADING}<div>${each(INGREDIENTS, line => `<label><input type="checkbox">${line}</label>`)}</div>`,
    'tick boxes for screen readers':
      HEADING + list(INGREDIENTS.map(line => `<span class="sr-only">Tick</span>▢ ${line}`)),
    'lines that are buttons': HEADING + list(INGREDIENTS.map(line => `<button>${line}</button>`)),
    'controls and adverts': `${HEADING}<p>Serves 4</p><button>Add to list</button><p>1x 2x 3x</p>${list(INGREDIENTS.slice(0, 2))}<div class="ad-slot">Buy 2 pans</div>${list(INGREDIENTS.slice(2))}`,
    'a second copy for small screens': SHOWN_INGREDIENTS + SHOWN_INGREDIENTS,
    'hidden cups': `${SHOWN_INGREDIENTS}<div hidden>${list(['1½ cups flour', '2 eggs', '1¼ cups milk'])}</div>`,
    'equipment after them': `${SHOWN_INGREDIENTS}<h3>Equipment</h3>${list(['1 pan', '1 whisk'])}`,
    'servings among them': HEADING + list(['Serves 4 servings', ...INGREDIENTS]),
    'nutrients after them': SHOWN_INGREDIENTS + list(['Calories 230', 'Fat 8 g', 'Protein 9 g']),
    'remarks on them earlier in the post': `${HEADING}${list(['Flour: any plain white flour will do here.', 'Milk: whole milk browns best of all.'])}<h2>The recipe</h2>${SHOWN_INGREDIENTS}`,
  }
  for (const [name, html] of Object.entries(layouts)) {
    it(name, () => {
      const { lines, steps, ingredients } = read(html + SHOWN_STEPS)
      assert.deepEqual({ lines, steps }, { lines: INGREDIENTS, steps: STEPS })
      assert.ok(ingredients.every(ingredient => ingredient.section === null))
    })
  }

  it('amounts after the names', () => {
    const rows = cells((amount, food) => `<div class="row"><p>${food}</p><p>${amount}</p></div>`)
    assert.deepEqual(read(HEADING + rows + SHOWN_STEPS).lines, ['flour 200 g', 'eggs 2', 'milk 300 ml', 'salt'])
  })

  it('a fraction set in small figures', () => {
    const html = HEADING + list(['1<sup>1</sup>/<sub>2</sub> cups flour', ...INGREDIENTS.slice(1)])
    assert.equal(read(html + SHOWN_STEPS).ingredients[0].quantity, 1.5)
  })

  const groupLabels = { headings: '<h3>$</h3>', 'bold lines': '<p><b>$</b></p>', colons: '<p>$:</p>' }
  for (const [name, label] of Object.entries(groupLabels)) {
    it(`groups under ${name}`, () => {
      const groups = label.replace('$', 'Batter') + list(INGREDIENTS) + label.replace('$', 'To serve') + list(['lemon'])
      const sections = read(HEADING + groups + SHOWN_STEPS).ingredients.map(ingredient => ingredient.section)
      assert.deepEqual(sections, ['Batter', 'Batter', 'Batter', 'Batter', 'To serve'])
    })
  }
})

describe('steps on a page without data', () => {
  const METHOD = '<h2>Directions</h2>'
  const layouts = {
    paragraphs: METHOD + paragraphs(STEPS),
    'paragraphs with no heading': paragraphs(STEPS),
    'an ordered list with no heading': `<h2>Here goes</h2>${list(STEPS, 'ol')}`,
    'typed numbers': METHOD + paragraphs([`1. ${STEPS[0]}`, `2. ${STEPS[1]}`, 'Thank you all for reading this far.']),
    'numbers in their own boxes': METHOD + each(STEPS, (step, at) => `<div><div>${at + 1}</div><p>${step}</p></div>`),
    'numbers in their own spans': METHOD + list(STEPS.map((step, at) => `<span>${at + 1}</span>${step}`)),
    'step labels': METHOD + each(STEPS, (step, at) => `<h3>Step ${at + 1}</h3><p>${step}</p>`),
    captions:
      METHOD + list(STEPS.map(step => `${step}<figure><figcaption>The pan, seen from above</figcaption></figure>`)),
    'reminders of ingredients':
      METHOD + list(STEPS.map(step => `<p>${step}</p><p class="step-ingredients">flour, eggs</p>`)),
    'a tip within a step':
      METHOD + list([`<p>${STEPS[0]}</p><h4>Tip</h4><p>A fork will do as well.</p>`, STEPS[1]], 'ol'),
    'notes after them': `${SHOWN_STEPS}<h3>Notes</h3>${list(['The batter keeps for a day in the fridge.'])}`,
    'a tip after them': METHOD + paragraphs([...STEPS, 'Tip: the batter keeps for a day in the fridge.']),
    'comments after them': `${METHOD}${paragraphs(STEPS)}<div id="comments"><p>I fry mine in butter and add more eggs.</p></div>`,
    'a footer after them': `<article>${METHOD}${paragraphs(STEPS)}</article><p>This site is made in a small kitchen by the sea.</p>`,
  }
  for (const [name, html] of Object.entries(layouts)) {
    it(name, () => {
      const { lines, steps, stepSections } = read(SHOWN_INGREDIENTS + html)
      assert.deepEqual({ lines, steps, stepSections }, { lines: INGREDIENTS, steps: STEPS, stepSections: [] })
    })
  }

  it('sections', () => {
    const html = `${METHOD}<h3>Batter</h3>${list([STEPS[0]], 'ol')}<h3>Frying</h3>${list([STEPS[1]], 'ol')}`
    assert.deepEqual(read(SHOWN_INGREDIENTS + html).stepSections, [
      { title: 'Batter', start: 0 },
      { title: 'Frying', start: 1 },
    ])
  })

  it('the telling beside the ingredients, not the one in the post', () => {
    const post = `<h2>How to make pancakes</h2>${paragraphs(['I like to whisk the flour, eggs, milk and salt on Sundays.', 'Then I fry them all, one by one.'])}`
    assert.deepEqual(read(post + SHOWN_INGREDIENTS + SHOWN_STEPS).steps, STEPS)
  })
})

describe('a second recipe after the method', () => {
  const SAUCE = `<h2>Lemon sauce</h2>${list(['2 lemons', '50 g sugar'])}<p>Simmer the juice of the lemons with the sugar.</p>`

  it('is taken in when the ingredients call for it', () => {
    const calling = [...INGREDIENTS, 'Lemon sauce (recipe follows)']
    const { lines, steps, stepSections } = read(HEADING + list(calling) + SHOWN_STEPS + SAUCE)
    assert.deepEqual(lines, [...calling, '2 lemons', '50 g sugar'])
    assert.deepEqual([steps.length, stepSections], [3, [{ title: 'Lemon sauce', start: 2 }]])
  })

  it('is not a row of tags that name an ingredient', () => {
    const tags = list(['Eggs', '20 minute meals', 'Brunch'].map(tag => `<a href="/tags">${tag}</a>`))
    const { lines } = read(
      `${SHOWN_INGREDIENTS + SHOWN_STEPS}<p>Tags</p>${tags}<p>Add the eggs you like best to your own list.</p>`,
    )
    assert.deepEqual(lines, INGREDIENTS)
  })

  it('is left out otherwise', () => {
    const { lines, steps } = read(SHOWN_INGREDIENTS + SHOWN_STEPS + SAUCE)
    assert.deepEqual({ lines, steps }, { lines: INGREDIENTS, steps: STEPS })
  })
})

it('refuses amounts whose units a script would fill in', () => {
  assert.throws(() => read(HEADING + list(['200 flour', '120 eggs', '300 milk', '0.5 salt']) + SHOWN_STEPS), {
    reason: 'no_recipe',
  })
})

describe('other languages', () => {
  const recipes = {
    German: [
      'Zutaten für 4 Personen',
      ['200 g Mehl', '2 Eier', '1 Prise Salz'],
      'Zubereitung',
      ['Mehl, Eier und Salz glatt verrühren.'],
    ],
    French: [
      'Ingrédients',
      ['200 g de farine', '2 œufs', 'sel'],
      'Préparation',
      ['Mélangez la farine, les œufs et le sel.'],
    ],
    Russian: [
      'Ингредиенты',
      ['Мука — 200 г', 'Яйца — 2 шт.', 'Соль — по вкусу'],
      'Приготовление',
      ['Мука, яйца и соль взбиваются венчиком.'],
    ],
    Japanese: [
      '材料（2人分）',
      ['小麦粉 200g', '卵 2個', '塩 少々'],
      '作り方',
      ['小麦粉と卵と塩を混ぜる。', 'フライパンで焼く。'],
    ],
  }
  for (const [language, [needs, lines, method, steps]] of Object.entries(recipes)) {
    it(language, () => {
      const recipe = read(`<h2>${needs}</h2>${paragraphs(lines)}<h2>${method}</h2>${list(steps, 'ol')}`)
      assert.deepEqual([recipe.lines, recipe.steps], [lines, steps])
    })
  }
})

describe('pages without a recipe', () => {
  const folder = new URL('../pages/recipe-free/', import.meta.url)
  for (const name of readdirSync(folder)) {
    it(name, () => {
      const html = readFileSync(new URL(name, folder), 'utf8')
      assert.throws(() => readPage(html, PAGE_URL), { reason: 'no_recipe', title: /\w/ })
    })
  }
})
