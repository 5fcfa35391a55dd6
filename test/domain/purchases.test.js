import assert from 'node:assert/strict'
import { test } from 'node:test'

import { toIngredient } from '../../domain/ingredients/ingredient.js'
import { foldName, isTapWater } from '../../domain/ingredients/names.js'
import { purchasesOf } from '../../domain/ingredients/purchases.js'

const bought = rawText => purchasesOf(toIngredient({ rawText }))
const shown = ({ quantity, unit, size, name }) => [quantity, unit, size && `(${size})`, name].filter(Boolean).join(' ')

const PURCHASES = {
  '1 (400 g) can chickpeas': '1 can (400 g) chickpeas',
  '2 x 400g tins lentils': '2 can (400 g) lentils',
  '28-ounce can tomatoes': '1 can (28 oz) tomatoes',
  '1 duck (1.5 kg)': '1 (1.5 kg) duck',
  '4 leeks (600 g)': '4 leeks',
  '1 cup (200 g) rice': '1 cup rice',
  '1 tbsp fresh or 1 tsp dried thyme': '1 tbsp fresh thyme',
  '1 cup white or 2 cups brown rice': '1 cup white rice',
  '2 cups chicken, fish or vegetable stock': '2 cup chicken stock',
  '1 tbsp butter, lard or corn oil': '1 tbsp butter',
  '50 g bubbly, active starter': '50 g bubbly active starter',
  '2 tbsp purchased, or homemade pesto': '2 tbsp homemade pesto',
  '1 organic Asian or other pear': '1 organic Asian pear',
  '1 stick ((8 tbsp) butter)': '1 stick butter',
  'another 100 ml cream': '100 ml cream',
  'The thick end of 2 large parsnips': '2 parsnips',
  '1 tsp each cumin, mace and paprika': '1 tsp cumin; 1 tsp mace; 1 tsp paprika',
  '1 onion, 2 parsnips, 1 leek': '1 onion; 2 parsnips; 1 leek',
  'salt, pepper': 'salt; black pepper',
  'salt & freshly ground black pepper': 'salt; black pepper',
  '1 salt and pepper to taste': 'salt; black pepper',
  'butter, for the cake tin': 'butter',
  'half and half': 'half and half',
  '1 kg 200 g lamb': '1.2 kg lamb',
  '100/150 g di ricotta': '150 g ricotta',
  '2 (6 to 8-ounce cod fillets, skinned': '2 (6–8 oz) cod fillets',
  '1/2 + 1/4 cup oats': '0.5 cup oats; 0.25 cup oats',
  'a dozen eggs': '12 eggs',
  '6 finely minced cloves of garlic': '6 clove garlic',
  '1 cup warm milk': '1 cup milk',
  '1 cup whole milk': '1 cup whole milk',
  '1 thumb size piece of ginger': '1 piece ginger',
  '2 spsk sukker': '2 tbsp sukker',
  'A handful each of dill and mint': '1 handful dill; 1 handful mint',
  '1 pinch salt and pepper': '1 pinch salt; 1 pinch black pepper',
  'salt and 1 tsp pepper': 'salt; 1 tsp black pepper',
  'Pfeffer und Salz': 'Pfeffer; Salz',
  '300 g salt and pepper squid': '300 g salt and pepper squid',
  'cocoa and cinnamon, for dusting': 'cocoa; cinnamon',
  '1 tsp lime zest + 2 tbsp juice': '1 tsp lime zest; 2 tbsp lime juice',
  '3 eggs + 1 white': '3 eggs; 1 egg white',
  '1 tsp ground black pepper': '1 tsp black pepper',
  'extra butter, for the tin': 'butter',
  '2 Möhre / Möhren': '2 Möhren',
  '200 g spinach (frozen)': '200 g frozen spinach',
  '100 g butter, frozen': '100 g butter',
  '1 tsp ginger, grated': '1 tsp fresh ginger',
  'Make sure that the butter has cooled a little before it goes in with the eggs.': '',
  'Cream, as thick as you can find it, to pour over the pie while it is hot.': 'Cream',
  'Extra virgin olive oil for drizzling over the top of the soup just before you serve it.': 'Extra virgin olive oil',
  'Salt and freshly ground black pepper to taste, plus a little more for seasoning the pasta water.':
    'Salt; black pepper',
  '2 peaches plus 3 tbsp juice': '2 peaches; 3 tbsp peach juice',
  '4 tomatoes + 1 cup juice': '4 tomatoes; 1 cup tomato juice',
  '2 ribs celery': '2 stalk celery',
  '1 stick cinnamon': '1 cinnamon stick',
  '2 Knoblauchzehen': '2 clove Knoblauch',
  'tomato and basil sauce': 'tomato and basil sauce',
  '2 - 8 oz mascarpone': '2 (8 oz) mascarpone',
  '1 - 4 pound duck': '1 (4 lb) duck',
  '2 - 400 g chickpeas': '2 (400 g) chickpeas',
  '1 - 2 lb potatoes': '2 lb potatoes',
  '1 to 3 lb potatoes': '3 lb potatoes',
  '1-3 g yeast': '3 g yeast',
  '6 1/2-inch-thick slices brioche': '6 slice brioche',
  '1 1/2-inch piece ginger': '1 piece ginger',
  '2 teasoons honey': '2 tsp honey',
  '1 tablesppon oil': '1 tbsp oil',
  '2 teacakes': '2 teacakes',
  '2 Ibs parsnips': '2 lb parsnips',
  '25 dkg liszt': '25 dag liszt',
  '2 shots of rum': '2 shot rum',
  'juice of 3 limes and zest of 1': '3 limes',
  '2 (1-3 lb) lobsters': '2 (1–3 lb) lobsters',
  'to taste salt': 'salt',
  'as needed ghee': 'ghee',
  'For garnish, chopped dill': 'dill',
  'To serve - 200 g basmati rice': '200 g basmati rice',
  'for drizzling olive oil': 'for drizzling olive oil',
  'Sprinkles (to decorate)': 'Sprinkles',
  'Lime garnish': 'Lime',
  '2 tbsp water mixed with 1 tbsp cornflour': '2 tbsp water; 1 tbsp cornflour',
  '1 egg, lightly beaten with 2 tsp of milk': '1 egg; 2 tsp milk',
  '200 g beans, soaked in 2 changes of water': '200 g beans',
  '6 anchovies, plus 1 tbsp of their oil': '6 anchovies',
  'For serving, rice, nori, avocado, furikake': 'rice; nori; avocado; furikake',
  'cheese, cheddar, mature': 'cheese',
  'salsa, radishes, sliced, limes, etc.': 'salsa; radishes; limes',
  'parsley, flat-leaf, chopped': 'parsley',
  'noodles and steamed spinach': 'noodles; spinach',
  'salt/pepper': 'salt; black pepper',
  'Salz, Pfeffer und Zimt': 'Salz; Pfeffer; Zimt',
  '2 ss hakket, frisk dill': '2 tbsp frisk dill',
  'For the chicken': '',
  'To serve': '',
  'Für den Teig': '',
  '3 cups cooked rice': '3 cup cooked rice',
  '1 cup cooked and cooled barley': '1 cup cooked barley',
  '1 cup rice, cooked': '1 cup rice',
  '1 cup uncooked rice': '1 cup rice',
  '4 strips cooked bacon': '4 slice bacon',
  '1 tsp ground cinnamon': '1 tsp ground cinnamon',
  '2 tbsp good olive oil': '2 tbsp olive oil',
  '1 cup fresh basil leaves': '1 cup basil',
  '10 fresh basil leaves': '10 basil leaves',
  '200 g fresh baby spinach': '200 g baby spinach',
  '1 cup fresh orange juice': '1 cup fresh orange juice',
  '1 tbsp minced garlic cloves': '1 tbsp garlic',
  '2 jalapeño peppers': '2 jalapeños',
  '1 serrano chile': '1 serrano',
  '2 stalks green onions': '2 green onions',
  '1 handful fresh curry leaves': '1 handful curry leaves',
  '800g chopped tomatoes': '800 g canned tomatoes',
  '300 g chopped tomatoes': '300 g tomatoes',
  '2 tsp vanilla': '2 tsp vanilla extract',
  '4 fillets of sea bass': '4 sea bass fillets',
  '2 tbsp juice from fresh limes': '2 tbsp lime juice',
  'For the sauce:': '',
  '*Not counted above': '',
}

for (const [line, expected] of Object.entries(PURCHASES)) {
  test(`"${line}" buys "${expected}"`, () => assert.equal(bought(line).map(shown).join('; '), expected))
}

test('spellings of one food share a row', () => {
  const one = ['red chiles', 'yoghurt', 'soya sauce', 'bread crumbs', 'semi-sweet chips', 'egg yolks']
  const other = ['red chilli', 'yogurt', 'soy sauce', 'breadcrumbs', 'semisweet chips', 'yolk']
  assert.deepEqual(one.map(foldName), other.map(foldName))
})

test('the whole line decides the aisle', () => {
  const aisles = {
    '800 g peeled tomatoes (canned)': 'pantry',
    '400g chopped tomatoes': 'pantry',
    '1 tsp ginger': 'pantry',
    '1 tsp grated ginger': 'produce',
    '1 refrigerated pie crust': 'dairy',
    '3 æg': 'dairy',
    '2 tbsp juice from fresh limes': 'produce',
    '2 tbsp milk or water': 'dairy',
    '1 TL Thymian': 'pantry',
    '400 g nötfärs': 'meat',
    '1 tsk stødt ingefær': 'pantry',
    '2 ss frisk ingefær': 'produce',
    '500 g mąki': 'pantry',
    '2 db vöröshagyma': 'produce',
    '2 dl habtejszín': 'dairy',
    '1 tsp thyme': 'pantry',
    '1 tsp thyme, chopped': 'produce',
    '100 g butter, frozen': 'dairy',
    '4 tbsp frozen salted butter': 'dairy',
    'loo roll': 'other',
    'fish food': 'other',
    'tea lights': 'other',
    Küchenrolle: 'other',
    '2 gelbe Paprika': 'produce',
    '1 TL Paprika': 'pantry',
    '1 chipotle chili': 'pantry',
    '1 Sellerieknolle': 'produce',
    '200 g geitenkaas': 'dairy',
  }
  for (const [line, aisle] of Object.entries(aisles)) assert.equal(bought(line)[0].category, aisle, line)
})

test('Danish water is from the tap too', () => assert.ok(isTapWater(bought('5 dl vand')[0].name)))

test('ounces that the given quantity already counts are not added again', () => {
  const given = toIngredient({ rawText: '1 lb 8 oz beef', quantity: 1.5, unit: 'lb', name: 'beef' })
  assert.deepEqual(purchasesOf(given).map(shown), ['1.5 lb beef'])
})
