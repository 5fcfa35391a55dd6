import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { countOf } from '../../../domain/text'
import { useAccount } from '../../context/AccountContext'
import useListActions from '../../hooks/useListActions'
import { theme } from '../../style/theme'
import IconButton from '../core/IconButton'
import SectionTitle from '../core/SectionTitle'
import RecipeLink from './RecipeLink'

/** The recipes that were put on the list without being planned, each of which can be taken off again. */
export default observer(function AddedRecipes({ weekStart }) {
  const { list, recipes } = useAccount()
  const { removeRecipe } = useListActions()
  const navigation = useNavigation()
  const week = list.week(weekStart)
  const additions = week.additions.filter(({ recipeId }) => recipes.byId.has(recipeId))
  if (additions.length === 0) return null

  return (
    <View style={styles.recipes}>
      <SectionTitle>Added recipes</SectionTitle>
      {additions.map(({ recipeId, servings, isPlanned }) => {
        const recipe = recipes.byId.get(recipeId)
        return (
          <RecipeLink
            key={recipeId}
            recipe={recipe}
            detail={isPlanned ? 'Also planned, so counted once' : countOf(servings, 'serving')}
            onPress={() => navigation.navigate('Recipe', week.linkTo(recipe))}
          >
            <IconButton
              icon='close'
              label={`Take ${recipe.title} off the list`}
              color='olive'
              onPress={() => removeRecipe(recipeId, weekStart)}
              style={styles.remove}
            />
          </RecipeLink>
        )
      })}
    </View>
  )
})

const styles = StyleSheet.create({
  recipes: { gap: theme.space.xs, paddingTop: theme.space.lg },
  remove: { marginRight: -theme.space.md },
})
