export const isPhoneBrowser = false

/** Only the web app has another app to hand over to. */
export function phoneAppLinkTo() {
  return null
}
