import { v5 as namedUuid } from 'uuid'

import { foldName } from '../ingredients/names.js'

const ROW_NAMESPACE = '6f1d0c52-8f5b-4a53-9d0e-3b7a54c1e9a4'
const REMEMBERED_IDS = 20_000

// Hashing would otherwise be most of the cost of a list, which is built again on every tick.
const idsBySeed = new Map()

/** What the amounts on one row share. Stored marks are filed under it, so changing it needs a migration. */
export function rowKeyOf({ name, unit }) {
  return `${foldName(name)}|${unit ?? ''}`
}

export function rowIdOf(userId, weekStart, rowKey) {
  const seed = `${userId}|${weekStart}|${rowKey}`
  if (!idsBySeed.has(seed)) {
    if (idsBySeed.size >= REMEMBERED_IDS) idsBySeed.clear()
    idsBySeed.set(seed, namedUuid(seed, ROW_NAMESPACE))
  }
  return idsBySeed.get(seed)
}
