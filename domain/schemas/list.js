import * as z from 'zod'

import { LIMITS } from '../limits.js'
import { optionalText, quantity, requiredText } from './fields.js'

export const manualItemInput = z.object({
  name: requiredText('an item', LIMITS.itemName),
  quantity: quantity.nullish(),
  unit: optionalText('the unit', LIMITS.unit),
})
