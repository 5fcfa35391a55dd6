import { shareAsync } from 'expo-sharing'

import { copyText } from './clipboard'

export async function shareLink({ url, title }) {
  try {
    await shareAsync(url, { title })
    return 'shared'
  } catch (error) {
    // The user closed the sheet. Any other error means that this browser has none to show.
    if (error.name === 'AbortError') return 'shared'
    await copyText(url)
    return 'copied'
  }
}

export async function shareFile({ name, text, mimeType }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  URL.revokeObjectURL(href)
}
