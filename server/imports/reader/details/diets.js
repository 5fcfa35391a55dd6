import { foldText } from '../../../../domain/text.js'

// Each tag with its spellings: schema.org's RestrictedDiet names, and the keywords that sites file recipes under.
const SPELLINGS = {
  vegan: 'vegan veganistisch vegano vegana',
  vegetarian: 'vegetarian vegetarisch vegetarien vegetariano vegetariana vegetarisk',
  'gluten-free': 'glutenfree glutenfrei glutenvrij sansgluten singluten semgluten senzaglutine glutenfri',
  'dairy-free': 'dairyfree',
  'low-lactose': 'lowlactose',
  'low-calorie': 'lowcalorie',
  'low-carb': 'lowcarb',
  'low-fat': 'lowfat',
  'low-salt': 'lowsalt lowsodium',
  diabetic: 'diabetic',
  halal: 'halal',
  hindu: 'hindu',
  kosher: 'kosher',
}

const TAGS = new Map(Object.entries(SPELLINGS).flatMap(([tag, words]) => words.split(' ').map(word => [word, tag])))

/** The diets that the page claims for its recipe. None is ever worked out from the ingredients. */
export function findDietTags(stated) {
  const names = [...stated.diets.flatMap(diets => diets.split(',')), ...stated.keywords]
  const tags = names.map(name => TAGS.get(foldText(name).replace(/^.*schema\.org\/|diet$|[ -]/g, '')))
  return [...new Set(tags.filter(Boolean))]
}
