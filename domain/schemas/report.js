import * as z from 'zod'

import { LIMITS } from '../limits.js'
import { requiredText } from './fields.js'

export const reportInput = z.object({ reason: requiredText('a reason', LIMITS.reportReason) })
