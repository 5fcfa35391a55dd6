import { originOf, totalOf } from './needs.js'

// Amounts are shown to two decimals, so a smaller difference is not worth a trip.
const UNNOTICEABLE = 0.005

const UNTICKED = { checked: false, moreToBuy: null, cleared: false }

const amountOf = needs => totalOf(needs) ?? 0

/**
 * Reads a row's tick against its needs. Those include its cleared manual items, since the amount that was ticked
 * counted them and the amount needed no longer does.
 */
export function tickStateOf(mark, needs) {
  if (!mark?.checked) return UNTICKED

  const wasSeen = need => mark.sourceIds.includes(originOf(need))
  const open = needs.filter(need => !need.clearedAt)
  const unseen = open.filter(need => !wasSeen(need))
  const typedSince = unseen.filter(need => !need.recipeId)
  const needed = amountOf(open)
  const bought = Math.max(0, (mark.quantity ?? 0) - amountOf(needs.filter(need => need.clearedAt && wasSeen(need))))
  // What was bought for one meal serves another, but an item typed after the tick is wanted besides.
  const shortfall = Math.max(needed - bought, amountOf(typedSince))
  const moreToBuy = shortfall > UNNOTICEABLE ? Number(shortfall.toPrecision(12)) : null

  const isBack = mark.clearedAt
    ? moreToBuy !== null || unseen.some(need => need.quantity === null)
    : typedSince.length === open.length || typedSince.some(item => item.quantity === null)
  if (isBack) return { ...UNTICKED, moreToBuy: needed - shortfall > UNNOTICEABLE ? moreToBuy : null }
  return { checked: true, moreToBuy, cleared: mark.clearedAt !== null }
}

/** Only such a row may be hidden or cleared. */
export function isBought(row) {
  return row.checked && row.moreToBuy === null
}

/** What a tick on this row records as having been seen. */
export function seenOn({ quantity, sourceRecipeIds, manualItemIds }) {
  return { quantity, sourceIds: [...sourceRecipeIds, ...manualItemIds] }
}
