const WITHIN_MS = 400
const WITHIN_POINTS = 20

let lastTap = {}

/** Whether a press is the second half of a double tap. It must hear of every press. */
export function isSecondTap(event) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {}
  const isSecond =
    timestamp - lastTap.timestamp < WITHIN_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < WITHIN_POINTS
  // A screen reader's press has no place.
  lastTap = pageX && !isSecond ? { pageX, pageY, timestamp } : {}
  return isSecond
}
