import { toIngredient } from '../../domain/ingredients/ingredient.js'

const FIELDS = ['quantity', 'quantityMax', 'unit', 'name', 'note']

const fromFields = given => toIngredient({ ...given, rawText: null })

/** A test for ingredients with the fields that were given. One that the client left out makes no difference. */
function hasFieldsOf(given) {
  const sent = fromFields(given)
  return known => FIELDS.every(field => given[field] === undefined || sent[field] === known[field])
}

/**
 * Whole ingredients from those that a client gave. One may come as both a line and fields. If the recipe's `stored`
 * ingredients show that only one of the two was edited, the other follows it. Otherwise both are kept as given.
 */
export function readGivenIngredients(ingredients, stored = []) {
  return (ingredients ?? []).map(given => {
    const { rawText, name, section } = given
    if (!rawText?.trim() || !name) return toIngredient(given)

    const withThatLine = stored.filter(known => known.rawText === rawText)
    if (withThatLine.length > 0) return withLineAsStored(given, withThatLine)

    const isLineEdited = rawText !== fromFields(given).rawText && stored.some(hasFieldsOf(given))
    return toIngredient(isLineEdited ? { rawText, section } : given)
  })
}

function withLineAsStored(given, stored) {
  const known = [...stored, toIngredient({ rawText: given.rawText })].find(hasFieldsOf(given))
  if (known) {
    return { ...known, id: undefined, section: given.section ?? null, category: given.category ?? known.category }
  }

  const [before] = stored
  const isOldAisle = given.name !== before.name && given.category === before.category
  return fromFields({ ...before, section: null, ...given, category: isOldAisle ? null : given.category })
}
