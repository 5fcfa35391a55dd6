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
function ingredientLinesOf({ ingredients }) {
  return ingredients.flatMap(({ section, rawText }, index) =>
    section && section !== ingredients[index - 1]?.section ? [`${section}:`, rawText] : [rawText],
  )
}

function instructionsOf({ steps, stepSections }) {
  const between = (start, end) => steps.slice(start, end).map(text => ({ '@type': 'HowToStep', text }))

  return [
    ...between(0, stepSections[0]?.start),
    ...stepSections.map(({ title, start }, index) => ({
      '@type': 'HowToSection',
      name: title,
      itemListElement: between(start, stepSections[index + 1]?.start),
    })),
  ]
}
