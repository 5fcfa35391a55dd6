import * as z from 'zod'

import { LIMITS } from '../limits.js'
import { weekdayOf } from '../weeks.js'

export function requiredText(what, max) {
  const missing = `Enter ${what}`
  return z.string(missing).trim().min(1, missing).max(max, `Keep ${what} to ${max} characters or fewer`)
}

/** Blank text counts as none. */
export function optionalText(what, max) {
  return z
    .string(`Enter ${what} as text`)
    .trim()
    .max(max, `Keep ${what} to ${max} characters or fewer`)
    .nullable()
    .overwrite(text => text || null)
    .optional()
}

export function wholeNumber(message, { min, max }) {
  return z.number(message).int(message).min(min, message).max(max, message)
}

export const servings = wholeNumber(
  `Servings must be a whole number from ${LIMITS.servings.min} to ${LIMITS.servings.max}`,
  LIMITS.servings,
)

const NOT_AN_AMOUNT = 'Enter an amount such as 2, 1.5 or 1/2'

export const quantity = z
  .number(NOT_AN_AMOUNT)
  .min(0, NOT_AN_AMOUNT)
  .max(LIMITS.quantity, 'An amount can be a million at most')

export const date = z.iso
  .date({ error: 'Give the date as YYYY-MM-DD', abort: true })
  .refine(day => day >= '2000' && day < '2200', { error: 'Pick a date from the years 2000 to 2199', abort: true })

export const weekStart = date.refine(day => weekdayOf(day) === 1, 'A week starts on a Monday')

/** Zod's issues as one message per field, filed by path: `title`, `ingredients.2.name`. */
export function messagesByField(issues) {
  return Object.fromEntries(issues.map(issue => [issue.path.join('.'), issue.message]).reverse())
}
