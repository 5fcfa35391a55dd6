import pluralize from 'pluralize'

export const foldName = name => pluralize.singular(name.trim().toLowerCase().replace(/\s+/g, ' '))

export const nameForCount = (name, count) => pluralize(name, count > 1 ? 2 : 1)

export const isTapWater = name => foldName(name) === 'water'
