import { observer } from 'mobx-react-lite'
import { useDeferredValue } from 'react'
import { StyleSheet } from 'react-native'

import { date as dateRule } from '../../../domain/schemas/fields'
import { capitalised } from '../../../domain/text'
import { MEALS } from '../../../domain/vocabulary'
import Screen from '../../components/core/Screen'
import SearchBox from '../../components/core/SearchBox'
import WhenLoaded from '../../components/core/WhenLoaded'
import PickList from '../../components/plan/PickList'
import { useAccount } from '../../context/AccountContext'
import useRecipeActions from '../../hooks/useRecipeActions'
import useSearchText from '../../hooks/useSearchText'
import { theme } from '../../style/theme'

export default observer(function SlotPicker({ navigation, route: { params } }) {
  const { plan } = useAccount()
  const { addToPlan } = useRecipeActions()
  const { query: pausedQuery, box } = useSearchText()
  const query = useDeferredValue(box.value.trim())
  const slot = {
    date: dateRule.safeParse(params?.date).data ?? plan.nextEmptyDinner,
    meal: MEALS.includes(params?.meal) ? params.meal : 'dinner',
  }

  function pick(recipe) {
    // A second tap can land while the screen slides away.
    if (navigation.isFocused() && addToPlan(recipe, slot)) navigation.goBack()
  }

  return (
    <Screen title={capitalised(plan.nameSlot(slot))} wayOut='close'>
      <WhenLoaded>
        <SearchBox label='Search recipes' {...box} style={styles.search} />
        <PickList query={query} pausedQuery={pausedQuery} onPick={pick} />
      </WhenLoaded>
    </Screen>
  )
})

const styles = StyleSheet.create({
  search: { marginHorizontal: theme.space.gutter, marginTop: theme.space.md, marginBottom: theme.space.xs },
})
