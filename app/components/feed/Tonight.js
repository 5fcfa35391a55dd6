import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import { theme } from '../../style/theme'
import Icon from '../core/Icon'
import MealLink from './MealLink'

/** The user's own dinner for today, one tap from the recipe at its planned servings. */
export default observer(function Tonight() {
  const { plan, recipes } = useAccount()
  const { calendar } = useApp()
  const dinners = plan.upcoming.filter(({ date, meal }) => date === calendar.today && meal === 'dinner')

  return dinners.map(({ id, recipeId, servings }) => {
    const recipe = recipes.byId.get(recipeId)
    return (
      recipe && (
        <MealLink
          key={id}
          recipe={recipe}
          servings={servings}
          when={`Tonight, for ${servings}`}
          aria-label={`Tonight: ${recipe.title}`}
          pictureSize={48}
          style={styles.dinner}
        >
          <Icon name='chevron-right' />
        </MealLink>
      )
    )
  })
})

const styles = StyleSheet.create({
  dinner: {
    paddingHorizontal: theme.space.sm,
    backgroundColor: theme.colors.white,
    borderWidth: 1,
    borderColor: theme.colors.divider,
    borderRadius: theme.radius.surface,
  },
})
