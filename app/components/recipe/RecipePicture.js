import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Picture from '../core/Picture'
import Text from '../core/Text'

const LARGEST_THUMBNAIL = 120

/** A recipe's picture, or a plate bearing its initial. It is `size` high, and square unless `style` sets a width. */
export default function RecipePicture({ recipe: { title, imageUrl }, size, style }) {
  const plate = Math.min(size * 0.72, 150)
  const [initial] = title.toUpperCase().match(/[\p{L}\p{N}]/u) ?? ['·']

  return (
    <Picture
      url={imageUrl}
      seed={title}
      isSmall={size <= LARGEST_THUMBNAIL}
      style={[styles.picture, { width: size, height: size }, style]}
    >
      <View style={[styles.plate, { width: plate, height: plate, borderWidth: plate / 9 }]}>
        <Text
          variant='title'
          color='brick'
          allowFontScaling={false}
          style={{ fontSize: plate * 0.46, lineHeight: plate * 0.7 }}
        >
          {initial}
        </Text>
      </View>
    </Picture>
  )
}

const styles = StyleSheet.create({
  picture: { borderRadius: theme.space.sm },
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.page,
    borderColor: theme.colors.white,
    borderRadius: theme.radius.round,
  },
})
