import { File } from 'expo-file-system'
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker'

// The server cannot read HEIC, so iOS is asked for the compatible form, which is JPEG.
const AS_JPEG = { mediaTypes: ['images'], quality: 0.7, preferredAssetRepresentationMode: 'compatible' }

/** Resolves to `{bytes}`, to `{isDenied: true}`, or to `{}` if the user chose nothing. */
export async function pickPhoto() {
  const { granted } = await requestMediaLibraryPermissionsAsync()
  if (!granted) return { isDenied: true }

  const { assets } = await launchImageLibraryAsync(AS_JPEG)
  return assets ? { bytes: await new File(assets[0].uri).arrayBuffer() } : {}
}
