import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'

import { addRecipe } from './actions.js'

const WRITERS = 4
const LINES = Array.from({ length: 30 }, (_, line) => `${line + 1} g spice`)

/**
 * Saves recipes on several connections, calls `interrupt()` once `count` are acknowledged, and goes on until each
 * connection meets a failure. Resolves to the ids of all that were acknowledged.
 */
export async function writeUntilInterrupted(user, count, interrupt) {
  const ids = []
  let interruption

  async function keepWriting() {
    for (;;) {
      ids.push((await addRecipe(user, 'Curry', LINES, { id: randomUUID() })).id)
      if (ids.length === count) interruption = interrupt()
    }
  }

  const [{ reason }] = await Promise.allSettled(Array.from({ length: WRITERS }, keepWriting))
  if (ids.length < count) throw reason
  await interruption
  return ids
}

/** Every acknowledged recipe is there, and each that is there at all is whole, both in the list and to a device. */
export async function assertNothingLost(user, acknowledgedIds) {
  const synced = []
  for (let page = { cursor: '', hasMore: true }; page.hasMore; synced.push(...page.recipes)) {
    page = await user.get(`/sync?cursor=${page.cursor}`)
  }
  const { recipes: stored } = await user.get('/account/export')
  const syncedIds = new Set(synced.map(recipe => recipe.id))

  assert.deepEqual(
    acknowledgedIds.filter(id => !syncedIds.has(id)),
    [],
  )
  assert.equal(stored.length, synced.length)
  for (const { ingredients, steps } of synced) {
    assert.deepEqual([ingredients.map(line => line.rawText), steps], [LINES, ['Cook it.']])
  }
}
