import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RecipePicture from '../recipe/RecipePicture'

/** A recipe that the list draws on. The children sit at its end. */
export default function RecipeLink({ recipe, detail, onPress, children }) {
  return (
    <View style={styles.row}>
      <Touchable role='link' aria-label={recipe.title} onPress={onPress} style={styles.link}>
        <RecipePicture recipe={recipe} size={40} />
        <View style={styles.words}>
          <Text variant='name' numberOfLines={2}>
            {recipe.title}
          </Text>
          {detail && (
            <Text variant='small' color='olive'>
              {detail}
            </Text>
          )}
        </View>
      </Touchable>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.space.md, paddingVertical: 6 },
  words: { flex: 1 },
})
