import * as z from 'zod'

import { LIMITS } from '../limits.js'
import { optionalText, quantity, requiredText } from './fields.js'

export const LIST_IS_FULL = `A week's list can hold ${LIMITS.manualItemsPerWeek} added items at most`

export const manualItemInput = z.object({
  name: requiredText('an item', LIMITS.itemName),
  quantity: quantity.nullish(),
  unit: optionalText('the unit', LIMITS.unit),
})
