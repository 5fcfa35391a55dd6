/** The link that opens a path in the phone app, or null where the browser is not a phone's. */
export function phoneAppLinkTo(path) {
  return /Android|iPhone|iPad/.test(navigator.userAgent) ? `tablemates://${path}` : null
}
