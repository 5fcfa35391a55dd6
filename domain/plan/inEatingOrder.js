import { compareText } from '../text.js'
import { MEALS } from '../vocabulary.js'

/** Compares plan entries, the same way on every device. */
export function inEatingOrder(a, b) {
  return (
    compareText(a.date, b.date) ||
    MEALS.indexOf(a.meal) - MEALS.indexOf(b.meal) ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
  )
}
