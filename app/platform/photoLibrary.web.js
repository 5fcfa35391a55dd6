import { launchImageLibraryAsync } from 'expo-image-picker'

// A browser needs no permission to let its user choose a file.
export async function pickPhoto() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] })
  return assets ? { bytes: await assets[0].file.arrayBuffer() } : {}
}
