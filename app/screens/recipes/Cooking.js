import { useKeepAwake } from 'expo-keep-awake'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import IngredientList from '../../components/recipe/IngredientList'
import PendingRecipe from '../../components/recipe/PendingRecipe'
import StepList from '../../components/recipe/StepList'
import useChosenServings from '../../hooks/useChosenServings'
import useProgress from '../../hooks/useProgress'
import useRecipe from '../../hooks/useRecipe'
import useWidthForText from '../../hooks/useWidthForText'
import { theme } from '../../style/theme'

const NARROWEST_FOR_TWO_PANES = 600

export default observer(function Cooking({ route: { params } }) {
  const { recipe, failure, reload } = useRecipe(params.id)
  const [chosenServings, chooseServings] = useChosenServings(params.servings)
  const progress = useProgress()
  const hasTwoPanes = useWidthForText() >= NARROWEST_FOR_TWO_PANES
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  if (!recipe) return <PendingRecipe wayOut='close' failure={failure} onRetry={reload} />

  const servings = chosenServings ?? recipe.baseServings
  const shared = { recipe, servings, progress, isLarge: true }
  const ingredients = <IngredientList {...shared} onServings={chooseServings} />
  const steps = <StepList {...shared} />

  return (
    <Screen isWide title={recipe.title} wayOut='close'>
      {hasTwoPanes ? (
        <View style={styles.panes}>
          <View style={styles.ingredients}>
            <ScrollBody>{ingredients}</ScrollBody>
          </View>
          <View style={styles.steps}>
            <ScrollBody tabIndex={0}>{steps}</ScrollBody>
          </View>
        </View>
      ) : (
        <ScrollBody>
          {ingredients}
          {steps}
        </ScrollBody>
      )}
    </Screen>
  )
})

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  ingredients: { flex: 2, borderRightWidth: 1, borderRightColor: theme.colors.divider },
  steps: { flex: 3 },
})
