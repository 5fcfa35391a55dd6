import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import RecipePicture from '../recipe/RecipePicture'

/** The user's own dinner for today, one tap from the recipe at its planned servings. */
export default observer(function Tonight() {
  const { plan, recipes } = useAccount()
  const { calendar } = useApp()
  const navigation = useNavigation()
  const dinners = plan.upcoming.filter(({ date, meal }) => date === calendar.today && meal === 'dinner')

  return dinners.map(({ id, recipeId, servings }) => {
    const recipe = recipes.byId.get(recipeId)
    const open = () => navigation.navigate('Recipe', { id: recipeId, servings: String(servings) })
    return (
      recipe && (
        <Touchable key={id} role='link' aria-label={`Tonight: ${recipe.title}`} onPress={open} style={styles.row}>
          <RecipePicture recipe={recipe} size={48} />
          <View style={styles.words}>
            <Text variant='small' color='brick' bold>
              Tonight, for {servings}
            </Text>
            <Text variant='name' numberOfLines={2}>
              {recipe.title}
            </Text>
          </View>
          <Icon name='chevron-right' />
        </Touchable>
      )
    )
  })
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    padding: theme.space.sm,
    backgroundColor: theme.colors.white,
    borderWidth: 1,
    borderColor: theme.colors.divider,
    borderRadius: theme.radius.surface,
  },
  words: { flex: 1 },
})
