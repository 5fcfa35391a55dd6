import { formatAmount } from '../../../domain/ingredients/amounts'
import { locale } from '../../platform/locale'

/** How a row reads. A measure follows the name, "flour 200 g", and a count leads it, "3 leeks". */
export default function wordingOf({ name, quantity, unit, moreToBuy }) {
  const amount = formatAmount({ quantity, unit }, locale)
  const [before, after] = unit === null ? [amount && `${amount} `, ''] : ['', ` ${amount}`]

  return {
    before,
    after,
    line: before + name + after,
    shortfall: moreToBuy === null ? null : `${formatAmount({ quantity: moreToBuy, unit }, locale)} more to buy`,
  }
}
