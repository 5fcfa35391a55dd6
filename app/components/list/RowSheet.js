import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { CATEGORIES } from '../../../domain/vocabulary'
import { useAccount } from '../../context/AccountContext'
import useListActions from '../../hooks/useListActions'
import Choices from '../core/Choices'
import MenuRow from '../core/MenuRow'
import SectionTitle from '../core/SectionTitle'
import Sheet from '../core/Sheet'
import { AISLE_ICONS } from './aisleIcons'
import RecipeLink from './RecipeLink'
import wordingOf from './wordingOf'

/** A row's recipes, its aisle, and taking away what the user added to it. */
export default observer(function RowSheet({ row, onClose }) {
  const { list } = useAccount()
  const { moveToAisle, removeItems } = useListActions()
  const navigation = useNavigation()
  const sources = list.sourcesOf(row)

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
            <RecipeLink
              key={recipe.id}
              recipe={recipe}
              onPress={() => finish(() => navigation.navigate('Recipe', list.linkTo(recipe, row.weekStart)))}
            />
          ))}
        </View>
      )}
      <SectionTitle level={3}>Aisle, from now on</SectionTitle>
      <Choices
        label='Aisle'
        words={CATEGORIES}
        icons={AISLE_ICONS}
        chosen={row.category}
        onChange={category => finish(() => category === row.category || moveToAisle(row, category))}
      />
      {row.manual && (
        <MenuRow
          isDanger
          icon='trash-can-outline'
          label={sources.length > 0 ? 'Remove what I added' : 'Remove'}
          onPress={() => finish(() => removeItems(row))}
        />
      )}
    </Sheet>
  )
})
