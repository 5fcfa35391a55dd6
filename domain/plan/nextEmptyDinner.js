import { addDays, localDateOf } from '../weeks.js'

const TOO_LATE_FOR_DINNER_HOUR = 20

/** The first day whose dinner is still ahead, by the device's clock. */
export function firstPlannableDate(now) {
  const today = localDateOf(now)
  return now.getHours() >= TOO_LATE_FOR_DINNER_HOUR ? addDays(today, 1) : today
}

export function dinnerDatesOf(entries) {
  return new Set(entries.filter(entry => entry.meal === 'dinner').map(entry => entry.date))
}

export function nextEmptyDinner(entries, from) {
  const taken = dinnerDatesOf(entries)
  let date = from
  while (taken.has(date)) date = addDays(date, 1)
  return date
}
