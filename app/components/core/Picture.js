import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import { useApp } from '../../context/AppContext'
import { tintFor } from '../../style/theme'

/**
 * A picture over a ground tinted by `seed`. The children show where there is no picture, or until it has loaded.
 * `isSmall` asks the server for its thumbnail.
 */
export default function Picture({ url, seed, isSmall, style, children }) {
  const { client } = useApp()
  const isOurs = url?.startsWith('/')
  const source = isOurs ? `${client.serverUrl}${url}${isSmall ? '?size=small' : ''}` : url

  return (
    <View aria-hidden style={[styles.ground, { backgroundColor: tintFor(seed) }, style]}>
      {children}
      {url ? (
        <Image source={source} recyclingKey={source} accessibilityLabel='' style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  ground: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})
