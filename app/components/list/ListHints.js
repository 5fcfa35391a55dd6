import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { countOf } from '../../../domain/text'
import { addWeeks } from '../../../domain/weeks'
import { useAccount } from '../../context/AccountContext'
import { useApp } from '../../context/AppContext'
import useListActions from '../../hooks/useListActions'
import { theme } from '../../style/theme'
import Button from '../core/Button'
import Text from '../core/Text'

const lacksIngredients = recipe => recipe?.ingredients.length === 0 && !recipe.isPartial

function Hint({ title, detail, label, onPress }) {
  return (
    <View style={styles.hint}>
      <View style={styles.words}>
        <Text variant='label'>{title}</Text>
        {detail && (
          <Text variant='small' color='olive' numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      <Button title={label} kind='plain' onPress={onPress} style={styles.action} />
    </View>
  )
}

/** What a week's rows leave out: recipes without ingredients and, this week, the weeks on either side. */
export default observer(function ListHints({ weekStart, onShowWeek }) {
  const { list, recipes } = useAccount()
  const { calendar } = useApp()
  const { addItems } = useListActions()
  const navigation = useNavigation()
  const isThisWeek = weekStart === calendar.thisWeek
  const nextWeek = addWeeks(weekStart, 1)
  const leftovers = isThisWeek ? list.leftovers : []
  const nextWeeksCount = isThisWeek ? list.week(nextWeek).countToBuy : 0
  const unfilled = list
    .week(weekStart)
    .recipeIds.map(id => recipes.byId.get(id))
    .filter(lacksIngredients)

  const hints = [
    leftovers.length > 0 && {
      title: `${countOf(leftovers.length, 'item')} left from last week`,
      detail: leftovers.map(item => item.name).join(', '),
      label: 'Bring over',
      onPress: () => addItems(weekStart, list.leftovers),
    },
    unfilled.length > 0 && {
      title: `${countOf(unfilled.length, 'recipe')} without ingredients`,
      detail: unfilled.map(recipe => recipe.title).join(', '),
      label: 'Fill in',
      onPress: () => navigation.navigate('RecipeEditor', { id: unfilled[0].id }),
    },
    nextWeeksCount > 0 && {
      title: `Next week has ${countOf(nextWeeksCount, 'item')}`,
      label: 'Show',
      onPress: () => onShowWeek(nextWeek),
    },
  ].filter(Boolean)
  if (hints.length === 0) return null

  return (
    <View style={styles.hints}>
      {hints.map(hint => (
        <Hint key={hint.label} {...hint} />
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  hints: { gap: 2, marginTop: theme.space.sm, borderRadius: theme.radius.surface, overflow: 'hidden' },
  hint: { flexDirection: 'row', alignItems: 'center', backgroundColor: theme.colors.cream },
  words: { flex: 1, paddingVertical: theme.space.sm, paddingLeft: theme.space.md },
  action: { maxWidth: '35%' },
})
