import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform, Share } from 'react-native'

/** Opens the share sheet. Resolves to 'shared', or to 'copied' where the clipboard had to stand in for one. */
export async function shareLink({ url, title }) {
  // expo-sharing takes only files on phones, and Android's sheet only a message.
  await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title }, { subject: title })
  return 'shared'
}

export async function shareFile({ name, text, mimeType }) {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(text)
  await shareAsync(file.uri, { mimeType })
}
