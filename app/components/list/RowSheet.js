import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useAccount } from '../../context/AccountContext'
import useListActions from '../../hooks/useListActions'
import MenuRow from '../core/MenuRow'
import SectionTitle from '../core/SectionTitle'
import Sheet from '../core/Sheet'
import RecipeLine from '../recipe/RecipeLine'
import AisleChoice from './AisleChoice'
import wordingOf from './wordingOf'

/** A row's recipes and what each needs, its aisle, and taking away what the user added to it. */
export default observer(function RowSheet({ row, onClose }) {
  const { list } = useAccount()
  const { moveToAisle, removeItems } = useListActions()
  const navigation = useNavigation()
  const week = list.week(row.weekStart)
  const sources = list.sourcesOf(row)
  const isShared = sources.length + Number(row.manual) > 1
  const shareOf = recipeId => isShared && wordingOf(week.shareOf(row, recipeId)).line

  function finish(action) {
    onClose()
    action()
  }

  return (
    <Sheet title={wordingOf(row).line} onClose={onClose}>
      {sources.length > 0 && (
        <View>
          <SectionTitle level={3}>Needed for</SectionTitle>
          {sources.map(recipe => (
            <RecipeLine
              key={recipe.id}
              recipe={recipe}
              detail={shareOf(recipe.id)}
              onPress={() => finish(() => navigation.navigate('Recipe', week.linkTo(recipe)))}
            />
          ))}
        </View>
      )}
      <SectionTitle level={3}>Aisle, from now on</SectionTitle>
      <AisleChoice
        chosen={row.category}
        onChange={category => finish(() => category === row.category || moveToAisle(row, category))}
      />
      {row.manual && (
        <MenuRow
          isDanger
          icon='trash-can-outline'
          label={sources.length > 0 ? 'Remove what I added' : 'Remove'}
          detail={shareOf()}
          onPress={() => finish(() => removeItems(row))}
        />
      )}
    </Sheet>
  )
})
