import { StyleSheet, View } from 'react-native'

import { countOf } from '../../../domain/text'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import Picture from '../core/Picture'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

export default function CollectionCard({ collection: { name, coverUrl, recipeCount }, onPress, style }) {
  const count = countOf(recipeCount, 'recipe')

  return (
    <Touchable role='link' aria-label={`${name}, ${count}`} onPress={onPress} style={[styles.card, style]}>
      <Picture url={coverUrl} seed={name} style={styles.cover}>
        <Icon name='book-open-page-variant-outline' color='brick' size={36} />
      </Picture>
      <View style={styles.words}>
        <Text variant='name' numberOfLines={2}>
          {name}
        </Text>
        <Text variant='small' color='olive'>
          {count}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', backgroundColor: theme.colors.cream, borderRadius: theme.radius.card },
  cover: { height: 130 },
  words: { padding: theme.space.md },
})
