import { isCleared } from './listState.js'
import { totalOf } from './needs.js'

// Amounts are shown to two decimals, so a smaller difference is not worth a trip.
const UNNOTICEABLE = 0.005

const UNTICKED = { checked: false, moreToBuy: null, cleared: false }

/**
 * Reads a row's tick against what the row needs now. `manualItems` holds the row's cleared ones too, since the amount
 * that was ticked included them and `quantity` no longer does.
 */
export function tickStateOf(mark, quantity, manualItems) {
  if (!mark?.checked) return UNTICKED

  const clearedSinceTick = manualItems.filter(item => item.clearedAt && item.clearedAt >= mark.changedAt)
  const bought = Math.max(0, (mark.quantity ?? 0) - (totalOf(clearedSinceTick) ?? 0))
  const shortfall = (quantity ?? 0) - bought
  const moreToBuy = shortfall > UNNOTICEABLE ? Number(shortfall.toPrecision(12)) : null
  const openItems = manualItems.filter(item => !item.clearedAt)

  if (isCleared(mark)) {
    const isBack = moreToBuy !== null || openItems.length > 0
    return isBack
      ? { ...UNTICKED, moreToBuy: bought > UNNOTICEABLE ? moreToBuy : null }
      : { checked: true, moreToBuy: null, cleared: true }
  }

  const isAskedForAgain = openItems.some(item => item.quantity === null && item.addedAt > mark.changedAt)
  return isAskedForAgain ? UNTICKED : { checked: true, moreToBuy, cleared: false }
}

/** Only such a row may be hidden or cleared. */
export function isBought(row) {
  return row.checked && row.moreToBuy === null
}
