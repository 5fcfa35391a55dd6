import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { countOf, joinWithAnd } from '../../../domain/text'
import { useAccount } from '../../context/AccountContext'
import { theme } from '../../style/theme'
import AvatarGroup from '../core/AvatarGroup'
import Text from '../core/Text'

const MOST_NAMED = 3

/** "you, Ben and 2 others". */
function sentenceOf(names, count) {
  const others = count - names.length
  if (names.length === 0) return countOf(count, 'cook')
  return joinWithAnd(others > 0 ? [...names, countOf(others, 'other')] : names)
}

/** Who favours the recipe. The server names only friends; the user's own heart is read here, so it shows at once. */
export default observer(function Recommenders({ recipe }) {
  const { me, recipes } = useAccount()
  const mine = recipes.mine(recipe)
  const friends = (recipe.recommenders ?? []).filter(person => person.id !== me.id)
  const people = mine?.favourite ? [me, ...friends] : friends
  const count = Math.max((mine ?? recipe).recommendCount, people.length)
  if (count === 0) return null

  const names = people.slice(0, MOST_NAMED).map(person => (person === me ? 'you' : person.displayName))
  return (
    <View style={styles.row}>
      {people.length > 0 && <AvatarGroup people={people} />}
      <Text variant='small' color='olive' style={styles.words}>
        Recommended by {sentenceOf(names, count)}
      </Text>
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  words: { flex: 1 },
})
