/**
 * All that a week's list stores. Its rows are derived from this and the plan.
 *
 * additions    recipes added directly: `{recipeId, servings}`
 * manualItems  `{id, name, quantity, unit, addedAt, clearedAt, carriedFrom}`; cleared ones stay, for Undo
 * marks        ticks by row key: `{checked, quantity, changedAt, clearedAt}`, where quantity is the amount seen
 */
export const EMPTY_LIST = { additions: [], manualItems: [], marks: {} }

export function isCleared(mark) {
  return Boolean(mark?.checked && mark.clearedAt && mark.clearedAt >= mark.changedAt)
}
