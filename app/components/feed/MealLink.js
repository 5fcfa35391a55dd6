import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { theme } from '../../style/theme'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RecipePicture from '../recipe/RecipePicture'

/** A recipe in one line, under `when` it is to be eaten. It opens at `servings`, if given. The children sit at its end. */
export default function MealLink({ recipe, when, facts, servings, pictureSize, style, children, ...props }) {
  const navigation = useNavigation()
  const open = () => navigation.navigate('Recipe', { id: recipe.id, ...(servings && { servings: String(servings) }) })

  return (
    <Touchable role='link' aria-label={recipe.title} onPress={open} style={[styles.link, style]} {...props}>
      <RecipePicture recipe={recipe} size={pictureSize} />
      <View style={styles.words}>
        {when && (
          <Text variant='small' color='brick' bold>
            {when}
          </Text>
        )}
        <Text variant='name' numberOfLines={2}>
          {recipe.title}
        </Text>
        {facts && (
          <Text variant='small' color='olive' numberOfLines={1}>
            {facts}
          </Text>
        )}
      </View>
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  words: { flex: 1 },
})
