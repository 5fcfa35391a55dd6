import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { countOf } from '../../../domain/text'
import { useAccount } from '../../context/AccountContext'
import useListActions from '../../hooks/useListActions'
import { theme } from '../../style/theme'
import IconButton from '../core/IconButton'
import SectionTitle from '../core/SectionTitle'
import RecipeLine from '../recipe/RecipeLine'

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
          <View key={recipeId} style={styles.row}>
            <RecipeLine
              recipe={recipe}
              detail={isPlanned ? 'Also planned, so counted once' : countOf(servings, 'serving')}
              onPress={() => navigation.navigate('Recipe', week.linkTo(recipe))}
              style={styles.link}
            />
            <IconButton
              icon='close'
              label={`Take ${recipe.title} off the list`}
              color='olive'
              onPress={() => removeRecipe(recipeId, weekStart)}
              style={styles.remove}
            />
          </View>
        )
      })}
    </View>
  )
})

const styles = StyleSheet.create({
  recipes: { paddingTop: theme.space.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
  remove: { marginRight: -theme.space.md },
})
