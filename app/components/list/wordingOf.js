import { formatAmount } from '../../../domain/ingredients/amounts'
import { locale } from '../../platform/locale'

/** How a row reads. A measure follows the name, "flour 200 g", and a count leads it, "3 leeks". Pack sizes end it. */
export default function wordingOf({ name, quantity, unit, sizes, moreToBuy = null }) {
  const amount = formatAmount({ quantity, unit }, locale)
  const before = unit === null && amount ? `${amount} ` : ''
  const after = (unit === null ? '' : ` ${amount}`) + (sizes.length > 0 ? ` (${sizes.join(', ')})` : '')

  return {
    before,
    // A number stays on the line of its unit.
    after: after.replace(/(\d) /g, '$1\u00a0'),
    line: before + name + after,
    shortfall: moreToBuy === null ? null : `${formatAmount({ quantity: moreToBuy, unit }, locale)} more to buy`,
  }
}
