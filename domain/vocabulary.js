export const MEALS = ['breakfast', 'lunch', 'dinner']

// In the order of a walk through the shop.
export const CATEGORIES = ['produce', 'dairy', 'meat', 'bakery', 'pantry', 'frozen', 'other']

export const SOURCE_KINDS = ['manual', 'web', 'pin']

export const PLAN_VISIBILITIES = ['friends', 'private']
