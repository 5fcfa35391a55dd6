export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** Instants are ISO strings everywhere, in the database too, and so compare as text. */
export function instantAfter(instant, milliseconds) {
  return new Date(Date.parse(instant) + milliseconds).toISOString()
}
