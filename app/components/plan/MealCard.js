import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { capitalised, countOf } from '../../../domain/text'
import { useAccount } from '../../context/AccountContext'
import { theme } from '../../style/theme'
import IconButton from '../core/IconButton'
import RecipeLine from '../recipe/RecipeLine'
import DragHandle from './DragHandle'

/** A planned meal. `isInColumn` says that its column already names the meal, and has less room. */
export default observer(function MealCard({ entry, drag, isInColumn }) {
  const { plan, recipes } = useAccount()
  const navigation = useNavigation()
  const recipe = recipes.byId.get(entry.recipeId)
  if (!recipe) return null

  const isDinner = entry.meal === 'dinner'
  const servings = countOf(entry.servings, 'serving')
  const facts = `${capitalised(entry.meal)} · ${servings}`

  return (
    <View testID='meal' style={[styles.card, isDinner && styles.dinner, drag.entry?.id === entry.id && styles.lifted]}>
      <DragHandle entry={entry} drag={drag} />
      <RecipeLine
        recipe={recipe}
        detail={isInColumn ? servings : facts}
        pictureSize={isDinner && !isInColumn ? 56 : 40}
        titleLines={3}
        aria-label={`${recipe.title}, ${facts}`}
        onPress={() => navigation.navigate('Recipe', { id: recipe.id, servings: String(entry.servings) })}
        style={styles.link}
      />
      <IconButton
        icon='dots-horizontal'
        label={`Move or change ${recipe.title}`}
        color='olive'
        onPress={() => plan.openSheet({ recipe, entryId: entry.id })}
        style={styles.change}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: theme.colors.divider,
    borderRadius: theme.radius.surface,
  },
  dinner: { backgroundColor: theme.colors.cream, borderColor: theme.colors.cream },
  lifted: { opacity: theme.opacity.disabled },
  link: { flex: 1 },
  change: { alignSelf: 'stretch' },
})
