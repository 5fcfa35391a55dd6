/**
 * All that a week's list stores. Its rows are derived from this and the plan.
 *
 * additions    recipes added directly: `{recipeId, servings}`
 * manualItems  `{id, name, quantity, unit, addedAt, clearedAt, carriedFrom}`; cleared ones stay, for Undo
 * marks        ticks by row key: `{checked, quantity, sourceIds, changedAt, clearedAt}`, where `quantity` is the amount
 *              that the user saw, and `sourceIds` the recipes and manual items that it was for
 */
export const EMPTY_LIST = { additions: [], manualItems: [], marks: {} }
