// A recipe stores its headings beside its ingredients and steps. These give either as `{heading, items}` groups, where
// `heading` is null for items that stand under none.

export function ingredientGroupsOf({ ingredients }) {
  const groups = []
  for (const ingredient of ingredients) {
    const heading = ingredient.section ?? null
    if (groups.at(-1)?.heading !== heading) groups.push({ heading, items: [] })
    groups.at(-1).items.push(ingredient)
  }
  return groups
}

/** `start` is the place of the group's first step among all the steps. */
export function stepGroupsOf({ steps, stepSections }) {
  const sections = [{ title: null, start: 0 }, ...stepSections].sort((a, b) => a.start - b.start)
  return sections
    .map(({ title, start }, index) => ({
      heading: title,
      start,
      items: steps.slice(start, sections[index + 1]?.start),
    }))
    .filter(({ heading, items }) => heading !== null || items.length > 0)
}
