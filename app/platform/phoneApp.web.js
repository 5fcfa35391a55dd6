export const isPhoneBrowser = /Android|iPhone|iPad/.test(navigator.userAgent)

/** The link that opens a path in the phone app, or null where the browser is not a phone's. */
export function phoneAppLinkTo(path) {
  return isPhoneBrowser ? `tablemates://${path}` : null
}
