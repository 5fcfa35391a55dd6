import { observer } from 'mobx-react-lite'
import { useDeferredValue, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import AddToCollectionSheet from '../../components/collection/AddToCollectionSheet'
import Button from '../../components/core/Button'
import Screen from '../../components/core/Screen'
import ScrollBody from '../../components/core/ScrollBody'
import Text from '../../components/core/Text'
import ReportSheet from '../../components/friends/ReportSheet'
import AddToListButton from '../../components/list/AddToListButton'
import AddToPlanButton from '../../components/plan/AddToPlanButton'
import DeleteRecipeSheet from '../../components/recipe/DeleteRecipeSheet'
import IngredientList from '../../components/recipe/IngredientList'
import LinkOnlyNotice from '../../components/recipe/LinkOnlyNotice'
import PendingRecipe from '../../components/recipe/PendingRecipe'
import RecipeBanner from '../../components/recipe/RecipeBanner'
import RecipeIntro from '../../components/recipe/RecipeIntro'
import RecipeTools from '../../components/recipe/RecipeTools'
import SaveButton from '../../components/recipe/SaveButton'
import StepList from '../../components/recipe/StepList'
import { useAccount } from '../../context/AccountContext'
import useChosenServings from '../../hooks/useChosenServings'
import useLeaveWhenGone from '../../hooks/useLeaveWhenGone'
import useRecipe from '../../hooks/useRecipe'
import { theme } from '../../style/theme'

export default observer(function RecipeDetail({ navigation, route: { params } }) {
  const { collections } = useAccount()
  const { recipe, isMine, isCached, failure, reload } = useRecipe(params.id)
  const [chosenServings, chooseServings] = useChosenServings(params.servings)
  const [openSheet, setOpenSheet] = useState(null)
  // The steps are out of sight at first, so the screen opens without waiting for them.
  const isOpen = useDeferredValue(true, false)
  useLeaveWhenGone(isCached)

  if (!recipe) return <PendingRecipe wayOut='back' failure={failure} onRetry={reload} />

  const servings = chosenServings ?? recipe.baseServings
  const collectedIn = collections.holding(recipe).map(collection => collection.name)
  const cook = () => navigation.navigate('Cooking', { id: recipe.id, servings: String(servings) })
  const closeSheet = () => setOpenSheet(null)

  return (
    <Screen
      wayOut='back'
      actions={<RecipeTools recipe={recipe} isMine={isMine} />}
      footer={
        <>
          <AddToPlanButton recipe={recipe} servings={chosenServings} style={styles.button} />
          <AddToListButton recipe={recipe} shownServings={servings} style={styles.button} />
        </>
      }
    >
      <ScrollBody>
        <RecipeBanner recipe={recipe} />
        <RecipeIntro recipe={recipe} isMine={isMine} />
        <View style={styles.buttons}>
          {!recipe.linkOnly && (
            <Button title='Cook' icon='chef-hat' kind='olive' onPress={cook} style={styles.button} />
          )}
          {!isMine && <SaveButton recipe={recipe} style={styles.button} />}
          <Button
            title='Add to collection'
            icon='bookshelf'
            kind='cream'
            onPress={() => setOpenSheet('collect')}
            style={styles.button}
          />
        </View>
        {collectedIn.length > 0 && (
          <Text variant='small' color='olive'>
            In {collectedIn.join(', ')}
          </Text>
        )}
        {recipe.linkOnly ? (
          <LinkOnlyNotice recipe={recipe} isMine={isMine} />
        ) : (
          <>
            <IngredientList recipe={recipe} servings={servings} onServings={chooseServings} />
            {isOpen && <StepList recipe={recipe} servings={servings} />}
          </>
        )}
        {isMine ? (
          <Button title='Delete' icon='trash-can-outline' kind='plain' onPress={() => setOpenSheet('delete')} />
        ) : (
          <Button title='Report this recipe' icon='flag-outline' kind='plain' onPress={() => setOpenSheet('report')} />
        )}
      </ScrollBody>
      {openSheet === 'collect' && <AddToCollectionSheet recipe={recipe} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteRecipeSheet recipe={recipe} onClose={closeSheet} />}
      {openSheet === 'report' && <ReportSheet person={recipe.owner} recipeId={recipe.id} onClose={closeSheet} />}
    </Screen>
  )
})

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
})
