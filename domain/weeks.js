import moment from 'moment'

const DATE_FORMAT = 'YYYY-MM-DD'

// A date is a plain calendar day. Counting in UTC keeps time zones and summer time out of it.
const dayOf = date => moment.utc(new Date(date))

/** The day on the device's own calendar at that instant. */
export function localDateOf(instant) {
  return moment(instant).format(DATE_FORMAT)
}

export function addDays(date, days) {
  return dayOf(date).add(days, 'days').format(DATE_FORMAT)
}

export function addWeeks(date, weeks) {
  return addDays(date, 7 * weeks)
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date) {
  return dayOf(date).isoWeekday()
}

export function weekStartOf(date) {
  return dayOf(date).startOf('isoWeek').format(DATE_FORMAT)
}

export function datesOfWeek(weekStart) {
  return Array.from({ length: 7 }, (_, day) => addDays(weekStart, day))
}

export function formatDate(date, format) {
  return dayOf(date).format(format)
}
