const SPELLINGS = {
  g: 'gram grams gr',
  kg: 'kilo kilogram kilograms',
  ml: 'millilitre millilitres milliliter milliliters',
  l: 'litre litres liter liters',
  tsp: 'teaspoon teaspoons',
  tbsp: 'tablespoon tablespoons',
  cup: 'cups',
  oz: 'ounce ounces',
  lb: 'lbs pound pounds',
  clove: 'cloves',
  can: 'cans tin tins',
}
const UNITS = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, others]) => [unit, ...others.split(' ')].map(word => [word, unit])),
)

export const foldUnit = text => UNITS.get((text ?? '').trim().toLowerCase()) ?? null
