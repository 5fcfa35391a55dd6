import { getStringAsync, setStringAsync } from 'expo-clipboard'

/** The clipboard's text. It is empty when there is none, and when the user or the browser will not hand it over. */
export function readClipboard() {
  return getStringAsync().catch(() => '')
}

export function copyText(text) {
  return setStringAsync(text)
}
