import { v5 as namedUuid } from 'uuid'

import { foldName } from '../ingredients/names.js'
import { remembered } from '../ingredients/remembered.js'

const ROW_NAMESPACE = '6f1d0c52-8f5b-4a53-9d0e-3b7a54c1e9a4'

// Hashing would otherwise be most of the cost of a list, which is built again on every tick.
const idOfSeed = remembered(seed => namedUuid(seed, ROW_NAMESPACE))

/** What the amounts on one row share. Stored marks are filed under it, so changing it needs a migration. */
export function rowKeyOf({ name, unit }) {
  return `${foldName(name)}|${unit ?? ''}`
}

export function rowIdOf(userId, weekStart, rowKey) {
  return idOfSeed(`${userId}|${weekStart}|${rowKey}`)
}
