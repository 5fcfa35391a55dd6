import { ingredientGroupsOf, stepGroupsOf } from '../../domain/recipeGroups.js'

/** A recipe as other recipe apps read it. What it does not state is left out. */
export function toSchemaOrg(recipe, publicUrl) {
  const { imageUrl, author, totalMinutes, yieldText, dietTags } = recipe

  return {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    identifier: recipe.id,
    name: recipe.title,
    url: recipe.sourceUrl ?? undefined,
    image: imageUrl ? publicUrl + imageUrl : undefined,
    author: author ? { '@type': 'Person', name: author } : undefined,
    recipeYield: [String(recipe.baseServings), ...(yieldText ? [yieldText] : [])],
    totalTime: totalMinutes === null ? undefined : `PT${totalMinutes}M`,
    keywords: dietTags.join(', ') || undefined,
    recipeIngredient: ingredientLinesOf(recipe),
    recipeInstructions: instructionsOf(recipe),
    dateCreated: recipe.createdAt,
    dateModified: recipe.updatedAt,
  }
}

// schema.org has no ingredient headings. By custom, one is a line that ends in a colon.
function ingredientLinesOf(recipe) {
  return ingredientGroupsOf(recipe).flatMap(({ heading, items }) => [
    ...(heading ? [`${heading}:`] : []),
    ...items.map(ingredient => ingredient.rawText),
  ])
}

function instructionsOf(recipe) {
  return stepGroupsOf(recipe).flatMap(({ heading, items }) => {
    const steps = items.map(text => ({ '@type': 'HowToStep', text }))
    return heading ? [{ '@type': 'HowToSection', name: heading, itemListElement: steps }] : steps
  })
}
