import { observer } from 'mobx-react-lite'
import { Animated, StyleSheet, View } from 'react-native'

import { formatDate } from '../../../domain/weeks'
import { useAccount } from '../../context/AccountContext'
import { theme } from '../../style/theme'
import Text from '../core/Text'
import RecipePicture from '../recipe/RecipePicture'
import { CARD } from './MealDrag'

/** Floats above the finger, where it hides no slot, and names the one that it would land in. */
export default observer(function DraggedMeal({ drag: { entry, target, position } }) {
  const { recipes } = useAccount()
  const recipe = recipes.byId.get(entry?.recipeId)
  if (!recipe) return null

  return (
    <Animated.View aria-hidden style={[styles.card, { transform: position.getTranslateTransform() }]}>
      <RecipePicture recipe={recipe} size={40} />
      <View style={styles.words}>
        <Text variant='name' numberOfLines={1}>
          {recipe.title}
        </Text>
        <Text variant='small' color='brick' bold>
          {target ? `To ${formatDate(target.date, 'dddd')} ${target.meal}` : 'Drag to a day'}
        </Text>
      </View>
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: CARD.width,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    padding: theme.space.sm,
    backgroundColor: theme.colors.white,
    borderRadius: theme.radius.surface,
    pointerEvents: 'none',
    ...theme.shadow,
  },
  words: { flex: 1 },
})
