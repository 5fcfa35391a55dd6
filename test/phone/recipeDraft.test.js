import { readIngredientRows, withQuantity } from '../../app/store/draft/ingredientRows'
import { readShared } from '../../app/store/draft/readShared'
import { draftOf, inputOf, withRecipeText } from '../../app/store/draft/recipeDraft'

const typed = boxes => inputOf({ ...draftOf(), ...boxes })
const linesOf = ({ ingredients }) => ingredients.map(({ section, rawText }) => [section, rawText])

test('a pasted list loses its title and bullets, and keeps its groups', () => {
  const newIngredients = 'INGREDIENTS\r\n• 2 eggs\r\n\r\nIngredients for the icing\r\n• 100 g sugar\r\n'

  expect(linesOf(typed({ newIngredients }))).toEqual([
    [undefined, '2 eggs'],
    ['Ingredients for the icing', '100 g sugar'],
  ])
})

test('a list pasted from a table has each amount joined to its food', () => {
  const { ingredients } = typed({ newIngredients: '200 g\nflour\n2\neggs\n1 tsp\nsalt' })

  expect(ingredients.map(line => line.rawText)).toEqual(['200 g flour', '2 eggs', '1 tsp salt'])
})

test('a heading with nothing under it is kept as a line', () => {
  expect(linesOf(typed({ newIngredients: '2 eggs\nFor serving:' }))).toEqual([
    [undefined, '2 eggs'],
    [undefined, 'For serving'],
  ])
  expect(typed({ newSteps: 'Sauce:\n1. Melt the butter.\nTo finish:' })).toMatchObject({
    steps: ['Melt the butter.', 'To finish'],
    stepSections: [{ title: 'Sauce', start: 0 }],
  })
})

test.each([
  ['1,5', 1.5, null],
  [' 1 1/2 ', 1.5, null],
  ['½', 0.5, null],
  ['2 - 3', 2, 3],
  ['', null, null],
  ['3-2', NaN, null],
  ['some', NaN, null],
])('the quantity "%s" is %d to %d', (text, quantity, quantityMax) => {
  expect(withQuantity(readIngredientRows('1 cup rice')[0], text).parts).toMatchObject({ quantity, quantityMax })
})

test.each([
  ['1.5 kg lamb', '1.5'],
  ['1.5 cups rice', '1½'],
  ['1,200 g flour', '1200'],
  ['2-3 leeks', '2–3'],
  ['salt', ''],
])('the quantity box of "%s" reads "%s"', (line, text) => {
  expect(readIngredientRows(line)[0].quantityText).toBe(text)
})

test('headings come back from the form as they went in, also where a group ends without a new one', () => {
  const ingredients = [null, 'Sauce', 'Sauce', null].map(section => ({ rawText: 'salt', name: 'salt', section }))
  const steps = { steps: ['Boil.', 'Stir.', 'Serve.'], stepSections: [{ title: 'Sauce', start: 1 }] }

  const input = inputOf(draftOf({ ingredients, ...steps }))

  expect(input.ingredients.map(line => line.section || null)).toEqual([null, 'Sauce', 'Sauce', null])
  expect(input).toMatchObject(steps)
})

test("a recipe's text adds to what was typed, and marks servings that nobody stated as a guess", () => {
  const text = 'Dal\n\n200 g lentils\n1 onion\n\nBoil them until they are soft.'

  expect(withRecipeText(draftOf(), text)).toMatchObject({ title: 'Dal', baseServings: '4', areServingsGuessed: true })
  expect(withRecipeText(draftOf({ title: 'My dal', baseServings: 2 }), text)).toMatchObject({
    title: 'My dal',
    baseServings: '2',
    areServingsGuessed: false,
  })
})

test.each([
  [{ url: 'example.com/soup' }, 'https://example.com/soup', false],
  [{ url: '', text: 'Try this (https://example.com/soup).' }, 'https://example.com/soup', false],
  [{ text: 'Dal\n200 g lentils\n1 tbsp.oil' }, null, true],
  [{ text: 'Dal\n200 g lentils\n1 onion\nhttps://example.com/dal' }, 'https://example.com/dal', true],
  [{ text: 'See you at eight' }, null, false],
])('what is shared as %j has the link %s', (shared, link, hasRecipe) => {
  expect(readShared(shared)).toEqual({ link, recipeText: hasRecipe ? expect.stringContaining('lentils') : null })
})
