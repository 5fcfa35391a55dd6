import { toIngredient } from '../../domain/ingredients/ingredient.js'
import { invalidField } from '../http/errors.js'

const MAIN_FIELDS = ['quantity', 'unit', 'name']
const FIELDS = [...MAIN_FIELDS, 'quantityMax', 'note']

const agree = (one, other, fields = FIELDS) => fields.every(field => one[field] === other[field])

const fromFields = given => toIngredient({ ...given, rawText: null })

/**
 * Whole ingredients from those that a client gave. One may come as both a line and fields, of which the client edited
 * only one: the recipe's `stored` ingredients tell which, and the other then follows it.
 */
export function readGivenIngredients(ingredients, stored = []) {
  return (ingredients ?? []).map((given, index) => {
    if (!given.rawText?.trim() || !given.name) return toIngredient(given)

    const withThatLine = stored.filter(({ rawText }) => rawText === given.rawText)
    if (withThatLine.length > 0) return withLineAsStored(given, withThatLine)

    const read = toIngredient(given)
    if ([read, ...stored].some(known => agree(known, fromFields(given), MAIN_FIELDS))) return read
    throw invalidField(
      `ingredients.${index}.rawText`,
      `“${given.rawText}” disagrees with its quantity, unit or name. Send only the line, or only the fields.`,
    )
  })
}

function withLineAsStored(given, stored) {
  const isAsIn = known => agree(known, fromFields({ ...known, ...given }))
  const known = [...stored, toIngredient({ rawText: given.rawText })].find(isAsIn)
  if (known)
    return { ...known, id: undefined, section: given.section ?? null, category: given.category ?? known.category }

  const [before] = stored
  const isOldAisle = given.name !== before.name && given.category === before.category
  return fromFields({ ...before, section: null, ...given, category: isOldAisle ? null : given.category })
}
